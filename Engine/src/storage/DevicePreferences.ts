import { z } from "zod";
import type { Database } from "../types/Platform";
import { upsertRows } from "./Rows";
import type { SavedMap } from "./SavedMap";
import { runEach } from "./Transaction";

const PREFIX = "device:";

/** The key of a preference that belongs to this database alone, and is neither exported nor imported. */
export const deviceKey = (name: string): string => PREFIX + name;

export const isDeviceKey = (key: string): boolean => key.startsWith(PREFIX);

const RESTART_NOTE_KEY = deviceKey("restartNote");
const RESTART_NOTE = z.object({ message: z.string(), isWarning: z.boolean() });

/** A message that is carried over the restart that follows an import or a restore. */
type RestartNote = z.infer<typeof RESTART_NOTE>;

export function leaveRestartNote(database: Database, restartNote: RestartNote): Promise<void> {
	return runEach(database, upsertRows({ table: "preferences" }, [[RESTART_NOTE_KEY, restartNote]]));
}

export function takeRestartNote(preferences: Pick<SavedMap<unknown>, "get" | "delete">): RestartNote | undefined {
	const restartNote = RESTART_NOTE.safeParse(preferences.get(RESTART_NOTE_KEY)).data;
	preferences.delete(RESTART_NOTE_KEY);
	return restartNote;
}
