import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

const CRAMPED_BELOW = 330;

/** Whether an open keyboard leaves very little of the window, as on a small phone or in landscape. */
export function useIsCramped(): boolean {
	const keyboardHeight = useKeyboardState(keyboard => keyboard.isVisible ? keyboard.height : 0);
	const { height } = useWindowDimensions();
	return keyboardHeight > 0 && height - keyboardHeight < CRAMPED_BELOW;
}
