import { Z_BUF_ERROR, Z_OK, Z_STREAM_END, Z_SYNC_FLUSH, zlibInflate, zlibInflateInit, zlibInflateReset, ZStream } from "pako";
import { INFLATED_BYTES_PER_READ } from "../constants/Limits";
import { OPTION } from "../constants/Telnet";
import type { OptionHandler, Outcome } from "../telnet/OptionHandler";

interface CompressionListener {
	/** Called when the bytes that follow are compressed. */
	started(): void;

	/** The bytes are valid only during the call. */
	inflated(bytes: Uint8Array): void;
	broken(): void;
}

/** MCCP2: after its subnegotiation the server sends a zlib stream, and plain bytes again if that stream ends. */
export class Compression implements OptionHandler {
	readonly code = OPTION.MCCP2;
	readonly sides = "server";
	private state: "off" | "on" | "broken" = "off";
	private agreed = false;
	private zlib: ZStream | null = null;

	constructor(private readonly listener: CompressionListener) {}

	get isActive(): boolean {
		return this.state !== "off";
	}

	negotiated(_: Outcome, isOn: boolean): void {
		this.agreed = isOn;
	}

	subnegotiation(): void {
		if (!this.agreed || this.state !== "off") {
			return;
		}
		if (this.zlib) {
			zlibInflateReset(this.zlib);
		}
		else {
			this.zlib = new ZStream();
			this.zlib.output = new Uint8Array(INFLATED_BYTES_PER_READ);
			zlibInflateInit(this.zlib);
		}
		this.state = "on";
		this.listener.started();
	}

	/** Inflates about one buffer's worth, however well the bytes were compressed. Returns how many of them it took. */
	read(bytes: Uint8Array): number {
		const { zlib } = this;
		if (!zlib || this.state === "broken") {
			return bytes.length;
		}
		zlib.input = bytes;
		zlib.next_in = 0;
		zlib.avail_in = bytes.length;
		do {
			this.inflate(zlib);
			// zlib can hold a little output back after it has taken the last byte.
		} while (this.state === "on" && zlib.avail_in === 0 && zlib.avail_out === 0);
		return zlib.next_in;
	}

	private inflate(zlib: ZStream): void {
		zlib.next_out = 0;
		zlib.avail_out = zlib.output.length;
		const status = zlibInflate(zlib, Z_SYNC_FLUSH);
		this.listener.inflated(zlib.output.subarray(0, zlib.next_out));
		if (status === Z_STREAM_END) {
			this.state = "off";
		}
		else if (status !== Z_OK && status !== Z_BUF_ERROR) {
			this.state = "broken";
			this.listener.broken();
		}
	}
}
