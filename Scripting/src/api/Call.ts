import type { Arguments } from "../arguments/Arguments";
import type { Runtime } from "../plugin/Runtime";
import type { HostOutcome } from "../sandbox/values/Values";
import type { WidgetModel } from "../widgets/WidgetModel";

/** One of the API's functions. It acts for `runtime.script`, and returns Lua's results. */
export type Call = (args: Arguments, runtime: Runtime) => HostOutcome;

/** A method of a widget that is still there. */
export type Method = (widget: WidgetModel, args: Arguments, runtime: Runtime) => HostOutcome;
