import { readHeader } from "@mud-client/scripting/plugin/PluginSource";
import { EXAMPLE_PLUGINS, type ExamplePlugin } from "@mud-client/scripting/reference/ExamplePlugins";
import type { Collection } from "../storage/Collection";
import { newId } from "../storage/Ids";
import type { Plugin } from "../types/Records";

export function findByName(plugins: readonly Plugin[], name: string): Plugin | undefined {
	return plugins.find(plugin => plugin.name.toLowerCase() === name.toLowerCase());
}

/** The plugin that was installed from this bundled example, even if the player has renamed it. */
export function installedExample(plugins: readonly Plugin[], name: string): Plugin | undefined {
	return plugins.find(plugin => plugin.example === name);
}

function freeName(plugins: readonly Plugin[], wanted: string): string {
	let name = wanted;
	for (let number = 2; findByName(plugins, name); number++) {
		name = `${wanted} ${number}`;
	}
	return name;
}

/** Builds the record for a newly installed example, enabled on all servers. If another plugin has its name, the example gets a numbered one. */
export function newExample(saved: Collection<Plugin>, { name, source }: ExamplePlugin): Plugin {
	return {
		id: newId(),
		name: freeName(saved.items.get(), name),
		version: readHeader(source).version ?? "",
		source,
		enabled: true,
		priority: saved.nextPriority(),
		lastError: null,
		example: name
	};
}

/** Builds a record that enables an example on this server, in addition to any servers where it already runs. */
export function exampleFor(saved: Collection<Plugin>, name: string, profileId: string): Plugin {
	const installed = installedExample(saved.items.get(), name);
	if (installed?.enabled) {
		return { ...installed, profileIds: installed.profileIds && [...new Set([...installed.profileIds, profileId])] };
	}
	const plugin = installed ?? newExample(saved, EXAMPLE_PLUGINS.find(example => example.name === name)!);
	return { ...plugin, enabled: true, lastError: null, profileIds: [profileId] };
}
