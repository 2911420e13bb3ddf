import { burn } from "@mud-client/scripting/tests/support/FakeHost";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Commands } from "../../src/commands/Commands";
import { runTrial } from "../../src/trial/Trial";
import { GA, TestGame, WILL_GMCP } from "../support/TestGame";

/** A device so slow that `tick` milliseconds pass whenever the clock is read, so that every job of any length is paused. */
class SlowClock extends SimulatedClock {
	tick = 0;

	now() {
		this.suspend(this.tick);
		return super.now();
	}
}

async function slowGame(...sources) {
	const clock = new SlowClock(1_700_000_000_000);
	const game = new TestGame(clock);
	const player = await game.open();
	player.receive(WILL_GMCP);
	const plugins = sources.map(source => game.addPlugin(source));
	clock.tick = 1;
	return { game, player, plugins, printed: () => player.eventsOf("print").map(event => event.text), busy: () => [...game.client.plugins.busy.get()] };
}

const LONG_JOB = `onLine({pattern = "^work$", source = "input", gag = true}, function() ${burn(20_000_000)} print("worked") end)`;

describe("a paused plugin", () => {
	it("gives the results that it would with no pause", async () => {
		const { game, player } = await slowGame(
			`onGMCP("Who", function(name) ${burn(300_000)} setVar("who", name) end)
			onLine("^one", function(text) ${burn(300_000)} echo("after") return {replace = text .. " two"} end)
			onLine({pattern = "^k$", source = "input"}, function() ${burn(300_000)} return {replace = "kill rat"} end)`,
			`onLine("two$", function(text) ${burn(300_000)} return {replace = text .. " " .. getVar("who")} end)`
		);
		game.addTrigger({ pattern: "hide", action: "script", body: `${burn(300_000)} return {gag = true}` });
		game.addTrigger({ pattern: "hide", body: "hidden" });
		player.gmcp("Who", "Ann");
		player.receive("one\nhide\nlast\n");
		await game.wait(20);
		player.type("k;look");
		await game.wait(20);
		expect(player.screen()).toEqual(["one two Ann", "after", "hidden", "last", "kill rat", "look"]);
	});

	it("holds up neither lines nor commands that it doesn't match, and shows as busy until it is done", async () => {
		const { game, player, plugins, printed, busy } = await slowGame(`${LONG_JOB} onLine("^mine$", print) onGMCP("A", function(n) print(n) end)`);
		player.type("work");
		await game.wait(5);
		expect(busy()).toEqual([plugins[0].id]);
		player.type("look");
		expect(player.commands).toEqual(["look"]);
		[1, 2].forEach(number => player.gmcp("A", number));
		player.receive("other\n");
		await game.wait(0.1);
		expect([player.screen("server"), printed()]).toEqual([["other"], []]);
		await game.wait(100);
		expect([printed(), busy(), game.failures]).toEqual([["worked", "1", "2"], [], []]);
	});

	it("holds a line that it matches for 1,000,000 steps, and its handler runs later on the line as it was", async () => {
		const { game, player, printed } = await slowGame(
			`${LONG_JOB} onLine({pattern = "^mine", once = true}, function(text) print(text) return {gag = true} end)`,
			`onLine("^mine", function(text) return {replace = text .. "!"} end)`
		);
		player.type("work");
		player.receive("mine 1\nmine 2\n");
		await game.wait(0.2);
		expect(player.screen("server")).toEqual([]);
		await game.wait(5);
		expect([player.screen("server"), printed()]).toEqual([["mine 1!", "mine 2!"], []]);
		await game.wait(100);
		expect([player.screen("server"), printed()]).toEqual([["mine 1!", "mine 2!"], ["worked", "mine 1"]]);
	});

	it("stops at once when it is switched off, and lets its line go", async () => {
		const { game, player, plugins, printed, busy } = await slowGame(`${LONG_JOB} onLine(print)`);
		player.type("work");
		await game.wait(5);
		player.receive("held\n");
		await game.wait(0.1);
		game.client.plugins.save({ ...plugins[0], enabled: false });
		await game.wait(0.1);
		expect([player.screen("server"), busy()]).toEqual([["held"], []]);
		await game.wait(100);
		expect([printed(), game.failures]).toEqual([[], []]);
	});

	it("has one tick waiting for each repeating timer", async () => {
		const { game, player, printed } = await slowGame(`
			local ticker = timer(0.1, function() print("tick") end, {repeating = true})
			onLine({source = "input"}, function() print("start") ${burn(5_000_000)} timer(0.1, function() ticker:cancel() end) end)`);
		player.type("go");
		await game.wait(30);
		expect(printed().slice(printed().indexOf("start")).length).toBeOneOf([2, 3, 4]);
	});

	it("is switched off when more than 5,000 events wait for it", async () => {
		const { game, player } = await slowGame(`${LONG_JOB} local w = widget{id = "w", kind = "text", onTap = print}`);
		player.type("work");
		Array.from({ length: 5000 }, () => player.session.widgets.get()[0].widget.tap({ id: null, x: 0, y: 0 }));
		await game.wait(1);
		expect(game.failures.map(({ failure }) => failure.message)).toEqual(["queue limit passed: more than 5,000 events are waiting for it (line 1)"]);
	});

	it("is switched off if it never catches up, on a device too slow to outrun the bucket's drain", async () => {
		const { game } = await slowGame(`timer(10, function() for _ = 1, 50 do ("x"):rep(800000) end end, {repeating = true})`);
		game.clock.tick = 200;
		await game.wait(3000);
		expect(game.failures.map(({ failure }) => failure.message)).toEqual([expect.stringMatching(/^sustained work limit/)]);
	});

	it("is not switched off by a flood of messages during a long job", async () => {
		const { game, player, printed } = await slowGame(`${LONG_JOB} local n = 0 onGMCP("A", function() n = n + 1 if n == 6000 then print(n) end end)`);
		player.type("work");
		await game.wait(5);
		game.clock.tick = 0;
		Array.from({ length: 6000 }, () => player.gmcp("A", 1));
		await game.wait(100);
		expect([printed(), game.failures]).toEqual([["worked", "6000"], []]);
	});

	it("finishes loading, in list order, before its session connects", async () => {
		const clock = new SlowClock(1_700_000_000_000);
		const game = new TestGame(clock);
		game.addPlugin(`${burn(3_000_000)} setVar("a", 1) onGMCP("$connect", function(_, _, replayed) print(replayed) end)`);
		game.addPlugin(`print(getVar("a"))`);
		clock.tick = 1;
		const player = await game.open();
		await game.wait(30);
		expect([player.state, player.eventsOf("print").map(event => event.text)]).toEqual(["connected", ["1", "false"]]);
	});

	it("is switched off for a late error in loading, with no session open", async () => {
		const game = new TestGame();
		game.addPlugin(`${burn(9_000_000)} error("late")`);
		await game.wait(0);
		expect(game.failures.map(({ failure }) => failure.message)).toEqual(["late"]);
	});
});

describe("waiting", () => {
	it("sees each of the lines in one packet, however slow the device", async () => {
		const { game, player, printed } = await slowGame(`while true do local text = onLine("^item"):wait() ${burn(50_000)} print(text) end`);
		player.receive("item 1\nitem 2\nother\nitem 3\n");
		await game.wait(10);
		expect(printed()).toEqual(["item 1", "item 2", "item 3"]);
	});

	it("ends with the connection", async () => {
		const { game, player, printed } = await slowGame(`print(timer(5):wait())`);
		player.session.disconnect();
		await game.wait(10);
		expect(printed()).toEqual(["nil\tdisconnected"]);
	});

	it("stops when a script trigger is moved to another server, as its timers do", async () => {
		const { game, player } = await slowGame();
		const body = `timer(1, function() send("tick") end, {repeating = true}) timer(2):wait() send("woke")`;
		const trigger = game.addTrigger({ pattern: "go", action: "script", body, profileId: "game" });
		player.receive("go\n");
		await game.wait(1.5);
		game.library.triggers.save({ ...trigger, profileId: "other" });
		await game.wait(5);
		expect(player.commands).toEqual(["tick"]);
	});
});

describe("a trial", () => {
	it.each([["fast", 0], ["slow", 1]])("on a %s device finishes each job before the next feed line, and plays a whole waiting script", async (_speed, tick) => {
		let time = 1_700_000_000_000;
		const pace = { now: () => time += tick, after: (delay, task) => void (expect(delay).toBe(0), setImmediate(task)) };
		const source = `${burn(6_000_000)}
			onLine({pattern = "^spellup$", source = "input", gag = true}, function()
				for _, spell in ipairs{"armor", "bless"} do
					${burn(3_000_000)}
					send("cast " .. spell)
					print(spell, (select(2, onLine("^You feel"):wait(5))) == "timeout")
				end
			end)`;
		const { events, failure } = await runTrial({ name: "Spell-up", source, feed: "@input spellup\nYou feel safe.\n@wait 5", pace });
		const story = events.flatMap(event => event.type === "sent" || event.type === "print" ? [event.text] : []);
		expect([story, failure]).toEqual([["cast armor", "armor\tfalse", "cast bless", "bless\ttrue"], null]);
	});
});

describe("source that takes several turns to compile", () => {
	const padded = (source, statements) => `local function unused() ${"x = 1 ".repeat(statements)} end ${source}`;

	it("misses no line when its plugin starts during play, and loads before the next plugin", async () => {
		const { game, player, printed } = await slowGame();
		game.addPlugin(padded(`setVar("first", "loaded") onLine(print)`, 3000));
		game.addPlugin(`print(getVar("first")) onLine(function(text) print("and " .. text) end)`);
		player.receive("early\n");
		player.type("look");
		expect([printed(), player.commands]).toEqual([[], ["look"]]);
		await game.wait(5);
		expect(printed().map(text => text.split("\t")[0])).toEqual(["loaded", "early", "and early"]);
	});

	it.each([
		["restarted", (game, plugin) => game.client.plugins.save({ ...plugin, source: `print("new")` }), ["new"]],
		["switched off", (game, plugin) => game.client.plugins.save({ ...plugin, enabled: false }), []]
	])("lets the game go on when its plugin is %s meanwhile", async (_name, change, expected) => {
		const { game, player, printed } = await slowGame();
		const plugin = game.addPlugin(padded(`print("old")`, 3000));
		player.receive("early\n");
		change(game, plugin);
		await game.wait(5);
		expect([printed(), player.screen("server")]).toEqual([expected, ["early"]]);
	});

	it("keeps an alias's script ahead of the next command, on its first run too", async () => {
		const { game, player } = await slowGame();
		game.addAlias("first", padded(`send("scripted")`, 500), { action: "script" });
		player.type("first;second");
		await game.wait(5);
		expect(player.commands).toEqual(["scripted", "second"]);
	});

	it("still changes its line, in a trigger too long to compile at once", async () => {
		const { game, player } = await slowGame();
		game.addTrigger({ pattern: "old", action: "script", body: padded(`return {replace = "new"}`, 8000) });
		player.receive("old\nold\n");
		expect(player.screen("server")).toEqual([]);
		await game.wait(20);
		expect(player.screen("server")).toEqual(["new", "new"]);
	});
});

describe("a prompt that is offered again when its line ends", () => {
	it.each([
		["a script trigger", game => game.addTrigger({ pattern: "hp>", action: "script", body: `send("once") return {replace = "HP", prefix = "* "}` })],
		["a handler", game => game.addPlugin(`onLine("hp>", function() send("once") ${burn(300_000)} return {replace = "HP", prefix = "* "} end)`)]
	])("keeps what %s did to it, without running that again", async (_name, add) => {
		const { game, player } = await slowGame();
		player.receive("Welcome\n");
		add(game);
		const send = vi.spyOn(Commands.prototype, "sendForScript").mockReturnValue({ count: 1, refusal: null });
		onTestFinished(() => send.mockRestore());
		player.receive("10hp>");
		await game.wait(5);
		player.receive(GA);
		await game.wait(5);
		expect([player.screen("server"), send.mock.calls.length]).toEqual([["Welcome", "* HP"], 1]);
	});
});
