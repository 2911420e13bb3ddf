import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { LineWatcher } from "@mud-client/scripting/types/PluginHost";
import { giveTurn } from "../lines/Deeds";
import type { LineInFlight } from "../lines/LineInFlight";
import { continueAfter, type LineRules, type Progress } from "../lines/LineRules";
import { PatternIndex } from "../patterns/PatternIndex";
import type { ScriptOwner } from "../types/Session";
import type { Registration, RunOrder } from "./PluginOrder";

interface Entry extends Registration {
	readonly watcher: LineWatcher;

	/** Null once cancelled. */
	unindex: Cancel | null;
}

/** The `onLine` handlers of all a session's scripts, for one source of lines. */
export class LineWatchers implements LineRules {
	private readonly entries = new Set<Entry>();

	private index: PatternIndex<Entry>;

	private nextSequence = 0;

	constructor(private readonly order: RunOrder) {
		this.index = new PatternIndex<Entry>(order);
	}

	add(owner: ScriptOwner, watcher: LineWatcher): Cancel {
		const entry: Entry = { owner, watcher, sequence: this.nextSequence++, unindex: null };
		entry.unindex = this.index.add(entry, watcher.literals);
		this.entries.add(entry);
		return () => {
			entry.unindex?.();
			entry.unindex = null;
			this.entries.delete(entry);
		};
	}

	/** Rebuilds the index after the plugins are reordered, because an index needs its items' order to stay fixed. */
	pluginsReordered(): void {
		this.index = new PatternIndex<Entry>(this.order);
		this.entries.forEach(entry => entry.unindex = this.index.add(entry, entry.watcher.literals));
	}

	/**
	 * Runs the matching handlers. One that is added during a line starts with the next line.
	 * If `resume` is null, the line doesn't wait for slow handlers.
	 */
	apply(line: LineInFlight, resume: (() => void) | null): Progress {
		return this.entries.size === 0 ? "done" : this.offerAll(line, this.index.candidates(line.content), this.nextSequence, resume);
	}

	private offerAll(line: LineInFlight, firstCandidates: readonly Entry[], firstNew: number, resume: (() => void) | null): Progress {
		let { content } = line;
		let candidates = firstCandidates;
		for (let position = 0; position < candidates.length; position++) {
			const entry = candidates[position]!;
			if (entry.unindex && entry.sequence < firstNew) {
				giveTurn(line, entry, entry.watcher);
			}
			const delay = line.takeDelay();
			if (delay && resume) {
				continueAfter(delay, this.remainder(line, entry, firstNew, resume), resume);
				return "pending";
			}
			if (line.content !== content) {
				({ content } = line);
				candidates = this.candidatesAfter(entry, line);
				position = -1;
			}
		}
		return "done";
	}

	/** This closure is made outside the loop, where it would cost every candidate an allocation. */
	private remainder(line: LineInFlight, last: Entry, firstNew: number, resume: () => void): () => Progress {
		return () => this.offerAll(line, this.candidatesAfter(last, line), firstNew, resume);
	}

	private candidatesAfter(entry: Entry, line: LineInFlight): Entry[] {
		return this.index.candidates(line.content).filter(later => this.order(entry, later) < 0);
	}
}
