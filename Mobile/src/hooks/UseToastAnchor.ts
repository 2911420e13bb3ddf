import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { useToastTop } from "@/stores/ToastTop";

/** Returns props for an anchor view. While its screen is focused, toasts appear below the view's top edge, so that they cover nothing above it. */
export function useToastAnchor(): { ref: RefObject<View | null>; onLayout: () => void } {
	const ref = useRef<View>(null);
	const focused = useIsFocused();
	const [top, setTop] = useState<number | null>(null);

	useEffect(() => {
		if (!focused) {
			return undefined;
		}
		useToastTop.setState(top, true);
		return () => useToastTop.setState(null, true);
	}, [focused, top]);

	return { ref, onLayout: () => ref.current?.measure((...[, , , , , pageY]) => setTop(pageY)) };
}
