export const MAX_PATTERN_LENGTH = 4096;
export const MAX_GROUP_DEPTH = 40;

/** Steps of the native regex engine that a match may take before the linear engine is preferred. */
export const NATIVE_STEP_BUDGET = 2_000_000;

/** Steps of the native engine that a match may take when the linear engine can't run it. */
export const NATIVE_STEP_CEILING = 30_000_000;

/** A regex that only the native engine can run must stay under the ceiling on any line of this length. */
export const GUARANTEED_LINE_LENGTH = 1000;

/** States that the linear engine may have to follow at once. Its time is this times the line's length. */
export const MAX_LINEAR_WIDTH = 100;

/** What the linear engine spends on one state for one character, in native steps. */
export const LINEAR_STEP_COST = 24;

/** Native steps that take about as long as one step of a plugin. */
export const NATIVE_STEPS_PER_PLUGIN_STEP = 64;
