import { CLIENT_NAME, CLIENT_VERSION } from "../constants/ClientIdentity";
import { OPTION } from "../constants/Telnet";
import { decodeGmcp, gmcpFrame } from "../gmcp/GmcpCodec";
import type { GameMessage } from "../types/GameData";
import type { SubscriptionProtocol } from "./Subscriptions";

const STANDARD_MODULES = ["Char", "Char.Vitals", "Room", "Room.Info", "Comm", "Comm.Channel"];

const moduleList = (modules: string[]): string => JSON.stringify(modules.map(name => `${name} 1`));

/**
 * The modules to request for a package name. A name doesn't show where its module ends, so `Char.Items.List` requests all three levels.
 * Core is always on.
 */
function modulesFor(wanted: string): string[] {
	const parts = wanted.split(".").filter(part => part !== "");
	return parts[0]?.toLowerCase() === "core" ? [] : parts.map((_, index) => parts.slice(0, index + 1).join("."));
}

export function gmcpProtocol(onMessage: (message: GameMessage) => void): SubscriptionProtocol {
	return {
		code: OPTION.GMCP,
		standardNames: STANDARD_MODULES,
		handshake: [
			gmcpFrame("Core.Hello", JSON.stringify({ client: CLIENT_NAME, version: CLIENT_VERSION })),
			gmcpFrame("Core.Supports.Set", moduleList(STANDARD_MODULES))
		],
		namesFor: modulesFor,
		keyOf: name => name.toLowerCase(),
		requestFrame: modules => gmcpFrame("Core.Supports.Add", moduleList(modules)),
		read(payload) {
			const message = decodeGmcp(payload);
			if (message) {
				onMessage(message);
			}
		}
	};
}
