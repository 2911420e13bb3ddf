import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";

const fresh = () => ({
	/** Real SQLite, in memory. */
	database: new SqliteDatabase(),
	passwords: new Map<string, string>(),
	files: new Map<string, Buffer>(),
	awake: false,
	appStateListeners: new Set<(state: string) => void>(),
	onUncaught: (_error: unknown) => {}
});

/** What the faked Expo modules keep, new for each test. */
export const phone = fresh();

export function resetPhone() {
	phone.database.close();
	Object.assign(phone, fresh());
}
