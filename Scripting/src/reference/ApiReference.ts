import manual from "../generated/Manual.json";

export interface ReferenceTable {
	readonly headings: readonly string[];
	readonly rows: readonly (readonly string[])[];
}

/** A call (`send`), a method (`w:draw`) or a topic (`Limits`). Its prose and its tables mark code with backticks. */
export interface ReferenceEntry {
	readonly name: string;

	/** Empty for a topic. */
	readonly signatures: readonly string[];
	readonly summary: string;
	readonly paragraphs: readonly string[];
	readonly tables: readonly ReferenceTable[];
	readonly example: string | null;
}

export interface ReferenceSection {
	readonly title: string;
	readonly entries: readonly ReferenceEntry[];
}

/** docs/plugins.md, as data. */
export const API_REFERENCE: readonly ReferenceSection[] = manual;
