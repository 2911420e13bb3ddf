import { t } from "@mud-client/locales";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { PluginUsage } from "@mud-client/scripting/plugin/RunningPlugin";
import { SyntaxCheck } from "@mud-client/scripting/plugin/SyntaxCheck";
import type { ScriptScheduler } from "@mud-client/scripting/types/ScriptScheduler";
import { exampleFor } from "../plugins/Examples";
import { PluginConsole } from "../plugins/PluginConsole";
import { appliesTo } from "../plugins/PluginScope";
import { Rehearsal } from "../plugins/Rehearsal";
import type { Session } from "../session/Session";
import type { Collection } from "../storage/Collection";
import type { Library } from "../storage/Library";
import type { Clock } from "../types/Platform";
import type { Plugin, Rule } from "../types/Records";
import type { ScriptFailure, ScriptOwner } from "../types/Session";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";

/** Manages scripts across all sessions: saving plugins, keeping their consoles, and switching a script off when it fails. */
export class PluginManager {
	readonly failures = new Emitter<ScriptFailure>();

	/** The ids of the plugins that are busy in any session. */
	readonly busy = new Live<ReadonlySet<string>>(() => new Set(this.library.plugins.items.get().map(({ id }) => id).filter(id => this.isBusy(id))));

	/** Plugins that are being loaded with no session open, and have not finished. */
	private readonly rehearsals = new Map<string, Rehearsal>();

	private readonly consoles = new Map<string, PluginConsole>();

	/** Kept for the error view, which opens after the plugin has stopped. */
	private readonly lastUsage = new Map<string, PluginUsage>();

	constructor(
		private readonly library: Library,
		private readonly clock: Clock,
		private readonly sessions: Live<readonly Session[]>,
		readonly scheduler: ScriptScheduler
	) {
		library.plugins.removals.on(id => {
			this.endRehearsal(id);
			this.consoles.delete(id);
			this.lastUsage.delete(id);
		});
		library.plugins.items.get().filter(plugin => plugin.enabled).forEach(({ id }) => clock.after(milliseconds(0), () => this.checkStored(id)));
	}

	/** Stores the plugin and, if it is enabled, restarts it in every session. */
	save(plugin: Plugin): void {
		const sessions = this.sessions.get();
		this.endRehearsal(plugin.id);
		sessions.forEach(session => session.plugins.stop(plugin.id));
		this.library.plugins.save(plugin.enabled ? { ...plugin, lastError: null } : plugin);
		if (plugin.enabled && !sessions.some(session => appliesTo(plugin, session.profileId))) {
			this.rehearse(plugin);
		}
	}

	/** Switches a bundled example on for one server. If it is already on for others, it stays on for them. Returns its record. */
	installExample(name: string, profileId: string): Plugin {
		const plugin = exampleFor(this.library.plugins, name, profileId);
		this.library.plugins.save(plugin);
		return plugin;
	}

	console(pluginId: string): Live<readonly string[]> {
		return this.consoleOf(pluginId).lines;
	}

	/** The plugin's highest usage in any session, or its last recorded usage if it is not running. */
	usage(pluginId: string): PluginUsage | null {
		const usages = this.sessions.get().flatMap(session => session.plugins.get(pluginId)?.usage() ?? []);
		if (usages.length === 0) {
			return this.lastUsage.get(pluginId) ?? null;
		}
		return {
			peakEventSteps: Math.max(...usages.map(usage => usage.peakEventSteps)),
			memoryBytes: Math.max(...usages.map(usage => usage.memoryBytes))
		};
	}

	busyChanged(): void {
		this.busy.invalidate();
	}

	print(owner: ScriptOwner, text: string): void {
		if (owner.kind === "plugin") {
			this.consoleOf(owner.id).print(text);
		}
	}

	/** Switching the script off stops it in the other sessions, so it fails only once. */
	fail(report: ScriptFailure): void {
		const { plugins, triggers, aliases, timers } = this.library;
		const rules: Pick<Collection<Rule>, "get" | "save"> | null = { plugin: null, trigger: triggers, alias: aliases, timer: timers }[report.kind];
		const plugin = rules ? undefined : plugins.get(report.id);
		const rule = rules?.get(report.id);
		if (plugin?.enabled) {
			const usage = this.usage(plugin.id);
			if (usage) {
				this.lastUsage.set(plugin.id, usage);
			}
			plugins.save({ ...plugin, enabled: false, lastError: report.failure });
			this.failures.emit(report);
		}
		else if (rules && rule?.enabled) {
			const { line, message } = report.failure;
			rules.save({ ...rule, enabled: false, lastError: line === null ? message : t("validation:scriptLine", { line, message }) });
			this.failures.emit(report);
		}
	}

	private isBusy(pluginId: string): boolean {
		return [this.rehearsals.get(pluginId), ...this.sessions.get().map(session => session.plugins.get(pluginId))].some(running => running?.busy);
	}

	private consoleOf(pluginId: string): PluginConsole {
		const existing = this.consoles.get(pluginId) ?? new PluginConsole();
		this.consoles.set(pluginId, existing);
		return existing;
	}

	/** Switches off a stored plugin that doesn't compile, at start-up. Other errors wait for a session, because the plugin may need its variables. */
	private checkStored(pluginId: string): void {
		const { library, scheduler } = this;
		const plugin = library.plugins.get(pluginId);
		if (plugin?.enabled) {
			scheduler.wake(new SyntaxCheck(plugin.source, fault => {
				if (fault && library.plugins.get(pluginId) === plugin) {
					this.rehearse(plugin);
				}
			}));
		}
	}

	private rehearse(plugin: Plugin): void {
		const { id, name } = plugin;
		const owner = { kind: "plugin", id, name } as const;
		const rehearsal = new Rehearsal(plugin, {
			library: this.library,
			scheduler: this.scheduler,
			now: () => this.clock.now(),
			busyChanged: () => this.busyChanged(),
			finished: ({ failure, usage, printed }) => {
				this.rehearsals.delete(id);
				this.lastUsage.set(id, usage);
				printed.forEach(text => this.print(owner, text));
				if (failure) {
					this.fail({ ...owner, failure });
				}
			}
		});
		this.rehearsals.set(id, rehearsal);
		rehearsal.start();
	}

	private endRehearsal(pluginId: string): void {
		this.rehearsals.get(pluginId)?.stop();
		this.rehearsals.delete(pluginId);
	}
}
