import { z } from "zod";
import { ALIAS, BUTTON, GAUGE, PLUGIN, PROFILE, ROOM, SETTINGS, TIMER, TRIGGER } from "./Shapes";

type OwnerColumn = "profile_id" | "plugin_id";

interface TableSpec {
	/** The schema for every value in the table, or a separate schema for each key. */
	readonly shape: z.ZodType | Map<string, z.ZodType>;

	/** The columns that identify a row's owner. A table without owners is loaded whole at start-up. */
	readonly owners?: readonly OwnerColumn[];

	/** Its values are records, each stored under its `id`. */
	readonly holdsRecords?: true;
}

const ANY_JSON = z.unknown().nonoptional();

const SPECS = {
	settings: { shape: new Map(Object.entries<z.ZodType>(SETTINGS)) },
	preferences: { shape: ANY_JSON },
	profiles: { shape: PROFILE, holdsRecords: true },
	triggers: { shape: TRIGGER, holdsRecords: true },
	aliases: { shape: ALIAS, holdsRecords: true },
	timers: { shape: TIMER, holdsRecords: true },
	buttons: { shape: BUTTON, holdsRecords: true },
	plugins: { shape: PLUGIN, holdsRecords: true },
	gauges: { shape: GAUGE, holdsRecords: true },
	gauged_profiles: { shape: z.literal(true) },
	variables: { shape: ANY_JSON, owners: ["profile_id"] },
	plugin_variables: { shape: ANY_JSON, owners: ["profile_id", "plugin_id"] },

	// A map has up to 200,000 rooms, and a compiled schema checks one several times faster.
	rooms: { shape: z.compile(ROOM), owners: ["profile_id"], holdsRecords: true }
} satisfies Record<string, TableSpec>;

export type Table = keyof typeof SPECS;

/** Everything that a player has saved. Loading, deleting a server, export and import all follow this list. */
export const TABLES: Readonly<Record<Table, TableSpec>> = SPECS;

export const TABLE_NAMES = Object.keys(TABLES) as Table[];

export const PROFILE_TABLES = TABLE_NAMES.filter(table => TABLES[table].owners);

export const START_UP_TABLES = TABLE_NAMES.filter(table => !TABLES[table].owners);

type Checked = { readonly value: unknown; readonly fault?: undefined } | { readonly fault: string };

/** Returns the value without its unknown fields, or the path of the first field that doesn't fit. */
export function checkShape(table: Table, key: string, value: unknown): Checked {
	const { shape, holdsRecords } = TABLES[table];
	const result = (shape instanceof Map ? shape.get(key) : shape)?.safeParse(value);
	if (!result?.success) {
		return { fault: result?.error.issues[0]!.path.join(".") || key };
	}
	return holdsRecords && (result.data as { id: string }).id !== key ? { fault: "id" } : { value: result.data };
}
