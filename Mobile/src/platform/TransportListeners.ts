/** The listening half of a `MudTransport`. */
export abstract class TransportListeners {
	protected dataListener: ((bytes: Uint8Array) => void) | null = null;

	protected closeListener: ((error: Error | null) => void) | null = null;

	onData(listener: (bytes: Uint8Array) => void): void {
		this.dataListener = listener;
	}

	onClose(listener: (error: Error | null) => void): void {
		this.closeListener = listener;
	}
}
