import { type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { isTouchScreen } from "@/platform/Pointer";

/** The command field's ref. The field takes the focus back from whatever covered it, but a touch screen's keyboard doesn't open unasked on arrival. */
export function useFieldFocus(isCovered: boolean): RefObject<TextInput | null> {
	const field = useRef<TextInput>(null);
	const wantsFocus = useRef(!isTouchScreen());
	useEffect(() => {
		if (!isCovered && wantsFocus.current) {
			field.current?.focus();
		}
		wantsFocus.current = isCovered;
	}, [isCovered]);
	return field;
}
