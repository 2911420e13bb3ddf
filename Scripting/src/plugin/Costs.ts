import { valuesOf } from "@mud-client/protocol/utils/Untrusted";
import { STEPS } from "../sandbox/vm/Costs";

/** The cost in steps of the app's work for each API call, on top of the sandbox's charge for passing the values. */
export const STEP_COSTS = {
	registration: 80,
	subscription: 300,
	replay: 20,
	send: 120,
	expandedSend: 2000,
	expandedCharacter: 16,
	report: 500,
	searchedRoom: 2,
	span: 40,
	print: 20,
	variable: 16,
	clientValue: 80,
	widgetMethod: 20,
	widgetUpdate: 50,
	shape: 22,
	colourFunction: 15,
	controlCharacter: 4,
	htmlCharacter: 0.5,
	markupCharacter: 3,
	placeholder: 4,
	regex: 400,
	regexCharacter: 40,
	complaint: 40,
	suggestion: 200
} as const;

/** The bytes charged to a plugin's memory for things that the app keeps on its behalf. */
export const MEMORY_COSTS = {
	registration: 512,
	regexCharacter: 100,
	shape: 160,
	widgetLine: 96,
	character: 2
} as const;

const CHARACTERS_PER_STEP = 8;
const CONTROL_CHARACTER = /[\x00-\x1f\x7f-\x9f]/g;
const MARKUP_CHARACTER = /[<>&]/g;

const countOf = (character: RegExp, text: string): number => text.length - text.replace(character, "").length;

export function stepsToCopy(text: string): number {
	return Math.ceil(text.length / CHARACTERS_PER_STEP);
}

/** The cost of copying a value's tables into or out of Lua. */
export function stepsToCopyTables(value: unknown): number {
	if (typeof value !== "object" || value === null) {
		return 0;
	}
	const children = valuesOf(value as Record<string, unknown>);
	let steps = STEPS.copiedTable + children.length * (Array.isArray(value) ? STEPS.copiedItem : STEPS.copiedField);
	for (let index = 0; index < children.length; index++) {
		steps += stepsToCopyTables(children[index]);
	}
	return steps;
}

/** The cost of parsing ANSI text. Plain text is cheap, and each colour code, tab and line break costs extra. */
export function stepsToParse(ansi: string): number {
	return stepsToCopy(ansi) + countOf(CONTROL_CHARACTER, ansi) * STEP_COSTS.controlCharacter;
}

export function stepsToSanitise(html: string): number {
	return Math.ceil(html.length * STEP_COSTS.htmlCharacter) + countOf(MARKUP_CHARACTER, html) * STEP_COSTS.markupCharacter;
}
