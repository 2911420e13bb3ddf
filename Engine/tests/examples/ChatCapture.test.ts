import { expect, it } from "vitest";
import { withExample } from "./support/WithExample";

async function captured(text, settings) {
	const { game, player } = await withExample("Chat capture", settings);
	player.receive(`${text}\r\n`);
	await game.wait(0);
	return player.session.chat.get().map(message => [message.channel, message.from, message.text]);
}

it.each([
	["Ann tells you, 'wait for me'", "tell", "Ann"],
	["Ann tells you 'Bo gossips, 'no''", "tell", "Ann"],
	["You tell Ann, 'hurry'", "tell", "You"],
	["Ann tells the group 'go'", "group", "Ann"],
	["Ann pages: are you there?", "tell", "Ann"],
	["Ann GOSSIPs 'rain'", "gossip", "Ann"],
	["The old smith says, \"Mind the fire.\"", "say", "The old smith"],
	["[Public] Ann waves.", "public", "Ann"]
])("copies %j", async (line, channel, from) => {
	expect(await captured(line)).toEqual([[channel, from, line]]);
});

it("leaves out the prompt that a message follows", async () => {
	expect(await captured("22H 100M > You shout, 'help'")).toEqual([["shout", "You", "You shout, 'help'"]]);
});

it.each(["[ Exits: n s ]", "A faded sign on the far wall says, 'Keep out.'", "You have 3 chat messages: read them.", "Nobody tells you anything."])("leaves %j alone", async line => {
	expect(await captured(line)).toEqual([]);
});

it("takes its channels from its settings", async () => {
	expect(await captured("Ann says, 'a'\r\nAnn gossips, 'b'\r\nAnn barters, 'c'", { channels: ["barter"], says: false })).toEqual([["barter", "Ann", "Ann barters, 'c'"]]);
});

it("leaves chat to a game that reports it", async () => {
	const { game, player } = await withExample("Chat capture");
	player.gmcp("Comm.Channel.Text", { channel: "say", talker: "Ann", text: "Ann says, 'hi'" });
	player.receive("Ann says, 'hi'\r\n");
	await game.wait(0);
	expect(player.session.chat.get()).toHaveLength(1);
});
