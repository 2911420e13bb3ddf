import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { BackHandler } from "react-native";

/** An app that is left on a phone is still there on return. */
export const LEAVING_CLOSES_SESSIONS: boolean = false;

/** Takes the system's way back over until cancelled. The latest handler wins. */
export function onBackButton(handler: () => void): Cancel {
	const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
		handler();
		return true;
	});
	return () => subscription.remove();
}

export function leaveApp(): void {
	BackHandler.exitApp();
}
