import { MAX_SUBNEGOTIATION_BYTES } from "../constants/Limits";

const EMPTY = new Uint8Array(0);

/** Gathers one subnegotiation's bytes, and keeps none once they pass the limit. */
export class PayloadBuffer {
	private storage = EMPTY;
	private length = 0;

	get oversized(): boolean {
		return this.length > MAX_SUBNEGOTIATION_BYTES;
	}

	add(bytes: Uint8Array): void {
		const start = this.length;
		this.length += bytes.length;
		if (this.oversized) {
			this.storage = EMPTY;
			return;
		}
		if (this.length > this.storage.length) {
			const grown = new Uint8Array(Math.max(this.length, 2 * this.storage.length));
			grown.set(this.storage);
			this.storage = grown;
		}
		this.storage.set(bytes, start);
	}

	/** Empties the buffer. Null if the payload was too large. */
	take(): Uint8Array | null {
		const payload = this.oversized ? null : this.storage.subarray(0, this.length);
		this.storage = EMPTY;
		this.length = 0;
		return payload;
	}
}
