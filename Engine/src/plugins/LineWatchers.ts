import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { LineWatcher } from "@mud-client/scripting/types/PluginHost";
import type { LineInFlight } from "../lines/LineInFlight";
import { PatternIndex } from "../patterns/PatternIndex";
import type { ScriptOwner } from "../types/Session";
import type { Registration, RunOrder } from "./PluginOrder";

interface Entry extends Registration {
	readonly watcher: LineWatcher;

	/** Null once cancelled. */
	unindex: Cancel | null;
}

/** The `onLine` handlers of all a session's scripts, for one source of lines. */
export class LineWatchers {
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

	/** The index sorts entries as they are added. */
	pluginsReordered(): void {
		this.index = new PatternIndex<Entry>(this.order);
		this.entries.forEach(entry => entry.unindex = this.index.add(entry, entry.watcher.literals));
	}

	/** A handler that is added while a line is being handled starts with the next line. */
	apply(line: LineInFlight): void {
		if (this.entries.size === 0) {
			return;
		}
		const firstNew = this.nextSequence;
		let { content } = line;
		let candidates = this.index.candidates(content);
		for (let position = 0; position < candidates.length; position++) {
			const entry = candidates[position]!;
			if (entry.unindex && entry.sequence < firstNew) {
				this.offer(entry.watcher, line);
			}
			if (line.content !== content) {
				({ content } = line);
				candidates = this.index.candidates(content).filter(later => this.order(entry, later) < 0);
				position = -1;
			}
		}
	}

	private offer(watcher: LineWatcher, line: LineInFlight): void {
		if (!line.deeds) {
			watcher.offer(line);
			return;
		}
		const { text, content, gagCount } = line;
		const deed = line.deeds.get(watcher);
		if (deed?.text === text) {
			line.setContent(deed.replacement ?? content);
			line.gagged ||= deed.gagged;
		}
		else if (deed && watcher.hasPattern) {
			// It has had its turn, and the line has grown since. A replacement would now hide the new text.
			line.gagged ||= deed.gagged && watcher.matches(line);
		}
		else if (watcher.offer(line)) {
			line.deeds.set(watcher, { text, gagged: line.gagCount > gagCount, replacement: line.content === content ? null : line.content });
		}
	}
}
