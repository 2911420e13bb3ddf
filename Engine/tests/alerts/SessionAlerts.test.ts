import { describe, expect, it } from "vitest";
import { connected, WILL_ECHO, WILL_GMCP } from "../support/TestGame";

async function playing({ watched = false, ...profile } = {}) {
	const { game, player } = await connected(profile);
	const alerts = [];
	game.client.alerts.on(({ alert }) => alerts.push(alert));
	player.session.alerts.setWatched(watched);
	return { game, player, alerts, texts: () => alerts.map(alert => alert.text) };
}

describe("the Alert action", () => {
	it("says its body with captures, or else the line, even to a player who is watching", async () => {
		const { game, player, texts } = await playing({ watched: true });
		game.addTrigger({ name: "foe", pattern: "^* attacks you", action: "alert", body: "Attacked by %1" });
		game.addTrigger({ name: "food", pattern: "hungry", action: "alert" });
		player.receive("A troll attacks you!\r\n\x1b[33mYou are hungry.\x1b[0m\r\n");
		expect(texts()).toEqual(["Attacked by A troll", "You are hungry."]);
		expect(player.eventsOf("alert")[0]).toEqual({ type: "alert", trigger: "foe", text: "Attacked by A troll" });
		expect(player.session.alerts.unread.get()).toBe(false);
	});

	it("is raised ten times a minute at most, sounds once in a burst, and never hides a tell", async () => {
		const { game, player, alerts } = await playing();
		game.addTrigger({ pattern: "drip", action: "alert" });
		player.receive(Array.from({ length: 500 }, (_, index) => `drip ${index}\r\n`).join(""), "Ann tells you 'hello'\r\n");
		expect(alerts.map(alert => alert.kind)).toEqual([...Array(10).fill("trigger"), "tell"]);
		expect(alerts.filter(alert => !alert.isQuiet)).toHaveLength(1);
		await game.wait(60);
		player.receive("drip\r\n");
		expect(alerts.at(-1)).toEqual({ kind: "trigger", text: "drip", isQuiet: false });
	});
});

describe("a tell", () => {
	it.each([
		["Ann tells you, 'come north'", true],
		["\x1b[31mAnn\x1b[0m tells you 'hi'", true],
		["20H 100M 84V > Ann the Bold tells you 'hi'", true],
		["Ann pages: are you there?", true],
		["Ann whispers to you, 'run'", true],
		["Ann whispers \"run\"", true],
		["From afar, Ann waves.", true],
		["Ann whispers “run”", true],
		["Ann says, “Bob tells you nothing”", false],
		["You tell Ann 'hi'", false],
		["Ann gossips, 'Bob tells you lies'", false],
		["Ann whispers something to Bob.", false],
		["The book has forty pages.", false]
	])("in %j is %s", async (line, isTell) => {
		const { player, alerts } = await playing();
		player.receive(`${line}\r\n`);
		expect([alerts.length, player.session.alerts.unread.get()]).toEqual([Number(isTell), isTell]);
	});

	it("alerts once when it comes both as GMCP and as a line, and not when it is the player's own", async () => {
		const { player, texts } = await playing({ characterName: "Wren" });
		player.receive(WILL_GMCP);
		player.gmcp("Comm.Channel.Text", { channel: "tell", talker: "Ann", text: "come north" });
		player.receive("Ann tells you 'come north'\r\n");
		player.gmcp("Comm.Channel.Text", { channel: "tell", talker: "wren", text: "on my way" });
		player.gmcp("Comm.Channel.Text", { channel: "gossip", talker: "Bob", text: "hello all" });
		expect(texts()).toEqual(["Ann: come north"]);
	});

	it("is no alert while the session is watched, and is unread only until then", async () => {
		const { player, alerts } = await playing();
		player.receive("Ann tells you 'one'\r\n");
		player.session.alerts.setWatched(true);
		player.receive("Ann tells you 'two'\r\n");
		expect([alerts.length, player.session.alerts.unread.get()]).toEqual([1, false]);
	});
});

describe("a connection's end", () => {
	it("alerts when it is lost, and again when the attempts run out", async () => {
		const { game, player, alerts } = await playing({ autoReconnect: true, maxReconnectAttempts: 3 });
		game.answer = () => Promise.reject(new Error("ECONNREFUSED"));
		player.drop(new Error("ECONNRESET"));
		await game.wait(60);
		expect(alerts.map(alert => alert.kind)).toEqual(["lost", "lost"]);
		expect(alerts[1].text).toBe(player.screen("client").at(-1));
	});

	it.each([
		["quits", player => player.type("quit") ?? player.drop()],
		["disconnects", player => player.session.disconnect()]
	])("is no alert when the player %s", async (_what, leave) => {
		const { player, alerts } = await playing();
		leave(player);
		expect([player.state, alerts]).toEqual(["disconnected", []]);
	});
});

describe("secrets", () => {
	it("withholds an alert that holds the stored password", async () => {
		const { player, texts } = await playing({ password: "hunter2" });
		player.receive("Ann tells you 'your password is Hunter2'\r\n");
		expect(texts()).toEqual(["Something needs your attention."]);
	});

	it("keeps a typed password out of an alert when the server repeats it", async () => {
		const { game, player, texts } = await playing();
		game.addTrigger({ pattern: "is wrong", action: "alert" });
		player.receive("Password: ", WILL_ECHO);
		await game.wait(1);
		player.type("swordfish");
		player.receive("\r\nswordfish is wrong\r\n");
		expect(texts()).toEqual(["******** is wrong"]);
	});
});

it("a plugin's alert names the plugin", async () => {
	const { game, player, texts } = await playing({ watched: true });
	game.addPlugin("onLine('hungry', function() echo('Eat', { notify = true }) end)", "Nurse");
	await game.wait(0);
	player.receive("You are hungry.\r\n");
	expect(texts()).toEqual(["Nurse: Eat"]);
});
