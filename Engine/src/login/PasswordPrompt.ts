import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";

/** The state of the password dialog. */
export class PasswordPrompt {
	readonly view = new Live(() => this.text === null ? null : { text: this.text });

	private text: string | null = null;

	constructor(private readonly events: Emitter<SessionEvent>) {}

	get isOpen(): boolean {
		return this.text !== null;
	}

	open(text: string): void {
		this.set(text.trim());
	}

	close(): void {
		this.set(null);
	}

	private set(text: string | null): void {
		const wasOpen = this.isOpen;
		if (text !== this.text) {
			this.text = text;
			this.view.invalidate();
		}
		if (this.isOpen !== wasOpen) {
			this.events.emit({ type: "password", open: this.isOpen });
		}
	}
}
