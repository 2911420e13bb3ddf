import type { Packet } from "@mud-client/engine/platform";
import { Buffer } from "buffer";

const GROUP_BYTES = 3;
const GROUP_CHARACTERS = 4;

/**
 * Bytes in the base64 that the native module sends.
 * Decoding is slow on Hermes, so each part is only decoded when the inbox reads it, within a time slice.
 */
export class Base64Packet implements Packet {
	readonly length: number;

	constructor(private readonly base64: string) {
		const padding = base64.endsWith("==") ? 2 : Number(base64.endsWith("="));
		this.length = base64.length / GROUP_CHARACTERS * GROUP_BYTES - padding;
	}

	subarray(start: number, end: number): Uint8Array {
		const firstGroup = Math.floor(start / GROUP_BYTES);
		const groups = this.base64.slice(firstGroup * GROUP_CHARACTERS, Math.ceil(end / GROUP_BYTES) * GROUP_CHARACTERS);
		const skipped = firstGroup * GROUP_BYTES;
		return Buffer.from(groups, "base64").subarray(start - skipped, end - skipped);
	}
}
