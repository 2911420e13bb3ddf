import { ENGINES, HermesProgram } from "@mud-client/scripting/tests/support/HermesProgram";
import { LEAKS, RUNAWAYS } from "@mud-client/scripting/tests/support/Runaways";
import { beforeAll, describe, expect, it } from "vitest";
import type { Aftermath } from "../support/PluginTrials";

const PATIENCE = 900_000;
const UNHARMED = { state: "connected", lastLine: "ping", commands: ["pong", "look"] };

const HONEST = [
	{
		name: "sorts 10,000 entries",
		lines: 1,
		source: `onLine("^go$", function()
			local players = {}
			for i = 1, 10000 do players[i] = { name = "player" .. i * 7919 % 1009, level = i * 31 % 50 } end
			table.sort(players, function(a, b) if a.level ~= b.level then return a.level > b.level end return a.name < b.name end)
			for i = 2, 10000 do assert(players[i - 1].level >= players[i].level) end
		end)`
	},
	{
		name: "redraws 500 shapes on every line",
		lines: 10,
		source: `local canvas = widget{ id = "grid", kind = "canvas" }
		onLine("^go$", function()
			local shapes = {}
			for i = 1, 500 do shapes[i] = { shape = "rect", x = i % 25 * 4 .. "%", y = i // 25 * 8, w = 6, h = 6, fill = ("#%06x"):format(i * 997) } end
			canvas:draw(shapes)
		end)`
	},
	{
		name: "churns through 20,000 lines",
		lines: 20_000,
		source: `local recent = {}
		onLine(function(text)
			table.insert(recent, { text = text:upper():rep(1000), words = { text:match("(%a)(%a*)") } })
			if #recent > 50 then table.remove(recent, 1) end
		end)`
	},
	{
		name: "churns while it keeps 12 MiB",
		lines: 100,
		source: `local kept = {}
		for i = 1, 100000 do kept[i] = i end
		for i = 1, 7 do kept[-i] = tostring(i):rep(1000000) end
		onLine("^go$", function() assert(#("x"):rep(500000) > #kept) end)`
	},
	{
		name: "finds a route over 5,000 rooms",
		lines: 2,
		source: `local rooms = {}
		for id = 1, 5000 do rooms[id] = { exits = { n = id - 50, s = id + 50, e = id + 1, w = id - 1 } } end
		onLine("^go$", function()
			local queue, from, head = { 1 }, { [1] = 0 }, 1
			while queue[head] do
				local id = queue[head]
				head = head + 1
				for _, to in pairs(rooms[id].exits) do
					if rooms[to] and not from[to] then from[to] = id table.insert(queue, to) end
				end
			end
			assert(from[5000])
		end)`
	},
	{
		name: "runs A* over 5,000 rooms with a sorted open list",
		lines: 1,
		source: `onLine("^go$", function()
			local open, cost = { { id = 0, score = 0 } }, { [0] = 0 }
			while open[1] and not cost[4999] do
				local id = table.remove(open).id
				for _, to in ipairs{ id + 1, id - 1, id + 50, id - 50 } do
					if to >= 0 and to < 5000 and math.abs(to % 50 - id % 50) < 2 and not cost[to] then
						cost[to] = cost[id] + 1
						local entry, at = { id = to, score = cost[to] + (49 - to % 50) / 2 }, #open + 1
						while at > 1 and open[at - 1].score < entry.score do at = at - 1 end
						table.insert(open, at, entry)
					end
				end
			end
			assert(cost[4999] == 148)
		end)`
	},
	{
		name: "decodes 47 KB of JSON a character at a time, and saves it",
		lines: 1,
		source: `local text = "[" .. ('{"id":12,"name":"a rusty sword","tags":[1,2,3]}'):rep(1000, ",") .. "]"
		local at = 0
		local function take() at = at + 1 return text:sub(at, at) end
		local function peek() return text:sub(at + 1, at + 1) end
		local function value()
			local first, t = take(), {}
			if first == "[" then repeat t[#t + 1] = value() until take() == "]" return t end
			if first == "{" then repeat local key = value() take() t[key] = value() until take() == "}" return t end
			if first == '"' then while peek() ~= '"' do t[#t + 1] = take() end take() return table.concat(t) end
			while peek():match("%d") do first = first .. take() end
			return tonumber(first)
		end
		onLine("^go$", function() setVar("items", value()) assert(getVar("items")[1000].tags[3] == 3) end)`
	},
	{
		name: "splits and rebuilds a 64 KiB text",
		lines: 2,
		source: `local text = ("the quick brown föx "):rep(3200)
		onLine("^go$", function()
			local words = {}
			for word in text:gmatch("%S+") do words[#words + 1] = word end
			assert(table.concat(words, " ") == text:gsub("%s+$", ""))
			assert(not text:sub(1, 2000):match("(.*) hits (.*) for (%d+)"))
		end)`
	}
];

const program = await HermesProgram.bundle(new URL("../support/PluginTrials.ts", import.meta.url));

describe.each(ENGINES)("on %s", engine => {
	describe("a runaway is that plugin's error, and the session goes on", () => {
		let aftermaths: Aftermath[];
		beforeAll(async () => {
			aftermaths = await program.call(engine, "tryHandlers", { bodies: RUNAWAYS.map(runaway => runaway.source), stepLimit: 1_000_000 });
		}, PATIENCE);

		it.each(RUNAWAYS.map((runaway, index) => ({ ...runaway, index })))("$name", ({ limit, index }) => {
			expect(aftermaths[index]).toMatchObject({ ...UNHARMED, failures: [{ message: expect.stringContaining(limit), line: 2 }] });
		});
	});

	describe("a leak over many events passes the memory limit", () => {
		let aftermaths: Aftermath[];
		beforeAll(async () => {
			aftermaths = await program.call(engine, "tryHandlers", { bodies: Object.values(LEAKS), lines: 250 });
		}, PATIENCE);

		it.each(Object.keys(LEAKS).map((name, index) => ({ name, index })))("$name", ({ index }) => {
			expect(aftermaths[index]).toMatchObject({ ...UNHARMED, failures: [{ message: expect.stringContaining("16 MiB"), line: 2 }] });
		});
	});

	it("stops an endless loop at the real limit", async () => {
		const [aftermath] = await program.call<Aftermath[]>(engine, "tryHandlers", { bodies: ["while true do ('x'):rep(10000) end"] });
		expect(aftermath).toMatchObject({ ...UNHARMED, failures: [{ message: "step limit passed: more than 25,000,000 steps at once (line 2)" }] });
	}, PATIENCE);

	it.each(HONEST)("never stops a plugin that $name", async ({ source, lines }) => {
		expect(await program.call(engine, "tryPlugin", { source, lines })).toMatchObject({ ...UNHARMED, failures: [] });
	}, PATIENCE);
});
