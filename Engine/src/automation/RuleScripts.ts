import { RuleRunner, type RuleScript } from "@mud-client/scripting/plugin/RuleRunner";
import type { LineEvent, PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { Library } from "../storage/Library";
import type { Alias, Timer, Trigger } from "../types/Records";
import type { ScriptOwner } from "../types/Session";
import { runsFor } from "./RuleIndex";

type ScriptRule = Trigger | Alias | Timer;

/** The Lua bodies of a session's triggers, aliases and timers. */
export class RuleScripts {
	private readonly lua = new RuleRunner();

	private readonly scripts = new Map<string, RuleScript & { saved(): ScriptRule | undefined }>();

	private stopped = false;

	constructor(
		private readonly library: Pick<Library, "triggers" | "aliases" | "timers">,
		private readonly profileId: string,
		private readonly hostFor: (owner: ScriptOwner) => PluginHost
	) {}

	runTrigger(trigger: Trigger, line: LineEvent, captures: readonly string[]): void {
		if (!this.stopped) {
			this.lua.run(this.scripts.get(trigger.id) ?? this.add("trigger", trigger, trigger.name), line, captures);
		}
	}

	runAlias(alias: Alias, text: string, captures: readonly string[]): void {
		if (!this.stopped) {
			this.lua.runWithoutLine(this.scripts.get(alias.id) ?? this.add("alias", alias, alias.pattern), { kind: "input", text }, captures);
		}
	}

	runTimer(timer: Timer): void {
		if (!this.stopped) {
			this.lua.runWithoutLine(this.scripts.get(timer.id) ?? this.add("timer", timer, timer.name), { kind: "timer", seconds: timer.intervalSec }, []);
		}
	}

	/** Removes what was registered by bodies that have since been edited, moved to another server, switched off or deleted. */
	forgetChanged(): void {
		for (const [id, script] of this.scripts) {
			const rule = script.saved();
			if (!rule || !runsFor(rule, this.profileId) || rule.action !== "script" || rule.body !== script.source) {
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

	private add(kind: "trigger" | "alias" | "timer", { id, body }: ScriptRule, name: string): RuleScript {
		const rules = { trigger: this.library.triggers, alias: this.library.aliases, timer: this.library.timers }[kind];
		const script = { source: body, host: this.hostFor({ kind, id, name }), saved: () => rules.get(id) };
		this.scripts.set(id, script);
		return script;
	}
}
