import { Live } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, type RefObject, useCallback, useImperativeHandle, useMemo, useRef, useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { GAME_COLOURS } from "@/theme/Colours";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { Button } from "../Button";
import { EdgeView } from "./EdgeView";
import { LATEST_BAR_HEIGHT, LatestBar } from "./LatestBar";
import type { Edge, ListItem, ListRow, RowMaker } from "./Rows";
import { RestingContent, Scroller, type ScrollerEvents } from "./Scroller";
import { type HoldingOptions, type ListPlace, useHolding } from "./UseHolding";

export interface FollowListHandle<Item> {
	/** Goes back to the end. */
	follow(): void;

	/** Scrolls to one of these items, even if it has since left the list. `share` is how far down its row the target is, from 0 to 1. */
	reveal(items: readonly Item[], id: number, share: number): void;
}

export interface FollowListProps<Item extends ListItem, Row extends ListRow> {
	/** The list's accessible name. */
	label: string;

	/** Oldest first. Changes to a live value are cheaper to show than new arrays. */
	items: readonly Item[] | Live<readonly Item[]>;
	maker: RowMaker<Item, Row>;

	/** Where the list rests until it is scrolled. The default is its end, which it then follows. */
	edge?: Edge;

	/** Changing this number means that the items were replaced, and returns the list to its edge. */
	edition?: number;

	/** Puts items that don't fill the list at its top, and not at its bottom. */
	fromTop?: boolean;

	/** If set, the newest items stay in view under a divider while the player is scrolled up. The value is that area's accessible name. */
	liveEndLabel?: string;

	/** Keeps the player's place from one mount to the next. */
	place?: RefObject<ListPlace<Item> | null>;

	/** Reports the width available to a row, which a scroll bar may reduce. */
	onRowWidth: (width: number) => void;
	ref?: Ref<FollowListHandle<Item>>;
}

const LIVE_END = { share: 0.25, leastListHeight: 150 };

/** How far down the view a revealed item is put. */
const REVEAL_AT = 0.4;

const NO_ROWS: readonly never[] = [];

/**
 * A list with two states. At rest, it follows its edge and draws a few plain rows.
 * Once the player scrolls away it is "held", and becomes a virtualised list that stays still.
 */
export function FollowList<Item extends ListItem, Row extends ListRow>(props: FollowListProps<Item, Row>): ReactNode {
	const { label, items, maker, edge = "end", edition, fromTop, liveEndLabel, place, onRowWidth, ref } = props;
	const source = useMemo(() => items instanceof Live ? items : new Live(() => items), [items]);
	const list = useRef<FlashListRef<Row>>(null);
	const [size, setSize] = useState<HoldingOptions<Item, Row>["size"]>(() => Dimensions.get("window"));
	const { height } = size;
	const liveHeight = liveEndLabel && height >= LIVE_END.leastListHeight ? Math.round(height * LIVE_END.share) : 0;
	const covered = liveHeight && liveHeight + LATEST_BAR_HEIGHT;
	const { hold, holdAt, release, ...handlers } = useHolding(list, { source, maker, edge, edition, size, covered, place });

	const events = useRef<ScrollerEvents & { release(): void }>(null);
	events.current = { ...handlers, onRowWidth, release };
	const follow = useCallback(() => events.current?.release(), []);
	const onGrow = useCallback(() => events.current?.onLaidOut(), []);
	useImperativeHandle(ref, () => ({
		follow,
		reveal: (held, id, share) => holdAt({ items: held, aim: { id, share, top: (height - covered) * REVEAL_AT } })
	}));

	const heldItems = hold?.items;
	const heldSource = useMemo(() => new Live(() => heldItems ?? []), [heldItems]);
	const rows = hold?.rows ?? NO_ROWS;
	const resting = !hold && <EdgeView source={source} maker={maker} edge={edge} height={height} fromTop={fromTop} onGrow={onGrow} />;
	return (
		<View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
			<View role="region" aria-label={label} style={styles.fill}>
				<RestingContent value={resting}>
					<Scroller list={list} rows={rows} render={maker.render} anchored={hold?.aim === null} turn={hold?.turn ?? 0} events={events} />
				</RestingContent>
				{hold?.aim && hold.drawn !== undefined && (
					// The virtualised list takes a few frames to reach its position. Until then, the previous view covers it.
					<View aria-hidden style={styles.cover}>
						<View style={{ top: hold.drawn }}><EdgeView source={heldSource} maker={maker} edge={edge} height={height} /></View>
					</View>
				)}
			</View>
			{hold && liveHeight > 0 && (
				<>
					<LatestBar onPress={follow} />
					<View role="region" aria-label={liveEndLabel}><EdgeView source={source} maker={maker} edge="end" height={liveHeight} /></View>
				</>
			)}
			{hold && liveHeight === 0 && edge === "end" && <Button icon="down" label={t("app:latest")} onPress={follow} style={styles.latest} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	cover: { position: "absolute", inset: 0, pointerEvents: "none", backgroundColor: GAME_COLOURS.background },
	latest: { position: "absolute", right: SPACE.card, bottom: SPACE.card, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised }
});
