import type { StyledText } from "../ansi/StyledText";
import type { GameMessage } from "./GameData";
import type { Json } from "./Json";

/** What a `GameStream` reports, in the order of the server's bytes. A listener may send from inside any of these calls. */
export interface StreamListener {
	/** Bytes for the server. */
	write(bytes: Uint8Array): void;

	/** A finished line. `prompt` is true when GA or EOR finished it. */
	line(content: StyledText, prompt: boolean): void;

	/** The server took echo over (WILL ECHO) or gave it back. */
	echo(heldByServer: boolean): void;

	gmcp(message: GameMessage): void;

	/** The variables of one MSDP frame. */
	msdp(variables: ReadonlyMap<string, Json>): void;

	/** A subnegotiation was over the size limit, and was dropped whole. */
	oversized(): void;

	/** The server named its TLS port by MSSP. */
	securePort(port: number): void;

	/** The compressed stream is corrupt, so nothing more can be read from this connection. */
	broken(): void;
}
