import type { Json } from "@mud-client/protocol/types/Json";
import type { Arguments } from "../arguments/Arguments";
import { aBoolean, aJsonValue, aName, aText, Complaint, quote, type Check } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopy } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import { LuaTable } from "../sandbox/values/LuaTable";
import type { Refusal } from "../types/PluginHost";
import type { Call } from "./Call";
import { entriesOf } from "@mud-client/protocol/utils/Untrusted";

const LINE_BREAK = /[\r\n]/;
const LINE_BREAK_REFUSAL = "the text holds a line break";
const PROTOCOL_NAME = /^[!-~]+$/;

const aProtocolName: Check<string> = (value, sandbox) => {
	const name = aName(value, sandbox);
	return typeof name !== "string" || PROTOCOL_NAME.test(name) ? name : new Complaint(`a name without spaces or control characters expected, got ${quote(name)}`);
};

export const COMMAND_OPTIONS = { expand: aBoolean };
export const MESSAGE_OPTIONS = { gmcp: aProtocolName, msdp: aProtocolName, data: aJsonValue, raw: aText };

/** MSDP has no escapes, so its text goes on the wire as it is. */
function holdsLineBreak(value: Json | undefined): boolean {
	if (typeof value === "object" && value !== null) {
		return entriesOf(value).some(([key, child]) => LINE_BREAK.test(key) || holdsLineBreak(child));
	}
	return typeof value === "string" && LINE_BREAK.test(value);
}

function sendCommand(args: Arguments, { script, sandbox }: Runtime): Refusal {
	const text = args.required(1, aText);
	const { expand = false } = args.options(2, COMMAND_OPTIONS);
	sandbox.spend(expand ? STEP_COSTS.expandedSend + text.length * STEP_COSTS.expandedCharacter : STEP_COSTS.send + stepsToCopy(text));
	if (LINE_BREAK.test(text)) {
		return LINE_BREAK_REFUSAL;
	}
	script.require("sendsPerEvent", 1);
	const sent = script.host.sendCommand(text, { expand, limit: script.remaining("sendsPerEvent") });
	if (typeof sent === "string") {
		return sent;
	}
	script.use("sendsPerEvent", sent);
	return null;
}

function sendMessage(args: Arguments, { script, sandbox }: Runtime): Refusal {
	const { gmcp, msdp, data, raw } = args.options(1, MESSAGE_OPTIONS);
	if ((gmcp === undefined) === (msdp === undefined)) {
		throw args.error(1, gmcp === undefined ? "string expected, got table with neither 'gmcp' nor 'msdp'" : "give 'gmcp' or 'msdp', not both");
	}
	if (raw !== undefined && (data !== undefined || msdp !== undefined)) {
		throw args.error(1, "'raw' goes with 'gmcp', in place of 'data'");
	}
	const body = raw ?? (data === undefined ? null : JSON.stringify(data));
	sandbox.spend(STEP_COSTS.send + stepsToCopy(body ?? ""));
	if (holdsLineBreak(msdp === undefined ? raw : data)) {
		return LINE_BREAK_REFUSAL;
	}
	script.require("sendsPerEvent", 1);
	const refusal = gmcp === undefined ? script.host.sendMsdp(msdp!, data) : script.host.sendGmcp(gmcp, body);
	script.use("sendsPerEvent", refusal === null ? 1 : 0);
	return refusal;
}

export const send: Call = (args, runtime) => {
	const refusal = args.at(1) instanceof LuaTable ? sendMessage(args, runtime) : sendCommand(args, runtime);
	return refusal === null ? [true] : [undefined, refusal];
};
