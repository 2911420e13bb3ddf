export const MAX_PATTERN_LENGTH = 4096;
export const MAX_GROUP_DEPTH = 40;

/** Bounds the time that studying a regex takes. Each part counts once more for every group around it. */
export const MAX_REGEX_WEIGHT = 3000;

// Work is counted in steps of the native regex engine. On Hermes, 128 of them take about a microsecond.

/** A match whose worst case is this small runs natively without further thought. */
export const SMALL_MATCH_STEPS = 2_000_000;

/** A regex is accepted if one of the engines stays within this on any line of the guaranteed length. */
export const ACCEPTED_MATCH_STEPS = 50_000_000;
export const GUARANTEED_LINE_LENGTH = 1000;

/** A longer line on which both engines could take more than this does not match. */
export const MAX_MATCH_STEPS = 256_000_000;

/** What the linear engine spends on one live state for one character. */
export const LINEAR_STATE_STEPS = 128;

export const STEPS_PER_PLUGIN_STEP = 128;
