export interface Step {
	readonly x: number;
	readonly y: number;
	readonly z: number;
}

const DIRECTIONS = [
	{ long: "north", short: "n", x: 0, y: -1, z: 0 },
	{ long: "northeast", short: "ne", x: 1, y: -1, z: 0 },
	{ long: "east", short: "e", x: 1, y: 0, z: 0 },
	{ long: "southeast", short: "se", x: 1, y: 1, z: 0 },
	{ long: "south", short: "s", x: 0, y: 1, z: 0 },
	{ long: "southwest", short: "sw", x: -1, y: 1, z: 0 },
	{ long: "west", short: "w", x: -1, y: 0, z: 0 },
	{ long: "northwest", short: "nw", x: -1, y: -1, z: 0 },
	{ long: "up", short: "u", x: 0, y: 0, z: 1 },
	{ long: "down", short: "d", x: 0, y: 0, z: -1 }
];

/** Where each long direction leads on the map's grid. */
export const DIRECTION_STEPS: ReadonlyMap<string, Step> = new Map(DIRECTIONS.map(({ long, x, y, z }) => [long, { x, y, z }]));

const LONG_NAMES = new Map(DIRECTIONS.flatMap(({ long, short }) => [[short, long], [long, long]]));

/** `n`, `N` and `North` give `north`. Any other word stays as it is. */
export function longDirection(word: string): string {
	return LONG_NAMES.get(word.toLowerCase()) ?? word;
}

const OPPOSITES = new Map(DIRECTIONS.map(({ long, x, y, z }) => [long, DIRECTIONS.find(other => other.x === -x && other.y === -y && other.z === -z)!.long]));

/** The opposite of a compass direction, or undefined for an exit such as `portal`. */
export function oppositeDirection(direction: string): string | undefined {
	return OPPOSITES.get(direction);
}
