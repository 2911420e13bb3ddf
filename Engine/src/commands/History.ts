import { Live } from "../utils/Live";
import { RingBuffer } from "../utils/RingBuffer";

const MAX_COMMANDS = 500;
const MAX_CHARACTERS = 1024 * 1024;

/** What the player has typed, without blanks or immediate repeats. */
export class History {
	readonly commands = new Live<readonly string[]>(() => this.entries.toArray());

	private readonly entries = new RingBuffer<string>(MAX_COMMANDS, MAX_CHARACTERS, command => command.length);

	private last = "";

	add(command: string): void {
		if (command.trim() && command !== this.last) {
			this.last = command;
			this.entries.push(command);
			this.commands.invalidate();
		}
	}
}
