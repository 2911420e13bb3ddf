import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { ConnectedTimers } from "../clock/ConnectedTimers";
import type { Collection } from "../storage/Collection";
import type { Timer } from "../types/Records";
import { runsFor } from "./RuleIndex";
import type { RuleScripts } from "./RuleScripts";
import type { RuleSends } from "./RuleSends";

interface TimerRulesHost {
	readonly profileId: string;
	readonly saved: Collection<Timer>;
	readonly timers: ConnectedTimers;
	readonly sends: RuleSends;
	readonly scripts: RuleScripts;
}

/** Runs a profile's saved timers. */
export class TimerRules {
	private readonly running = new Map<string, { readonly timer: Timer; readonly cancel: Cancel }>();

	constructor(private readonly host: TimerRulesHost) {}

	/** Restarts all timers for a new connection, so a timer that doesn't repeat runs once per login. */
	restart(): void {
		this.running.forEach(({ cancel }) => cancel());
		this.running.clear();
		this.followChanges();
	}

	/** Applies edits to the saved timers. A running timer is only restarted if its interval or repeat setting has changed. */
	followChanges(): void {
		const { profileId, saved, timers } = this.host;
		for (const [id, { timer, cancel }] of this.running) {
			const now = saved.get(id);
			if (!now || !runsFor(now, profileId) || now.intervalSec !== timer.intervalSec || now.repeat !== timer.repeat) {
				cancel();
				this.running.delete(id);
			}
		}
		for (const timer of saved.items.get()) {
			if (runsFor(timer, profileId) && !this.running.has(timer.id)) {
				const cancel = timers.start(timer.intervalSec, timer.repeat, () => this.tick(saved.get(timer.id)!));
				this.running.set(timer.id, { timer, cancel });
			}
		}
	}

	private tick(timer: Timer): void {
		if (timer.action === "script") {
			this.host.scripts.runTimer(timer);
		}
		else {
			this.host.sends.run("timer", timer, null, () => ({ kind: "timer", seconds: timer.intervalSec }));
		}
	}
}
