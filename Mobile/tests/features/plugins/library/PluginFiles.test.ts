import fc from "fast-check";
import { expect, test } from "vitest";
import { fromFile, toFile } from "@/features/plugins/library/PluginFiles";
import { tidyName } from "@/features/plugins/library/PluginRecords";

const imported = (name: string, text: string) => fromFile({ name, bytes: Buffer.from(text) });

test.each([
	["Health bar", "Health bar.lua"],
	["../../etc/passwd", "etc passwd.lua"],
	['a:b*c?"d"<e>|f', "a b c d e f.lua"],
	["NUL", "plugin NUL.lua"],
	["...", "plugin.lua"],
	["gpj\u202e.exe", "gpj exe.lua"],
	["🐀".repeat(100), `${"🐀".repeat(60)}.lua`]
])("%j is exported as %j", (name, fileName) => {
	expect(toFile({ name, source: "" }).name).toBe(fileName);
});

test("an export changes nothing but the name in the header", () => {
	const source = "-- version: 2\n-- name: Old\nx = 1\n-- name: Other";
	expect(toFile({ name: "Old", source }).text).toBe(source);
	expect(toFile({ name: "$& new", source }).text).toBe("-- version: 2\n-- name: $& new\nx = 1\n-- name: Other");
	expect(toFile({ name: "New", source: "x = 1" })).toEqual({ name: "New.lua", text: "x = 1" });
	expect(toFile({ name: "New: 2", source: "x = 1" }).text).toBe("-- name: New: 2\nx = 1");
});

test("any name survives an export and an import", () => {
	const names = fc.string({ unit: "grapheme", minLength: 1, maxLength: 10 }).map(tidyName).filter(Boolean);
	fc.assert(fc.property(names, fc.constantFrom("", "x = 1", "-- name: Old\nx = 1", "-- name:\n\n-- name: Old"), (name, source) => {
		const file = toFile({ name, source });
		expect(imported(file.name, file.text).name).toBe(name);
	}), { seed: 5 });
});

test("a file without a header is named after itself", () => {
	expect(["Loot.LUA", "loot.lua.txt", ".lua", `${"n".repeat(300)}.lua`].map(name => imported(name, "x = 1").name)).toEqual(["Loot", "loot", "Untitled", "n".repeat(100)]);
});

test("a file from Windows reads like a clean one, with its curly quotes", () => {
	expect(imported("a.lua", "\ufeff-- name: Win\r\n\r\necho('“a”')\r\n")).toEqual({ name: "Win", source: "-- name: Win\n\necho('“a”')\n" });
});
