import releasedSources from "./003-examples.json";
import type { Migration } from "./Migration";

/** Release 0.1.0 knew an installed example by its name, which any file can have. Its source, word for word, is proof. */
export const EXAMPLE_ORIGIN: Migration = {
	reshape: {
		plugins(plugin) {
			const [example] = Object.entries(releasedSources).find(([, source]) => source === plugin.source) ?? [];
			return example === undefined ? plugin : { ...plugin, example };
		}
	}
};
