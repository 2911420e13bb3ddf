import { describe, expect, it } from "vitest";
import { connected, GA, TestGame, WILL_ECHO, WILL_GMCP, WONT_ECHO } from "../support/TestGame";
import { BANNER, everythingVisible, STORED, WILL_SGA } from "./Support";

/** Plays a dialogue, a second a turn. A string is the server's, and a list holds what the player types. */
async function play(profile, ...turns) {
	const { game, player } = await connected(profile);
	for (const turn of turns) {
		if (Array.isArray(turn)) {
			turn.forEach(text => player.type(text));
		}
		else {
			player.receive(turn);
		}
		await game.wait(1);
	}
	return { game, player };
}

describe("a stored login", () => {
	it.each([
		["Do you want ANSI? (Y/n) ", "y"],
		["Would you like colour? ", "no"],
		["Farben (j/n)? ", "j"],
		["[Hit Return to continue] ", ""],
		["Press ENTER to log in.\r\n", ""],
		["Press any key", ""],
		["1) Play  2) Change password  0) Leave > ", "1"],
		["1. Play\r\n2. Read the rules\r\n> ", "1"],
		["[P]lay\r\n[R]ules\r\nWell? ", "play"],
		["Make your choice: ", "1"]
	])("leaves %j to the player, and then carries on", async (question, answer) => {
		const { game, player } = await play(STORED, question);
		await game.wait(60);
		expect([player.commands, player.asking, player.session.isOutOfPlay()]).toEqual([[], null, true]);
		player.type(answer);
		player.receive("\r\nBy what name do you wish to be known? ");
		await game.wait(1);
		player.receive("Password: ", WILL_ECHO);
		await game.wait(1);
		expect(player.commands).toEqual([answer, "Bob", STORED.password]);
	});

	it.each(["Name: ", "Who goes there? ", "Enter your name, or press return to visit: ", "1. No bots\r\n2. No spam\r\nlogin: ", "> "])("answers %j with the name", async prompt => {
		expect((await play(STORED, prompt)).player.commands).toEqual(["Bob"]);
	});

	it("gives the password after a question that follows the name", async () => {
		const { player } = await play(STORED, "Name: ", "[Press return]", [""], "Password: ");
		expect(player.commands).toEqual(["Bob", "", STORED.password]);
	});

	it("answers a bare prompt under a request once, however they are split", async () => {
		for (const turns of [["Password:\r\n> "], ["Password:\r\n", "> "]]) {
			const { player } = await play(STORED, "Name: ", ...turns);
			expect([player.commands, player.eventsOf("password"), player.session.wantsPassword()]).toEqual([["Bob", STORED.password], [], false]);
		}
	});

	it("waits for a slow keychain", async () => {
		const game = new TestGame();
		let resolve;
		game.client.secrets.read = () => new Promise(settle => resolve = settle);
		const player = await game.open(STORED);
		player.receive("Name: ", GA, "Password: ", GA, WILL_ECHO);
		resolve("late");
		await game.wait(1);
		expect([player.commands, player.eventsOf("password")]).toEqual([["Bob", "late"], []]);
	});

	it("keeps its password from a prompt that comes once play has begun", async () => {
		const { player } = await play(STORED, "Name: ", "Welcome.\r\n20hp> ", "\r\nPassword: ");
		expect([player.commands, player.asking]).toEqual([["Bob"], "Password:"]);
	});
});

describe("a banner that shows a one-line login", () => {
	it.each([BANNER, "Use connect NAME PASSWORD to play.\r\n", "  connect [your name] [your password]\r\n\r\n> "])("gets that line: %j", async banner => {
		const { game, player } = await play(STORED, banner, `Welcome. You said ${STORED.password}\r\n`, BANNER);
		await game.wait(10);
		expect(player.commands).toEqual([`connect Bob ${STORED.password}`]);
		expect(player.screen("input")).toEqual(["connect Bob ********"]);
		expect(everythingVisible(player)).not.toContain("c4nary");
	});

	it("quotes a name with a space, and asks for a password that is not stored", async () => {
		const { player } = await play({ characterName: "Old Bob" }, BANNER);
		expect(player.asking).toBe("");
		player.session.sendPassword("pw");
		expect(player.commands).toEqual(["connect \"Old Bob\" pw"]);
	});

	it("gets nothing once a plugin has logged in ahead of it", async () => {
		const { game, player } = await connected(STORED);
		game.addPlugin(`send("connect Eve hers")`);
		player.receive(BANNER);
		await game.wait(5);
		expect(player.commands).toEqual(["connect Eve hers"]);
	});

	it("is not a plugin's text, or another player's", async () => {
		const { game, player } = await connected(STORED);
		game.addPlugin(`echo("connect <name> <password>") onLine(function() return { replace = "connect <name> <password>" } end)`);
		player.receive("Hello.\r\nEve says, \"connect <name> <password>\"\r\n");
		await game.wait(5);
		expect(player.commands).toEqual(["Bob"]);
	});
});

describe("login steps", () => {
	const loginSteps = [
		{ expect: "ansi?", send: "y;${hp}" },
		{ expect: "name", send: "${name}" },
		{ expect: "Password", send: "${password}" },
		{ expect: "PRESS RETURN", send: "" },
		{ expect: "choice", send: "1" }
	];
	const PROFILE = { ...STORED, loginSteps, autoReconnect: true };

	it("run in order, once for each connection, with no dialog", async () => {
		const { game, player } = await connected(PROFILE);
		game.addAlias("*", "never");
		for (let connection = 0; connection < 2; connection++) {
			for (const packet of ["Your choice of name is final.\r\nANSI? ", "Name: ", WILL_ECHO, "Pass", "word: ", WONT_ECHO, "PRESS RETURN\r\n", "Your choice: ", "Your choice: "]) {
				player.receive(packet);
				await game.wait(1);
			}
			expect(player.commands).toEqual(["y;${hp}", "Bob", STORED.password, "", "1"]);
			player.drop();
			await game.wait(2);
		}
		expect(player.eventsOf("password")).toEqual([]);
		expect(everythingVisible(player)).not.toContain("c4nary");
	});

	it("go on after a question that the player answers", async () => {
		const { player } = await play({ ...STORED, loginSteps: loginSteps.slice(1) }, "Name: ", "Password: ", "Code from your phone: ", ["123456"], "PRESS RETURN: ");
		expect(player.commands).toEqual(["Bob", STORED.password, "123456", ""]);
	});

	it.each([
		["a status prompt", ({ player }) => player.receive("20hp> ", GA)],
		["a room", ({ player }) => player.receive(WILL_GMCP) ?? player.gmcp("Room.Info", { num: 1, name: "Hall", exits: {} })],
		["a command", ({ player }) => player.type("look")],
		["half a minute", ({ game }) => game.wait(31)]
	])("end with %s, when play has begun", async (_name, begin) => {
		const session = await play({ ...STORED, loginSteps: loginSteps.slice(1) }, "Name: ", "Welcome.\r\n");
		await begin(session);
		session.player.receive("Eve mutters about a Password.\r\n");
		expect(session.player.commands).not.toContain(STORED.password);
		expect(session.player.session.isOutOfPlay()).toBe(false);
	});

	it("match neither speech nor a plugin's text, and stop for another name", async () => {
		const { game, player } = await play({ ...STORED, loginSteps: loginSteps.slice(2) }, "Eve says, 'Password'\r\n");
		game.addPlugin(`echo("Password") onLine(function() return { replace = "Password" } end)`);
		player.receive("Hello.\r\nName: ");
		player.type("Eve");
		player.receive("Password: ", GA);
		expect([player.commands, player.asking]).toEqual([["Eve"], "Password:"]);
	});

	it("are the only place where the name and password are filled in", async () => {
		const { player } = await play(PROFILE, "20hp> ", ["say ${name} ${password}"]);
		expect(player.commands).toEqual(["say ${name} ${password}"]);
	});
});

describe("a tab", () => {
	const PROFILE = { ...STORED, autoReconnect: true, maxReconnectAttempts: 3 };

	async function nameAfterReconnect(game, player) {
		player.drop();
		await game.wait(6);
		player.receive("Name: ", GA);
		return player.commands;
	}

	it("keeps its character when the first one is closed, and a new one takes the stored character", async () => {
		const game = new TestGame();
		const [first, second] = [await game.open(PROFILE), await game.open(PROFILE)];
		game.client.closeSession(first.session);
		expect(await nameAfterReconnect(game, second)).toEqual([]);
		expect(await nameAfterReconnect(game, await game.open(PROFILE))).toEqual(["Bob"]);
	});

	it("keeps the character that was typed into it", async () => {
		const { game, player } = await connected(PROFILE);
		player.receive("Name: ");
		player.type("Eve");
		expect(await nameAfterReconnect(game, player)).toEqual([]);
		game.library.profiles.save({ ...game.library.profiles.get("game"), characterName: "eve" });
		expect(await nameAfterReconnect(game, player)).toEqual(["eve"]);
	});
});

describe("a server that holds echo for good", () => {
	it.each([[[WILL_SGA, WILL_ECHO]], [[WILL_ECHO], [WILL_SGA]]])("asks only in words", async (...packets) => {
		const { game, player } = await connected();
		packets.forEach(packet => player.receive(...packet));
		const asked = [];
		for (const [prompt, answer] of [["Who goes there? ", "Bob"], ["Bob\r\nPassword: ", "c4nary"], ["\r\n> ", "look"], ["look\r\nA room.\r\n> ", "dance"]]) {
			player.receive(prompt);
			await game.wait(1);
			asked.push(player.asking);
			player.type(answer);
		}
		expect(asked).toEqual([null, "Password:", null, null]);
		expect(player.session.history.get()).toEqual(["Bob", "look", "dance"]);
	});
});
