import { ESC } from "@mud-client/protocol/ansi/Sgr";
import { caseVariants } from "./LetterCase";

/** Symbol 0 stands for every character that is in no literal. Symbol 1 is the ESC that starts a colour code, and never has a transition. */
const COLOUR_SYMBOL = 1;
const FIRST_LETTER_SYMBOL = 2;

/** If the literals have more distinct characters than this, some share a symbol. That can cause false positives, but never a missed match. */
const LETTER_SYMBOLS = 254;
const COLOUR_END = "m".charCodeAt(0);
const FIRST_TABLE_SIZE = 1 << 12;
const MAX_TABLE_SIZE = 1 << 21;
const MAX_STATES = 40_000;

/** From this depth on, a branch with only one literal gets no more states. The rest of the literal, its tail, is compared directly. */
const TAIL_DEPTH = 12;

export interface Literal {
	readonly text: string;
}

interface State<Item> {
	readonly depth: number;

	/** A literal whose first `depth` characters lead to this state. */
	readonly spelling: string;

	/** The index in the table at which this state's transitions start. */
	readonly row: number;

	/** The failure link, which is the state of the longest proper suffix. Null for the root. */
	readonly fallback: State<Item> | null;

	/** The child state for each next symbol. A child that has not been built yet is stored as the literals that pass through it. */
	readonly branches: Map<number, State<Item> | Item[]> | null;

	/** The literals that end here, or whose tails start here. */
	readonly ending: readonly Item[];

	/** The output link, which is the nearest state along the failure links that has literals in `ending`. */
	readonly nextEnding: State<Item> | null;
}

/** The index of a colour code's last character. Codes are so short that a loop is faster than `indexOf`. */
function endOfColour(text: string, start: number): number {
	let index = start + 2;
	while (index < text.length && text.charCodeAt(index) !== COLOUR_END) {
		index++;
	}
	return index;
}

/**
 * An Aho-Corasick automaton over a fixed set of literals, which ignores letter case and colour codes.
 * States and transitions are built on demand and dropped when there are too many, so memory stays bounded.
 */
export class LiteralAutomaton<Item extends Literal> {
	private readonly symbols = new Uint8Array(0x10000);

	private readonly rowLength: number;

	/** The transition table. An entry is the next state's row, negated if a literal ends in that state, or 0 if it has not been computed yet. */
	private table = new Int32Array(0);

	private states: State<Item>[] = [];

	constructor(private readonly literals: readonly Item[]) {
		let characters = 0;
		for (const { text } of literals) {
			for (let index = 0; index < text.length; index++) {
				if (this.symbols[text.charCodeAt(index)] === 0) {
					const symbol = characters++ % LETTER_SYMBOLS + FIRST_LETTER_SYMBOL;
					caseVariants(text.charCodeAt(index)).forEach(code => this.symbols[code] = symbol);
				}
			}
		}
		this.symbols[ESC.charCodeAt(0)] = COLOUR_SYMBOL;
		this.rowLength = Math.min(characters, LETTER_SYMBOLS) + FIRST_LETTER_SYMBOL;
		this.reset();
	}

	get stateCount(): number {
		return this.states.length;
	}

	/** Reports each place where a literal occurs. Every ESC in the text must start a whole colour code. */
	scan(text: string, found: (literal: Item) => void): void {
		const { symbols } = this;
		const { length } = text;
		let { table, rowLength: row } = this;
		for (let index = 0; index < length; index++) {
			const next = table[row + symbols[text.charCodeAt(index)]!]!;
			if (next > 0) {
				row = next;
			}
			else if (symbols[text.charCodeAt(index)] === COLOUR_SYMBOL) {
				index = endOfColour(text, index);
			}
			else {
				const state = next === 0 ? this.learn(row, symbols[text.charCodeAt(index)]!) : this.stateAt(-next);
				this.report(state, text, index + 1, found);
				({ row } = state);
				({ table } = this);
			}
		}
	}

	private reset(): void {
		this.table = new Int32Array(FIRST_TABLE_SIZE);
		this.states = [];
		this.addState(this.literals, 0, null);
	}

	private stateAt(row: number): State<Item> {
		return this.states[row / this.rowLength - 1]!;
	}

	private learn(row: number, symbol: number): State<Item> {
		let from = this.stateAt(row);
		if (this.states.length >= MAX_STATES || this.states.length * this.rowLength >= MAX_TABLE_SIZE * 0.75) {
			const { spelling, depth } = from;
			this.reset();
			from = this.states[0]!;
			for (let position = 0; position < depth; position++) {
				from = this.advance(from, this.symbols[spelling.charCodeAt(position)]!);
			}
		}
		const to = this.advance(from, symbol);
		this.table[from.row + symbol] = to.ending.length > 0 || to.nextEnding ? -to.row : to.row;
		return to;
	}

	private advance(from: State<Item>, symbol: number): State<Item> {
		const branch = from.branches?.get(symbol);
		if (branch && !Array.isArray(branch)) {
			return branch;
		}
		const fallback = from.fallback ? this.advance(from.fallback, symbol) : from;
		if (!branch) {
			return fallback;
		}
		const state = this.addState(branch, from.depth + 1, fallback);
		from.branches!.set(symbol, state);
		return state;
	}

	private addState(literals: readonly Item[], depth: number, fallback: State<Item> | null): State<Item> {
		const isTail = literals.length === 1 && depth >= TAIL_DEPTH;
		const state: State<Item> = {
			depth,
			spelling: literals[0]?.text ?? "",
			row: (this.states.length + 1) * this.rowLength,
			fallback,
			branches: isTail ? null : this.groupBySymbol(literals, depth),
			ending: isTail ? literals : literals.filter(literal => literal.text.length === depth),
			nextEnding: fallback && (fallback.ending.length > 0 ? fallback : fallback.nextEnding)
		};
		this.states.push(state);
		if (state.row + this.rowLength > this.table.length) {
			const larger = new Int32Array(this.table.length * 2);
			larger.set(this.table);
			this.table = larger;
		}
		return state;
	}

	private groupBySymbol(literals: readonly Item[], depth: number): Map<number, Item[]> {
		const groups = new Map<number, Item[]>();
		for (let index = 0; index < literals.length; index++) {
			const literal = literals[index]!;
			if (literal.text.length > depth) {
				const symbol = this.symbols[literal.text.charCodeAt(depth)]!;
				const group = groups.get(symbol);
				if (group) {
					group.push(literal);
				}
				else {
					groups.set(symbol, [literal]);
				}
			}
		}
		return groups;
	}

	private report(reached: State<Item>, text: string, end: number, found: (literal: Item) => void): void {
		for (let state: State<Item> | null = reached; state; state = state.nextEnding) {
			const { ending, depth } = state;
			for (let index = 0; index < ending.length; index++) {
				if (this.hasTail(text, end, ending[index]!.text, depth)) {
					found(ending[index]!);
				}
			}
		}
	}

	/** Whether the text from index `start` matches the rest of the literal from index `from`. */
	private hasTail(text: string, start: number, literal: string, from: number): boolean {
		const { symbols } = this;
		let matched = from;
		for (let index = start; index < text.length && matched < literal.length; index++) {
			const symbol = symbols[text.charCodeAt(index)];
			if (symbol === COLOUR_SYMBOL) {
				index = endOfColour(text, index);
			}
			else if (symbol !== symbols[literal.charCodeAt(matched++)]) {
				return false;
			}
		}
		return matched === literal.length;
	}
}
