import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "./UseKeyboardHeight";

const CRAMPED_BELOW = 330;

/** Whether an open keyboard leaves very little of the window, as on a small phone or in landscape. */
export function useIsCramped(): boolean {
	const keyboardHeight = useKeyboardHeight();
	const { height } = useWindowDimensions();
	return keyboardHeight > 0 && height - keyboardHeight < CRAMPED_BELOW;
}
