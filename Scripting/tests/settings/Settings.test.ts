import { expect, it } from "vitest";
import { readSettings } from "../../src/settings/Settings";

it("reads each type, with quoted defaults, from the leading comments alone", () => {
	expect(readSettings([
		"-- name: Test",
		`-- setting: prompt text '<"%d+" hp>' Your prompt`,
		"--- Setting: pause number -1.5 Seconds to wait",
		"",
		"-- setting: loud boolean TRUE",
		"-- setting: ink colour #f00 Ink",
		`-- setting: names list "" Friends`,
		"local x",
		"-- setting: late text x"
	].join("\r\n"))).toEqual({
		fault: null,
		settings: [
			{ name: "prompt", type: "text", initial: "<\"%d+\" hp>", label: "Your prompt" },
			{ name: "pause", type: "number", initial: -1.5, label: "Seconds to wait" },
			{ name: "loud", type: "boolean", initial: true, label: "loud" },
			{ name: "ink", type: "colour", initial: "#f00", label: "Ink" },
			{ name: "names", type: "list", initial: [], label: "Friends" }
		]
	});
});

it.each([
	["b text", "NAME TYPE DEFAULT"],
	[`b text "open Label`, "NAME TYPE DEFAULT"],
	["b color red", "'color' is not a type"],
	["b number soon", "not a number"],
	["b boolean yes", "not a boolean"],
	["a text again", "declared twice"]
])("names the line of the faulty setting %s, and keeps the others", (declaration, message) => {
	const { settings, fault } = readSettings(`-- setting: a text x\n-- setting: ${declaration}\n-- setting: c text y`);
	expect(fault).toEqual({ line: 2, message: expect.stringContaining(message) });
	expect(settings.map(setting => setting.name)).toEqual(["a", "c"]);
});

it("allows 50 settings", () => {
	const { settings, fault } = readSettings(Array.from({ length: 60 }, (_, index) => `-- setting: s${index} number 1`).join("\n"));
	expect([settings.length, fault?.line]).toEqual([50, 51]);
});
