import { type RefObject, useCallback, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native";

interface Axis {
	/** The length in view. */
	readonly size: number;
	readonly props: Pick<ScrollViewProps, "onLayout" | "onScroll" | "scrollEventThrottle"> & { ref: RefObject<ScrollView | null> };

	/** Scrolls a range into view. A nearby range is scrolled just into view, and a distant one is centred. */
	reveal(from: number, to: number): void;
}

/** Tracks one axis of a scroll view. Spread the returned `props` onto that view. */
export function useScrollAxis(axis: "x" | "y", onMove?: (offset: number) => void): Axis {
	const ref = useRef<ScrollView>(null);
	const offset = useRef(0);
	const [size, setSize] = useState(0);

	const reveal = useCallback((from: number, to: number) => {
		const nearest = Math.min(from, Math.max(offset.current, to - size));
		if (size > 0 && nearest !== offset.current) {
			const far = Math.abs(nearest - offset.current) > size / 2;
			ref.current?.scrollTo({ [axis]: Math.max(0, far ? (from + to - size) / 2 : nearest), animated: false });
		}
	}, [axis, size]);

	return {
		size,
		reveal,
		props: {
			ref,
			scrollEventThrottle: 16,
			onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => setSize(axis === "x" ? layout.width : layout.height),
			onScroll: ({ nativeEvent: { contentOffset } }) => {
				offset.current = contentOffset[axis];
				onMove?.(offset.current);
			}
		}
	};
}
