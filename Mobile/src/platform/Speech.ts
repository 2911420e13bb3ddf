import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks after whatever is being spoken. */
export function announce(text: string): void {
	AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

export function useScreenReader(): boolean {
	const [enabled, setEnabled] = useState(false);
	useEffect(() => {
		void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, () => undefined);
		const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setEnabled);
		return () => subscription.remove();
	}, []);
	return enabled;
}
