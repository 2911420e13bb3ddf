import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** A browser's counterpart of the back button, for what is open while the component is mounted. */
export function useEscapeKey(onEscape: () => void): void {
	const handleEscape = useEffectEvent(onEscape);
	useEffect(() => {
		if (Platform.OS !== "web") {
			return undefined;
		}
		const listener = (event: KeyboardEvent): void => {
			if (event.key === "Escape") {
				handleEscape();
			}
		};

		// A text field stops its key events from bubbling.
		document.addEventListener("keydown", listener, true);
		return () => document.removeEventListener("keydown", listener, true);
	}, []);
}
