import type { Packet } from "@mud-client/engine/platform";

/** The listening half of a `MudTransport`. */
export abstract class TransportListeners {
	protected dataListener: ((packet: Packet) => void) | null = null;

	protected closeListener: ((error: Error | null) => void) | null = null;

	onData(listener: (packet: Packet) => void): void {
		this.dataListener = listener;
	}

	onClose(listener: (error: Error | null) => void): void {
		this.closeListener = listener;
	}
}
