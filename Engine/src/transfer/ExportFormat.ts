import { z } from "zod";
import { PRACTICE_PROFILE } from "../practice/PracticeProfile";
import type { RowGroup } from "../storage/Rows";
import type { Table } from "../storage/Tables";
import type { Profile } from "../types/Records";

// An exported file is JSON Lines: a header, a line for each stored row, and an ending that counts the rows.
// Lines let a phone read a large map a piece at a time.

export const FORMAT = "mud-client-export";

export const MAX_EXPORT_BYTES = 256 * 2 ** 20;

/** The version is that of the stored data, so the database's migrations also bring an older file up to date. */
export const VERSIONED = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

export const HEADER = VERSIONED.extend({ scope: z.enum(["everything", "server"]), exportedAt: z.int().min(0).max(8.64e15) });

export type ExportHeader = z.infer<typeof HEADER>;

export interface ExportRow {
	readonly table: Table;
	readonly owner: NonNullable<RowGroup["owner"]>;
	readonly key: string;
	readonly value: unknown;
}

export interface ExportedData {
	readonly header: ExportHeader;
	readonly rows: readonly ExportRow[];
}

/** Receives the fraction of the work that is done, from 0 to 1. It may throw to cancel the work. */
export type Progress = (fraction: number) => void;

/** The profile fields that are only valid on this device and for this address. They are never exported, and are ignored in an imported file. */
export const NO_CREDENTIALS = { passwordRef: null, trustedCertificate: null } satisfies Partial<Profile>;

/** The id of the server that a row goes with, or null for a row that all servers share. */
export function serverOf({ table, owner, key, value }: ExportRow): string | null {
	if (table === "profiles" || table === "gauged_profiles") {
		return key;
	}
	return owner.profile_id ?? (table === "preferences" ? null : (value as { profileId?: string | null }).profileId ?? null);
}

/** The practice world has rows, but no saved profile. */
export function serverIds(profileIds: Iterable<string>): Set<string | null> {
	return new Set([null, PRACTICE_PROFILE.id, ...profileIds]);
}
