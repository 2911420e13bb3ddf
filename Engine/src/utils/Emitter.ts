import type { Cancel } from "@mud-client/protocol/types/Cancel";

/** Tells listeners of every event, at once and in order. */
export class Emitter<Event = void> {
	private listeners: readonly ((event: Event) => void)[] = [];

	on(listener: (event: Event) => void): Cancel {
		this.listeners = [...this.listeners, listener];
		return () => {
			this.listeners = this.listeners.filter(other => other !== listener);
		};
	}

	emit(event: Event): void {
		const { listeners } = this;

		// This runs for every line, and an iterator is slow on Hermes.
		for (let index = 0; index < listeners.length; index++) {
			listeners[index]!(event);
		}
	}
}
