import { Arguments } from "../arguments/Arguments";
import type { Runtime } from "../plugin/Runtime";
import type { LuaValue } from "../sandbox/values/Values";
import type { Call } from "./Call";
import { echo } from "./Echo";
import { getVar } from "./GetVar";
import { onGMCP } from "./OnGmcp";
import { onLine } from "./OnLine";
import { print } from "./Print";
import { send } from "./Send";
import { setVar } from "./SetVar";
import { timer } from "./Timer";
import { widget } from "./Widget";

export const GLOBALS: Readonly<Record<string, Call>> = { send, echo, getVar, setVar, onLine, onGMCP, timer, widget, print };

export function installApi(runtime: Runtime): void {
	const { sandbox } = runtime;
	for (const [name, call] of Object.entries(GLOBALS)) {
		sandbox.setGlobal(name, (values: readonly LuaValue[]) => call(new Arguments(name, values, sandbox), runtime));
	}
}
