import { RunningPlugin } from "@mud-client/scripting/plugin/RunningPlugin";
import type { PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import { inTurn } from "../clock/InTurn";
import type { Collection } from "../storage/Collection";
import type { Plugin } from "../types/Records";
import type { ScriptOwner } from "../types/Session";
import { runsOn } from "./PluginScope";

/** The plugins running in one session. */
export class SessionPlugins {
	private readonly running = new Map<string, RunningPlugin>();

	private closed = false;

	constructor(private readonly saved: Collection<Plugin>, private readonly profileId: string, private readonly hostFor: (owner: ScriptOwner) => PluginHost) {}

	get(pluginId: string): RunningPlugin | undefined {
		return this.running.get(pluginId);
	}

	/** Starts the plugins that are enabled for this server, and stops the rest. */
	followChanges(): void {
		[...this.running.keys()].filter(id => !runsOn(this.saved.get(id), this.profileId)).forEach(id => this.stop(id));
		this.saved.items.get().forEach(({ id }) => this.start(id));
	}

	/** Starts the plugins when a session opens. Each waits for the previous one to load, because it may read variables that the other sets. */
	startInTurn(): Delay | null {
		return inTurn(this.saved.items.get(), ({ id }) => this.start(id));
	}

	stop(pluginId: string): void {
		this.running.get(pluginId)?.stop();
		this.running.delete(pluginId);
	}

	stopAll(): void {
		this.closed = true;
		[...this.running.keys()].forEach(id => this.stop(id));
	}

	/** The record is looked up again, because a plugin that fails to load changes the saved list. */
	private start(id: string): Delay | null {
		const plugin = this.saved.get(id);
		if (this.closed || !plugin || !runsOn(plugin, this.profileId) || this.running.has(id)) {
			return null;
		}
		const running = new RunningPlugin(plugin.source, this.hostFor({ kind: "plugin", id, name: plugin.name }));
		this.running.set(id, running);
		return running.start();
	}
}
