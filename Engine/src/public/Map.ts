// A profile's map, and walking on it.
export type { GameMap } from "../mapper/GameMap";
export { MAX_ROOMS } from "../mapper/Limits";
export type { Mapper } from "../mapper/Mapper";
export type { WalkProgress } from "../mapper/Walker";
