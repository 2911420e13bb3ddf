import { RunningPlugin } from "@mud-client/scripting/plugin/RunningPlugin";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import type { PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import { eachInTurn } from "../clock/InTurn";
import type { Collection } from "../storage/Collection";
import type { Plugin } from "../types/Records";
import type { ScriptOwner } from "../types/Session";
import { runsOn } from "./PluginScope";

/** The plugins running in one session. */
export class SessionPlugins {
	private readonly running = new Map<string, RunningPlugin>();

	private closed = false;

	private isStarting = false;

	constructor(private readonly saved: Collection<Plugin>, private readonly profileId: string, private readonly hostFor: (owner: ScriptOwner) => PluginHost) {}

	get(pluginId: string): RunningPlugin | undefined {
		return this.running.get(pluginId);
	}

	/** Starts the plugins that are enabled for this server, and stops the rest. The game's lines must wait for the delay, or new plugins miss them. */
	followChanges(): Delay | null {
		[...this.running.keys()].filter(id => !runsOn(this.saved.get(id), this.profileId)).forEach(id => this.stop(id));
		return this.startInTurn(LIMITS.lineWaitSteps);
	}

	/**
	 * Starts the plugins that should run and don't. Each waits for the previous one to load, because it may read variables that the other sets.
	 * @param patience How many of one plugin's steps to wait for.
	 */
	startInTurn(patience: number = LIMITS.loadWaitSteps): Delay | null {
		return this.isStarting ? null : eachInTurn(() => this.nextToStart(), plugin => this.start(plugin, patience));
	}

	stop(pluginId: string): void {
		this.running.get(pluginId)?.stop();
		this.running.delete(pluginId);
	}

	stopAll(): void {
		this.closed = true;
		[...this.running.keys()].forEach(id => this.stop(id));
	}

	/** The list is read again each time, because it can change while a plugin loads. */
	private nextToStart(): Plugin | undefined {
		const next = this.closed ? undefined : this.saved.items.get().find(plugin => runsOn(plugin, this.profileId) && !this.running.has(plugin.id));
		this.isStarting = next !== undefined;
		return next;
	}

	private start({ id, name, source }: Plugin, patience: number): Delay | null {
		const running = new RunningPlugin(source, this.hostFor({ kind: "plugin", id, name }));
		this.running.set(id, running);
		return running.start(patience);
	}
}
