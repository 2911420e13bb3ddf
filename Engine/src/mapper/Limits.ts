import { milliseconds } from "@mud-client/protocol/utils/Time";

export const MAX_ROOMS = 200_000;

/** Of all that servers have sent for one map: ids, names, areas and exits. */
export const MAX_MAP_CHARACTERS = 40_000_000;
export const MAX_EXITS = 100;

/** Of a room's id, name or area, or an exit's direction or target. */
export const MAX_FIELD_LENGTH = 500;

export const MAX_NOTE_LENGTH = 2000;
export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 1_000_000;

/** How long a walk waits for the next room, as at a closed door. */
export const STEP_TIMEOUT = milliseconds(15_000);
