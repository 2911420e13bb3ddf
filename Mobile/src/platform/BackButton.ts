import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { BackHandler } from "react-native";

/** On a phone, the app keeps running after the player leaves it. */
export const LEAVING_CLOSES_SESSIONS: boolean = false;

/** Handles the system's back button until cancelled. The most recent handler wins. */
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
