import { COMMAND } from "../constants/Telnet";

const { IAC } = COMMAND;
const CAPACITY = 4096;
const NEGOTIATION_BYTES = 3;

/** Gathers what is written while a packet is read, so that its many small answers cost the socket one write. */
export class Outbox {
	private readonly storage = new Uint8Array(CAPACITY);
	private length = 0;
	private holding = false;

	constructor(private readonly send: (bytes: Uint8Array) => void) {}

	hold(): void {
		this.holding = true;
	}

	release(): void {
		this.holding = false;
		this.flush();
	}

	write(bytes: Uint8Array): void {
		if (this.holding && this.length + bytes.length <= CAPACITY) {
			// Most replies are a few bytes long, and a loop copies those faster than `set`.
			const { storage, length } = this;
			for (let index = 0; index < bytes.length; index++) {
				storage[length + index] = bytes[index]!;
			}
			this.length += bytes.length;
			return;
		}
		this.flush();
		this.send(bytes);
	}

	/** Answers a negotiation, which only happens while the outbox is held. */
	negotiate(verb: number, option: number): void {
		if (this.length + NEGOTIATION_BYTES > CAPACITY) {
			this.flush();
		}
		const { storage, length } = this;
		storage[length] = IAC;
		storage[length + 1] = verb;
		storage[length + 2] = option;
		this.length = length + NEGOTIATION_BYTES;
	}

	private flush(): void {
		if (this.length > 0) {
			const bytes = this.storage.slice(0, this.length);
			this.length = 0;
			this.send(bytes);
		}
	}
}
