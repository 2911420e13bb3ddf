import { describe, expect, it } from "vitest";
import { errorOf, FakeHost, start } from "../support/FakeHost";
import { START_TIME } from "../support/FakeLine";
import { lowerStepLimit } from "../support/LowerStepLimit";

describe("getVar and setVar", () => {
	it("keep each scope apart, and nil deletes", () => {
		const host = start(`
			setVar("a", 1) setVar("a", "two", "session") setVar("a", false, "plugin")
			print(getVar("a"), getVar("a", "session"), getVar("a", "plugin"))
			setVar("a", nil) print(getVar("a"))`);
		expect(host.printed).toEqual(["1\ttwo\tfalse", "nil"]);
	});

	it("copy tables in and out", () => {
		const host = start(`
			local t = {list = {1, 2}, __proto__ = "ordinary"}
			setVar("t", t) t.list[1] = 9
			getVar("t").list[2] = 9
			print(table.concat(getVar("t").list, ","), getVar("t").__proto__)`);
		expect(host.printed).toEqual(["1,2\tordinary"]);
	});

	it("refuse a table that contains itself at once", () => {
		expect(errorOf(`t = {} t.t = t setVar("k", t)`)).toMatch(/^bad argument #2 to 'setVar' \(a table that contains itself/);
	});

	it.each([
		["getVar(1)", /^bad argument #1 to 'getVar' \(string expected, got number\)/],
		["getVar('a', 'plugins')", /^bad argument #2 to 'getVar' \(unknown scope 'plugins', did you mean 'plugin'\?\)/],
		["setVar('$now', 1)", /^bad argument #1 to 'setVar' \('\$now' is read-only/],
		["setVar('', 1)", /^bad argument #1 to 'setVar' \(a name of 1 to 256 characters expected\)/],
		["setVar('a', print)", /^bad argument #2 to 'setVar' \(a function can't be passed/],
		["local t = {} for _ = 1, 100 do t = {t} end setVar('a', t)", /^bad argument #2 to 'setVar' \(variable limit passed: tables nested more than 100 deep/]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toMatch(message);
	});

	it("raise an error that pcall catches when the variables are full, or one value is too large", () => {
		const host = new FakeHost();
		host.variablesAreFull = true;
		host.run(`print(pcall(setVar, "a", 1)) local t = {("x"):rep(1000)} for _ = 1, 50 do t = {t, t} end print(pcall(setVar, "a", t))`);
		expect(host.printed).toEqual([
			"false\tvariable limit passed: more than 4 MiB of saved variables",
			"false\tbad argument #2 to 'setVar' (variable limit passed: more than 4 MiB in one value)"
		]);
	});

	it("keep a value of any number of entries, and one that is 100 deep", () => {
		const host = start(`
			local items, deep = {}, {"end"}
			for i = 1, 8000 do items[i] = {id = i, name = "item " .. i, level = 1, weight = 2, cost = 3, worn = false, tags = {"a"}} end
			for _ = 2, 100 do deep = {deep} end
			setVar("items", items) setVar("deep", deep)
			items, deep = getVar("items"), getVar("deep")
			for _ = 2, 100 do deep = deep[1] end
			print(#items, items[8000].name, items[8000].tags[1], deep[1])`);
		expect([host.printed, host.failure]).toEqual([["8000\titem 8000\ta\tend"], undefined]);
	});

	it("read the client's names", () => {
		const host = new FakeHost();
		host.message("$vitals", { hp: 3 });
		host.run(`for _, name in ipairs{"now", "date", "session", "vitals", "room", "other"} do setVar(name, getVar("$" .. name)) end`);
		expect(Object.fromEntries(host.variables)).toEqual({
			"profile:now": START_TIME / 1000,
			"profile:date": { year: 2030, month: 5, day: 6, hour: 7, min: 8, sec: 9, wday: 2 },
			"profile:session": { name: "Test", host: "localhost", port: 4000, connected: true },
			"profile:vitals": { hp: 3 }
		});
	});
});

describe("copying a large table", () => {
	it.each(["t[i] = i", "t['k' .. i] = i"])("leaves room in one event to build 50,000 entries with %s, and save them", statement => {
		const host = start(`timer(1, function() local t = {} for i = 1, 50000 do ${statement} end setVar("t", t) print("saved") end)`);
		host.wait(1);
		expect(host.printed).toEqual(["saved"]);
	});

	it.each([`setVar("t", t)`, `getVar("t")`])("counts towards the step limit in %s", call => {
		lowerStepLimit();
		expect(errorOf(`local t = {} for i = 1, 5000 do t[i] = {} end setVar("t", t) for _ = 1, 120 do ${call} end`)).toMatch(/^step limit/);
	});
});

describe("an integer that JSON can't hold", () => {
	it.each(["setVar('n', 1 << 53)", "setVar('n', { { math.mininteger } })", "send{ gmcp = 'A.B', data = { id = 1 << 60 } }"])("is refused by %s", call => {
		expect(start(call).failure?.message).toMatch(/the integer -?\d+ is too large to be stored or sent exactly/);
	});

	it("keeps its digits as text and as a key, and the largest safe one stays an integer", () => {
		expect(start(`
			setVar("t", { [math.maxinteger] = (1 << 53) - 1, float = 2 ^ 53 })
			local t = getVar("t")
			print(math.maxinteger, t["9223372036854775807"], math.type(t["9223372036854775807"]), math.type(t.float))`).printed)
			.toEqual(["9223372036854775807\t9007199254740991\tinteger\tfloat"]);
	});
});
