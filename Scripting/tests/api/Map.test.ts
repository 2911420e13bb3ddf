import { expect, it } from "vitest";
import { FakeHost } from "../support/FakeHost";

const SLICES = 400;

function* longSearch<Result>(result: Result) {
	for (let slice = 0; slice < SLICES; slice++) {
		yield 500;
	}
	return result;
}

it.each([
	["#map:find('inn')", "0"],
	["map:route(1, 2)[3]", "up"],
	["map:walk(2)", "true"]
])("pauses %s, and charges for the rooms that it looks at", (call, result) => {
	const host = new FakeHost();
	Object.assign(host.map, { find: () => longSearch([]), route: () => longSearch(["north", "east", "up"]), walk: () => longSearch(null) });
	const plugin = host.run(`local map = getVar("$map") onLine(function() print(${call}) end)`);
	host.timeIsUp = () => true;
	host.line("go");
	expect(host.printed).toEqual([result]);
	expect(host.pauses).toBeGreaterThanOrEqual(SLICES / 2);
	expect(Math.floor(plugin.usage().peakEventSteps / 1000)).toBe(SLICES);
});
