import { jest } from "@jest/globals";
import type { getDocumentAsync } from "expo-document-picker";
import type { shareAsync } from "expo-sharing";
import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";

const fresh = () => ({
	/** Real SQLite, in memory. */
	database: new SqliteDatabase(),
	passwords: new Map<string, string>(),
	files: new Map<string, Buffer>(),
	awake: false,
	modals: 0,
	appStateListeners: new Set<(state: string) => void>(),
	onUncaught: (_error: unknown) => {}
});

/** What the faked Expo modules keep, new for each test. */
export const phone = fresh();

export const documentPicker = jest.fn<typeof getDocumentAsync>();

export const shareSheet = jest.fn<typeof shareAsync>();

export function resetPhone() {
	phone.database.close();
	Object.assign(phone, fresh());
}
