import type { GestureResponderEvent } from "react-native";

/** For `onTouchEnd`. A browser follows a touch with a click, which would land on whatever the touch has opened under the finger. */
export function dropLateClick(event: GestureResponderEvent): void {
	if (event.cancelable) {
		event.preventDefault();
	}
}
