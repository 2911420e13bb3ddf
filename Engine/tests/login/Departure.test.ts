import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";
import { BANNER } from "./Support";

const STATUS = "\r\n20H 100M > ";
const MENU = "\r\n0) Exit the game.\r\n1) Enter the game.\r\n2) Describe yourself.\r\nMake your choice: ";

/** A string is the server's, a list holds what the player types, and a number is a wait in seconds. */
async function reconnectsAfter(turns) {
	const { game, player } = await connected({ autoReconnect: true, maxReconnectAttempts: 3 });
	for (const turn of [STATUS, ...turns]) {
		if (typeof turn === "string") {
			player.receive(turn);
		}
		else if (typeof turn === "number") {
			await game.wait(turn);
		}
		else {
			turn.forEach(text => player.type(text));
		}
	}
	player.drop();
	return player.state === "reconnecting";
}

describe("a close", () => {
	it.each([
		["a farewell", ["@quit"], "Bye.\r\n", 29],
		["a farewell and a command typed ahead", ["rent;look"], "Bye.\r\n"],
		["an hour in the menu after a farewell", ["quit"], `Bye.${STATUS}`, 0.1, MENU, 3600],
		["a detour from that menu", ["quit"], MENU, 60, ["2"], "] ", 60, ["A tall elf."], "] ", 60, ["/s"], MENU, 600],
		["a slow yes", ["quit"], "Are you sure (y/N)?", 60, ["y"], `Bye.${STATUS}`, 1],
		["a wait at the login screen", ["LOGOUT"], BANNER, 600],
		["the menu's way out", MENU, 60, ["0"], "Bye.\r\n"],
		["a takeover", "\r\nThis body has been usurped!\r\n\r\nDisconnecting.\r\n"],
		["a takeover in other words", "\r\nYou have logged in from another location.\r\n", 1]
	])("is final after %s", async (_name, ...turns) => {
		expect(await reconnectsAfter(turns)).toBe(false);
	});

	it.each([
		["any command", ["kill rat"]],
		["a farewell that led nowhere", ["quit"], `Not while fighting!${STATUS}`, 31],
		["a farewell and more play", ["quit"], `Not while fighting!${STATUS}`, ["flee"]],
		["a return from the menu", ["quit"], MENU, 60, ["1"], `The Temple${STATUS}`],
		["a change of mind", ["quit"], "Are you sure (y/N)?", ["n"], STATUS],
		["a menu with no farewell", MENU, ["1"]],
		["a player's talk of a takeover", "\r\nEve says, 'Multiple login detected'\r\n"],
		["old news of a takeover", "\r\nYou take over your own body, usurped.\r\n", 60]
	])("is followed by attempts after %s", async (_name, ...turns) => {
		expect(await reconnectsAfter(turns)).toBe(true);
	});

	it("is final after Core.Goodbye", async () => {
		const { game, player } = await connected({ autoReconnect: true });
		player.gmcp("core.goodbye", "Idle for too long");
		await game.wait(60);
		player.drop();
		expect(player.state).toBe("disconnected");
	});
});

describe("the count of attempts", () => {
	it("starts afresh on a connection where the player typed a command", async () => {
		const { game, player } = await connected({ autoReconnect: true, maxReconnectAttempts: 1 });
		player.drop();
		await game.wait(2);
		player.type("look");
		await game.wait(10);
		player.drop();
		expect(player.session.status.get()).toMatchObject({ state: "reconnecting", attempt: 1 });
	});
});

describe("with no network", () => {
	it("a session is not shown as connected and sends nothing, until the network is back", async () => {
		const { game, player } = await connected();
		game.client.setOnline(false);
		player.type("look");
		player.session.sendPassword("secret");
		expect(player.session.status.get()).toMatchObject({ state: "reconnecting", waitingForNetwork: true });
		expect([player.screen(), player.screen("client").slice(-2)]).toEqual([[], Array(2).fill("Not sent: there is no network.")]);
		game.client.setOnline(true);
		player.type("north");
		expect([player.state, player.commands]).toEqual(["connected", ["north"]]);
	});
});
