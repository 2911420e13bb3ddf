import { LineBuffer } from "./ansi/LineBuffer";
import { StyledText } from "./ansi/StyledText";
import { TextScanner } from "./ansi/TextScanner";
import { COMMAND, OPTION } from "./constants/Telnet";
import { decodeGmcp, gmcpFrame } from "./gmcp/GmcpCodec";
import { GMCP_SUBSCRIPTIONS } from "./gmcp/GmcpSubscriptions";
import { decodeMsdp } from "./msdp/MsdpDecoder";
import { msdpCommandFrame } from "./msdp/MsdpEncoder";
import { MSDP_SUBSCRIPTIONS } from "./msdp/MsdpSubscriptions";
import { commandFrame, escapeData } from "./telnet/Frames";
import { Negotiator } from "./telnet/Negotiator";
import { Subscriptions } from "./telnet/Subscriptions";
import { TelnetParser } from "./telnet/TelnetParser";
import { charsetFrame, isRequest, terminalTypeFrame, windowSide, windowSizeFrame } from "./telnet/TerminalOptions";
import type { Encoding } from "./types/Encoding";
import type { Json } from "./types/Json";
import type { StreamListener } from "./types/StreamListener";
import { createDecoder, encodeText } from "./utils/TextCodec";
import type { Milliseconds } from "./utils/Time";

export interface StreamOptions {
	encoding: Encoding;
	columns: number;
	rows: number;
	now(): Milliseconds;
}

const LINE_BREAKS = /[\r\n]+/g;

/** One connection's parsers and negotiation: bytes in, events out. A new connection makes a new one. */
export class GameStream {
	private readonly encoding: Encoding;
	private readonly telnet: TelnetParser;
	private readonly negotiator: Negotiator;
	private readonly lines: LineBuffer;
	private readonly scanner: TextScanner;
	private readonly gmcp: Subscriptions;
	private readonly msdp: Subscriptions;
	private columns = 0;
	private rows = 0;
	private terminalTypeRequests = 0;

	/** The unfinished line as last handed out, and its width then. */
	private open: StyledText | null = null;
	private openWidth = 0;

	constructor(options: StreamOptions, private readonly listener: StreamListener) {
		const write = (bytes: Uint8Array): void => listener.write(bytes);
		const now = (): Milliseconds => options.now();
		const decode = createDecoder(options.encoding);
		this.encoding = options.encoding;
		this.negotiator = new Negotiator(write);
		this.gmcp = new Subscriptions(GMCP_SUBSCRIPTIONS, write, now);
		this.msdp = new Subscriptions(MSDP_SUBSCRIPTIONS, write, now);
		this.lines = new LineBuffer((clean, opening, links) => {
			this.open = null;
			listener.line(new StyledText(clean, opening, links), false);
		});
		this.scanner = new TextScanner(this.lines);
		this.telnet = new TelnetParser({
			data: bytes => this.scanner.write(decode(bytes)),
			command: code => this.onCommand(code),
			negotiation: (verb, option) => this.onNegotiation(verb, option),
			subnegotiation: (option, payload) => this.onSubnegotiation(option, payload),
			oversized: () => listener.oversized()
		}, now);
		this.resize(options.columns, options.rows);
	}

	get gmcpEnabled(): boolean {
		return this.negotiator.isEnabled(OPTION.GMCP);
	}

	get msdpEnabled(): boolean {
		return this.negotiator.isEnabled(OPTION.MSDP);
	}

	receive(bytes: Uint8Array): void {
		this.telnet.receive(bytes);
		this.gmcp.sendDueHandshake();
		this.msdp.sendDueHandshake();
	}

	/** The unfinished line, or null if it has no visible text. It is the same object until its text grows. */
	openLine(): StyledText | null {
		const { width } = this.lines;
		if (width > 0 && (this.open === null || width !== this.openWidth)) {
			this.open = new StyledText(this.lines.text, this.lines.opening, this.lines.links);
			this.openWidth = width;
		}
		return this.open;
	}

	/** Ends the unfinished line without telling the listener. A line break straight after adds no blank line. */
	finishOpenLine(): StyledText | null {
		const line = this.openLine();
		this.open = null;
		this.lines.cut();
		this.scanner.dropControlString();
		return line;
	}

	/** Sends exactly one line, whatever the text holds. */
	sendLine(text: string): void {
		this.listener.write(escapeData(encodeText(`${text.replace(LINE_BREAKS, " ")}\r\n`, this.encoding)));
	}

	sendNop(): void {
		this.listener.write(commandFrame(COMMAND.NOP));
	}

	sendGmcp(name: string, body: string | null): void {
		this.listener.write(gmcpFrame(name, body));
	}

	sendMsdp(command: string, value: Json | undefined): void {
		this.listener.write(msdpCommandFrame(command, value, this.encoding));
	}

	/** Asks for a package once: now if GMCP is on, and with every handshake. */
	requestGmcp(packageName: string): void {
		this.gmcp.request(packageName);
	}

	/** Asks for a variable's reports once: now if MSDP is on, and with every handshake. */
	requestMsdp(variable: string): void {
		this.msdp.request(variable);
	}

	resize(columns: number, rows: number): void {
		if (windowSide(columns) !== this.columns || windowSide(rows) !== this.rows) {
			this.columns = windowSide(columns);
			this.rows = windowSide(rows);
			this.sendWindowSize();
		}
	}

	private sendWindowSize(): void {
		if (this.negotiator.isEnabled(OPTION.NAWS)) {
			this.listener.write(windowSizeFrame(this.columns, this.rows));
		}
	}

	private onCommand(code: number): void {
		if (code === COMMAND.GA || code === COMMAND.EOR) {
			this.scanner.dropSequence();
			const prompt = this.finishOpenLine();
			if (prompt) {
				this.listener.line(prompt, true);
			}
		}
	}

	private onNegotiation(verb: number, option: number): void {
		const outcome = this.negotiator.answer(verb, option);
		if (outcome === "none") {
			return;
		}
		if (option === OPTION.GMCP || option === OPTION.MSDP) {
			const subscriptions = option === OPTION.GMCP ? this.gmcp : this.msdp;
			if (outcome !== "disabled") {
				subscriptions.offered();
			}
			else if (!this.negotiator.isEnabled(option)) {
				subscriptions.withdrawn();
			}
		}
		else if (option === OPTION.ECHO && outcome !== "repeated") {
			this.listener.echo(outcome === "enabled");
		}
		else if (option === OPTION.NAWS && outcome === "enabled") {
			this.sendWindowSize();
		}
		else if (option === OPTION.TTYPE && outcome === "enabled") {
			this.terminalTypeRequests = 0;
		}
	}

	/** Data is taken even if its option was never negotiated, as some servers skip that. */
	private onSubnegotiation(option: number, payload: Uint8Array): void {
		if (option === OPTION.GMCP) {
			const message = decodeGmcp(payload);
			if (message) {
				this.listener.gmcp(message);
			}
		}
		else if (option === OPTION.MSDP) {
			const variables = decodeMsdp(payload, this.encoding);
			if (variables.size > 0) {
				this.listener.msdp(variables);
			}
		}
		else if (option === OPTION.TTYPE && isRequest(payload)) {
			this.listener.write(terminalTypeFrame(this.terminalTypeRequests++, this.encoding));
		}
		else if (option === OPTION.CHARSET && isRequest(payload)) {
			this.listener.write(charsetFrame(payload, this.encoding));
		}
	}
}
