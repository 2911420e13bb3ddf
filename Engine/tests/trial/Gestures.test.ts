import { expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { feedFor, parseFeed } from "../../src/trial/Feed";
import { runTrial } from "../../src/trial/Trial";

const SOURCE = `
local function fail(name) return function(tap, way) error(name .. ":" .. tostring(tap.id) .. ":" .. tostring(way)) end end
widget{ id = "my pad", kind = "canvas", onTap = fail("tap"), onHold = fail("hold"), onSwipe = fail("swipe") }`;

const failureOf = async feed => (await runTrial({ name: "Pad", source: SOURCE, feed, pace: new SimulatedClock() })).failure;

it.each([
	["@tap my pad", "tap:nil:nil"],
	["@tap my pad go north", "tap:go north:nil"],
	[`@hold "my pad" go`, "hold:go:nil"],
	["@swipe up my pad", "swipe:nil:up"]
])("performs %s, and replays its failure", async (feed, message) => {
	const failure = await failureOf(feed);
	expect(failure?.message).toBe(message);
	expect((await failureOf(feedFor(failure!.event)))?.message).toBe(message);
});

it.each([`"a`, String.raw`a "b" \c`, "a"])("writes the id %s so that it reads back", widgetId => {
	const gesture = { kind: "hold", widgetId, targetId: "x y" } as const;
	expect(parseFeed(feedFor(gesture))).toEqual([gesture]);
});

it.each(["@hold", "@swipe left", "@swipe pad left"])("refuses %s", feed => {
	expect(() => parseFeed(feed)).toThrow(/Feed line 1: @\w+ needs/);
});
