import { caseVariants } from "./LetterCase";

/** Characters beyond this many share symbols, which can only add a false find. */
const MAX_SYMBOL = 255;
const FIRST_TABLE_SIZE = 1 << 12;
const MAX_TABLE_SIZE = 1 << 21;
const MAX_STATES = 40_000;

/** From this depth, the rest of a branch's only literal is compared directly, which saves most states. */
const TAIL_DEPTH = 12;

export interface Literal {
	readonly text: string;
}

interface State<Item> {
	readonly depth: number;

	/** Where its transitions start in the table. */
	readonly row: number;

	/** The state of the longest proper suffix. Null for the root. */
	readonly fallback: State<Item> | null;

	/** By the next symbol: a state, or the literals that it will be made from. */
	readonly branches: Map<number, State<Item> | Item[]> | null;

	/** The literals that end here, or whose tails start here. */
	readonly ending: readonly Item[];

	/** The nearest fallback that has any of those. */
	readonly nextEnding: State<Item> | null;
}

/**
 * Aho-Corasick over a fixed set of literals, ignoring letter case.
 * States and transitions are made when a text first needs them and dropped when there are too many, so memory is bounded whatever the literals.
 */
export class LiteralAutomaton<Item extends Literal> {
	private readonly symbols = new Uint8Array(0x10000);

	private readonly rowLength: number;

	/** The next state's row; negated if literals end there; 0 until it is known. */
	private table = new Int32Array(0);

	private states: State<Item>[] = [];

	constructor(private readonly literals: readonly Item[]) {
		let characters = 0;
		for (const { text } of literals) {
			for (let index = 0; index < text.length; index++) {
				if (this.symbols[text.charCodeAt(index)] === 0) {
					const symbol = characters++ % MAX_SYMBOL + 1;
					caseVariants(text.charCodeAt(index)).forEach(code => this.symbols[code] = symbol);
				}
			}
		}
		this.rowLength = Math.min(characters, MAX_SYMBOL) + 1;
		this.reset();
	}

	get stateCount(): number {
		return this.states.length;
	}

	/** Reports each place where a literal occurs. */
	scan(text: string, found: (literal: Item) => void): void {
		const { symbols } = this;
		const { length } = text;
		let { table, rowLength: row } = this;
		for (let index = 0; index < length; index++) {
			const next = table[row + symbols[text.charCodeAt(index)]!]!;
			if (next > 0) {
				row = next;
			}
			else {
				const state = next === 0 ? this.learn(row, text, index) : this.stateAt(-next);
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

	private learn(row: number, text: string, index: number): State<Item> {
		let from = this.stateAt(row);
		if (this.states.length >= MAX_STATES || this.states.length * this.rowLength >= MAX_TABLE_SIZE * 0.75) {
			const since = index - from.depth;
			this.reset();
			from = this.states[0]!;
			for (let position = since; position < index; position++) {
				from = this.advance(from, this.symbols[text.charCodeAt(position)]!);
			}
		}
		const symbol = this.symbols[text.charCodeAt(index)]!;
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
				if (this.hasTail(text, end - depth, ending[index]!.text, depth)) {
					found(ending[index]!);
				}
			}
		}
	}

	private hasTail(text: string, start: number, literal: string, from: number): boolean {
		const { symbols } = this;
		if (start + literal.length > text.length) {
			return false;
		}
		let index = from;
		while (index < literal.length && symbols[literal.charCodeAt(index)] === symbols[text.charCodeAt(start + index)]) {
			index++;
		}
		return index === literal.length;
	}
}
