import { OPTION } from "../constants/Telnet";
import { FLAT_ROOM_VARIABLES } from "../dialect/FlatRooms";
import { MSDP_ROOM } from "../dialect/Rooms";
import { MSDP_VITALS } from "../dialect/VitalsTracker";
import { decodeMsdp } from "../msdp/MsdpDecoder";
import { msdpCommandFrame } from "../msdp/MsdpEncoder";
import type { Encoding } from "../types/Encoding";
import type { Json } from "../types/Json";
import type { SubscriptionProtocol } from "./Subscriptions";

const STANDARD_VARIABLES = [...MSDP_VITALS.keys(), MSDP_ROOM, ...FLAT_ROOM_VARIABLES];

const reportFrame = (variables: string[]): Uint8Array => msdpCommandFrame("REPORT", variables, "utf-8");

export function msdpProtocol(onVariables: (variables: ReadonlyMap<string, Json>) => void, encoding: () => Encoding): SubscriptionProtocol {
	return {
		code: OPTION.MSDP,
		standardNames: STANDARD_VARIABLES,
		handshake: [reportFrame(STANDARD_VARIABLES)],
		namesFor: wanted => [wanted],
		keyOf: name => name,
		requestFrame: reportFrame,
		read(payload) {
			const variables = decodeMsdp(payload, encoding());
			if (variables.size > 0) {
				onVariables(variables);
			}
		}
	};
}
