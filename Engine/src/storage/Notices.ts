import { Live } from "../utils/Live";

/** What the player should know about their saved data. A message stays until it is dismissed. */
export class Notices {
	readonly messages = new Live<readonly string[]>(() => [...this.pending]);

	private readonly pending = new Set<string>();

	add(message: string): void {
		this.pending.add(message);
		this.messages.invalidate();
	}

	dismiss(message: string): void {
		this.pending.delete(message);
		this.messages.invalidate();
	}
}
