/** Files that test only a library which plugins don't have. */
export const REMOVED_FILES = ["loadlib.test.js", "loslib.test.js"];

/** The tests of fengari's that the patch is meant to fail, by reason. */
export const DIFFERENCES: Record<string, string[]> = {
	"There are no binary chunks": [
		"lua_load and lua_call it",
		"luaL_loadbuffer",
		"undump empty string",
		"string.dump",
		"calls: test for generic load",
		"calls: load when _ENV is not first upvalue",
		"calls: test for dump/undump with upvalues",
		"calls: test for dump/undump with many upvalues",
		"calls: testing binary chunks",
		"db: testing debug functions on chunk without debug info",
		"db: tests for 'source' in binary dumps",
		"errors: errors in functions without debug info"
	],

	"There are no files, and no io or package library": [
		"loadfile",
		"loadfile (binary)",
		"dofile",
		"api: testing lua_to...",
		"api: testing errors",
		"api: testing multiple states",
		"attrib: testing require",
		"errors: named objects (field '__name')",
		"errors: global functions"
	],

	"The step counter has taken the place of line and count hooks": [
		"debug.sethook",
		"api: testing changing hooks during hooks",
		"coroutine: testing yields inside line hook",
		"coroutine: testing yields in count hook",
		"coroutine: testing debug library on a coroutine suspended inside a hook",
		"db: line hook",
		"db: test hook presence in debug info",
		"db: testing access to function arguments",
		"db: testing count hooks",
		"db: testing local function information",
		"db: testing debugging of coroutines"
	],

	"A JS exception passes every protected call, which is how a limit stops a plugin": [
		"lua_pcall that breaks",
		"no native error handler",
		"native error handler returns string",
		"native error handler rethrows lua error"
	],

	"A string is at most 1 MiB": ["strings: string.byte/string.char", "strings: repetitions with separator"],
	"Integers have 64 bits": ["string.pack/unpack/packsize", "math: testing order (floats can represent all integers)"],
	"A list is traversed from its start, as in C Lua": ["SETLIST", "Variable SETLIST", "Long SETLIST", "table.pack"],
	"Errors say 'C' where C Lua's do, and not 'JS'": ["errors: tests for errors in coroutines", "errors: testing syntax limits"],
	"print is part of the plugin API, and these tests have a stand-in": ["calls: test error in 'print'"]
};
