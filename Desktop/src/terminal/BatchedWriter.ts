/** Larger strings go to a slower part of the heap, and their pieces outlive a collection. */
const FLUSH_ABOVE_CHARACTERS = 32 * 1024;

/** Gathers a turn's output into one write, because a system call for each line would cost more than all the rest. */
export class BatchedWriter {
	private pending = "";

	private scheduled = false;

	constructor(private readonly sink: (text: string) => void) {}

	write(text: string): void {
		this.pending += text;
		if (this.pending.length > FLUSH_ABOVE_CHARACTERS) {
			this.flush();
		}
		else if (!this.scheduled) {
			this.scheduled = true;
			queueMicrotask(() => this.flush());
		}
	}

	flush(): void {
		const text = this.pending;
		this.pending = "";
		this.scheduled = false;
		this.sink(text);
	}
}
