import { PassThrough } from "node:stream";
import xterm from "@xterm/headless";
import { expect, it, onTestFinished } from "vitest";
import { connected, WILL_ECHO, WONT_ECHO } from "@mud-client/engine/tests/support/TestGame";
import { Keyboard } from "../../src/play/Keyboard";
import { TerminalReporter } from "../../src/play/TerminalReporter";

const COLUMNS = 20;
const UP = "\x1b[A";

/** A session on a real terminal emulator. */
async function onTerminal() {
	const { game, player } = await connected();
	const terminal = new xterm.Terminal({ cols: COLUMNS, rows: 24, allowProposedApi: true });
	const input = new PassThrough();
	const keyboard = new Keyboard(input, { columns: COLUMNS, write: text => terminal.write(text) });
	const reporter = new TerminalReporter(keyboard);
	player.session.events.on(event => reporter.report(event));
	keyboard.listen(player.session, () => undefined);
	onTestFinished(() => keyboard.close());

	async function rows() {
		await new Promise(resolve => setImmediate(() => terminal.write("", resolve)));
		const { active } = terminal.buffer;
		return Array.from({ length: active.cursorY + 1 }, (_, row) => active.getLine(row).translateToString().trimEnd());
	}
	const press = keys => input.write(keys) && rows();
	return { game, player, press, rows };
}

it("keeps what is being typed below the lines that arrive, also when it wraps", async () => {
	const { player, press, rows } = await onTerminal();
	player.receive("One\r\n9hp> ");
	await rows();
	await press("say a rather long thing");
	player.receive("\r\nTwo\r\n8hp> ");
	expect(await rows()).toEqual(["One", "9hp>", "Two", "8hp> say a rather lo", "ng thing"]);
	expect(await press("\r")).toEqual(["One", "9hp>", "Two", "8hp>", "say a rather long th", "ing", ""]);
	expect(player.commands).toEqual(["say a rather long thing"]);
});

it("lets a plugin fill the line and raise an alert", async () => {
	const { game, player, press, rows } = await onTerminal();
	game.addPlugin(`onLine({ pattern = "^r$", source = "input", gag = true }, function() setVar("$input", "tell \\27[2JAnn ") echo("go", { notify = true }) end)`, "R");
	await game.wait(0);
	await press("r\r");
	await game.wait(0);
	expect(await rows()).toEqual(["Alert from R: go", "tell Ann"]);
	await press("hi\r");
	expect(player.commands).toEqual(["tell Ann hi"]);
});

it("hides a password, keeps it out of the history, and gives back what was being typed", async () => {
	const { player, press, rows } = await onTerminal();
	await press("north\rloo");
	player.receive(WILL_ECHO, "Password: ");
	expect(await press("c4nary")).toEqual(["north", "Password:"]);
	await press("\r");
	player.receive(WONT_ECHO);
	expect(await rows()).toEqual(["north", "Password:", "loo"]);
	expect(await press(`k\r${UP}${UP}`)).toEqual(["north", "Password:", "look", "north"]);
	expect(player.commands).toEqual(["north", "c4nary", "look"]);
});

it("does not bring back a command that carried a password", async () => {
	const { press } = await onTerminal();
	expect(await press(`look\rpassword c4n ary\r${UP}`)).toEqual(["look", "password ********", "look"]);
});
