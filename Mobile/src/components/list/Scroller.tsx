import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { createContext, memo, type ReactElement, type ReactNode, type RefObject, useCallback, useContext, useMemo } from "react";
import { type NativeScrollEvent, StyleSheet } from "react-native";
import { webStyle } from "@/utils/WebStyle";
import type { ListRow } from "./Rows";

export interface ScrollerEvents {
	onLaidOut(): void;
	onRowWidth(width: number): void;
	onScroll(event: NativeScrollEvent): void;
	onGrab(): void;
	onLetGo(): void;
}

interface Props<Row> {
	list: RefObject<FlashListRef<Row> | null>;
	rows: readonly Row[];
	render: (row: Row) => ReactElement;

	/** Whether the rows in view stay still when other rows are added or measured. */
	anchored: boolean;
	turn: number;
	events: RefObject<ScrollerEvents | null>;
}

const DRAW_DISTANCE = 200;

/** What the scroller shows while the list is at rest. It is passed by context, so that changing it doesn't re-render the virtualised list. */
export const RestingContent = createContext<ReactNode>(null);

function Resting(): ReactNode {
	return useContext(RestingContent);
}

function VirtualScroller<Row extends ListRow>({ list, rows, render, anchored, turn, events }: Props<Row>): ReactNode {
	const renderItem = useCallback(({ item }: { item: Row }) => render(item), [render]);
	const anchoring = useMemo(() => ({ disabled: !anchored }), [anchored]);

	// FlashList remembers the row that it last anchored on, and would jump back to it. Changing every key makes it forget.
	const keyOf = useCallback((row: Row) => `${turn}/${row.key}`, [turn]);
	return (
		<FlashList
			ref={list}
			data={rows}
			keyExtractor={keyOf}
			renderItem={renderItem}
			ListEmptyComponent={Resting}
			drawDistance={DRAW_DISTANCE}
			maintainVisibleContentPosition={anchoring}
			contentContainerStyle={styles.content}
			keyboardShouldPersistTaps="handled"
			indicatorStyle="white"
			scrollsToTop={false}
			onCommitLayoutEffect={() => events.current?.onLaidOut()}
			onContentSizeChange={width => {
				events.current?.onLaidOut();
				events.current?.onRowWidth(width);
			}}
			onScroll={event => events.current?.onScroll(event.nativeEvent)}
			onScrollBeginDrag={() => events.current?.onGrab()}
			onScrollEndDrag={() => events.current?.onLetGo()}
		/>
	);
}

/** One scroll view for both states of a list, so that a drag which starts at rest carries on once the list is held. */
export const Scroller = memo(VirtualScroller) as typeof VirtualScroller;

const styles = StyleSheet.create({
	content: webStyle({ overflowAnchor: "none" })
});
