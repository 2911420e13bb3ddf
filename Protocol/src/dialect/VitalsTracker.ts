import type { Vitals } from "../types/GameData";
import { type Json, toNumber } from "../types/Json";
import type { Fields } from "./Fields";

type VitalName = keyof Vitals;

export const MSDP_VITALS: ReadonlyMap<string, VitalName> = new Map([
	["HEALTH", "hp"], ["HEALTH_MAX", "maxhp"],
	["MANA", "mana"], ["MANA_MAX", "maxmana"],
	["MOVEMENT", "moves"], ["MOVEMENT_MAX", "maxmoves"]
]);

type Pool = "hp" | "mana" | "moves";

/** The names that games give to each pool. */
const POOLS: ReadonlyMap<string, Pool> = new Map([
	["hp", "hp"], ["mana", "mana"], ["mp", "mana"], ["sp", "mana"], ["moves", "moves"], ["mv", "moves"], ["ep", "moves"]
]);

/** Abbreviations whose meaning depends on the game's other keys. For example, `mp` means moves in a game that also sends `mana`. */
const OTHER_MEANINGS: readonly { name: string; beside: string[]; pool: Pool | null }[] = [
	{ name: "mp", beside: ["mana"], pool: "moves" },
	{ name: "sp", beside: ["mana", "mp"], pool: null },
	{ name: "ep", beside: ["moves", "mv"], pool: null }
];

const GMCP_VITALS: ReadonlyMap<string, { name: string; isMaximum: boolean }> = new Map([...POOLS.keys()].flatMap(name =>
	[name, `max${name}`, `max_${name}`, `${name}_max`].map(key => [key, { name, isMaximum: key !== name }] as const)));

/** GoMud omits a value that is zero. It is recognised by sending `hp_max` or `sp_max`, and no other pools. */
const ZERO_WHEN_ABSENT = [{ key: "hp", maximum: "hp_max" }, { key: "sp", maximum: "sp_max" }];
const GOMUD_KEYS = ZERO_WHEN_ABSENT.flatMap(({ key, maximum }) => [key, maximum]);

function gmcpVital(key: string, namesInUse: readonly (string | undefined)[]): VitalName | null {
	const { name, isMaximum } = GMCP_VITALS.get(key)!;
	const other = OTHER_MEANINGS.find(meaning => meaning.name === name && meaning.beside.some(rival => namesInUse.includes(rival)));
	const pool = other ? other.pool : POOLS.get(name)!;
	return pool && isMaximum ? `max${pool}` : pool;
}

/** Merges a connection's vitals. Each read gives all that are known, or undefined if the message had none. */
export class VitalsTracker {
	/** Values are kept under the game's own keys, oldest first, because a later message can change what a key means. */
	private readonly reported = new Map<string, number>();

	readGmcp(fields: Fields): Vitals | undefined {
		const omitsZeros = ZERO_WHEN_ABSENT.some(({ maximum }) => fields.has(maximum))
			&& [...GMCP_VITALS.keys()].every(key => GOMUD_KEYS.includes(key) || !(fields.has(key) || this.reported.has(key)));
		if (!omitsZeros) {
			return this.read(fields, GMCP_VITALS);
		}
		const zeros = ZERO_WHEN_ABSENT.filter(({ key, maximum }) => fields.has(maximum) || this.reported.has(key));
		return this.read(new Map([...zeros.map(({ key }): [string, Json] => [key, 0]), ...fields]), GMCP_VITALS);
	}

	readMsdp(variables: ReadonlyMap<string, Json>): Vitals | undefined {
		return this.read(variables, MSDP_VITALS);
	}

	private read(values: ReadonlyMap<string, Json>, table: ReadonlyMap<string, unknown>): Vitals | undefined {
		let found = false;
		for (const key of table.keys()) {
			const value = toNumber(values.get(key));
			if (value !== null) {
				this.reported.delete(key);
				this.reported.set(key, value);
				found = true;
			}
		}
		return found ? this.known() : undefined;
	}

	private known(): Vitals {
		const vitals: Vitals = {};
		const names = Array.from(this.reported.keys(), key => GMCP_VITALS.get(key)?.name);
		this.reported.forEach((value, key) => {
			const vital = MSDP_VITALS.get(key) ?? gmcpVital(key, names);
			if (vital) {
				vitals[vital] = value;
			}
		});
		return vitals;
	}
}
