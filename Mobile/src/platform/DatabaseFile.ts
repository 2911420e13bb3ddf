import { File, Paths } from "expo-file-system";

export const databaseName = (): string => "mud-client.db";

/** Renames the closed database's files, so that the next one to be opened is new. */
export async function setDatabaseAside(): Promise<void> {
	const newName = `mud-client-damaged-${Date.now()}.db`;

	// The journal is moved first, because SQLite would apply a leftover journal to the new database.
	for (const suffix of ["-journal", ""]) {
		const file = new File(Paths.document, "SQLite", databaseName() + suffix);
		if (file.exists) {
			file.rename(newName + suffix);
		}
	}
}
