import type { Live } from "@mud-client/engine/utils";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { type NativeScrollEvent, Platform } from "react-native";
import { onPacedFrame } from "@/utils/Frames";
import { type Aim, aimAtTop } from "./Aim";
import { countUnseen, type HeldRows, holdAround, withEarlier, withLater } from "./HeldRows";
import type { Edge, ListItem, ListRow, RowMaker } from "./Rows";
import { useSteering } from "./UseSteering";

/** Where a player who scrolled away was, kept while the list is off screen. */
export interface ListPlace<Item> {
	readonly items: readonly Item[];
	readonly aim: Aim;
}

export interface HoldingOptions<Item extends ListItem, Row extends ListRow> {
	readonly source: Live<readonly Item[]>;
	readonly maker: RowMaker<Item, Row>;
	readonly edge: Edge;
	readonly edition?: number;

	/** The whole view, as it was last measured. */
	readonly size: { readonly width: number; readonly height: number };

	/** The height at the bottom of the view that other content covers while the list is held. */
	readonly covered: number;
	readonly place?: RefObject<ListPlace<Item> | null>;
}

interface Hold<Item, Row> extends HeldRows<Item, Row> {
	/** The position that the list is scrolling to. Null once it has arrived. */
	readonly aim: Aim | null;

	/** A number that changes with each new aim. */
	readonly turn: number;

	/** How far the player had scrolled from the edge, if their scrolling caused the hold. */
	readonly drawn?: number;
}

interface Holding<Item, Row> {
	/** Null while the list rests at its edge. */
	readonly hold: Hold<Item, Row> | null;
	holdAt(place: ListPlace<Item>): void;
	release(): void;
	onLaidOut(): void;
	onScroll(event: NativeScrollEvent): void;
	onGrab(): void;
	onLetGo(): void;
}

/** Rounding leaves a list at its end up to this far from it. */
const END_SLACK = 2;
const MORE_WITHIN_SCREENS = 2;

/** Scrolling to the end resumes following if at most this many items are unseen. With no allowance, nobody could catch up in a busy game. */
const CAUGHT_UP_WITHIN = 8;

/** This is lower than any real offset, so the next scroll event is never mistaken for the player scrolling up. */
const UNKNOWN_OFFSET = -Infinity;

/**
 * Android doesn't report the end of a drag that the system takes over.
 * A drag that hasn't moved the list off its edge in this time is treated as ended.
 */
const LONGEST_GRAB_MS = 1000;

const NO_ROWS: readonly never[] = [];

let turns = 0;

/** Distinguishes the player's scrolling from the list's own, and keeps the player's place when the layout changes. */
export function useHolding<Item extends ListItem, Row extends ListRow>(
	list: RefObject<FlashListRef<Row> | null>,
	options: HoldingOptions<Item, Row>
): Holding<Item, Row> {
	const { source, maker, edge, edition, size, covered, place } = options;
	const holdOf = ({ items: held, aim }: ListPlace<Item>): Hold<Item, Row> => ({ ...holdAround(held, aim.id, maker), aim, turn: ++turns });
	const [hold, setHold] = useState(() => place?.current ? holdOf(place.current) : null);

	// These values are in a ref because they change between renders, and the very next scroll event must see them.
	const view = useRef({ resting: !hold, grabbed: false, offset: 0, width: 0, height: Infinity, top: hold?.aim ?? null }).current;

	const grabTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
	const [laidOut, setLaidOut] = useState({ maker, edition, width: size.width });
	if (laidOut.maker !== maker || laidOut.edition !== edition || laidOut.width !== size.width) {
		setLaidOut({ maker, edition, width: size.width });
		setHold(hold && view.top && laidOut.edition === edition ? holdOf({ items: hold.items, aim: hold.aim ?? view.top }) : null);
	}

	function scrollToEdge(): void {
		const scroller = list.current?.getNativeScrollRef();
		if (!scroller || !view.resting || view.grabbed || (edge === "start" && view.offset === 0)) {
			return;
		}
		if (edge === "end") {
			scroller.scrollToEnd({ animated: false });
		}
		else {
			scroller.scrollTo({ y: 0, animated: false });
		}

		// A browser may merge this scroll and the player's next one into a single event, so the offset is recorded now.
		if (Platform.OS === "web") {
			view.offset = scroller.getScrollableNode().scrollTop;
		}
	}

	function pin(): void {
		scrollToEdge();

		// Android runs a scroll command before it applies the new layout, using the old height, so the scroll is repeated on the next frame.
		if (Platform.OS === "android") {
			requestAnimationFrame(scrollToEdge);
		}
	}

	function letGo(): void {
		clearTimeout(grabTimer.current);
		view.grabbed = false;
		pin();
	}

	const resting = !hold;
	const onRestChange = useEffectEvent(() => {
		view.resting = resting;
		if (resting) {
			view.offset = UNKNOWN_OFFSET;
			pin();
		}
	});
	useLayoutEffect(() => onRestChange(), [resting, edge]);

	useLayoutEffect(() => () => {
		if (place) {
			place.current = hold && view.top && { items: hold.items, aim: hold.aim ?? view.top };
		}
	}, [place, hold, view]);

	/** Records the row at the top of the view, unless the rows were just laid out for a new width and no longer show where the player was. */
	function noteTop(rows: readonly Row[]): void {
		if (list.current?.getWindowSize().width === view.width) {
			view.top = aimAtTop(list.current, rows) ?? view.top;
		}
	}

	const steer = useSteering(list, hold?.rows ?? NO_ROWS, hold?.aim ?? null, () => {
		view.offset = list.current?.getAbsoluteLastScrollOffset() ?? 0;
		view.width = list.current?.getWindowSize().width ?? 0;
		noteTop(hold?.rows ?? NO_ROWS);
		setHold(current => current && current.turn === hold?.turn ? { ...current, aim: null } : current);
	});

	function holdAt(where: ListPlace<Item>, drawn?: number): void {
		view.resting = false;
		view.top = where.aim;
		setHold({ ...holdOf(where), drawn });
	}

	function growIfNearAnEnd(held: Hold<Item, Row>, offset: number): void {
		const items = source.get();
		const near = MORE_WITHIN_SCREENS * size.height;
		const toEnd = (list.current?.getChildContainerDimensions().height ?? Infinity) - size.height - offset;
		const longer = toEnd < near ? withLater(held, items, maker) : held;
		const rows = offset < near ? withEarlier(longer, maker) : longer;
		if (rows !== held) {
			setHold(current => current === held ? { ...held, ...rows } : current);
		}
	}

	// A list held at its very end gets no more scroll events, so it must grow when items arrive.
	const onArrivals = useEffectEvent(() => hold && !hold.aim && growIfNearAnEnd(hold, list.current?.getAbsoluteLastScrollOffset() ?? 0));
	const settled = hold?.aim === null;
	useEffect(() => {
		if (!settled) {
			return undefined;
		}
		const check = (): void => void onArrivals();
		check();
		return source.watch(() => onPacedFrame(check));
	}, [source, settled]);

	function scrollFromRest(offset: number, toEnd: number, height: number): void {
		// Resizing the view also fires a scroll event, which did not come from the player.
		if (Math.abs(height - size.height) > END_SLACK) {
			return;
		}
		const items = source.get();
		if (edge === "start" && offset > END_SLACK && view.offset !== UNKNOWN_OFFSET && items[0]) {
			holdAt({ items, aim: { id: items[0].id - 1, share: 0, top: -offset } }, -offset);
		}
		else if (edge === "end" && toEnd > END_SLACK && offset < view.offset && items[0]) {
			holdAt({ items, aim: { id: items[items.length - 1]!.id, share: 1, top: height + toEnd } }, toEnd);
		}
	}

	function scrollWhileHeld(held: Hold<Item, Row>, offset: number, toEnd: number, height: number): void {
		const goingDown = offset > view.offset && height <= view.height;
		noteTop(held.rows);
		if (edge === "end" && goingDown && toEnd <= covered + END_SLACK && countUnseen(held, source.get()) <= CAUGHT_UP_WITHIN) {
			setHold(null);
		}
		else {
			growIfNearAnEnd(held, offset);
		}
	}

	function onScroll({ contentOffset: { y: offset }, contentSize, layoutMeasurement: { height } }: NativeScrollEvent): void {
		const toEnd = contentSize.height - height - offset;
		if (view.resting) {
			scrollFromRest(offset, toEnd, height);
		}
		else if (hold && !hold.aim && offset !== view.offset) {
			scrollWhileHeld(hold, offset, toEnd, height);
		}
		Object.assign(view, { offset, height });
	}

	return {
		hold,
		holdAt,
		release: () => setHold(null),
		onLaidOut() {
			if (!hold) {
				pin();
			}
			else if (hold.aim) {
				steer();
			}
			else {
				noteTop(hold.rows);
			}
		},
		onScroll,
		onGrab() {
			view.grabbed = true;
			clearTimeout(grabTimer.current);
			grabTimer.current = setTimeout(letGo, LONGEST_GRAB_MS);
		},
		onLetGo: letGo
	};
}
