import { ESC } from "@mud-client/protocol/ansi/Sgr";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { LiteralAutomaton, type Literal } from "./LiteralAutomaton";

/** Longer literals are cut to this length for the search. */
const MAX_LITERAL_LENGTH = 64;

/** An item with more literals than this is not indexed, because trying it on every text is cheaper. */
const MAX_LITERALS_PER_ITEM = 512;

/**
 * The cost of one separate search for a literal, and the fixed cost of rebuilding the automaton.
 * The unit is the cost of adding one literal to an automaton.
 */
const LONE_SEARCH_COST = 4;
const REBUILD_OVERHEAD = 256;

/** With this many literals or fewer, native regex searches are faster than the automaton. */
const MAX_LITERALS_WITHOUT_AUTOMATON = 2;

/** A finder regex is slow to compile, so it covers a shorter prefix of the literal than the automaton does. */
const MAX_FINDER_LENGTH = 16;
const ANY_COLOUR_CODES = "(?:\x1b[^m]*m)*";

interface Entry<Item> {
	readonly item: Item;
	readonly order: number;
	lastSearch: number;
}

interface Posting<Item> extends Literal {
	readonly entries: Entry<Item>[];
	lastSearch: number;

	/** A regex that finds the literal until the automaton is rebuilt to include it. */
	finder: RegExp | null;
}

/**
 * Builds a regex that finds the literal across colour codes.
 * It can also find a literal such as `1m` inside a code, which only adds a false candidate.
 */
function finderFor(literal: string): RegExp {
	const characters = literal.slice(0, MAX_FINDER_LENGTH).split("");
	return new RegExp(characters.map(character => character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&")).join(ANY_COLOUR_CODES), "i");
}

/**
 * A prefilter that picks the few items that could match a text, using the literals that each item requires, in any letter case.
 * New literals are searched for one by one until that has cost as much as rebuilding the automaton, so adding a pattern on every line stays cheap.
 */
export class PatternIndex<Item> {
	private readonly entries = new Set<Entry<Item>>();

	private readonly unconditional = new Set<Entry<Item>>();

	private sortedUnconditional: { readonly entries: readonly Entry<Item>[]; readonly items: readonly Item[] } | null = null;

	private readonly postings = new Map<string, Posting<Item>>();

	private readonly recent = new Set<Posting<Item>>();

	private automaton: LiteralAutomaton<Posting<Item>> | null = null;

	private workSinceRebuild = 0;

	private additions = 0;

	private search = 0;

	private found: Entry<Item>[] | null = null;

	/** The order of two items must not change while both are in the index. Equal ones keep the order in which they were added. */
	constructor(private readonly compare: (a: Item, b: Item) => number) {}

	get size(): number {
		return this.entries.size;
	}

	/** An item with no literals is a candidate for every text. */
	add(item: Item, literals: readonly string[]): Cancel {
		const entry: Entry<Item> = { item, order: this.additions++, lastSearch: 0 };
		const searchable = literals.length <= MAX_LITERALS_PER_ITEM && literals.every(literal => literal !== "" && !literal.includes(ESC));
		const postings = searchable ? literals.map(literal => this.post(literal, entry)) : [];
		this.entries.add(entry);
		if (postings.length === 0) {
			this.unconditional.add(entry);
			this.sortedUnconditional = null;
		}
		return () => {
			if (this.entries.delete(entry)) {
				postings.forEach(posting => this.withdraw(posting, entry));
			}
			if (this.unconditional.delete(entry)) {
				this.sortedUnconditional = null;
			}
		};
	}

	/**
	 * The items that might match, in order. The returned list is never modified.
	 * A line is searched with its colour codes in it, so most lines never need their plain text built.
	 */
	candidates(text: StyledText | string): readonly Item[] {
		const coloured = typeof text === "string" ? text.replaceAll(ESC, " ") : text.clean;
		this.search++;
		if (this.recent.size > 0) {
			this.searchRecent(coloured);
		}
		this.automaton?.scan(coloured, this.collect);
		const unconditional = this.sortedUnconditional ??= this.sortUnconditional();
		const { found } = this;
		this.found = null;
		return found ? this.merge(found.length > 1 ? found.sort(this.compareEntries) : found, unconditional.entries) : unconditional.items;
	}

	private readonly compareEntries = (a: Entry<Item>, b: Entry<Item>): number => this.compare(a.item, b.item) || a.order - b.order;

	private readonly collect = (posting: Posting<Item>): void => {
		if (posting.lastSearch === this.search) {
			return;
		}
		posting.lastSearch = this.search;
		for (let index = 0; index < posting.entries.length; index++) {
			const entry = posting.entries[index]!;
			if (entry.lastSearch !== this.search) {
				entry.lastSearch = this.search;
				(this.found ??= []).push(entry);
			}
		}
	};

	private post(literal: string, entry: Entry<Item>): Posting<Item> {
		const text = literal.slice(0, MAX_LITERAL_LENGTH);
		let posting = this.postings.get(text);
		if (!posting) {
			posting = { text, entries: [], lastSearch: 0, finder: null };
			this.postings.set(text, posting);
			this.recent.add(posting);
		}
		posting.entries.push(entry);
		return posting;
	}

	private withdraw(posting: Posting<Item>, entry: Entry<Item>): void {
		posting.entries.splice(posting.entries.lastIndexOf(entry), 1);
		if (posting.entries.length === 0) {
			this.postings.delete(posting.text);
			this.recent.delete(posting);
		}
		if (this.postings.size === 0) {
			this.automaton = null;
		}
	}

	private searchRecent(text: string): void {
		this.workSinceRebuild += this.postings.size > MAX_LITERALS_WITHOUT_AUTOMATON ? this.recent.size * LONE_SEARCH_COST : 0;
		if (this.workSinceRebuild > REBUILD_OVERHEAD + this.postings.size + (this.automaton?.stateCount ?? 0)) {
			this.automaton = new LiteralAutomaton([...this.postings.values()]);
			this.recent.forEach(posting => posting.finder = null);
			this.recent.clear();
			this.workSinceRebuild = 0;
		}
		this.recent.forEach(posting => {
			posting.finder ??= finderFor(posting.text);
			if (posting.finder.test(text)) {
				this.collect(posting);
			}
		});
	}

	private sortUnconditional(): { entries: Entry<Item>[]; items: Item[] } {
		const entries = [...this.unconditional].sort(this.compareEntries);
		return { entries, items: entries.map(entry => entry.item) };
	}

	private merge(first: readonly Entry<Item>[], second: readonly Entry<Item>[]): Item[] {
		const items: Item[] = [];
		let inFirst = 0;
		let inSecond = 0;
		while (inFirst < first.length || inSecond < second.length) {
			const takeFirst = inSecond === second.length || (inFirst < first.length && this.compareEntries(first[inFirst]!, second[inSecond]!) < 0);
			items.push((takeFirst ? first[inFirst++]! : second[inSecond++]!).item);
		}
		return items;
	}
}
