import { tmpdir } from "node:os";
import { expect, it } from "vitest";
import { mudClient, scratchFile } from "./support/Command";

const PLAY = ["play", "127.0.0.1", 1];

it.each([
	["an unknown command", () => ["dance"], /unknown command 'dance'/],
	["an argument too many", () => ["try", "a.lua", "feed", "more"], /too many arguments/],
	["an unknown option", () => [...PLAY, "--jsno"], /--jsno/],
	["a missing port", () => ["play", "127.0.0.1"], /port/],
	["a port out of range", () => ["play", "127.0.0.1", 70000], /1 to 65535/],
	["an unknown encoding", () => [...PLAY, "--encoding", "ebcdic"], /utf-8, latin-1/],
	["a missing plugin", () => [...PLAY, "--plugin", "no-such.lua"], /no-such\.lua: there is no such file/],
	["a folder", () => ["try", tmpdir()], /is a folder/],
	["a plugin that is too large", () => ["try", scratchFile("a.lua", "-".repeat(600_000))], /a\.lua: .*512/],
	["a plugin in UTF-16", () => ["try", scratchFile("a.lua", Buffer.from("\ufeffprint(1)", "utf16le"))], /a\.lua: .*UTF-8/],
	["rules that are not JSON", () => [...PLAY, "--rules", scratchFile("r.json", "{\n,}")], /r\.json: .*JSON/],
	["a rule with a bad regex", () => [...PLAY, "--rules", scratchFile("r.json", `{"triggers":[{"pattern":"(","isRegex":true,"action":"gag"}]}`)], /r\.json: .*pattern/],
	["a feed in Latin-1", () => ["try", scratchFile("a.lua", ""), scratchFile("feed", Buffer.from("café", "latin1"))], /feed: .*UTF-8/],
	["a feed with an unknown step", () => ["try", scratchFile("a.lua", ""), scratchFile("feed", "hi\n@wiat 1")], /feed: Feed line 2: @wiat/]
])("names the cause of %s in one line, with status 2", async (_name, parameters, cause) => {
	const run = mudClient(...parameters());
	expect(await run.status).toBe(2);
	expect(run.stderr.trimEnd().split("\n")).toEqual([expect.stringMatching(cause)]);
	expect(run.stdout).toBe("");
});

it("prints help with status 0", async () => {
	const run = mudClient("--help");
	expect(await run.status).toBe(0);
	expect(run.stdout).toMatch(/play.*try/s);
});
