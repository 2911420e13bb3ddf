import { STEP_COSTS } from "../plugin/Costs";
import { shorten } from "../utils/Shorten";
import type { Call } from "./Call";

export const print: Call = (args, { script, sandbox }) => {
	sandbox.spend(STEP_COSTS.print);
	script.host.print(shorten(args.values.map(value => sandbox.toText(value)).join("\t")));
};
