import type { Vitals } from "../types/GameData";
import { type Json, toNumber } from "../types/Json";
import type { Fields } from "./Fields";

type VitalName = keyof Vitals;

export const MSDP_VITALS: ReadonlyMap<string, VitalName> = new Map([
	["HEALTH", "hp"], ["HEALTH_MAX", "maxhp"],
	["MANA", "mana"], ["MANA_MAX", "maxmana"],
	["MOVEMENT", "moves"], ["MOVEMENT_MAX", "maxmoves"]
]);

const GMCP_VITALS: ReadonlyMap<string, VitalName> = new Map([
	// Aardwolf, CoffeeMud and MUME
	["hp", "hp"], ["maxhp", "maxhp"], ["mana", "mana"], ["maxmana", "maxmana"], ["moves", "moves"], ["maxmoves", "maxmoves"],
	// Iron Realms
	["mp", "mana"], ["maxmp", "maxmana"], ["ep", "moves"], ["maxep", "maxmoves"],
	// GoMud
	["hp_max", "maxhp"], ["sp", "mana"], ["sp_max", "maxmana"]
]);

/** Keys that mean something else, or nothing, in a game that also sends one of `beside`. */
const OTHER_MEANINGS: ReadonlyMap<string, { beside: string[]; vital: VitalName | null }> = new Map([
	["mp", { beside: ["mana", "maxmana"], vital: "moves" }],
	["maxmp", { beside: ["mana", "maxmana"], vital: "maxmoves" }],
	["sp", { beside: ["mana", "maxmana", "mp", "maxmp"], vital: null }],
	["sp_max", { beside: ["mana", "maxmana", "mp", "maxmp"], vital: null }]
]);

/** GoMud leaves a zero out, and is known by the names of its maximums. */
const ZERO_WHEN_ABSENT = [{ key: "hp", maximum: "hp_max" }, { key: "sp", maximum: "sp_max" }];

/** Merges a connection's vitals. Each read gives all that are known, or undefined if the message had none. */
export class VitalsTracker {
	/** By the game's own keys, oldest first, because a later message can change what a key means. */
	private readonly reported = new Map<string, number>();

	readGmcp(fields: Fields): Vitals | undefined {
		const omitsZeros = ZERO_WHEN_ABSENT.some(({ maximum }) => fields.has(maximum));
		if (!omitsZeros) {
			return this.read(fields, GMCP_VITALS);
		}
		const zeros = ZERO_WHEN_ABSENT.filter(({ key, maximum }) => fields.has(maximum) || this.reported.has(key));
		return this.read(new Map([...zeros.map(({ key }): [string, Json] => [key, 0]), ...fields]), GMCP_VITALS);
	}

	readMsdp(variables: ReadonlyMap<string, Json>): Vitals | undefined {
		return this.read(variables, MSDP_VITALS);
	}

	private read(values: ReadonlyMap<string, Json>, table: ReadonlyMap<string, VitalName>): Vitals | undefined {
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
		this.reported.forEach((value, key) => {
			const other = OTHER_MEANINGS.get(key);
			const vital = other?.beside.some(name => this.reported.has(name)) ? other.vital : GMCP_VITALS.get(key) ?? MSDP_VITALS.get(key);
			if (vital) {
				vitals[vital] = value;
			}
		});
		return vitals;
	}
}
