import { describe, expect, it } from "vitest";
import { connected, TestGame, WILL_GMCP, WILL_MSDP } from "../support/TestGame";

const printed = player => player.eventsOf("print").map(event => event.text);

describe("line handlers", () => {
	it("get one extra line for echoing theirs", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onLine(function(text) echo(text) end)`);
		player.receive("hi\n");
		expect(player.session.output.get().slice(-2).map(line => [line.content.text(), line.origin])).toEqual([["hi", "server"], ["hi", "plugin"]]);
	});

	it("match what an earlier handler made of the line", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onLine("dog", function() print("too early") end) onLine("cat", function() return { replace = "a dog" } end)`);
		game.addPlugin(`onLine("cat", function() print("stale") end) onLine("dog", print)`);
		player.receive("a cat\n");
		expect(printed(player)).toEqual([expect.stringMatching(/^a dog\t/)]);
		expect(player.screen("server")).toEqual(["a dog"]);
	});

	it("may cancel and add handlers, which takes effect at once and from the next line", async () => {
		const { game, player } = await connected();
		game.addPlugin(`
			local second
			onLine({ once = true }, function() second:cancel() onLine(function(text) print("new " .. text) end) return { replace = "changed" } end)
			second = onLine(function() print("cancelled") end)`);
		player.receive("one\ntwo\n");
		expect(printed(player)).toEqual(["new two"]);
	});

	it("see typed commands after the separator and before aliases, and keep their order", async () => {
		const { game, player } = await connected();
		game.addAlias("k *", "kill %1");
		game.addPlugin(`
			onLine({ source = "input", pattern = "^own$" }, function() send("mine") return { gag = true } end)
			onLine({ source = "input", pattern = "^r$" }, function() return { replace = "k a;b" } end)`);
		player.type("k rat;own;r");
		expect(player.commands).toEqual(["kill rat", "mine", "kill a;b"]);
	});
});

describe("message handlers", () => {
	it("get their package and those below it, in any letter case, with current variables", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onGMCP("Char.Vitals", function(data, name) print(name, getVar("hp")) end) onGMCP("char", function(_, name) print("below", name) end)`);
		player.receive(WILL_GMCP);
		player.gmcp("char.VITALS", { hp: 3 });
		player.gmcp("Character", {});
		expect(printed(player)).toEqual(["char.VITALS\t3", "below\tchar.VITALS"]);
	});

	it("run in the order they were made, whatever their names, unless cancelled on the way", async () => {
		const { game, player } = await connected();
		game.addPlugin(`
			local last
			for _, name in ipairs{ "A", "*", "a.b.c", "A.B", "A.B.C.D" } do onGMCP(name, function() print(name) last:cancel() end) end
			last = onGMCP("A", function() print("cancelled") end)`);
		player.gmcp("A.B.C");
		expect(printed(player)).toEqual(["A", "*", "a.b.c", "A.B"]);
	});

	it("are filled at once when they come late, chat excepted", async () => {
		const { game, player } = await connected();
		player.receive(WILL_GMCP);
		player.gmcp("Char.Vitals", { hp: 3 });
		player.gmcp("Comm.Channel", { chan: "say", msg: "hi" });
		game.addPlugin(`for _, name in ipairs{ "*", "$vitals", "$chat", "$connect" } do onGMCP(name, function(_, package, replayed) print(package, replayed) end) end`);
		expect(printed(player)).toEqual(["Char.Vitals\ttrue", "$vitals\ttrue", "$connect\ttrue"]);
	});

	it("get those last messages in the order they came", async () => {
		const { game, player } = await connected();
		["Items.List", "Items.Add", "Items.List"].forEach(name => player.gmcp(name, {}));
		game.addPlugin(`onGMCP("Items", function(_, package) print(package) end)`);
		expect(printed(player)).toEqual(["Items.Add", "Items.List"]);
	});

	it("never take a server's word for a $ name", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onGMCP("$vitals", print) onGMCP("$disconnect", print) onGMCP("*", print)`);
		player.receive(WILL_GMCP);
		player.gmcp("$vitals", { hp: 1 });
		player.gmcp("$disconnect");
		expect(printed(player)).toEqual([]);
	});

	it("ask each new connection for their modules", async () => {
		const { game, player } = await connected({ autoReconnect: true });
		game.addPlugin(`onGMCP("Group", print) onGMCP("MSDP.LEVEL", function(value) print(value) end) onGMCP("$room", print)`);
		player.drop();
		await game.wait(2);
		player.receive(WILL_GMCP, WILL_MSDP);
		player.msdp({ LEVEL: "7" });
		expect(player.server.frames.join()).toMatch(/"Group 1".*LEVEL/s);
		expect(player.server.frames.join()).not.toContain("$room");
		expect(printed(player)).toEqual(["7"]);
	});
});

describe("a message sent on connecting", () => {
	const SOURCE = `
		onGMCP("$connect", function() print(send{ gmcp = "Char.Items.Inv" }, send{ msdp = "LIST", data = "COMMANDS" }) end)
		onLine("late", function() print(send{ gmcp = "Too.Late" }) end)`;

	it("waits for the server's offer, and follows the handshake", async () => {
		const game = new TestGame();
		game.addPlugin(SOURCE);
		const player = await game.open();
		player.receive("late\n");
		expect(player.server.bytes).toEqual([]);
		player.receive(WILL_GMCP);
		player.receive(WILL_MSDP);
		expect(printed(player)).toEqual(["true\ttrue", "nil\tthe server has not turned GMCP on"]);
		expect(player.server.frames.join()).toMatch(/^Core.Hello.*Core.Supports.Set.*Char.Items.Inv.*REPORT.*COMMANDS$/s);
		expect(player.eventsOf("sent")).toMatchObject([{ gmcp: "Char.Items.Inv" }, { msdp: "LIST" }]);
	});
});
