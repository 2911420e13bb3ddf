import { HIGHEST_PORT, OPTION } from "../constants/Telnet";
import { decodeMsdp } from "../msdp/MsdpDecoder";
import type { OptionHandler } from "../telnet/OptionHandler";
import { toNumber } from "../types/Json";

const PORT_VARIABLES = ["TLS", "SSL"];

/** Older servers give 1 for "yes", and name no port. */
const isPort = (value: number | null): value is number => value !== null && Number.isInteger(value) && value > 1 && value <= HIGHEST_PORT;

/** MSSP: a server's description of itself, framed like MSDP. Only its TLS port is of use to a player. */
export class ServerStatus implements OptionHandler {
	readonly code = OPTION.MSSP;
	readonly sides = "server";
	readonly rationed = true;

	constructor(private readonly onSecurePort: (port: number) => void) {}

	subnegotiation(payload: Uint8Array): void {
		const variables = decodeMsdp(payload, "utf-8");
		const port = PORT_VARIABLES.flatMap(name => variables.get(name)).map(toNumber).find(isPort);
		if (port !== undefined) {
			this.onSecurePort(port);
		}
	}
}
