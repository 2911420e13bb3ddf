import { milliseconds, toMilliseconds } from "@mud-client/protocol/utils/Time";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import { enabledPlugin, unsavedClient } from "../client/Unsaved";
import { nextTurn } from "../clock/NextTurn";
import { SLICE } from "../clock/Scheduler";
import { ScriptTime } from "../clock/ScriptTime";
import { SimulatedClock } from "../clock/SimulatedClock";
import type { Session } from "../session/Session";
import type { Clock } from "../types/Platform";
import type { SessionEvent } from "../types/Session";
import { RingBuffer } from "../utils/RingBuffer";
import { parseFeed } from "./Feed";
import { setScene } from "./Scene";
import { Stage } from "./Stage";

const MAX_KEPT_EVENTS = 5000;

export interface TrialOptions {
	readonly name: string;
	readonly source: string;
	readonly feed: string;

	/** The real clock. The run starts at its time, and yields to it now and then, so that a long one freezes nothing. */
	readonly pace: Clock;
	cancelled?(): boolean;
	onEvent?(event: SessionEvent): void;

	/** Called whenever the plugin has finished all its jobs, however often they were paused. */
	onIdle?(): void;
}

interface Trial {
	/** The session stays open, with its clock stopped, so that its widgets can be tapped. */
	readonly session: Session;

	/** The most recent events. Older ones are dropped. */
	readonly events: SessionEvent[];
	readonly failure: PluginFailure | null;
	close(): void;
}

/** Runs a plugin against a feed on a simulated clock, saving nothing. Throws a `FeedError`, having run nothing, when the feed is invalid. */
export async function runTrial({ name, source, feed, pace, cancelled, onEvent, onIdle }: TrialOptions): Promise<Trial> {
	const steps = parseFeed(feed, readSettings(source).settings);
	const clock = new SimulatedClock(pace.now());
	const stage = new Stage();
	const scriptTime = new ScriptTime(pace, false);
	const client = unsavedClient(clock, () => stage.openTransport(), { scriptTime });
	const events = new RingBuffer<SessionEvent>(MAX_KEPT_EVENTS, Infinity, () => 0);
	const profile = await setScene(client, enabledPlugin({ id: "trial", name, source, priority: 0 }), steps);

	let stopListening = (): void => undefined;
	const session = await client.openSession(profile, opening => {
		stopListening = opening.events.on(event => {
			events.push(event);
			onEvent?.(event);
		});
	});

	let sliceEnd = pace.now() + SLICE;
	const pause = async (): Promise<void> => {
		if (pace.now() > sliceEnd) {
			await nextTurn(pace);
			sliceEnd = pace.now() + SLICE;
		}
	};
	const settle = async (duration: number): Promise<void> => {
		const end = milliseconds(clock.now() + duration);
		do {
			await scriptTime.untilIdle();
			stage.layOutWidgets(session);
			await scriptTime.untilIdle();
			onIdle?.();
			await pause();
		} while (!cancelled?.() && clock.stepToward(end));
	};

	await stage.greet(session);
	await settle(0);
	for (const step of steps) {
		if (cancelled?.()) {
			break;
		}
		await stage.perform(step, session);
		await settle(step.kind === "wait" ? Math.round(toMilliseconds(step.duration)) : 0);
	}
	stopListening();
	return { session, events: events.toArray(), failure: client.library.plugins.get("trial")?.lastError ?? null, close: () => client.closeSession(session) };
}
