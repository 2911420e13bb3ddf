import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef, useState } from "react";
import { type NativeScrollEvent, Platform } from "react-native";
import { type HeldItems, holdItems, showEarlier, showNewer } from "./HeldItems";

/** Where a player who scrolled up was, kept while the list is off screen. */
export interface ListPlace<Item> {
	readonly held: HeldItems<Item>;
	readonly topRow: number;
}

interface Following<Item> {
	/** Null while the list follows its end. */
	readonly held: HeldItems<Item> | null;

	/** How many times it has gone back to following. */
	readonly returns: number;
	pin(): void;
	follow(): void;
	onScroll(event: NativeScrollEvent): void;
	onGrab(): void;
	onRelease(): void;
}

/** Rounding leaves a list at its end up to this far from it. */
const END_SLACK = 2;
const EARLIER_WITHIN_SCREENS = 3;

/** Tells the player's scrolling from the list's own, and from a change of size. */
export function useFollowing<Item>(list: RefObject<FlashListRef<Item> | null>, items: readonly Item[], initial: HeldItems<Item> | null): Following<Item> {
	const [held, setHeld] = useState(initial);
	const [returns, setReturns] = useState(0);
	if (held && held.room > 0 && held.source !== items) {
		setHeld(showNewer(held, items));
	}

	// These change between renders, and the very next pin has to respect them.
	const view = useRef({ following: !initial, grabbed: false, offset: 0, height: Infinity }).current;

	function pin(): void {
		const scroller = list.current?.getNativeScrollRef();
		if (scroller && view.following && !view.grabbed) {
			scroller.scrollToEnd({ animated: false });
			if (Platform.OS === "web") {
				view.offset = scroller.getScrollableNode().scrollTop;
			}
		}
	}

	function follow(): void {
		if (!view.following) {
			view.following = true;
			setHeld(null);
			setReturns(count => count + 1);
		}
	}

	function onScroll({ contentOffset: { y: offset }, contentSize, layoutMeasurement: { height } }: NativeScrollEvent): void {
		const atEnd = contentSize.height - height - offset <= END_SLACK;
		if (view.following && !atEnd && offset < view.offset) {
			view.following = false;
			setHeld(holdItems(items));
		}
		else if (!view.following && atEnd && offset > view.offset && height <= view.height) {
			follow();
		}
		if (offset < EARLIER_WITHIN_SCREENS * height) {
			setHeld(current => current && showEarlier(current));
		}
		view.offset = offset;
		view.height = height;
	}

	return {
		held,
		returns,
		pin,
		follow,
		onScroll,
		onGrab() {
			view.grabbed = true;
		},
		onRelease() {
			view.grabbed = false;
			pin();
		}
	};
}
