import { Live } from "../utils/Live";
import { RingBuffer } from "../utils/RingBuffer";

const MAX_LINES = 500;
const MAX_CHARACTERS = 256 * 1024;

/** Each line break is another row to show, which costs about as much as this many characters. */
const CHARACTERS_PER_BREAK = 50;

function weigh(text: string): number {
	return text.length + (text.length - text.replaceAll("\n", "").length) * CHARACTERS_PER_BREAK;
}

/** What one plugin has printed lately, in any session. */
export class PluginConsole {
	readonly lines = new Live<readonly string[]>(() => this.buffer.toArray());

	private readonly buffer = new RingBuffer<string>(MAX_LINES, MAX_CHARACTERS, weigh);

	print(text: string): void {
		this.buffer.push(text);
		this.lines.invalidate();
	}
}
