import { readFile } from "node:fs/promises";
import { draftKey } from "@mud-client/engine/storage";
import { aPlugin } from "@mud-client/engine/tests/support/SampleRecords";
import { expect, test } from "vitest";
import { openApp, startGame } from "./support/Harness";
import { choosePluginOption, importFile, leaveSessionForPlugins, pluginSwitch, tab } from "./support/Plugins";

const GREETER = `-- name: Tick timer
-- setting: words list "hi, there" Words to say
-- setting: times number 1 How often
-- setting: loud boolean true Raise an alert
-- setting: ink colour gold Colour
local settings = getVar("$settings")
onLine("^Hello", function()
  setVar("$input", table.concat(settings.words, " "):rep(settings.times))
  echo("Someone said hello", { notify = settings.loud, fg = settings.ink })
end)`;

test("an import is fitted to one server by its form, and is not taken for the example of its name", async () => {
	const game = await startGame("Welcome\r\n");
	const app = await openApp();
	await app.play(game);
	await leaveSessionForPlugins(app);
	await importFile(app, "greeter.lua", GREETER);
	await pluginSwitch(app, "Tick timer").click();

	await app.button("Settings of Tick timer").click();
	await app.field("Words to say").fill("bow, deeply");
	await app.field("How often").fill("twice");
	await app.page.getByRole("radio", { name: "Practice world" }).click();
	expect(await app.field("Words to say").inputValue()).toBe("hi, there");
	await app.button("Save").click();
	await app.text("Enter a number.").waitFor();
	await app.field("How often").fill("1");
	await app.page.getByRole("switch", { name: "All servers" }).click();
	await app.page.getByRole("switch", { name: "Practice world" }).click();
	await app.button("Save").click();
	await app.text("Only on Test game").waitFor();

	await app.button("Examples").click();
	await app.button("Install Tick timer").waitFor();
	await app.button("Back").click();

	await tab(app, "Session").click();
	await app.field("Command").fill("half a thou");
	game.send("Hello\r\n");
	await app.text("Tick timer: Someone said hello").waitFor();
	expect(await app.field("Command").inputValue()).toBe("bow deeply");
	await app.button("Undo").click();
	expect([await app.field("Command").inputValue(), game.commands()]).toEqual(["half a thou", []]);
});

test("a draft is offered to Export, and doesn't outlive an import that replaces its plugin", async () => {
	const app = await openApp();
	await app.seed(library => {
		library.plugins.save(aPlugin({ name: "Greeter", source: "-- saved" }));
		library.preferences.set(draftKey("plugin"), { name: "Greeter", source: "-- draft" });
	});
	await tab(app, "Plugins").click();
	await choosePluginOption(app, "Greeter", "Export");
	const [download] = await Promise.all([app.page.waitForEvent("download"), app.button("Export the draft").click()]);
	expect(await readFile(await download.path(), "utf8")).toBe("-- draft");

	await importFile(app, "Greeter.lua", "-- newer");
	await app.text(/draft will be discarded/).waitFor();
	await app.button("Replace").click();
	await app.button("Greeter").click();
	expect(await app.field("Source").inputValue()).toBe("-- newer");
});
