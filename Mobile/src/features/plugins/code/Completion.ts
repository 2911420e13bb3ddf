import type { LuaDocument } from "./LuaDocument";
import type { Selection, TextEdit } from "./TextEdit";
import { VOCABULARY } from "./Vocabulary";

export interface Completion extends TextEdit {
	readonly label: string;
}

const MAX_COMPLETIONS = 12;

/** The author's own names are searched for within this many characters of the caret, so that a keystroke costs the same in any file. */
const NEARBY = 6000;

/** Enough of the line to hold a name and what leads up to it. */
const CONTEXT = 80;

function nearbyNames(text: string, caret: number, prefix: string): string[] {
	const names = new RegExp(`\\b${prefix}\\w+`, "g");
	const earlier = text.slice(Math.max(0, caret - NEARBY), caret).match(names) ?? [];
	return [...earlier.reverse(), ...text.slice(caret, caret + NEARBY).match(names) ?? []];
}

function wordsInString(lead: string): readonly string[] {
	const clientNames = VOCABULARY.clientNames.get(/(\w+)\s*\(?\s*["']$/.exec(lead)?.[1] ?? "");
	if (clientNames) {
		return clientNames;
	}
	return /\b(?:shape|kind|dock|align|source)\s*=\s*["']$/.test(lead) ? VOCABULARY.optionValues : [];
}

function wordsInComment(lead: string, prefix: string): readonly string[] {
	if (/^--\s*setting:\s*\w+\s+$/.test(lead)) {
		return VOCABULARY.settingTypes;
	}
	return /^--\s*$/.test(lead) && prefix.length > 1 ? VOCABULARY.headerKeys : [];
}

function wordsInCode(lead: string, prefix: string): readonly string[] {
	if (lead.endsWith(":")) {
		return VOCABULARY.methods;
	}
	const owner = /(\w+)\.$/.exec(lead)?.[1];
	if (owner) {
		return VOCABULARY.members.get(owner) ?? (prefix ? VOCABULARY.fields : []);
	}
	if (!prefix) {
		return [];
	}
	if (/\{[^}(]*$/.test(lead) && /[{,]\s*$/.test(lead)) {
		return [...VOCABULARY.keys, ...VOCABULARY.globals];
	}
	return lead.trim() === "" ? [...VOCABULARY.globals, ...VOCABULARY.keys] : VOCABULARY.globals;
}

/** What the word before the caret might become, likeliest first. */
export function completionsAt(document: LuaDocument, { start, end }: Selection): Completion[] {
	const before = document.lineBefore(end).slice(-CONTEXT);
	const prefix = /\$?\w*$/.exec(before)![0];
	const { kind } = document.tokenAt(end);
	if (start !== end || /^\d/.test(prefix) || /\w/.test(document.text.charAt(end))) {
		return [];
	}
	const lead = before.slice(0, before.length - prefix.length);
	const words = kind === "string" || kind === "comment"
		? (kind === "string" ? wordsInString : wordsInComment)(lead, prefix)
		: [...wordsInCode(lead, prefix), ...(/^\w/.test(prefix) ? nearbyNames(document.text, end, prefix) : [])];

	const found = new Map<string, Completion>();
	const typed = prefix.toLowerCase();
	for (const word of words.filter(text => text !== prefix && text.toLowerCase().startsWith(typed))) {
		const label = word.replace(/[ =(.:]+$/, "");
		if (!found.has(label) && found.size < MAX_COMPLETIONS) {
			const alreadyFollowed = /^\s*[=({.]/.test(document.text.slice(end, end + 2));
			found.set(label, { label, start: end - prefix.length, end, text: alreadyFollowed ? label : word });
		}
	}
	return [...found.values()].filter(({ text }) => text !== prefix);
}
