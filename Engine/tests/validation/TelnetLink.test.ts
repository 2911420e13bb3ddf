import { expect, it } from "vitest";
import { readTelnetLink } from "../../src/validation/TelnetLink";

it.each([
	["telnet://game.test:4000", { host: "game.test", port: 4000 }],
	["TELNET://game.test/", { host: "game.test", port: 23 }],
	["telnet://game.test:", { host: "game.test", port: 23 }],
	["telnet:game.test:4000", { host: "game.test", port: 4000 }],
	["telnet://wren:p@ss@game.test:4000/?say=hi#x", { host: "game.test", port: 4000 }],
	["telnet://[::1]:4000", { host: "::1", port: 4000 }],
	["telnet://", null],
	["telnet://game.test:0", null],
	["telnet://game.test:70000", null],
	["telnet://game.test:port", null],
	["telnet://game.test%0d%0aquit", null],
	["https://game.test", null]
])("reads %s", (url, address) => expect(readTelnetLink(url)).toEqual(address));
