import NetInfo from "@react-native-community/netinfo";
import { phoneClock } from "./phone/PhoneClock";
import { phoneSecrets } from "./phone/PhoneSecrets";
import { PhoneTransport } from "./phone/PhoneTransport";
import type { Device } from "./Types";

function watchNetwork(listener: (online: boolean) => void): void {
	// By default the library probes an outside address, and this app contacts only the player's servers.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	NetInfo.addEventListener(state => listener(state.isConnected !== false));
}

/** `onWaiting` is for a device that can run the app twice, which a phone can't. */
export async function openDevice(_onWaiting: () => void): Promise<Device> {
	return { clock: phoneClock, secrets: phoneSecrets, openTransport: () => new PhoneTransport(), watchNetwork };
}
