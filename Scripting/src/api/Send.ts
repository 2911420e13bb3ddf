import type { Json } from "@mud-client/protocol/types/Json";
import { entriesOf } from "@mud-client/protocol/utils/Untrusted";
import type { Arguments } from "../arguments/Arguments";
import { aBoolean, aJsonValue, aName, aText, Complaint, quote, type Check } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopy } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import { copyingMessage } from "../sandbox/values/ToJson";
import { type LuaInput, LuaTable } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { Refusal } from "../types/PluginHost";
import type { Call } from "./Call";
import { reportEvent } from "./Reports";

const LINE_BREAK = /[\r\n]/;
const LINE_BREAK_REFUSAL = "the text holds a line break";
const PROTOCOL_NAME = /^[!-~]+$/;

const aProtocolName: Check<string> = (value, sandbox) => {
	const name = aName(value, sandbox);
	return typeof name !== "string" || PROTOCOL_NAME.test(name) ? name : new Complaint(`a name without spaces or control characters expected, got ${quote(name)}`);
};

/** A table is returned unconverted, because it is copied later in work that can be paused. */
const someData: Check<Json | LuaTable | undefined> = (value, sandbox) => value instanceof LuaTable ? value : aJsonValue(value, sandbox);

export const COMMAND_OPTIONS = { expand: aBoolean, echo: aBoolean };
export const MESSAGE_OPTIONS = { gmcp: aProtocolName, msdp: aProtocolName, event: aProtocolName, data: someData, raw: aText };

/** Whether any key or text in the value has a line break. MSDP has no escapes, so the break would reach the server. */
function holdsLineBreak(value: Json | undefined): boolean {
	if (typeof value === "object" && value !== null) {
		return entriesOf(value).some(([key, child]) => LINE_BREAK.test(key) || holdsLineBreak(child));
	}
	return typeof value === "string" && LINE_BREAK.test(value);
}

function resultsOf(refusal: Refusal): LuaInput[] {
	return refusal === null ? [true] : [undefined, refusal];
}

function sendCommand(args: Arguments, { script, sandbox }: Runtime): Refusal {
	const text = args.required(1, aText);
	const { expand = false, echo = true } = args.options(2, COMMAND_OPTIONS);
	sandbox.spend(expand ? STEP_COSTS.expandedSend + text.length * STEP_COSTS.expandedCharacter : STEP_COSTS.send + stepsToCopy(text));
	if (LINE_BREAK.test(text)) {
		return LINE_BREAK_REFUSAL;
	}
	script.sends.require(1);
	const { count, refusal } = script.host.sendCommand(text, { expand, echo, limit: script.sends.remaining() });
	script.sends.use(refusal === null ? count : 0);
	return refusal;
}

function* sendingMessage(args: Arguments, runtime: Runtime): Work<LuaInput[]> {
	const { script, sandbox } = runtime;
	const { gmcp, msdp, event, data: given, raw } = args.options(1, MESSAGE_OPTIONS);
	const data = given instanceof LuaTable ? yield* args.reading(1, copyingMessage(given), "option 'data': ") : given;
	const destinations = [gmcp, msdp, event].filter(name => name !== undefined).length;
	if (destinations !== 1) {
		throw args.error(1, destinations === 0 ? "string expected, got table with none of 'gmcp', 'msdp' and 'event'" : "give only one of 'gmcp', 'msdp' and 'event'");
	}
	if (raw !== undefined && (data !== undefined || gmcp === undefined)) {
		throw args.error(1, "'raw' goes with 'gmcp', in place of 'data'");
	}
	if (event !== undefined) {
		reportEvent({ name: event, data }, args, runtime);
		return resultsOf(null);
	}
	const body = raw ?? (data === undefined ? null : JSON.stringify(data));
	sandbox.spend(STEP_COSTS.send + stepsToCopy(body ?? ""));
	if (holdsLineBreak(msdp === undefined ? raw : data)) {
		return resultsOf(LINE_BREAK_REFUSAL);
	}
	script.sends.require(1);
	const refusal = gmcp === undefined ? script.host.sendMsdp(msdp!, data) : script.host.sendGmcp(gmcp, body);
	script.sends.use(refusal === null ? 1 : 0);
	return resultsOf(refusal);
}

export const send: Call = (args, runtime) => args.at(1) instanceof LuaTable ? sendingMessage(args, runtime) : resultsOf(sendCommand(args, runtime));
