import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { ConnectedTimers } from "../clock/ConnectedTimers";
import type { Collection } from "../storage/Collection";
import type { Timer } from "../types/Records";
import { runsFor } from "./RuleIndex";
import type { RuleSends } from "./RuleSends";

interface TimerRulesHost {
	readonly profileId: string;
	readonly saved: Collection<Timer>;
	readonly timers: ConnectedTimers;
	readonly sends: RuleSends;
}

/** Runs a profile's saved timers. */
export class TimerRules {
	private readonly running = new Map<string, { readonly timer: Timer; readonly cancel: Cancel }>();

	constructor(private readonly host: TimerRulesHost) {}

	/** Each connection starts them afresh, so one that doesn't repeat runs once per login. */
	restart(): void {
		this.running.forEach(({ cancel }) => cancel());
		this.running.clear();
		this.followChanges();
	}

	/** A timer keeps its place in its interval unless its timing has changed. */
	followChanges(): void {
		const { profileId, saved, timers, sends } = this.host;
		for (const [id, { timer, cancel }] of this.running) {
			const now = saved.get(id);
			if (!now || !runsFor(now, profileId) || now.intervalSec !== timer.intervalSec || now.repeat !== timer.repeat) {
				cancel();
				this.running.delete(id);
			}
		}
		for (const timer of saved.items.get()) {
			if (runsFor(timer, profileId) && !this.running.has(timer.id)) {
				const tick = (): void => sends.run("timer", saved.get(timer.id)!, null, () => ({ kind: "timer", seconds: timer.intervalSec }));
				const cancel = timers.start(timer.intervalSec, timer.repeat, tick);
				this.running.set(timer.id, { timer, cancel });
			}
		}
	}
}
