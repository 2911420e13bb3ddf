/** Strings, addresses and comments, which may hold punctuation, and then the punctuation that gives CSS its structure. */
const LANDMARK = /"[^"\\\n]*(?:\\[^][^"\\\n]*){0,64}"?|'[^'\\\n]*(?:\\[^][^'\\\n]*){0,64}'?|url\([^"')]*\)?|\/\*|[{};]/gi;

/** No page within the cost budget has this many. */
const MAX_LANDMARKS = 8000;

/** A CSS statement or rule. A statement has no body. A rule's text is its selector or its condition. */
export interface CssItem {
	readonly text: string;
	readonly body: CssItem[] | null;
}

/** Splits the CSS of one page into statements and blocks, and stops when there has been too much of it. */
export class CssSplitter {
	private landmarks = 0;

	get exhausted(): boolean {
		return this.landmarks > MAX_LANDMARKS;
	}

	split(css: string): CssItem[] {
		const open: CssItem[][] = [[]];
		let start = 0;
		let beforeComment = "";

		function endItem(end: number, body: CssItem[] | null): void {
			const text = (beforeComment + css.slice(start, end)).trim();
			if (text !== "" || body) {
				open[open.length - 1]!.push({ text, body });
			}
			beforeComment = "";
			start = end + 1;
		}

		LANDMARK.lastIndex = 0;
		for (let found = LANDMARK.exec(css); found; found = LANDMARK.exec(css)) {
			if (++this.landmarks > MAX_LANDMARKS) {
				return open[0]!;
			}
			const mark = found[0];
			if (mark === "/*") {
				const end = css.indexOf("*/", found.index + 2);
				beforeComment += `${css.slice(start, found.index)} `;
				start = end < 0 ? css.length : end + 2;
				LANDMARK.lastIndex = start;
			}
			else if (mark === "{") {
				const body: CssItem[] = [];
				endItem(found.index, body);
				open.push(body);
			}
			else if (mark === ";" || mark === "}") {
				endItem(found.index, null);
				if (mark === "}" && open.length > 1) {
					open.pop();
				}
			}
		}
		endItem(css.length, null);
		return open[0]!;
	}
}
