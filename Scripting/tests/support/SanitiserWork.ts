import { sanitisePage } from "../../src/html/Sanitiser";
import { parseTree } from "../../src/html/Tree";

export function sanitise(html: string) {
	const notes = new Set<string>();
	return { ...sanitisePage(parseTree(html), note => notes.add(note)), notes: [...notes] };
}

/** Parsing is done at the call and the rest when the page is shown, so each is a pause of its own. Returns the longer, for each page. */
export function timeSanitiser(pages: readonly string[]) {
	return pages.map(html => {
		const start = Date.now();
		const tree = parseTree(html);
		const parsed = Date.now();
		sanitisePage(tree, () => undefined);
		return Math.max(parsed - start, Date.now() - parsed);
	});
}
