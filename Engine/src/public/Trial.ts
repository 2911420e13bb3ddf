// Play against a scripted game, on a simulated clock.
export { SimulatedClock } from "../clock/SimulatedClock";
export { ScriptedTransport } from "../connection/ScriptedTransport";
export { FeedError, feedFor } from "../trial/Feed";
export { runTrial, type TrialOptions } from "../trial/Trial";
