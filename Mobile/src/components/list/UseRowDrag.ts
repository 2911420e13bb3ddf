import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { Animated } from "react-native";

export interface RowDrag {
	/** The dragged row, and where it would land. */
	readonly rows: { readonly from: number; readonly to: number } | null;

	/** The dragged row's distance from the top of the list's window. */
	readonly top: Animated.Value;
	start(index: number): void;
	move(translation: number): void;
	end(completed: boolean): void;
}

/** Dragging a row within `EDGE` points of the top or bottom scrolls the list. Each frame scrolls by `SCROLL_RATE` times the overlap. */
const EDGE = 32;
const SCROLL_RATE = 0.3;

export function useRowDrag<Item>(list: RefObject<FlashListRef<Item> | null>, onMove: (from: number, to: number) => void): RowDrag {
	const [rows, setRows] = useState<RowDrag["rows"]>(null);
	const [top] = useState(() => new Animated.Value(0));
	const grip = useRef({ from: 0, to: 0, startTop: 0, top: 0, height: 0 });

	function aim(view: FlashListRef<Item>): void {
		const held = grip.current;
		const middle = held.top + held.height / 2 + view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset();
		const startsAbove = (index: number): boolean => (view.getLayout(index)?.y ?? Infinity) <= middle;
		let { to } = held;
		while (to > 0 && !startsAbove(to)) {
			to--;
		}
		while (startsAbove(to + 1)) {
			to++;
		}
		if (to !== held.to) {
			held.to = to;
			setRows({ from: held.from, to });
		}
	}

	const scrollNearEdge = useEffectEvent(() => {
		const view = list.current;
		const held = grip.current;
		if (view) {
			const overlap = Math.min(0, held.top - EDGE) + Math.max(0, held.top + held.height + EDGE - view.getWindowSize().height);
			if (overlap * (held.top - held.startTop) > 0) {
				view.scrollToOffset({ offset: Math.max(0, view.getAbsoluteLastScrollOffset() + overlap * SCROLL_RATE), animated: false });
				aim(view);
			}
		}
	});

	const dragging = rows !== null;
	useEffect(() => {
		if (!dragging) {
			return undefined;
		}
		let frame = requestAnimationFrame(function step() {
			scrollNearEdge();
			frame = requestAnimationFrame(step);
		});
		return () => cancelAnimationFrame(frame);
	}, [dragging]);

	return {
		rows,
		top,
		start(index) {
			const view = list.current;
			const layout = view?.getLayout(index);
			if (view && layout) {
				const startTop = layout.y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset();
				grip.current = { from: index, to: index, startTop, top: startTop, height: layout.height };
				top.setValue(startTop);
				setRows({ from: index, to: index });
			}
		},
		move(translation) {
			grip.current.top = grip.current.startTop + translation;
			top.setValue(grip.current.top);
			if (list.current) {
				aim(list.current);
			}
		},
		end(completed) {
			const { from, to } = grip.current;
			setRows(null);
			if (completed && from !== to) {
				onMove(from, to);
			}
		}
	};
}
