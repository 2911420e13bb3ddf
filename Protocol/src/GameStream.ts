import { ServerText } from "./ansi/ServerText";
import type { StyledText } from "./ansi/StyledText";
import { COMMAND, OPTION } from "./constants/Telnet";
import { gmcpFrame } from "./gmcp/GmcpCodec";
import { msdpCommandFrame } from "./msdp/MsdpEncoder";
import { Charset } from "./options/Charset";
import { Compression } from "./options/Compression";
import { Echo } from "./options/Echo";
import { END_OF_RECORD } from "./options/EndOfRecord";
import { gmcpProtocol } from "./options/Gmcp";
import { msdpProtocol } from "./options/Msdp";
import { ServerStatus } from "./options/ServerStatus";
import { Subscriptions } from "./options/Subscriptions";
import { SuppressGoAhead } from "./options/SuppressGoAhead";
import { TerminalType } from "./options/TerminalType";
import { WindowSize } from "./options/WindowSize";
import { commandFrame, escapeData } from "./telnet/Frames";
import { Negotiator } from "./telnet/Negotiator";
import { Outbox } from "./telnet/Outbox";
import { TelnetParser } from "./telnet/TelnetParser";
import type { Encoding } from "./types/Encoding";
import type { Json } from "./types/Json";
import type { StreamListener } from "./types/StreamListener";
import { encodeText } from "./utils/TextCodec";
import { milliseconds, type Milliseconds } from "./utils/Time";

interface StreamOptions {
	encoding: Encoding;
	columns: number;
	rows: number;
	now(): Milliseconds;
}

const LINE_BREAKS = /[\r\n]+/g;

/** One connection's parsers and telnet options: bytes in, events out. A new connection makes a new one. */
export class GameStream {
	private readonly outbox: Outbox;
	private readonly text: ServerText;
	private readonly telnet: TelnetParser;
	private readonly negotiator: Negotiator;
	private readonly echo: Echo;
	private readonly goAhead = new SuppressGoAhead();
	private readonly windowSize: WindowSize;
	private readonly compression: Compression;
	private readonly gmcp: Subscriptions;
	private readonly msdp: Subscriptions;

	/** The clock is read once for each packet, however many negotiations it holds. */
	private receivedAt = milliseconds(0);

	constructor(private readonly options: StreamOptions, private readonly listener: StreamListener) {
		const outbox = new Outbox(bytes => listener.write(bytes));
		const now = (): Milliseconds => this.receivedAt;
		const encoding = (): Encoding => this.text.encoding;
		this.outbox = outbox;
		this.text = new ServerText(options.encoding, content => listener.line(content, false));
		this.echo = new Echo(held => listener.echo(held));
		this.windowSize = new WindowSize(outbox);
		this.gmcp = new Subscriptions(gmcpProtocol(message => listener.gmcp(message)), outbox, now);
		this.msdp = new Subscriptions(msdpProtocol(variables => listener.msdp(variables), encoding), outbox, now);
		this.compression = new Compression({
			started: () => this.telnet.stop(),
			inflated: bytes => this.telnet.receive(bytes),
			broken: () => listener.broken()
		});
		this.negotiator = new Negotiator([
			this.echo, this.goAhead, END_OF_RECORD, this.windowSize, this.compression, this.gmcp, this.msdp,
			new TerminalType(outbox, encoding),
			new Charset(outbox, options.encoding, agreed => this.text.setEncoding(agreed)),
			new ServerStatus(port => listener.securePort(port))
		], outbox, now);
		this.telnet = this.createParser(now);
		this.resize(options.columns, options.rows);
	}

	get gmcpEnabled(): boolean {
		return this.negotiator.isEnabled(OPTION.GMCP);
	}

	get msdpEnabled(): boolean {
		return this.negotiator.isEnabled(OPTION.MSDP);
	}

	/** The server has asked for SGA, which is always refused. */
	get offeredSuppressGoAhead(): boolean {
		return this.goAhead.offered;
	}

	/**
	 * Parses bytes, and returns how many it consumed.
	 * The caller passes the rest again when it is ready for more events, so waiting data stays compressed.
	 */
	receive(bytes: Uint8Array): number {
		this.receivedAt = this.options.now();
		this.outbox.hold();
		const taken = this.compression.isActive ? this.compression.read(bytes) : this.telnet.receive(bytes);
		this.echo.report();
		this.gmcp.sendDueHandshake();
		this.msdp.sendDueHandshake();
		this.outbox.release();
		return taken;
	}

	/** The unfinished line, or null if it has no visible text. It is the same object until its visible text changes. */
	openLine(): StyledText | null {
		return this.text.openLine();
	}

	/** Ends the unfinished line without telling the listener. If a line break comes next, it adds no blank line. */
	finishOpenLine(): StyledText | null {
		return this.text.finishOpenLine();
	}

	/** Sends exactly one line, whatever the text holds. */
	sendLine(text: string): void {
		this.outbox.write(escapeData(encodeText(`${text.replace(LINE_BREAKS, " ")}\r\n`, this.text.encoding)));
	}

	sendNop(): void {
		this.outbox.write(commandFrame(COMMAND.NOP));
	}

	sendGmcp(name: string, body: string | null): void {
		this.outbox.write(gmcpFrame(name, body));
	}

	sendMsdp(command: string, value: Json | undefined): void {
		this.outbox.write(msdpCommandFrame(command, value, this.text.encoding));
	}

	/** Subscribes to a package. The request is sent now if GMCP is on, and again with every handshake. */
	requestGmcp(packageName: string): void {
		this.gmcp.request(packageName);
	}

	/** Subscribes to a variable. The request is sent now if MSDP is on, and again with every handshake. */
	requestMsdp(variable: string): void {
		this.msdp.request(variable);
	}

	resize(columns: number, rows: number): void {
		this.windowSize.resize(columns, rows);
	}

	/** Changes of echo are reported before whatever follows them, to keep events in order. */
	private createParser(now: () => Milliseconds): TelnetParser {
		const { echo, negotiator, text } = this;
		return new TelnetParser({
			data: bytes => {
				echo.report();
				text.write(bytes);
			},
			command: code => {
				if (code === COMMAND.GA || code === COMMAND.EOR) {
					echo.report();
					this.finishPrompt();
				}
			},
			negotiation: (verb, option) => negotiator.negotiation(verb, option),
			wants: option => negotiator.wants(option),
			subnegotiation: (option, payload) => {
				echo.report();
				negotiator.subnegotiation(option, payload);
			},
			oversized: () => this.listener.oversized()
		}, now);
	}

	private finishPrompt(): void {
		const prompt = this.text.finishPrompt();
		if (prompt) {
			this.listener.line(prompt, true);
		}
	}
}
