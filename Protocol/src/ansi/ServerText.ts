import type { Encoding } from "../types/Encoding";
import { createDecoder } from "../utils/TextCodec";
import { LineBuffer } from "./LineBuffer";
import { StyledText } from "./StyledText";
import { remove } from "./TextEdits";
import { TextScanner } from "./TextScanner";

/** MCP's greeting and MSP's cues, which some servers send to every client. */
const CUES = /^#\$#mcp\b.*|!!(?:SOUND|MUSIC)\([^()]*\)/g;

/** Removes MCP and MSP cues from a line. Returns null if the line had nothing else. */
function withoutCues(line: StyledText): StyledText | null {
	const rest = remove(line, CUES);
	return rest !== line && rest.text().trim() === "" ? null : rest;
}

/** Turns a server's bytes into finished lines and one unfinished line. */
export class ServerText {
	private readonly lines: LineBuffer;
	private readonly scanner: TextScanner;
	private decode: (bytes: Uint8Array) => string;

	/** Cues are looked for once in each packet, so that most lines need no search of their own. */
	private packetHasCues = false;
	private lineSpansPackets = false;

	/** The unfinished line as last handed out, and the buffer's revision then. */
	private open: StyledText | null = null;
	private openRevision = 0;

	constructor(private currentEncoding: Encoding, onLine: (content: StyledText) => void) {
		this.decode = createDecoder(currentEncoding);
		this.lines = new LineBuffer((clean, opening, links) => {
			const line = new StyledText(clean, opening, links);
			const shown = this.packetHasCues || this.lineSpansPackets ? withoutCues(line) : line;
			this.lineSpansPackets = false;
			if (shown) {
				onLine(shown);
			}
		});
		this.scanner = new TextScanner(this.lines);
	}

	get encoding(): Encoding {
		return this.currentEncoding;
	}

	setEncoding(encoding: Encoding): void {
		if (encoding !== this.currentEncoding) {
			this.currentEncoding = encoding;
			this.decode = createDecoder(encoding);
		}
	}

	write(bytes: Uint8Array): void {
		const text = this.decode(bytes);
		this.packetHasCues = text.includes("!!") || text.includes("#$#");
		this.lineSpansPackets = this.lines.width > 0;
		this.scanner.write(text);
	}

	/** The unfinished line, or null if it has no visible text. It is the same object until its visible text changes. */
	openLine(): StyledText | null {
		const { lines } = this;
		if (lines.revision !== this.openRevision) {
			this.open = lines.width > 0 ? withoutCues(new StyledText(lines.text, lines.opening, lines.links)) : null;
			this.openRevision = lines.revision;
		}
		return this.open;
	}

	/** Ends the unfinished line, and returns it. If a line break comes next, it adds no blank line. */
	finishOpenLine(): StyledText | null {
		const line = this.openLine();
		this.lines.cut();
		this.scanner.dropControlString();
		return line;
	}

	/** As `finishOpenLine`, when the server itself has marked the end. */
	finishPrompt(): StyledText | null {
		this.scanner.dropSequence();
		return this.finishOpenLine();
	}
}
