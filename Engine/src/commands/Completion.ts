import { wordsIn } from "../layout/Words";
import type { SessionLogin } from "../login/SessionLogin";
import type { Line } from "../types/Session";

const MAX_COMPLETIONS = 12;
const MAX_WHOLE_COMMANDS = 3;

/** How much of the scrollback counts as recent. */
const RECENT = { lines: 300, charactersEach: 500 };

export interface Completion {
	/** The word, or the past command, that is offered. */
	readonly label: string;

	/** The field's whole text if this completion is chosen. */
	readonly text: string;
}

interface Sources {
	/** The history and the lines are both oldest first. */
	readonly history: readonly string[];
	readonly lines: readonly Line[];
	holdsSecret(text: string): boolean;
}

const continues = (text: string, start: string): boolean => text.length > start.length && text.toLowerCase().startsWith(start.toLowerCase());

/**
 * Recent server lines and then past commands, each newest first.
 * Commands come from history, which has no passwords, and never from the local echo.
 */
function* recentTexts({ history, lines }: Sources): Generator<string> {
	for (const line of lines.slice(-RECENT.lines).reverse()) {
		if (line.origin === "server") {
			yield line.content.text();
		}
	}
	yield* [...history].reverse();
}

function completeWord(typed: string, sources: Sources): Completion[] {
	const start = wordsIn(typed).at(-1);
	if (start === undefined || !typed.endsWith(start)) {
		return [];
	}
	const lowerStart = start.toLowerCase();
	const found = new Map<string, string>();
	for (const text of recentTexts(sources)) {
		const head = text.slice(0, RECENT.charactersEach);
		if (found.size < MAX_COMPLETIONS && head.toLowerCase().includes(lowerStart) && !sources.holdsSecret(text)) {
			wordsIn(head).filter(word => continues(word, start)).forEach(word => found.set(word.toLowerCase(), found.get(word.toLowerCase()) ?? word));
		}
	}
	return Array.from(found, ([lower, written]) => {
		const label = start === lowerStart ? lower : written;
		return { label, text: typed.slice(0, -start.length) + label };
	});
}

/** Ways to finish what has been typed, the likeliest first: past commands for a first word, and recent words after it. */
function complete(typed: string, sources: Sources): Completion[] {
	const commands = [...new Set([...sources.history].reverse())]
		.filter(command => continues(command, typed) && !sources.holdsSecret(command))
		.slice(0, typed === "" ? MAX_COMPLETIONS : MAX_WHOLE_COMMANDS)
		.map(command => ({ label: command, text: command }));
	const words = completeWord(typed, sources);
	const all = typed.includes(" ") ? [...words, ...commands] : [...commands, ...words];
	return all.filter(({ text }, index) => all.findIndex(other => other.text === text) === index).slice(0, MAX_COMPLETIONS);
}

/** Like `complete`, but offers nothing while a password is being typed, and nothing from a text that contains the stored password. */
export function completeSafely(typed: string, login: SessionLogin, texts: Omit<Sources, "holdsSecret">): Completion[] {
	if (login.wantsPassword() || login.commands.find(typed)?.passwords.length) {
		return [];
	}
	const password = login.password?.trim().toLowerCase();
	return complete(typed, { ...texts, holdsSecret: text => Boolean(password && text.toLowerCase().includes(password)) });
}
