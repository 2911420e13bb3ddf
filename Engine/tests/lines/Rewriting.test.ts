import { expect, it } from "vitest";
import { connected } from "../support/TestGame";

it.each([
	[["Loading 10%\rLoading 99%\r\n"]],
	[["Loading 10%", "\r", "Loading 99%", "\r\n"]],
	[["Loading 10%", "\b\b\b", "99%\r\n"]],
	[["Loading, please wait", "\x1b[1G\x1b[2KLoading 99%", "\r\n"]]
])("shows %j, and gives it to triggers, as only the rewritten line", async packets => {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "^(Loading.*)$", isRegex: true, body: "saw %1" });
	packets.forEach(packet => player.receive(packet));
	await game.wait(2);
	expect([player.screen("server"), player.commands]).toEqual([["Loading 99%"], ["saw Loading 99%"]]);
});

it("rewrites a line that had waited long enough to pass for a prompt", async () => {
	const { game, player } = await connected();
	for (const packet of ["Loading 10%", "\rLoading 50%", "\rDone", "\r\nNext\r\n"]) {
		player.receive(packet);
		await game.wait(2);
	}
	expect(player.screen("server")).toEqual(["Done", "Next"]);
});
