import { TriggerScripts } from "@mud-client/scripting/plugin/TriggerScripts";
import type { LineEvent, PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { Collection } from "../storage/Collection";
import type { Trigger } from "../types/Records";
import type { ScriptOwner } from "../types/Session";
import { runsFor } from "./RuleIndex";

/** The Lua bodies of a session's triggers. */
export class ScriptTriggers {
	private readonly lua = new TriggerScripts();

	private readonly scripts = new Map<string, { readonly source: string; readonly host: PluginHost }>();

	private stopped = false;

	constructor(
		private readonly saved: Collection<Trigger>,
		private readonly profileId: string,
		private readonly hostFor: (owner: ScriptOwner) => PluginHost
	) {}

	run({ id, name, body }: Trigger, line: LineEvent, captures: readonly string[]): void {
		if (this.stopped) {
			return;
		}
		let script = this.scripts.get(id);
		if (!script) {
			script = { source: body, host: this.hostFor({ kind: "trigger", id, name }) };
			this.scripts.set(id, script);
		}
		this.lua.run(script, line, captures);
	}

	/** Removes what was registered by bodies that have since been edited, moved to another server, switched off or deleted. */
	forgetChanged(): void {
		for (const [id, script] of this.scripts) {
			const trigger = this.saved.get(id);
			if (!trigger || !runsFor(trigger, this.profileId) || trigger.action !== "script" || trigger.body !== script.source) {
				this.scripts.delete(id);
				this.lua.forget(script);
			}
		}
	}

	stop(): void {
		this.stopped = true;
		this.scripts.clear();
		this.lua.stop();
	}
}
