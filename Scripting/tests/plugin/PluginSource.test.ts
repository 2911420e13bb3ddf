import { describe, expect, it } from "vitest";
import { readHeader, readPluginFile } from "../../src/plugin/PluginSource";

describe("readPluginFile", () => {
	it("reads a Windows file like a clean one", () => {
		expect(readPluginFile(Buffer.from("\ufeff-- é\r\nx = 1\ry = '\ufffd'\r\n"))).toBe("-- é\nx = 1\ny = '\ufffd'\n");
		expect(readPluginFile(Buffer.from("\r\n".repeat(512 * 1024)))).toHaveLength(512 * 1024);
	});

	it.each([512 * 1024 + 1, 5_000_000])("refuses %d bytes", size => {
		expect(() => readPluginFile(Buffer.alloc(size, "x"))).toThrow(/too large.*512 KiB/);
	});

	it.each([Buffer.from("x = 'é'", "latin1"), Buffer.from("x = 1", "utf16le"), Buffer.from([0xf0, 0x9f, 0x98])])("refuses what is not UTF-8 text", bytes => {
		expect(() => readPluginFile(bytes)).toThrow(/not UTF-8 text/);
	});
});

describe("readHeader", () => {
	it("reads the leading comments only", () => {
		expect(readHeader("\n-- A note\n--Name:  Bars: the sequel \n-- name: second\n-- version: 1.2\nx = 1\n-- description: late"))
			.toEqual({ name: "Bars: the sequel", version: "1.2", description: null });
	});

	it("cuts a field that has no end, since the name goes with every event", () => {
		expect(readHeader(`-- name: ${"x".repeat(400_000)}`).name).toHaveLength(1000);
	});
});
