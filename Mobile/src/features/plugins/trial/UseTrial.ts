import type { Session } from "@mud-client/engine/client";
import { feedFor, runTrial } from "@mud-client/engine/trial";
import { describeError } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import { useEffect, useEffectEvent, useState } from "react";
import { useClient } from "@/hooks/UseClient";
import type { EditorStore } from "../editor/EditorStore";
import { keepFeed, readFeed } from "../library/Drafts";
import { TrialLog } from "./TrialLog";

export interface TrialResult {
	/** The source that ran. The draft may have changed since. */
	readonly source: string;
	readonly session: Session;
	readonly log: TrialLog;
	readonly failure: PluginFailure | null;

	/** True if the run was meant to reproduce a failure of this same source, so a run without an error is inconclusive. */
	readonly expectedFailure: boolean;
}

export interface TrialControls {
	readonly feed: string;
	readonly feedError: string | null;
	readonly running: boolean;
	readonly result: TrialResult | null;
	setFeed(feed: string): void;
	run(): void;
	stop(): void;

	/** Runs the event of the plugin's last failure, if it has one. */
	readonly replay: (() => void) | null;
}

interface Options {
	pluginId: string | null;
	store: EditorStore;
	lastError: PluginFailure | null;

	/** The source that failed. */
	savedSource: string | undefined;

	/** Starts with the failure's event. */
	replay: boolean;
}

/** Runs the draft on a pretend server, in a client of its own that stores nothing. */
export function useTrial({ pluginId, store, lastError, savedSource, replay }: Options): TrialControls {
	const { library, clock } = useClient();
	const [feed, showFeed] = useState(() => readFeed(library, pluginId) ?? t("editor:trial.sampleFeed"));
	const [request, setRequest] = useState<{ source: string; feed: string; expectedFailure: boolean } | null>(null);
	const [outcome, setOutcome] = useState<{ result: TrialResult | null; feedError: string | null } | null>(null);

	useEffect(() => {
		if (!request) {
			return undefined;
		}
		let cancelled = false;
		const log = new TrialLog(failure => setOutcome(last => last?.result?.log === log ? { ...last, result: { ...last.result, failure } } : last));
		const running = runTrial({ ...request, name: t("plugins:untitled"), pace: clock, cancelled: () => cancelled, onEvent: event => log.add(event) });
		running.then(({ session, failure }) => {
			if (!cancelled) {
				session.events.on(event => log.add(event));
				setOutcome({ result: { ...request, session, log, failure }, feedError: null });
			}
		}, error => setOutcome({ result: null, feedError: describeError(error) }));
		return () => {
			cancelled = true;
			running.then(trial => trial.close(), () => undefined);
		};
	}, [request, clock]);

	function start(text: string): void {
		showFeed(text);
		setOutcome(null);
		const source = store.getState().document.text;
		setRequest({ source, feed: text, expectedFailure: lastError !== null && source === savedSource && text === feedFor(lastError.event) });
	}

	// A replayed event is not kept as the plugin's feed unless it is edited, so the author's own feed survives.
	const replayFailure = lastError && ((): void => start(feedFor(lastError.event)));
	const replayOnOpening = useEffectEvent(() => replay && replayFailure?.());
	useEffect(() => void replayOnOpening(), []);

	return {
		feed,
		feedError: outcome?.feedError ?? null,
		running: request !== null && outcome === null,
		result: outcome?.result ?? null,
		setFeed(text) {
			showFeed(text);
			keepFeed(library, pluginId, text);
		},
		run: () => start(feed),
		stop: () => setRequest(null),
		replay: replayFailure
	};
}
