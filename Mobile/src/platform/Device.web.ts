import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { BridgeTransport } from "./desktop/BridgeTransport";
import { createBrowserClock } from "./desktop/BrowserClock";
import { createBrowserNotifier } from "./desktop/BrowserNotifier";
import { keepCopies, listCopies } from "./desktop/Copies";
import { keepLastChanges, readLastChanges } from "./desktop/LastChanges";
import { greetLauncher } from "./desktop/LauncherLink";
import { launcherSecrets } from "./desktop/LauncherSecrets";
import { becomeOnlyTab } from "./desktop/OnlyTab";
import { restoreNewestCopy } from "./desktop/Restore";
import type { Device } from "./Types";

/** netinfo listens to `navigator.connection` where there is one, which can miss going offline. */
function watchNetwork(listener: (online: boolean) => void): void {
	const report = (): void => listener(navigator.onLine);
	window.addEventListener("online", report);
	window.addEventListener("offline", report);
	report();
}

/** Calls `onWaiting` if another tab has the app open, and goes on when that tab closes. */
export async function openDevice(onWaiting: () => void): Promise<Device> {
	// The icon font is loaded here. If the first icon loaded it, a slow font would cause an unhandled rejection, and so a crash.
	MaterialIcons.loadFont().catch(() => undefined);

	const { keychain } = await greetLauncher();
	await becomeOnlyTab(onWaiting);
	return {
		clock: createBrowserClock(),
		secrets: launcherSecrets(keychain),
		notifier: createBrowserNotifier(),
		openTransport: () => new BridgeTransport(),
		watchNetwork,
		unwritten: readLastChanges(),
		copies: { exist: async () => (await listCopies()).length > 0, restoreNewest: restoreNewestCopy },
		safeguard(library, database) {
			keepLastChanges(library);
			keepCopies(library, database);
		}
	};
}
