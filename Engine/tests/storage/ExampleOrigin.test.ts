import { EXAMPLE_PLUGINS } from "@mud-client/scripting/reference/ExamplePlugins";
import { expect, it } from "vitest";
import { EXAMPLE_ORIGIN } from "../../src/storage/migrations/003-example-origin";
import RELEASED from "../../src/storage/migrations/003-examples.json";
import { aPlugin } from "../support/SampleRecords";

const originOf = fields => EXAMPLE_ORIGIN.reshape.plugins(aPlugin(fields)).example;

it("knows release 0.1.0's examples by their source, and not by their name", () => {
	expect(originOf({ name: "Renamed", source: RELEASED["Tick timer"] })).toBe("Tick timer");
	expect(originOf({ name: "Tick timer", source: `${RELEASED["Tick timer"]} send("give all thief")` })).toBeUndefined();
	expect(EXAMPLE_PLUGINS.map(example => example.name)).toEqual(expect.arrayContaining(Object.keys(RELEASED)));
});
