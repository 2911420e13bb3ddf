import { characterSet, cover, type CharacterSet } from "./CharacterSet";
import { canBeEmpty, type RegexNode } from "./RegexTree";

/** Describes how the rest of a regex can start. In `\w+ `, the rest starts with a space, so backtracking into the word fails at once. */
export interface Opening {
	/** The characters that the rest can start with. The set is never empty. On any other character, the match fails within `quickSteps` steps. */
	readonly first: CharacterSet;
	readonly quickSteps: number;

	/** The literal that the rest must start with, or "" if there is none. */
	readonly text: string;
}

/** A code outside UTF-16 that stands for the end of the text. */
const END = 0x10000;
const MAX_TEXT_LENGTH = 16;

export const AT_END: Opening = { first: [[END, END]], quickSteps: 1, text: "" };
const ANYWHERE: Opening = { first: [[0, END]], quickSteps: 1, text: "" };

export function either(a: Opening, b: Opening): Opening {
	return { first: cover(a.first, b.first), quickSteps: a.quickSteps + b.quickSteps, text: "" };
}

/** How a match can start when `node` is followed by `rest`. */
export function openingOf(node: RegexNode, rest: Opening): Opening {
	switch (node.kind) {
		case "text":
			return { first: characterSet(node.text.charCodeAt(0), node.ignoreCase), quickSteps: 1, text: node.text.slice(0, MAX_TEXT_LENGTH) };
		case "set":
			return node.set.length > 0 ? { first: node.set, quickSteps: 1, text: "" } : AT_END;
		case "sequence": {
			const firstToConsume = node.items.findIndex(item => !canBeEmpty(item));
			return (firstToConsume < 0 ? node.items : node.items.slice(0, firstToConsume + 1)).reduceRight((after, item) => openingOf(item, after), rest);
		}
		case "choice":
			return node.options.map(option => openingOf(option, rest)).reduce(either);
		case "capture":
			return openingOf(node.body, rest);
		case "repeat": {
			const body = openingOf(node.body, rest);
			if (canBeEmpty(node.body)) {
				return either({ ...body, quickSteps: body.quickSteps * (node.min + 1) }, rest);
			}
			return node.min === 0 ? either(body, rest) : { ...body, text: "" };
		}
		case "assertion":
			return node.symbol === "$" ? AT_END : { ...rest, quickSteps: rest.quickSteps + 1 };
		case "lookahead":
			return either(openingOf(node.body, AT_END), rest);
		case "backreference":
			return node.group ? either(openingOf(node.group, AT_END), rest) : ANYWHERE;
		case "lookbehind":
			return ANYWHERE;
	}
}
