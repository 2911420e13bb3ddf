import { readGauge } from "@mud-client/engine/client";
import { defaultGauges } from "@mud-client/engine/storage";
import { expect, it } from "vitest";
import { gaugeWords } from "@/features/gauges/GaugeWords";

it.each([
	[1, 1000, "1 / 1000", "1%"],
	[999, 1000, "999 / 1000", "99%"],
	[-5, 100, "-5 / 100", "0%"],
	[120, 100, "120 / 100", "100%"],
	[0.1 + 0.2, 1, "0.3 / 1", "30%"],
	[5, 0, "—", ""],
	[5, undefined, "—", ""]
])("a gauge at %s of %s reads %s, %s", (hp, maxhp, amount, percent) => {
	expect(gaugeWords(readGauge(defaultGauges("cellar")[0], name => ({ hp, maxhp })[name]))).toMatchObject({ amount, percent });
});
