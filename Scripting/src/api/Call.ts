import type { Arguments } from "../arguments/Arguments";
import type { Runtime } from "../plugin/Runtime";
import type { HostOutcome } from "../sandbox/values/Values";
import type { WidgetModel } from "../widgets/WidgetModel";

/** A function of the plugin API. It acts on behalf of `runtime.script`, and returns the values that Lua receives. */
export type Call = (args: Arguments, runtime: Runtime) => HostOutcome;

/** A widget's method. It is only called while the widget exists. */
export type Method = (widget: WidgetModel, args: Arguments, runtime: Runtime) => HostOutcome;
