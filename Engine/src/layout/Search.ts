import { layLine, type ShownLine } from "./Layout";

/** A stretch of one line's own text. */
interface TextRange {
	readonly id: number;
	readonly start: number;
	readonly end: number;
}

/** One range, or two for words that the game broke across lines. */
export type Match = readonly TextRange[];

export const MAX_MATCHES = 1000;

const textOf = (line: ShownLine): string => (line.body ?? line.content).text().trimEnd();

function isContinued(lines: readonly ShownLine[], index: number): boolean {
	const above = lines[index - 1] ? layLine(lines[index - 1]!, null) : null;
	return layLine(lines[index + 1]!, layLine(lines[index]!, above)).layout === "continues";
}

/** The newest matches of some words, in any letter case and with any spacing, newest first. */
export function search(lines: readonly ShownLine[], query: string): Match[] {
	const words = query.trim().split(/\s+/).map(word => word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
	if (words[0] === "") {
		return [];
	}
	const pattern = new RegExp(words.join(" +"), "gi");
	const matches: Match[] = [];
	let below = "";
	for (let index = lines.length - 1; index >= 0 && matches.length < MAX_MATCHES; index--) {
		const { id } = lines[index]!;
		const text = textOf(lines[index]!);
		const inLine: Match[] = [];
		for (const { 0: found, index: start } of (words.length > 1 ? `${text} ${below}` : text).matchAll(pattern)) {
			const end = start + found.length;
			if (end <= text.length) {
				inLine.push([{ id, start, end }]);
			}
			else if (start < text.length && isContinued(lines, index)) {
				inLine.push([{ id, start, end: text.length }, { id: lines[index + 1]!.id, start: 0, end: end - text.length - 1 }]);
			}
		}
		matches.push(...inLine.slice(-MAX_MATCHES).reverse());
		below = text;
	}
	return matches.slice(0, MAX_MATCHES);
}
