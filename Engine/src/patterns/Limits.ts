export const MAX_PATTERN_LENGTH = 4096;
export const MAX_GROUP_DEPTH = 40;

/** Bounds the time spent analysing a regex. Each part of the regex counts once, and once more for every group around it. */
export const MAX_REGEX_WEIGHT = 3000;

// Work is counted in steps of the native regex engine. On Hermes, 128 of them take about a microsecond.

/** A match whose worst case is within this many steps runs on the native engine with no further checks. */
export const SMALL_MATCH_STEPS = 2_000_000;

/** A regex is accepted if the native or the linear engine stays within this many steps on any line of the guaranteed length. */
export const ACCEPTED_MATCH_STEPS = 50_000_000;
export const GUARANTEED_LINE_LENGTH = 1000;

/** If both engines could take more steps than this on a longer line, the line is treated as not matching. */
export const MAX_MATCH_STEPS = 256_000_000;

/** The cost of one active state for one character in the linear engine, in native steps. */
export const LINEAR_STATE_STEPS = 128;

export const STEPS_PER_PLUGIN_STEP = 128;
