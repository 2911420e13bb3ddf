import { describe, expect, it } from "vitest";
import { toHex } from "../../src/utils/Colour";

describe("toHex", () => {
	it.each([
		["Crimson", "#dc143c"], ["#f00", "#ff0000"], ["#11223344", "#112233"], ["rgb(1 2 3)", "#010203"], ["hsl(120, 100%, 50%)", "#00ff00"],
		["", null], ["constructor", null], ["url(x)", null], ["red;x", null]
	])("reads %s as %s", (colour, hex) => {
		expect(toHex(colour)).toBe(hex);
	});
});
