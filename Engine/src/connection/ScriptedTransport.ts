import type { MudTransport } from "../types/Platform";

/** A transport whose server side is driven by its owner. Trials, the practice world and tests use it. */
export class ScriptedTransport implements MudTransport {
	state: "new" | "opening" | "open" | "closed" = "new";

	paused = false;

	private dataListener: ((bytes: Uint8Array) => void) | null = null;

	private closeListener: ((error: Error | null) => void) | null = null;

	/** `answer` settles when the server accepts or refuses, and `received` gets what the client writes. By default it accepts, and reads nothing. */
	constructor(private readonly server?: { answer(): Promise<void>; received(bytes: Uint8Array): void }) {}

	async connect(): Promise<void> {
		this.state = "opening";
		await this.server?.answer();
		if (this.state === "opening") {
			this.state = "open";
		}
	}

	write(bytes: Uint8Array): void {
		if (this.state === "open") {
			this.server?.received(bytes);
		}
	}

	onData(listener: (bytes: Uint8Array) => void): void {
		this.dataListener = listener;
	}

	onClose(listener: (error: Error | null) => void): void {
		this.closeListener = listener;
	}

	pause(): void {
		this.paused = true;
	}

	resume(): void {
		this.paused = false;
	}

	close(): void {
		this.state = "closed";
	}

	deliver(bytes: Uint8Array): void {
		if (this.state === "open") {
			this.dataListener?.(bytes);
		}
	}

	drop(error: Error | null = null): void {
		if (this.state === "open") {
			this.state = "closed";
			this.closeListener?.(error);
		}
	}
}
