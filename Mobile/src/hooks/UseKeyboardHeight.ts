import { useKeyboardState } from "react-native-keyboard-controller";

/** Zero while the keyboard is closed. */
export function useKeyboardHeight(): number {
	return useKeyboardState(keyboard => keyboard.isVisible ? keyboard.height : 0);
}
