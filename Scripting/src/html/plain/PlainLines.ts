const CELL_GAP = "  ";

interface HtmlAction {
	readonly id: string;
	readonly label: string;
}

/** Text and buttons, in reading order. */
export type PlainLine = readonly (string | HtmlAction)[];

/** Gathers text into lines. A break or a gap is made only between two things that are shown. */
export class PlainLines {
	readonly lines: (string | HtmlAction)[][] = [];

	private pending: "" | " " | typeof CELL_GAP | "\n" = "\n";

	/** True while the current cell or list item has shown nothing, so that a block at its start stays on the same line. */
	private atStart = false;

	private count = 0;

	addText(text: string, preformatted: boolean): void {
		const flowed = preformatted ? text : text.replace(/[ \t\r\n\f]+/g, " ");
		const words = preformatted ? flowed : flowed.replace(/^ | $/g, "");
		if (!preformatted && flowed.startsWith(" ")) {
			this.pending ||= " ";
		}
		if (words !== "") {
			this.add(words);
			this.pending = !preformatted && flowed.endsWith(" ") ? " " : "";
		}
	}

	add(part: string | HtmlAction): void {
		if (this.pending === "\n") {
			this.lines.push([]);
		}
		const line = this.lines[this.lines.length - 1]!;
		const last = line[line.length - 1];
		if (typeof last === "string" && typeof part === "string") {
			line[line.length - 1] = last + this.pending + part;
		}
		else {
			line.push(part);
		}
		this.pending = "";
		this.atStart = false;
		this.count++;
	}

	addMarker(marker: string): void {
		this.add(marker);
		this.pending = " ";
		this.atStart = true;
	}

	endLine(): void {
		this.pending = this.atStart ? this.pending : "\n";
	}

	/** Puts a block's content on lines of its own. A block that showed only its list marker still ends the line. */
	inBlock(addContent: () => void): void {
		this.endLine();
		const count = this.count;
		addContent();
		this.atStart &&= this.count === count;
		this.endLine();
	}

	/** Cells share a line, with a gap between them. */
	inCell(addContent: () => void): void {
		const { count, atStart } = this;
		this.pending = this.pending === "\n" || atStart ? this.pending : CELL_GAP;
		this.atStart = true;
		addContent();
		this.atStart = atStart && this.count === count;
		this.pending = this.count === count ? this.pending : CELL_GAP;
	}
}
