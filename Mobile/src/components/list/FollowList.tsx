import { t } from "@mud-client/locales";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, type RefObject, useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";
import { Button } from "../Button";
import { PAGE_SIZE } from "./HeldItems";
import { type ListPlace, useFollowing } from "./UseFollowing";

export interface FollowListHandle {
	/** Goes back to the end. */
	follow(): void;
}

export interface FollowListProps<Item> {
	/** The list's accessible name. */
	label: string;

	/** Oldest first. An item is the same object for as long as it is unchanged. */
	items: readonly Item[];
	keyOf: (item: Item, index: number) => string;
	renderItem: (item: Item) => ReactElement;

	/** Puts items that don't fill the list at its top, and not at its bottom. */
	fromTop?: boolean;

	/** Breaks items that are too large for one row into several. */
	toRows?: (items: readonly Item[]) => readonly Item[];

	/** Keeps the scroll position from one mount to the next. */
	place?: RefObject<ListPlace<Item> | null>;

	/** The width that a row has, which a scroll bar may lessen. */
	onRowWidth?: (width: number) => void;
	ref?: Ref<FollowListHandle>;
}

const DRAW_DISTANCE = 200;

/** Follows its last item until the player scrolls up, then holds still and offers a button back. */
export function FollowList<Item>({ label, items, keyOf, renderItem, fromTop, toRows, place, onRowWidth, ref }: FollowListProps<Item>): ReactNode {
	const list = useRef<FlashListRef<Item>>(null);
	const [start] = useState(place?.current);
	const { held, returns, pin, follow, onScroll, onGrab, onRelease } = useFollowing(list, items, start?.held ?? null);
	useImperativeHandle(ref, () => ({ follow }));

	const source = held?.shown ?? items;
	const following = !held;
	const rows = useMemo(() => {
		const shown = following ? source.slice(-PAGE_SIZE) : source;
		return toRows?.(shown) ?? shown;
	}, [source, following, toRows]);
	const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);

	// FlashList's own autoscroll loses the end in a flood, and its offset correction would fight our following.
	const anchoring = useMemo(() => ({ startRenderingFromBottom: !fromTop, disabled: following }), [fromTop, following]);

	// FlashList remembers the row that it last held still, and would jump to where that was. New keys make it forget.
	const keyOfRow = useCallback((item: Item, index: number) => `${returns}/${keyOf(item, index)}`, [keyOf, returns]);

	useLayoutEffect(() => {
		const view = list.current;
		return () => {
			if (place && view) {
				place.current = held && { held, topRow: Math.max(0, view.getFirstVisibleIndex()) };
			}
		};
	}, [place, held]);

	return (
		<View role="region" aria-label={label} style={styles.fill} onLayout={pin}>
			<FlashList
				ref={list}
				data={rows}
				keyExtractor={keyOfRow}
				renderItem={renderRow}
				drawDistance={DRAW_DISTANCE}
				initialScrollIndex={start?.topRow}
				maintainVisibleContentPosition={anchoring}
				contentContainerStyle={styles.content}
				keyboardShouldPersistTaps="handled"
				indicatorStyle="white"
				onCommitLayoutEffect={pin}
				onContentSizeChange={width => {
					pin();
					onRowWidth?.(width);
				}}
				onScroll={event => onScroll(event.nativeEvent)}
				onScrollBeginDrag={onGrab}
				onScrollEndDrag={onRelease}
			/>
			{held && <Button icon="down" label={t("app:latest")} onPress={follow} style={styles.latest} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: webStyle({ overflowAnchor: "none" }),
	latest: { position: "absolute", right: SPACE.card, bottom: SPACE.card, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised }
});
