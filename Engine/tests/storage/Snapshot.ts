import { START_UP_TABLES, TABLES } from "../../src/storage/Tables";

/** What a release's fixture holds, as the app sees it. */
export async function snapshotOf(library) {
	const data = await library.profileData("cellar");
	return {
		settings: library.settings.get(),
		preferences: [...library.preferences.entries()],
		...Object.fromEntries(START_UP_TABLES.filter(table => TABLES[table].holdsRecords).map(table => [table, library[table].items.get()])),
		variables: [...data.variables.entries()],
		pluginVariables: [...data.pluginVariables("plugin").entries()],
		rooms: [...(await data.loadRooms()).values()]
	};
}
