import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { useToastTop } from "@/stores/ToastTop";

/** Props for a view under whose top edge toasts appear while its screen is in front, so that they cover nothing above it. */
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
