import { seconds } from "@mud-client/protocol/utils/Time";
import type { Alias, CommandButton, Plugin, Profile, Room, Timer, Trigger } from "../../src/types/Records";

export const aProfile = (fields: Partial<Profile> = {}): Profile => ({
	id: "cellar",
	name: "Cellar",
	host: "mud.example.org",
	port: 4000,
	tls: false,
	trustedCertificate: null,
	tlsOffered: false,
	encoding: "utf-8",
	characterName: null,
	passwordRef: null,
	keepaliveSec: seconds(60),
	autoReconnect: true,
	maxReconnectAttempts: 5,
	lastConnectedAt: null,
	...fields
});

const RULE = { profileId: null, priority: 0, enabled: true };

export const aTrigger = (fields: Partial<Trigger> = {}): Trigger =>
	({ ...RULE, id: "trigger", name: "Hunger", pattern: "^You are hungry", isRegex: false, action: "gag", body: "", colour: null, ...fields });

export const anAlias = (fields: Partial<Alias> = {}): Alias => ({ ...RULE, id: "alias", pattern: "k *", isRegex: false, body: "kill %1", ...fields });

export const aTimer = (fields: Partial<Timer> = {}): Timer =>
	({ ...RULE, id: "timer", name: "Autosave", intervalSec: seconds(300), repeat: true, body: "save", ...fields });

export const aButton = (fields: Partial<CommandButton> = {}): CommandButton => ({ ...RULE, id: "button", label: "Flee", body: "flee", ...fields });

export const aPlugin = (fields: Partial<Plugin> = {}): Plugin =>
	({ id: "plugin", name: "Greeter", version: "1.0", source: 'echo("hello")', enabled: true, priority: 0, lastError: null, ...fields });

export const aRoom = (fields: Partial<Room> = {}): Room =>
	({ id: "1", profileId: "cellar", area: "Town", name: "Square", x: 0, y: 0, z: 0, exits: [], note: null, weight: 1, ...fields });
