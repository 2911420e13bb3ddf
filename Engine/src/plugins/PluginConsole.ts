import { Live } from "../utils/Live";
import { RingBuffer } from "../utils/RingBuffer";

const MAX_LINES = 500;
const MAX_CHARACTERS = 256 * 1024;

/** What one plugin has printed lately, in any session. */
export class PluginConsole {
	readonly lines = new Live<readonly string[]>(() => this.buffer.toArray());

	private readonly buffer = new RingBuffer<string>(MAX_LINES, MAX_CHARACTERS, line => line.length);

	print(text: string): void {
		this.buffer.push(text);
		this.lines.invalidate();
	}
}
