import { Buffer } from "buffer";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock, MudTransport } from "../types/Platform";
import { PracticeGame } from "./PracticeGame";

// The wire is handled as Latin-1 text, one character a byte.
const WILL_GMCP = "\xff\xfb\xc9";
const DO_GMCP = "\xff\xfd\xc9";
const BEGIN_GMCP = "\xff\xfa\xc9";
const END_SUBNEGOTIATION = "\xff\xf0";
const GO_AHEAD = "\xff\xf9";
const TELNET_COMMAND = /\xff(?:\xfa[^]*?\xff\xf0|[\xfb-\xfe][^]|[^])/g;

const PULSE = milliseconds(2000);

const toWire = (text: string): string => Buffer.from(text, "utf8").toString("latin1");

/** The practice world, as a telnet server at the other end of a socket. The client writes whole telnet commands, and so does this. */
export class PracticeTransport implements MudTransport {
	private readonly game = new PracticeGame({
		line: text => this.queue(`${toWire(text)}\r\n`),
		prompt: text => this.queue(toWire(text) + GO_AHEAD),
		gmcp: (name, data) => this.queue(this.gmcpEnabled ? BEGIN_GMCP + toWire(`${name} ${JSON.stringify(data)}`) + END_SUBNEGOTIATION : ""),
		hangUp: () => {
			this.state = "closing";
		}
	});

	private state: "new" | "open" | "closing" | "closed" = "new";

	private gmcpEnabled = false;

	private paused = false;

	private incoming = "";

	private outgoing = "";

	private cancelDelivery: Cancel | null = null;

	private cancelPulse: Cancel | null = null;

	private dataListener: ((bytes: Uint8Array) => void) | null = null;

	private closeListener: ((error: Error | null) => void) | null = null;

	constructor(private readonly clock: Clock) {}

	connect(): Promise<void> {
		if (this.state === "new") {
			this.state = "open";
			this.queue(WILL_GMCP);
			this.game.welcome();
			this.schedulePulse();
		}
		return Promise.resolve();
	}

	write(bytes: Uint8Array): void {
		if (this.state !== "open") {
			return;
		}
		const text = Buffer.from(bytes).toString("latin1").replace(TELNET_COMMAND, command => {
			if (command === DO_GMCP && !this.gmcpEnabled) {
				this.gmcpEnabled = true;
				this.game.reportAll();
			}
			return "";
		});
		const lines = (this.incoming + text).split("\r\n");
		this.incoming = lines.pop()!;
		for (const line of lines) {
			if (this.state === "open") {
				this.game.command(Buffer.from(line, "latin1").toString("utf8"));
			}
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
		this.scheduleDelivery();
	}

	close(): void {
		this.state = "closed";
		this.cancelDelivery?.();
		this.cancelPulse?.();
	}

	private schedulePulse(): void {
		this.cancelPulse = this.clock.after(PULSE, () => {
			this.schedulePulse();
			if (this.state === "open") {
				this.game.pulse();
			}
		});
	}

	private queue(wire: string): void {
		this.outgoing += wire;
		this.scheduleDelivery();
	}

	/** Like a real server's, a reply never arrives inside the call that sent the command. */
	private scheduleDelivery(): void {
		if (this.state !== "closed" && this.outgoing !== "") {
			this.cancelDelivery ??= this.clock.after(milliseconds(0), () => this.deliver());
		}
	}

	private deliver(): void {
		this.cancelDelivery = null;
		if (this.paused) {
			return;
		}
		const bytes = Buffer.from(this.outgoing, "latin1");
		this.outgoing = "";
		this.dataListener?.(bytes);
		if (this.state === "closing" && this.outgoing === "") {
			this.close();
			this.closeListener?.(null);
		}
	}
}
