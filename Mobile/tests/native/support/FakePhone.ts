import { jest } from "@jest/globals";
import type { getDocumentAsync } from "expo-document-picker";
import type { shareAsync } from "expo-sharing";
import type { Notification } from "react-native-notify-kit";
import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";

const fresh = () => ({
	/** Real SQLite, in memory. */
	database: new SqliteDatabase(),
	passwords: new Map<string, string>(),
	files: new Map<string, Buffer>(),
	awake: false,
	modals: 0,
	isNeverIdle: false,

	/** When the wake lock or the background task was taken. */
	heldSince: null as number | null,
	headlessTasks: 0,

	/** The id of the foreground service's notification. */
	service: null as string | null,
	permission: "unasked" as "unasked" | "granted" | "refused",
	permissionAnswer: "granted" as "granted" | "refused",
	channels: new Set<string>(),
	notifications: new Map<string, Notification>(),
	vibrations: 0,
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
