import type { ReferenceEntry, ReferenceSection, ReferenceTable } from "../src/reference/ApiReference";

const FENCED_CODE = /^```(\w+)\n([^]*?)\n```$/gm;

function splitAtHeadings(markdown: string, marker: string): { heading: string; body: string }[] {
	return markdown.split(`\n${marker} `).slice(1).map(part => {
		const end = part.indexOf("\n");
		return { heading: part.slice(0, end), body: part.slice(end) };
	});
}

function parseTable(block: string): ReferenceTable {
	const [headings = [], , ...rows] = block.split("\n").map(row => row.split("|").slice(1, -1).map(cell => cell.trim()));
	return { headings, rows };
}

function parseEntry(name: string, body: string): ReferenceEntry {
	const code = new Map([...body.matchAll(FENCED_CODE)].map(([, language, text]) => [language, text]));
	const blocks = body.replace(FENCED_CODE, "").trim().split(/\n{2,}/);
	const [summary = "", ...paragraphs] = blocks.filter(block => !block.startsWith("|"));
	return {
		name,
		signatures: code.get("text")?.split("\n") ?? [],
		summary,
		paragraphs,
		tables: blocks.filter(block => block.startsWith("|")).map(parseTable),
		example: code.get("lua") ?? null
	};
}

/** Each `###` heading is an entry: its signatures in a `text` block, its summary first, and at most one `lua` example. */
export function parseManual(markdown: string): ReferenceSection[] {
	return splitAtHeadings(markdown, "##").map(section => ({
		title: section.heading,
		entries: splitAtHeadings(section.body, "###").map(({ heading, body }) => parseEntry(heading, body))
	}));
}
