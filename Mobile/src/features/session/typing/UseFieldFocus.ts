import { type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { isTouchScreen } from "@/platform/Pointer";

/**
 * Returns the command field's ref. The field regains the focus when a dialog closes.
 * On a touch screen it isn't focused on arrival, because that would open the keyboard.
 */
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
