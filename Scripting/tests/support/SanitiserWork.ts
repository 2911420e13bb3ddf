import { sanitisePage } from "../../src/html/Sanitiser";
import { parseTree } from "../../src/html/Tree";

export function sanitise(html: string) {
	const notes = new Set<string>();
	return { ...sanitisePage(parseTree(html), note => notes.add(note)), notes: [...notes] };
}

/** Parsing can be paused. This times the rest, which is done at once when a page is shown. */
export function timeSanitiser(pages: readonly string[]) {
	return pages.map(html => {
		const tree = parseTree(html);
		const start = Date.now();
		sanitisePage(tree, () => undefined);
		return Date.now() - start;
	});
}
