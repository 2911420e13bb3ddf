import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";
import { AndroidService } from "./phone/AndroidService";
import { IosGrace } from "./phone/IosGrace";
import { phoneClock } from "./phone/PhoneClock";
import { phoneNotifier } from "./phone/PhoneNotifier";
import { phoneSecrets } from "./phone/PhoneSecrets";
import { PhoneTransport } from "./phone/PhoneTransport";
import type { Device } from "./Types";

function watchNetwork(listener: (online: boolean) => void, onSwitch: () => void): void {
	let lastRoute: string | null = null;

	// By default the library probes an outside address, and this app contacts only the player's servers.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	NetInfo.addEventListener(({ isConnected, type, details }) => {
		const route = isConnected ? `${type} ${details && "ipAddress" in details ? details.ipAddress : ""}` : null;
		listener(isConnected !== false);
		if (route !== null && lastRoute !== null && route !== lastRoute) {
			onSwitch();
		}
		lastRoute = route;
	});
}

/** `onWaiting` is unused, because a phone can't run the app twice. */
export async function openDevice(_onWaiting: () => void): Promise<Device> {
	return {
		clock: phoneClock,
		secrets: phoneSecrets,
		notifier: phoneNotifier,
		openTransport: () => new PhoneTransport(),
		watchNetwork,
		background: Platform.OS === "android" ? new AndroidService() : new IosGrace()
	};
}
