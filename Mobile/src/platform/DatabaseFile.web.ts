import { deleteDatabaseAsync } from "expo-sqlite";

// A browser's databases can't be renamed, so one is set aside by moving on to the next name.

const STORAGE_KEY = "databases-set-aside";

/** expo-sqlite has room for six files in a browser, and the database in use needs up to three. */
const DAMAGED_KEPT = 2;

const countSetAside = (): number => Number(localStorage.getItem(STORAGE_KEY));
const nameAfter = (count: number): string => count === 0 ? "mud-client.db" : `mud-client-${count}.db`;

export const databaseName = (): string => nameAfter(countSetAside());

/** Switches to the next database name, so that a new database is opened and the closed one is kept. */
export async function setDatabaseAside(): Promise<void> {
	const count = countSetAside();
	if (count >= DAMAGED_KEPT) {
		await deleteDatabaseAsync(nameAfter(count - DAMAGED_KEPT));
	}
	localStorage.setItem(STORAGE_KEY, String(count + 1));
}
