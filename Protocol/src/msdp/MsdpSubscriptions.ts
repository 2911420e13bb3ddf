import { MSDP_ROOM } from "../dialect/Rooms";
import { MSDP_VITALS } from "../dialect/VitalsTracker";
import type { SubscriptionProtocol } from "../telnet/Subscriptions";
import { msdpCommandFrame } from "./MsdpEncoder";

const STANDARD_VARIABLES = [...MSDP_VITALS.keys(), MSDP_ROOM];

const reportFrame = (variables: string[]): Uint8Array => msdpCommandFrame("REPORT", variables, "utf-8");

export const MSDP_SUBSCRIPTIONS: SubscriptionProtocol = {
	standardNames: STANDARD_VARIABLES,
	handshake: [reportFrame(STANDARD_VARIABLES)],
	namesFor: wanted => [wanted],
	keyOf: name => name,
	requestFrame: reportFrame
};
