import type { Deed, LineInFlight } from "./LineInFlight";

/** A trigger or a plugin's handler. */
interface LineActor {
	/** False for a handler that receives every line. */
	readonly hasPattern: boolean;

	/** Acts on the line if it matches, and returns whether it did. */
	offer(line: LineInFlight): boolean;
	matches(line: LineInFlight): boolean;
}

/**
 * Runs a trigger or handler on a line. An unfinished line can be offered several times: as a prompt, again when it has grown, and when it ends.
 * Each actor runs only once per line, so that its commands are sent once. On later offers, its recorded edits are replayed.
 * @param identity The key that identifies the actor from one offer to the next.
 */
export function giveTurn(line: LineInFlight, identity: object, actor: LineActor): void {
	const { deeds } = line;
	if (!deeds) {
		actor.offer(line);
		return;
	}
	const earlier = deeds.get(identity);
	line.deed = null;
	if (earlier?.text === line.text) {
		earlier.edits.forEach(({ kind, ansi }) => line[kind](ansi));
		line.gagged ||= earlier.gagged;
	}
	else if (earlier && actor.hasPattern) {
		// The line has grown, so replaying a replacement would hide the new text. Only a gag is carried over.
		line.gagged ||= earlier.gagged && actor.matches(line);
	}
	else {
		const deed: Deed = { text: line.text, gagged: false, edits: [] };
		line.deed = deed;
		if (actor.offer(line)) {
			deeds.set(identity, deed);
		}
	}
}
