import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { expect } from "vitest";
import { openLibraries } from "../../src/sandbox/library/Libraries";
import { Table } from "../../src/sandbox/tables/Table";
import { bytesOf } from "../../src/sandbox/vm/Cells";
import { STRING } from "../../src/sandbox/vm/Fengari";
import { MemoryWalk } from "../../src/sandbox/vm/MemoryWalk";
import { Meter } from "../../src/sandbox/vm/Meter";
import { Pauses } from "../../src/sandbox/vm/Pauses";
import { newState } from "../../src/sandbox/vm/State";

/* Loads the tests that come in fengari's package, so that they run on the patched VM with our libraries. */

const SOURCES = dirname(createRequire(import.meta.url).resolve("fengari"));
const TESTS = join(SOURCES, "../test");

const requireSource = createRequire(join(SOURCES, "fengari.js"));
const { lua, lauxlib, lualib } = requireSource("./fengari.js");

/** Plugins have none of these, but many tests of the language use them in passing. */
const SCAFFOLDING = `
	package = { preload = {} }
	function require(name) return _G[name] or package.preload[name] and package.preload[name]() end
	io = { stderr = { write = print }, stdout = { write = print }, write = print }
	os = { clock = function() return 0 end, time = function() return 0 end, setlocale = function(name) return name == "C" and name or nil end }`;

function openTestLibraries(thread: unknown) {
	openLibraries(thread as never);
	lua.lua_register(thread, "print", () => 0);
	lauxlib.luaL_requiref(thread, "debug", requireSource("./ldblib.js").luaopen_debug, true);
	lua.lua_pop(thread, 1);
	lauxlib.luaL_dostring(thread, new TextEncoder().encode(SCAFFOLDING));
}

/** A state whose steps and memory aren't limited. */
function newTestState() {
	const meter = new Meter(new Pauses(null), () => new MemoryWalk([]));
	meter.setBudget(Number.MAX_SAFE_INTEGER);
	return newState(meter);
}

function loadFile(thread: unknown, path: Uint8Array) {
	return lauxlib.luaL_loadstring(thread, new Uint8Array(readFileSync(join(TESTS, "..", Buffer.from(path).toString()))));
}

/** The tests look into a table through the Map that fengari's own tables have. */
Object.defineProperty(Table.prototype, "strong", {
	get(this: Table) {
		const entries = new Map();
		this.forEach((key, value) => entries.set(key.type === STRING ? bytesOf(key) : key.value, { key, value }));
		return entries;
	}
});

const REPLACED: Record<string, unknown> = {
	[join(SOURCES, "lua.js")]: { ...lua, lua_newstate: newTestState },
	[join(SOURCES, "lauxlib.js")]: { ...lauxlib, luaL_newstate: newTestState, luaL_loadfile: loadFile },
	[join(SOURCES, "lualib.js")]: { ...lualib, luaL_openlibs: openTestLibraries }
};

function load(file: string, globals: Record<string, unknown>): unknown {
	const nodeRequire = createRequire(file);
	const module = { exports: {} };
	const require = (name: string) => {
		const path = nodeRequire.resolve(name);
		return REPLACED[path] ?? (path.startsWith(TESTS) ? load(path, globals) : nodeRequire(name));
	};
	const scope = { ...globals, require, module, process: { ...process, exit() {} }, console: { ...console, error() {} } };
	new Function(...Object.keys(scope), readFileSync(file, "utf8"))(...Object.values(scope));
	return module.exports;
}

export const FENGARI_FILES = readdirSync(TESTS, { recursive: true, encoding: "utf8" }).filter(file => file.endsWith(".test.js")).map(file => file.replaceAll("\\", "/"));

/** Leaves out the tests that fengari itself skips. */
export function testsIn(file: string) {
	const tests: { name: string; run: () => void }[] = [];
	const skip = () => {};
	const test = Object.assign((name: string, run: () => void) => tests.push({ name: name.replace("[test-suite] ", ""), run }), { skip });
	const describe = Object.assign((_name: string, body: () => void) => body(), { skip });
	load(join(TESTS, file), { test, describe, expect });
	return tests;
}
