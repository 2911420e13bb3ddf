import { Buffer } from "buffer";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import { TelnetParser } from "@mud-client/protocol/telnet/TelnetParser";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { createDecoder, encodeText } from "@mud-client/protocol/utils/TextCodec";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock, MudTransport } from "../types/Platform";
import { PracticeGame } from "./PracticeGame";

const PULSE = milliseconds(2000);

const ignore = (): void => {};

/** The practice world, as a telnet server at the other end of a socket. */
export class PracticeTransport implements MudTransport {
	private readonly game = new PracticeGame({
		line: text => this.queue(encodeText(`${text}\r\n`, "utf-8")),
		prompt: text => this.queue(encodeText(text, "utf-8"), commandFrame(COMMAND.GA)),
		gmcp: (name, data) => this.queue(...this.gmcpEnabled ? [gmcpFrame(name, JSON.stringify(data))] : []),
		hangUp: () => {
			this.state = "closing";
		}
	});

	private readonly parser = new TelnetParser({
		data: bytes => this.readCommands(this.decode(bytes)),
		negotiation: (verb, option) => this.negotiate(verb, option),
		command: ignore,
		subnegotiation: ignore,
		oversized: ignore
	}, () => this.clock.now());

	private readonly decode = createDecoder("utf-8");

	private state: "new" | "open" | "closing" | "closed" = "new";

	private gmcpEnabled = false;

	private paused = false;

	private incoming = "";

	private outgoing: Uint8Array[] = [];

	private cancelDelivery: Cancel | null = null;

	private cancelPulse: Cancel | null = null;

	private dataListener: ((bytes: Uint8Array) => void) | null = null;

	private closeListener: ((error: Error | null) => void) | null = null;

	constructor(private readonly clock: Clock) {}

	connect(): Promise<void> {
		if (this.state === "new") {
			this.state = "open";
			this.queue(commandFrame(COMMAND.WILL, OPTION.GMCP));
			this.game.welcome();
			this.schedulePulse();
		}
		return Promise.resolve();
	}

	write(bytes: Uint8Array): void {
		if (this.state === "open") {
			this.parser.receive(bytes);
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

	private negotiate(verb: number, option: number): void {
		if (verb === COMMAND.DO && option === OPTION.GMCP && !this.gmcpEnabled) {
			this.gmcpEnabled = true;
			this.game.reportAll();
		}
	}

	private readCommands(text: string): void {
		const lines = (this.incoming + text).split("\r\n");
		this.incoming = lines.pop()!;
		for (const line of lines) {
			if (this.state === "open") {
				this.game.command(line);
			}
		}
	}

	private schedulePulse(): void {
		this.cancelPulse = this.clock.after(PULSE, () => {
			this.schedulePulse();
			if (this.state === "open") {
				this.game.pulse();
			}
		});
	}

	private queue(...chunks: Uint8Array[]): void {
		this.outgoing.push(...chunks);
		this.scheduleDelivery();
	}

	/** Like a real server's, a reply never arrives inside the call that sent the command. */
	private scheduleDelivery(): void {
		if (this.state !== "closed" && this.outgoing.length > 0) {
			this.cancelDelivery ??= this.clock.after(milliseconds(0), () => this.deliver());
		}
	}

	private deliver(): void {
		this.cancelDelivery = null;
		if (this.paused) {
			return;
		}
		const bytes = Buffer.concat(this.outgoing);
		this.outgoing = [];
		this.dataListener?.(bytes);
		if (this.state === "closing" && this.outgoing.length === 0) {
			this.close();
			this.closeListener?.(null);
		}
	}
}
