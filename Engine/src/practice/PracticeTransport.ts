import { Buffer } from "buffer";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import { TelnetParser } from "@mud-client/protocol/telnet/TelnetParser";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { createDecoder, encodeText } from "@mud-client/protocol/utils/TextCodec";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { ScriptedTransport } from "../connection/ScriptedTransport";
import type { Clock } from "../types/Platform";
import { PracticeGame } from "./PracticeGame";

const PULSE = milliseconds(2000);

const ignore = (): void => {};

/** The practice world, as a telnet server at the other end of a socket. */
export class PracticeTransport extends ScriptedTransport {
	private readonly game = new PracticeGame({
		line: text => this.queue(encodeText(`${text}\r\n`, "utf-8")),
		prompt: text => this.queue(encodeText(text, "utf-8"), commandFrame(COMMAND.GA)),
		gmcp: (name, data) => this.queue(...this.gmcpEnabled ? [gmcpFrame(name, JSON.stringify(data))] : []),
		hangUp: () => {
			this.hungUp = true;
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

	private gmcpEnabled = false;

	private hungUp = false;

	private incoming = "";

	private readonly outgoing: Uint8Array[] = [];

	private cancelFlush: Cancel | null = null;

	private cancelPulse: Cancel | null = null;

	constructor(private readonly clock: Clock) {
		super({ answer: () => Promise.resolve(), received: bytes => this.parser.receive(bytes) });
	}

	override async connect(): Promise<void> {
		await super.connect();
		if (this.state === "open") {
			this.queue(commandFrame(COMMAND.WILL, OPTION.GMCP));
			this.game.welcome();
			this.schedulePulse();
		}
	}

	override resume(): void {
		super.resume();
		this.queue();
	}

	override close(): void {
		super.close();
		this.cancelFlush?.();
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
			if (!this.hungUp) {
				this.game.command(line);
			}
		}
	}

	private schedulePulse(): void {
		this.cancelPulse = this.clock.after(PULSE, () => {
			this.schedulePulse();
			this.game.pulse();
		});
	}

	/** Like a real server's, a reply never arrives inside the call that sent the command. */
	private queue(...chunks: Uint8Array[]): void {
		this.outgoing.push(...chunks);
		if (this.state === "open" && this.outgoing.length > 0) {
			this.cancelFlush ??= this.clock.after(milliseconds(0), () => this.flush());
		}
	}

	private flush(): void {
		this.cancelFlush = null;
		if (this.paused) {
			return;
		}
		this.deliver(Buffer.concat(this.outgoing.splice(0)));
		if (this.hungUp && this.outgoing.length === 0) {
			this.drop();
			this.close();
		}
	}
}
