import type { CharacterSet } from "./CharacterSet";
import { sum, type RegexNode } from "./RegexTree";

/** Adjacent choices are expanded into at most this many literals. For example, `(a|b)(c|d)` gives four. */
const MAX_SPELLINGS = 16;
const MAX_SET_SIZE = 12;

interface Knowledge {
	/** Every string that the node can match, or null if there are too many. */
	readonly spellings: readonly string[] | null;

	/** Every match contains at least one of these strings. An empty string among them means that nothing is known. */
	readonly required: readonly string[];
}

const EMPTY: readonly string[] = [""];
const UNKNOWN: Knowledge = { spellings: null, required: EMPTY };

const exactly = (spellings: readonly string[]): Knowledge => ({ spellings, required: spellings });

/**
 * Literals of which every match contains at least one, ignoring case. For example, `(cat|dog)\w*` gives "cat" and "dog".
 * The list is empty if there are none.
 */
export function requiredLiterals(root: RegexNode): readonly string[] {
	const { required } = study(root);
	return required.includes("") ? [] : required;
}

function study(node: RegexNode): Knowledge {
	switch (node.kind) {
		case "text":
			return exactly([node.text]);
		case "set":
			return studySet(node.set);
		case "sequence":
			return studySequence(node.items);
		case "choice": {
			const options = node.options.map(study);
			const required = options.flatMap(option => option.required);
			return { required, spellings: options.every(option => option.spellings) ? options.flatMap(option => option.spellings!) : null };
		}
		case "capture":
			return study(node.body);
		case "repeat": {
			const { spellings, required } = study(node.body);
			if (node.min > 0) {
				return { spellings: null, required };
			}
			return node.max === 1 && spellings ? exactly([...spellings, ""]) : UNKNOWN;
		}
		case "backreference":
			return UNKNOWN;
		default:
			return exactly(EMPTY);
	}
}

/** A small set of digits or punctuation makes a useful filter, because most game lines have none. A set with letters or a space does not. */
function studySet(set: CharacterSet): Knowledge {
	if (sum(set, ([first, last]) => last - first + 1) > MAX_SET_SIZE) {
		return UNKNOWN;
	}
	const members = set.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)));
	if (members.length === 1) {
		return exactly(members);
	}
	return members.length === 0 || /[a-z ]/i.test(members.join("")) ? UNKNOWN : { spellings: null, required: members };
}

function studySequence(items: readonly RegexNode[]): Knowledge {
	let best = EMPTY;
	let run = EMPTY;
	let unbroken = true;
	for (const { spellings, required } of items.map(study)) {
		if (spellings && run.length * spellings.length <= MAX_SPELLINGS) {
			run = run.flatMap(start => spellings.map(rest => start + rest));
		}
		else {
			unbroken = false;
			run = spellings ?? EMPTY;
		}
		best = rarer(rarer(best, required), run);
	}
	return { spellings: unbroken ? run : null, required: best };
}

function rarer(a: readonly string[], b: readonly string[]): readonly string[] {
	const shortest = (literals: readonly string[]): number => literals.reduce((least, literal) => Math.min(least, literal.length), Infinity);
	return (shortest(b) - shortest(a) || a.length - b.length) > 0 ? b : a;
}
