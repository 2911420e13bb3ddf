import { milliseconds } from "@mud-client/protocol/utils/Time";

export const MAX_ROOMS = 200_000;

/** The limit on the total length of one map's ids, names, areas and exits. */
export const MAX_MAP_CHARACTERS = 40_000_000;
export const MAX_EXITS = 100;

/** The limit on a room's id, name or area, and on an exit's direction or target. */
export const MAX_FIELD_LENGTH = 500;

export const MAX_NOTE_LENGTH = 2000;
export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 1_000_000;

/** How long a walk waits for the next room before it gives up, for example at a closed door. */
export const STEP_TIMEOUT = milliseconds(15_000);

/** A movement command counts as failed if the server has replied and no new room has arrived within this time. */
export const STEP_LAPSE = milliseconds(2000);
export const MAX_PENDING_STEPS = 100;

/** The limit on one exit's commands, including their separators. */
export const MAX_COMMANDS_LENGTH = 500;

/** A map is loaded and searched this many rooms at a time, so that input stays responsive. */
export const ROOMS_PER_SLICE = 500;

/** The limit on the room reports that are queued while a map loads. */
export const MAX_WAITING_REPORTS = 1000;

/** When two parts join, a part that is in the way is moved aside only if it has at most this many more rooms than the moving part. */
export const MAX_ROOMS_MOVED_ASIDE = 1000;
