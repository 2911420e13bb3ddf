import { renameSync } from "node:fs";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { startGame } from "../../../Mobile/tests/browser/support/Harness";
import { mudClient, PATIENTLY, scratchFile } from "../support/Command";

const play = (game, ...parameters) => mudClient("play", "127.0.0.1", game.port, ...parameters);

describe("play", () => {
	it("prints lines with their colours, applies rules, and ends with status 0 when the server closes", async () => {
		const game = await startGame("\x1b[31mred\r\nstill red\x1b[0m\r\nYou are hungry.\r\n\x1b]2;title\x07Name: ");
		const rules = { triggers: [{ pattern: "^You are hungry", isRegex: true, action: "gag" }], aliases: [{ pattern: "k *", body: "kill %1" }], timers: [] };
		const run = play(game, "--rules", scratchFile("rules.json", `\ufeff${JSON.stringify(rules)}\r\n`));
		await expect.poll(() => run.stdout, PATIENTLY).toContain("Name: ");
		run.write("k rat\r\n");
		run.endInput();
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(["kill rat"]);
		game.players[0].socket.end("Bye");
		expect(await run.status).toBe(0);
		expect(run.stdout).toMatch(/^\x1b\[31mred\x1b\[0m\n\x1b\[[\d;]+mstill red\x1b\[0m\nName: \nkill rat\nBye\n$/);
	});

	it("ends with status 1 and the reason when it can't connect", async () => {
		const game = await startGame();
		await game.stop();
		const run = play(game, "--json");
		expect(await run.status).toBe(1);
		expect(run.stderr).toMatch(/^Connection refused/);
		expect(run.events().at(-1).type).toBe("end");
	});

	it.each([
		["by itself", [], ["Bob", "c4nary"]],
		["by steps", [{ expect: "name", send: "as ${name}" }, { expect: "password", send: "with ${password}" }], ["as Bob", "with c4nary"]]
	])("logs in %s with --name and MUD_PASSWORD", async (_name, login, commands) => {
		vi.stubEnv("MUD_PASSWORD", "c4nary");
		onTestFinished(() => void vi.unstubAllEnvs());
		const game = await startGame("Name: ");
		const run = play(game, "--json", "--name", "Bob", "--rules", scratchFile("rules.json", JSON.stringify({ login })));
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(commands.slice(0, 1));
		game.prompt("Password: ");
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(commands);
		game.players[0].socket.end("c4nary is wrong.");
		await run.status;
		expect(run.stdout + run.stderr).not.toContain("c4nary");
	});

	it.each([
		[{ expect: "name", send: "${name}" }, /give --name/],
		[{ expect: "name", send: "${hp}" }, /login step 1: "send"/],
		[{ send: "y" }, /login step 1: "expect" is missing/]
	])("refuses the login step %j", async (step, reason) => {
		const run = play({ port: 1 }, "--rules", scratchFile("rules.json", JSON.stringify({ login: [step] })));
		expect([await run.status, run.stderr]).toEqual([2, expect.stringMatching(reason)]);
	});

	it("reports a session as JSON, and never its password", async () => {
		const game = await startGame(player => {
			player.gmcp("Char.Status", { title: "the Bold" });
			player.gmcp("Room.Info", { num: 7, name: "Gate", area: "Town", exits: { n: 8 } });
			player.gmcp("Comm.Channel", { chan: "say", player: "Eve", msg: "hi" });
			player.hideInput(true);
			player.send("\x1b[38;2;9;0;0mPassword: ");
		});
		const run = play(game, "--json");
		await expect.poll(() => run.events("password"), PATIENTLY).toEqual([{ type: "password", open: true }]);
		run.write("c4nary\n");
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(["c4nary"]);
		game.players[0].socket.end();
		await run.status;
		expect(run.stdout + run.stderr).not.toContain("c4nary");
		expect(run.events().filter(event => event.origin !== "client")).toMatchObject([
			{ type: "partial", text: "Password: " },
			{ type: "password", open: true },
			{ type: "line", text: "Password: ", prompt: true, origin: "server", spans: [{ fg: "#090000", bg: null, bold: false, underline: false }] },
			{ type: "password", open: false },
			{
				type: "end",
				variables: { "Char.Status.title": "the Bold" },
				rooms: [{ id: "7", name: "Gate", area: "Town", exits: [{ direction: "north", toRoomId: "8" }] }],
				chat: [{ channel: "say", from: "Eve", text: "hi" }]
			}
		]);
	});

	it.each([["latin-1", "éÿ", "e9ffff0d0a"], ["big5", "功夫", "a55ca4d20d0a"]])("speaks %s when asked", async (encoding, text, hex) => {
		const game = await startGame(Buffer.from(hex, "hex"));
		const run = play(game, "--json", "--encoding", encoding);
		run.write(`${text}\n`);
		await expect.poll(() => run.events("line"), PATIENTLY).toContainEqual(expect.objectContaining({ text, origin: "server" }));
		await expect.poll(() => game.players[0].received().toString("hex"), PATIENTLY).toBe(hex);
	});

	it("restarts a plugin when its file changes, even one that had failed", async () => {
		const game = await startGame();
		const file = scratchFile("greeter.lua", `error("x")`);
		const run = play(game, "--json", "--plugin", file);
		await expect.poll(() => game.players.length, PATIENTLY).toBe(1);
		renameSync(scratchFile("new.lua", `onGMCP("$connect", function() send("hello") end)`), file);
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(["hello"]);
		expect(run.events("error")).toMatchObject([{ plugin: "greeter", message: "x", line: 1 }]);
	});
});
