import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";

/** Yields to the event loop, so that input and painting can run. */
export function nextTurn(clock: Clock): Promise<void> {
	return new Promise(resolve => clock.after(milliseconds(0), resolve));
}
