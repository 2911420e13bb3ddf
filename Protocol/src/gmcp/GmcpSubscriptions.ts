import { CLIENT_NAME, CLIENT_VERSION } from "../constants/ClientIdentity";
import type { SubscriptionProtocol } from "../telnet/Subscriptions";
import { gmcpFrame } from "./GmcpCodec";

const STANDARD_MODULES = ["Char", "Char.Vitals", "Room", "Room.Info", "Comm", "Comm.Channel"];

const moduleList = (modules: string[]): string => JSON.stringify(modules.map(name => `${name} 1`));

export const GMCP_SUBSCRIPTIONS: SubscriptionProtocol = {
	standardNames: STANDARD_MODULES,
	handshake: [
		gmcpFrame("Core.Hello", JSON.stringify({ client: CLIENT_NAME, version: CLIENT_VERSION })),
		gmcpFrame("Core.Supports.Set", moduleList(STANDARD_MODULES))
	],

	// A name does not say where its module ends and its message starts, so each level is asked for. Core is always on.
	namesFor(wanted) {
		const parts = wanted.split(".").filter(part => part !== "");
		return parts[0]?.toLowerCase() === "core" ? [] : parts.map((_, index) => parts.slice(0, index + 1).join("."));
	},
	keyOf: name => name.toLowerCase(),
	requestFrame: modules => gmcpFrame("Core.Supports.Add", moduleList(modules))
};
