import { type ReactNode, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { phone } from "./FakePhone";

/** As RCTModalHostViewComponentView: iOS refuses a second modal without a word, and one that has unmounted is dismissed only later. */
export function FakeModal({ children }: { children: ReactNode }) {
	const [refused] = useState(() => Platform.OS === "ios" && phone.modals > 0);
	useLayoutEffect(() => {
		const presented = refused ? 0 : 1;
		phone.modals += presented;
		return () => void setTimeout(() => {
			phone.modals = Math.max(0, phone.modals - presented);
		});
	}, [refused]);
	return refused ? null : children;
}

/** Expo presents the picker and the share sheet on the topmost controller, so they go down with a modal, and never answer. */
export function presentedBySystem<Arguments extends unknown[]>(present: (...values: Arguments) => unknown) {
	return (...values: Arguments) => Platform.OS === "ios" && phone.modals > 0 ? new Promise(() => {}) : present(...values);
}
