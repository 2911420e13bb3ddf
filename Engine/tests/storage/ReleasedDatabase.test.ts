import { copyFileSync } from "node:fs";
import { expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { scratchFile, usingDatabase } from "./DatabaseFiles";
import EXPECTED from "./fixtures/release-0.1.0.json";

// The file stands for players' data and is never rewritten. When it stops opening whole, a migration is missing.
it("a database written by release 0.1.0 opens whole", async () => {
	const file = scratchFile();
	copyFileSync(new URL("fixtures/release-0.1.0.sqlite", import.meta.url), file);
	await usingDatabase(file, async database => {
		const library = await Library.open(database, new SimulatedClock());
		const data = await library.profileData("cellar");
		expect({
			settings: library.settings.get(),
			preferences: [...library.preferences.entries()],
			...Object.fromEntries(["profiles", "triggers", "aliases", "timers", "plugins", "gauges"].map(name => [name, library[name].items.get()])),
			variables: [...data.variables.entries()],
			pluginVariables: [...data.pluginVariables("plugin").entries()],
			rooms: [...(await data.loadRooms()).values()]
		}).toMatchObject(EXPECTED);
		expect(await library.flush()).toBe(true);
	});
});
