import { RunningPlugin } from "@mud-client/scripting/plugin/RunningPlugin";
import type { PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { Collection } from "../storage/Collection";
import type { Plugin } from "../types/Records";
import type { ScriptOwner } from "../types/Session";
import { runsOn } from "./PluginScope";

/** The plugins running in one session. */
export class SessionPlugins {
	private readonly running = new Map<string, RunningPlugin>();

	constructor(private readonly saved: Collection<Plugin>, private readonly profileId: string, private readonly hostFor: (owner: ScriptOwner) => PluginHost) {}

	get(pluginId: string): RunningPlugin | undefined {
		return this.running.get(pluginId);
	}

	/** Starts the plugins that are enabled for this server, and stops the rest. */
	followChanges(): void {
		[...this.running.keys()].filter(id => !runsOn(this.saved.get(id), this.profileId)).forEach(id => this.stop(id));
		for (const { id } of this.saved.items.get()) {
			// Read afresh, because a plugin that fails to load changes the list.
			const plugin = this.saved.get(id);
			if (plugin && runsOn(plugin, this.profileId) && !this.running.has(id)) {
				const running = new RunningPlugin(plugin.source, this.hostFor({ kind: "plugin", id, name: plugin.name }));
				this.running.set(id, running);
				running.start();
			}
		}
	}

	stop(pluginId: string): void {
		this.running.get(pluginId)?.stop();
		this.running.delete(pluginId);
	}

	stopAll(): void {
		[...this.running.keys()].forEach(id => this.stop(id));
	}
}
