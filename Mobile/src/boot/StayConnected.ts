import type { Client } from "@mud-client/engine/client";
import { Alarm } from "@mud-client/engine/utils";
import { AppState } from "react-native";
import { t } from "@mud-client/locales";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { sessionsOnline } from "@/features/session/SessionStates";
import type { BackgroundKeeper } from "@/platform/Types";
import { timeOfDay } from "@/utils/Dates";
import { watchPlay } from "./PlayWatch";

const PULSE = milliseconds(1000);
const SHORTEST_SUSPENSION = milliseconds(5000);

/** Tells sessions when the app was suspended. The system doesn't report that, so it is detected as a gap in a repeating timer. */
function reportSuspensions(client: Client): void {
	const pulse = new Alarm(client.clock);
	let lastBeat: Milliseconds | null = null;

	function beat(): void {
		const now = client.clock.now();
		const sessions = sessionsOnline(client);
		if (lastBeat !== null && now - lastBeat > SHORTEST_SUSPENSION) {
			const notice = t("alerts:suspended", { time: timeOfDay(lastBeat) });
			sessions.forEach(session => session.notice(notice));
		}
		lastBeat = AppState.currentState === "background" && sessions.length > 0 ? now : null;
		pulse.clear();
		if (lastBeat !== null) {
			pulse.set(PULSE, beat);
		}
	}

	AppState.addEventListener("change", beat);
}

/** Keeps a phone's sessions running in the background for as long as its system allows, unless the player has turned that off. */
export function stayConnected(client: Client, keeper: BackgroundKeeper): void {
	const { library } = client;
	keeper.onDisconnect?.(() => sessionsOnline(client).forEach(session => session.disconnect()));
	reportSuspensions(client);
	watchPlay(client, async () => {
		const save = (): Promise<boolean> => library.flush();

		// A session that is waiting to reconnect counts too, because a stopped service can't be restarted from the background.
		const kept = library.settings.get().stayConnected ? sessionsOnline(client) : [];
		if (kept.length === 0 && AppState.currentState === "background") {
			// Timers are about to stop, and a batch of changes may be waiting on one.
			await save();
		}
		await keeper.keep({ sessions: kept.length, needsTimers: kept.some(session => !session.status.get().waitingForNetwork), save });
	});
}
