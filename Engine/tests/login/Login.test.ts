import { describe, expect, it } from "vitest";
import { asksForPassword } from "../../src/login/PromptWords";
import { connected, GA, TestGame, WILL_ECHO, WILL_GMCP, WONT_ECHO } from "../support/TestGame";
import { everythingVisible, SPY } from "./Support";

const SECRET = "c4nary;${x}’s";
const DO_TTYPE = Uint8Array.of(255, 253, 24);

/** A session that has been asked for its name, and has sent it. */
async function named(profile = { password: SECRET }) {
	const { game, player } = await connected({ characterName: "Bob", ...profile });
	player.receive("Name: ");
	await game.wait(0.3);
	return { game, player };
}

describe("the character name", () => {
	it("waits for the prompt", async () => {
		const { game, player } = await connected({ characterName: "Bob" });
		player.receive(DO_TTYPE);
		await game.wait(1);
		expect(player.commands).toEqual([]);
		player.receive("Name: ");
		await game.wait(10);
		expect(player.commands).toEqual(["Bob"]);
		expect(player.screen()).toEqual(["Name: ", "Bob"]);
	});

	it("goes after 3 s of silence when no prompt comes", async () => {
		const { game, player } = await connected({ characterName: "Bob" });
		await game.wait(2);
		player.receive("Say your name.\r\n");
		await game.wait(2.9);
		expect(player.commands).toEqual([]);
		await game.wait(0.1);
		expect(player.commands).toEqual(["Bob"]);
	});

	it("is sent only by a profile's first session", async () => {
		const game = new TestGame();
		const players = [await game.open({ characterName: "Bob" }), await game.open({ characterName: "Bob" })];
		players.forEach(player => player.receive("Name: ", GA));
		await game.wait(5);
		expect(players.map(player => player.commands)).toEqual([["Bob"], []]);
	});

	it("is not sent once the player has started to log in by hand", async () => {
		const { game, player } = await connected({ characterName: "Bob", password: SECRET });
		player.type("Eve");
		player.receive("Password: ", GA);
		await game.wait(5);
		expect(player.commands).toEqual(["Eve"]);
		expect(player.asking).toBe("Password:");
	});
});

describe("a stored password", () => {
	it.each([
		["WILL ECHO before the prompt", [[WILL_ECHO, "Password: "]]],
		["WILL ECHO after the prompt", [["Password: ", WILL_ECHO]]],
		["WILL ECHO well before the prompt", [[WILL_ECHO], ["\r\nPassword: "]]],
		["WILL ECHO well after the prompt", [["Password: "], [WILL_ECHO]]],
		["a marked prompt and then WILL ECHO", [["Password: ", GA], [WILL_ECHO]]],
		["WILL ECHO beside a blank line", [[WILL_ECHO, " "]]],
		["a prompt that ends in a line break", [["Enter your password:\r\n", GA]]],
		["WILL ECHO alone", [[WILL_ECHO]]],
		["the prompt alone", [["What is your password? "]]]
	])("answers %s once", async (_name, packets) => {
		const { game, player } = await named();
		for (const packet of packets) {
			player.receive(...packet);
			await game.wait(1);
		}
		expect(player.commands).toEqual(["Bob", SECRET]);
		expect(player.eventsOf("password")).toEqual([]);
		expect(everythingVisible(player)).not.toContain("c4nary");
	});

	it("ends its prompt's line, however that was split, and lets no timer go first", async () => {
		const { game, player } = await named();
		game.addTimer({ intervalSec: 0.5, repeat: false, body: "tick" });
		player.receive(WILL_ECHO, "Pass");
		await game.wait(1);
		player.receive("word: ");
		await game.wait(0.3);
		player.receive(WONT_ECHO, "Welcome.\r\n");
		expect(player.commands).toEqual(["Bob", SECRET]);
		expect(player.screen().slice(-2)).toEqual(["Password: ", "Welcome."]);
	});

	it("is not tried twice", async () => {
		const { game, player } = await named();
		player.receive(WILL_ECHO, "Password: ");
		await game.wait(0.3);
		player.receive("\r\nWrong.\r\nPassword: ");
		await game.wait(1);
		expect(player.commands).toEqual(["Bob", SECRET]);
		expect(player.asking).toBe("Password:");
	});

	it("is not given to an ask that follows another command", async () => {
		const { game, player } = await named();
		player.receive("Did I get that right (Y/N)? ");
		await game.wait(1);
		player.type("y");
		player.receive(WILL_ECHO, "Choose a password: ");
		expect(player.commands).toEqual(["Bob", "y"]);
		expect(player.asking).toBe("Choose a password:");
	});

	it("is asked for when it can't be read", async () => {
		const game = new TestGame();
		game.client.secrets.read = () => Promise.reject(new Error("locked"));
		const player = await game.open({ characterName: "Bob", password: SECRET });
		player.receive("Name: ", GA);
		player.receive("Key: ", GA);
		expect(player.commands).toEqual(["Bob"]);
		expect(player.asking).toBe("Key:");
	});

	it("follows the name on a server that holds echo from the start", async () => {
		const { game, player } = await connected({ characterName: "Bob", password: SECRET });
		player.receive(WILL_ECHO, "Name: ");
		await game.wait(1);
		player.receive("Key: ");
		await game.wait(1);
		expect(player.commands).toEqual(["Bob", SECRET]);
		expect(player.asking).toBeNull();
	});
});

describe("the password prompt", () => {
	it("opens at the prompt after the name when no password is stored, unless that is a yes-or-no question", async () => {
		const asked = await named({});
		asked.player.receive("Key: ", GA);
		expect(asked.player.asking).toBe("Key:");
		const questioned = await named({});
		questioned.player.receive("New character? [y/n] ", GA);
		expect(questioned.player.asking).toBeNull();
	});

	it("shows a prompt that arrives after WILL ECHO, and closes on WONT ECHO", async () => {
		const { player } = await connected();
		player.receive(WILL_ECHO);
		expect(player.asking).toBe("");
		player.receive("Secret word: ");
		expect(player.asking).toBe("Secret word:");
		player.receive(WONT_ECHO);
		expect(player.eventsOf("password").map(event => event.open)).toEqual([true, false]);
	});

	it("reopens for a second prompt under one WILL ECHO", async () => {
		const { game, player } = await connected();
		player.receive(WILL_ECHO, "Choose one: ");
		player.session.sendPassword(SECRET);
		expect(player.asking).toBeNull();
		player.receive("\r\nAgain: ");
		await game.wait(0.3);
		expect(player.asking).toBe("Again:");
	});

	it("gives way after Cancel on a server that never returns echo", async () => {
		const { game, player } = await connected();
		player.receive(WILL_ECHO, "20hp> ");
		player.session.cancelPassword();
		await game.wait(1);
		player.type("look");
		player.receive("A room.\r\n20hp> ");
		await game.wait(1);
		expect(player.asking).toBeNull();
		expect(player.commands).toEqual(["look"]);
		expect(player.session.history.get()).toEqual(["look"]);
	});

	it("takes what is typed at a password prompt for a password, after Cancel or before it opens", async () => {
		const { game, player } = await connected();
		player.receive("Password: ");
		player.type(SECRET);
		player.receive("\r\nPassword: ");
		await game.wait(1);
		player.session.cancelPassword();
		await game.wait(5);
		expect(player.asking).toBeNull();
		player.type(SECRET);
		player.type("look");
		expect(player.commands).toEqual([SECRET, SECRET, "look"]);
		expect(player.session.history.get()).toEqual(["look"]);
	});

	it("closes when the connection drops, and belongs to its own session", async () => {
		const { game, player } = await connected();
		const other = await game.open();
		player.receive(WILL_ECHO, "Password: ");
		other.type("look");
		expect([other.asking, other.commands]).toEqual([null, ["look"]]);
		player.drop();
		expect(player.asking).toBeNull();
	});

	it("refuses plugins' and timers' commands while it is open", async () => {
		const { game, player } = await connected();
		game.addTimer({ intervalSec: 1, body: "tick" });
		game.addPlugin(`onLine("Password", function() print(send("early")) end) timer(1, function() print(send("late")) end)`);
		player.receive(WILL_ECHO, "Password: ");
		await game.wait(2);
		expect(player.commands).toEqual([]);
		expect(player.eventsOf("print").map(event => event.text)).toEqual(Array(2).fill("nil\tthe server is waiting for a password"));
	});
});

describe("a canary password", () => {
	it.each(["typed", "stored"])("reaches the socket and nothing else when %s, though the server repeats it", async how => {
		const { game, player } = await named(how === "stored" ? { password: SECRET } : {});
		game.addPlugin(SPY);
		game.addAlias("*", "say %0");
		game.addTrigger({ pattern: "*", action: "chat" });
		player.receive(WILL_GMCP, WILL_ECHO, "Password: ");
		await game.wait(0.3);
		if (how === "typed") {
			player.type(SECRET);
		}
		player.receive(WONT_ECHO, "\r\nYou said c4n\x1b[31mary");
		await game.wait(3);
		player.gmcp("Char.Login", { said: `it is ${SECRET}` });
		player.gmcp("Char.Login", { said: `in colour ${SECRET.replace("ary", "\x1b[1mary")}` });
		player.receive(";${x}’s.\r\n");
		expect(player.commands).toEqual(["Bob", SECRET]);
		expect(player.screen()).toContain("You said ********.");
		expect(everythingVisible(player)).not.toMatch(/c4n/);
		expect(game.failures).toEqual([]);
	});

	it.each(["c4n\tary", "c4n\t\ta\try", "c4n\x07ary"])("is masked at any column when it is %j, which no line holds as it is", async secret => {
		const { player } = await connected();
		player.receive(WILL_GMCP, WILL_ECHO, "Password: ");
		player.type(secret);
		player.receive(WONT_ECHO, "\r\n");
		for (let column = 0; column < 8; column++) {
			const indent = ".".repeat(column);
			player.receive(indent + secret.slice(0, -1));
			expect(player.screen().at(-1)).toBe(`${indent}********`);
			player.receive(`${secret.slice(-1)} is wrong.\r\n`);
			expect(player.screen().at(-1)).toBe(`${indent}******** is wrong.`);
		}
		player.gmcp("Char.Login", { said: `it is ${secret}` });
		expect(player.session.variables.get("Char.Login.said")).toBe("it is ********");
		expect(everythingVisible(player)).not.toMatch(/c4n/);
	});

	it("is masked whole when an earlier try is part of it", async () => {
		const { player } = await connected();
		player.receive(WILL_ECHO, "Password: ");
		player.type("sword");
		player.session.sendPassword("swordfish");
		player.receive("\r\nswordfish is wrong.\r\n");
		expect(player.screen().at(-1)).toBe("******** is wrong.");
	});

	it("stays masked while the server shows a star for each of its letters", async () => {
		const { game, player } = await connected();
		player.receive(WILL_ECHO, "Password: ");
		player.type(SECRET);
		player.receive("*".repeat(SECRET.length));
		await game.wait(3);
		expect(player.asking).toBeNull();
		player.receive(`\r\n${SECRET} is wrong.\r\n`);
		expect(player.screen().at(-1)).toBe("******** is wrong.");
	});

	it("is known for one after a prompt that ends in a line break, whatever a plugin makes of that", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onLine(function() return { replace = "Hello" } end)`);
		player.receive("Enter your password:\r\n", GA);
		player.type(SECRET);
		player.type("look");
		player.receive("Eve: your password:\r\n");
		player.type("say no");
		expect(player.commands).toEqual([SECRET, "look", "say no"]);
		expect(player.session.history.get()).toEqual(["look", "say no"]);
	});

	it("is no longer masked after the next prompt", async () => {
		const { player } = await named({ password: "sword" });
		player.receive("Password: ", GA, "20hp> ", GA, "A sword lies here.\r\n");
		expect(player.screen().at(-1)).toBe("A sword lies here.");
	});
});

describe("a prompt's words", () => {
	it.each(["Password:", "Give me a password for Bob: ", "Password for 'Bob':", "Wrong. Retype passphrase (min. 6 letters): ", "Enter your password.", "Passwort> "])(
		"%j asks for a password", text => expect(asksForPassword(text)).toBe(true)
	);

	it.each(["Name (or 'password' to reset):", "Wrong password. Name:", "Change your password? (y/n)", "Eve tells you: what is your password?", "20hp>"])(
		"%j does not", text => expect(asksForPassword(text)).toBe(false)
	);
});
