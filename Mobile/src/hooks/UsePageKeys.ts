import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Hears every key pressed in a browser's page while the component is mounted, wherever the focus is. */
export function usePageKeys(onKey: (event: KeyboardEvent) => void): void {
	const handleKey = useEffectEvent(onKey);
	useEffect(() => {
		if (Platform.OS !== "web") {
			return undefined;
		}
		const listener = (event: KeyboardEvent): void => handleKey(event);

		// The listener uses the capture phase, because a text field stops its key events from bubbling.
		document.addEventListener("keydown", listener, true);
		return () => document.removeEventListener("keydown", listener, true);
	}, []);
}

export function useEscapeKey(onEscape: () => void): void {
	usePageKeys(event => event.key === "Escape" && onEscape());
}
