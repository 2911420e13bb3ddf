import type { PlacedWidget } from "@mud-client/engine/client";
import { type RefObject, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { hiddenSlots, placeWidgets, type Slot } from "./DockLayout";
import type { DockState } from "./UseDock";

export interface DockScroll {
	readonly view: RefObject<ScrollView | null>;
	readonly slots: readonly Slot<PlacedWidget>[];
	readonly contentHeight: number;
	readonly viewTop: number;
	readonly hiddenCount: number;
	readonly onScroll: (offset: number) => void;

	/** Scrolls to the next widget that is out of sight, and from the last back to the top. */
	readonly showNext: () => void;
}

export function useDockScroll({ dock, columns, captioned, preference }: DockState, height: number): DockScroll {
	const view = useRef<ScrollView>(null);
	const [scrolled, setScrolled] = useState(0);
	const slots = placeWidgets(columns, height, captioned, dock === "side" ? 0 : preference.extra);
	const contentHeight = Math.max(...slots.map(slot => slot.top + slot.height));
	const lastTop = Math.max(0, contentHeight - height);
	const viewTop = Math.min(scrolled, lastTop);
	const hidden = hiddenSlots(slots, viewTop, height);

	// A collapsed dock unmounts its scroll view, so it reopens at the top.
	if (height === 0 && scrolled !== 0) {
		setScrolled(0);
	}

	function showNext(): void {
		const below = hidden.map(slot => slot.top).filter(top => top > viewTop + 1);
		const y = below.length > 0 && viewTop < lastTop - 1 ? Math.min(lastTop, ...below) : 0;
		view.current?.scrollTo({ y, animated: false });
		setScrolled(y);
	}

	return { view, slots, contentHeight, viewTop, hiddenCount: height > 0 ? hidden.length : 0, onScroll: setScrolled, showNext };
}
