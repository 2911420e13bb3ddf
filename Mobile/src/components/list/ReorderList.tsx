import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { Animated, View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { Icon } from "../Icon";
import { CardList, CardListRow, type CardListProps } from "./CardList";
import { DragHandle } from "./DragHandle";
import { useRowDrag } from "./UseRowDrag";

interface Props<Item> extends Pick<CardListProps<Item>, "items" | "header" | "footer"> {
	nameOf: (item: Item) => string;

	/** `handle` is the row's grip, which goes in its card's `leading`. */
	renderItem: (item: Item, handle: ReactNode) => ReactElement;

	/** Gets every id, in the new order. */
	onReorder: (ids: string[]) => void;
}

const keyOf = (item: { id: string }): string => item.id;

/** A virtualised column of cards that the player puts in order. */
export function ReorderList<Item extends { id: string }>({ items, nameOf, renderItem, onReorder, ...rest }: Props<Item>): ReactNode {
	const styles = useStyles();
	const list = useRef<FlashListRef<Item>>(null);

	function move(from: number, to: number): void {
		const ids = items.map(keyOf);
		ids.splice(to, 0, ...ids.splice(from, 1));
		onReorder(ids);
	}

	const drag = useRowDrag(list, move);
	const { rows } = drag;
	const lifted = rows && items[rows.from];

	// The lifted row is a copy above the list, since the list may recycle the original while it scrolls.
	return (
		<View style={styles.frame}>
			<CardList
				{...rest}
				ref={list}
				items={items}
				keyOf={keyOf}
				renderItem={(item, index) => (
					<View style={index === rows?.from && styles.left}>
						{renderItem(item, <DragHandle name={nameOf(item)} index={index} count={items.length} drag={drag} onMove={move} />)}
						{index === rows?.to && index !== rows.from && <View style={[styles.landing, index < rows.from ? styles.above : styles.below]} />}
					</View>
				)}
			/>
			{lifted && (
				<Animated.View aria-hidden style={[styles.floating, { transform: [{ translateY: drag.top }] }]}>
					<CardListRow>
						<View style={styles.lifted}>{renderItem(lifted, <View style={styles.grip}><Icon name="drag" colour="accent" /></View>)}</View>
					</CardListRow>
				</Animated.View>
			)}
		</View>
	);
}

const LANDING_HEIGHT = 4;
const LANDING_OFFSET = -(SPACE.item + LANDING_HEIGHT) / 2;

const useStyles = themedStyles(colours => ({
	frame: { flex: 1, overflow: "hidden" },
	left: { opacity: 0.3 },
	landing: { position: "absolute", left: 0, right: 0, height: LANDING_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colours.accent },
	above: { top: LANDING_OFFSET },
	below: { bottom: LANDING_OFFSET },
	floating: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
	lifted: { borderRadius: RADIUS.card, boxShadow: SHADOW.raised, opacity: 0.92 },
	grip: { width: TOUCH_TARGET, alignItems: "center" }
}));
