import type { LineBuffer } from "./LineBuffer";

/** A longer cursor move comes from a server that is measuring the screen, not laying out text. */
const MAX_STEP = 255;

/**
 * Turns cursor movement into lines, since there is no screen to draw on.
 * A move back or to another row does nothing until printable text follows, so no text is lost unless something replaces it.
 */
export class Cursor {
	/** Whether a cursor move is pending until the next printable text. */
	moved = false;

	private backTo = Infinity;
	private onNewRow = false;

	/** The row that the server last named. */
	private row = 0;

	constructor(private readonly lines: LineBuffer) {}

	private get column(): number {
		return this.onNewRow ? 0 : Math.min(this.backTo, this.lines.width);
	}

	/** Follows a control sequence, given its last character and its numbers. Those that move nothing are ignored. */
	follow(command: string, [first = 0, second = 0]: readonly number[]): void {
		const count = Math.max(1, first);
		if (command === "C") {
			this.moveTo(this.column + count);
		}
		else if (command === "D") {
			this.moveTo(Math.max(0, this.column - count));
		}
		else if (command === "G") {
			this.moveTo(count - 1);
		}
		else if (command === "K" && first > 0) {
			this.moveTo(0);
		}
		else if (command === "H" || command === "f") {
			this.place(count, Math.max(1, second) - 1);
		}
		else if ("ABEFd".includes(command)) {
			this.leaveRow(0);
		}
	}

	moveTo(column: number): void {
		if (this.onNewRow && column > 0) {
			this.settle();
		}
		const gap = column - this.lines.width;
		this.backTo = gap < 0 ? column : Infinity;
		this.moved = this.onNewRow || gap < 0;
		if (gap > 0 && gap <= MAX_STEP) {
			this.lines.append(" ".repeat(gap));
		}
	}

	backspace(): void {
		if (this.column > 0) {
			this.settle();
			this.lines.truncate(this.lines.width - 1);
		}
	}

	/** Applies the pending move, because printable text is about to be added. */
	settle(): void {
		if (!this.onNewRow) {
			this.lines.truncate(this.backTo);
		}
		else if (this.lines.width > 0) {
			this.lines.endLine("");
		}
		this.moved = false;
		this.onNewRow = false;
		this.backTo = Infinity;
	}

	/** Handles an absolute position. A move backwards on the same row also starts a new line, because the screen may have scrolled since. */
	private place(row: number, column: number): void {
		if (row === this.row && !this.onNewRow && this.lines.width > 0 && column >= this.lines.width) {
			this.moveTo(column);
		}
		else {
			this.leaveRow(row);
		}
	}

	private leaveRow(row: number): void {
		this.row = row;
		this.onNewRow = true;
		this.moved = true;
	}
}
