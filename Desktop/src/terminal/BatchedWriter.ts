/** Larger strings go to a slower part of V8's heap, and their pieces survive garbage collection. */
const FLUSH_ABOVE_CHARACTERS = 32 * 1024;

/** Combines the output of one event loop turn into one write, because a system call for each line would cost more than all the other work. */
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
