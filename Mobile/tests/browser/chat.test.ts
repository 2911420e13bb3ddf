import { expect, it } from "vitest";
import { playing } from "./support/Playing";

it("Chat lists the newest of many messages as text, and filters them by channel", async () => {
	const { game, app } = await playing();
	await app.button("Chat").click();
	await app.text("No messages yet").waitFor();

	game.gmcp("Comm.Channel", { chan: "trimmed", player: "Old", msg: "long ago" });
	for (let count = 1; count < 2000; count++) {
		game.gmcp("Comm.Channel", { chan: "gossip", player: "Ann", msg: `rumour ${count}` });
	}
	game.gmcp("Comm.Channel.Text", { channel: "tell", talker: "Bob", text: "\x1b[32m<b>psst</b>\x1b[0m" });
	await app.text("<b>psst</b>").waitFor();
	await app.text("rumour 1999").waitFor();
	expect(await app.text(/^rumour/).count()).toBeLessThan(100);
	expect(await app.page.getByRole("radio").evaluateAll(options => options.map(option => option.ariaLabel))).toEqual(["All", "gossip", "tell"]);

	await app.page.getByRole("radio", { name: "tell" }).click();
	await app.text("Bob").waitFor();
	await expect.poll(() => app.text(/^rumour/).count()).toBe(0);

	game.gmcp("Comm.Channel", { chan: "tell", msg: "spam\n".repeat(20_000) });
	await app.text("too long to show").waitFor();
	expect(await app.text(/^spam$/).count()).toBe(50);
});
