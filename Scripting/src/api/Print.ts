import { STEP_COSTS } from "../plugin/Costs";
import { shorten } from "../utils/Shorten";
import type { Call } from "./Call";

export const print: Call = function* (args, { script, sandbox }) {
	const texts = [];
	sandbox.spend(STEP_COSTS.print);
	for (const value of args.values) {
		texts.push(shorten(yield* sandbox.describing(value)));
		yield;
	}
	script.host.print(shorten(texts.join("\t")));
};
