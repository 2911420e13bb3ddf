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

/** A sent direction has failed when the server has answered and no room has come for this long. */
export const STEP_LAPSE = milliseconds(2000);
export const MAX_PENDING_STEPS = 100;

/** For one exit, with its separators. */
export const MAX_COMMANDS_LENGTH = 500;

/** How many stored rooms are indexed before input gets a turn, and how many of a session's reports wait for the last. */
export const ROOMS_PER_SLICE = 500;
export const MAX_WAITING_REPORTS = 1000;

/** How many more rooms than a join moves may be moved out of its way. */
export const MAX_ROOMS_MOVED_ASIDE = 1000;
