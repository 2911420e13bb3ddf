import type { MapSearch } from "@mud-client/scripting/types/PluginMap";

/** Runs a search with no pause. */
export function finish<Result>(search: MapSearch<Result>): Result {
	for (;;) {
		const step = search.next();
		if (step.done) {
			return step.value;
		}
	}
}
