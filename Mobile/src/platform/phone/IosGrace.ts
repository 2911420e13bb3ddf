import { Alarm } from "@mud-client/engine/utils";
import { AppState } from "react-native";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { BackgroundKeeper, BackgroundNeed } from "../Types";
import { backgroundTime } from "./BackgroundTime";
import { phoneClock } from "./PhoneClock";

/** iOS gives about 30 seconds, and the last save needs some of them. */
const GRACE = milliseconds(25_000);

/**
 * iOS has no way to keep a socket open in the background.
 * A background task delays the suspension long enough for the player to answer a message and come back.
 */
export class IosGrace implements BackgroundKeeper {
	private readonly end = new Alarm(phoneClock);

	private isCounting = false;

	async keep({ sessions, save }: BackgroundNeed): Promise<void> {
		const state = AppState.currentState;
		const counts = sessions > 0 && state === "background";
		if (counts && this.isCounting) {
			return;
		}
		this.isCounting = counts;
		this.end.clear();
		if (counts) {
			this.end.set(GRACE, () => void save().then(() => this.isCounting ? backgroundTime.release() : undefined).catch(() => undefined));
		}

		// The task starts as soon as the app is inactive, because JavaScript may not run again.
		// Its time only counts once the app is in the background.
		await (sessions > 0 && state !== "active" ? backgroundTime.hold() : backgroundTime.release());
	}
}
