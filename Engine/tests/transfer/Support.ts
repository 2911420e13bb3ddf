import { onTestFinished } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { exportData } from "../../src/transfer/Export";
import { ExportReader } from "../../src/transfer/ExportReader";
import { importData } from "../../src/transfer/Import";
import { SqliteDatabase } from "../support/SqliteDatabase";

/** A library on a database of its own, with a keychain. */
export async function openDevice() {
	const database = new SqliteDatabase();
	onTestFinished(() => database.close());
	const passwords = new Map<string, string>();
	const device = {
		database,
		passwords,
		secrets: { remove: async key => void passwords.delete(key) },
		library: await Library.open(database, new SimulatedClock()),
		async restart() {
			device.library = await Library.open(database, new SimulatedClock());
			return device.library;
		},
		export: async (profileId = null) => (await exportData(device.library, { profileId, now: 1 })).parts.join(""),
		async import(text) {
			await importData(device, readExport(text), { restartNote: "Imported" });
			return device.restart();
		}
	};
	return device;
}

export function readExport(text, pieceLength = 1000, migrations = undefined) {
	const reader = new ExportReader(migrations);
	for (let start = 0; start < text.length; start += pieceLength) {
		reader.push(text.slice(start, start + pieceLength));
	}
	return reader.finish();
}
