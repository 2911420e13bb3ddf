export const DIRECTIONS = { n: "north", e: "east", s: "south", w: "west", ne: "northeast", sw: "southwest", u: "up", d: "down" } as const;

export type Direction = keyof typeof DIRECTIONS;

export const ROOM_KEYS = ["square", "inn", "loft", "cellar", "market", "shrine", "gate", "meadow", "grove", "bridge", "ford", "mill"] as const;

export type RoomKey = typeof ROOM_KEYS[number];

export const FOES = {
	rat: { hp: 24, damage: 6, gold: 3 },
	wolf: { hp: 60, damage: 13, gold: 12 }
} as const;

export type FoeKey = keyof typeof FOES;

interface WorldRoom {
	readonly exits: Readonly<Partial<Record<Direction, RoomKey>>>;
	readonly foe?: FoeKey;
}

export const ROOMS: Readonly<Record<RoomKey, WorldRoom>> = {
	square: { exits: { n: "gate", e: "market", s: "bridge", w: "inn" } },
	inn: { exits: { e: "square", u: "loft", d: "cellar" } },
	loft: { exits: { d: "inn" } },
	cellar: { exits: { u: "inn" }, foe: "rat" },
	market: { exits: { s: "ford", w: "square", ne: "shrine" }, foe: "rat" },
	shrine: { exits: { sw: "market" } },
	gate: { exits: { n: "meadow", s: "square" } },
	meadow: { exits: { s: "gate", w: "grove" } },
	grove: { exits: { e: "meadow" }, foe: "wolf" },
	bridge: { exits: { n: "square", e: "ford", w: "mill" } },
	ford: { exits: { n: "market", w: "bridge" } },
	mill: { exits: { e: "bridge" } }
};

export const START_ROOM: RoomKey = "square";

export const MAXIMUMS = { hp: 100, mana: 50, moves: 80 } as const;

export const CHATTER = [
	{ channel: "gossip", topic: "rats" },
	{ channel: "newbie", topic: "map" },
	{ channel: "gossip", topic: "wolf" },
	{ channel: "newbie", topic: "plugins" },
	{ channel: "newbie", topic: "spells" }
] as const;
