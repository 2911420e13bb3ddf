import { t } from "@mud-client/locales";
import { highlight } from "@mud-client/protocol/ansi/TextEdits";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import { toHex } from "@mud-client/scripting/utils/Colour";
import type { ChatLog } from "../chat/ChatLog";
import type { LineInFlight } from "../lines/LineInFlight";
import type { Commands } from "../session/Commands";
import { DEFAULT_HIGHLIGHT } from "../storage/Defaults";
import type { Trigger } from "../types/Records";
import type { SessionVariables } from "../variables/SessionVariables";
import { capturesOf, type CompiledRule, type RuleIndex } from "./RuleIndex";
import type { ScriptTriggers } from "./ScriptTriggers";
import { fillIn } from "./Templates";

const MAX_HIGHLIGHTS_PER_LINE = 20;

interface TriggersHost {
	readonly index: RuleIndex<Trigger>;
	readonly commands: Commands;
	readonly scripts: ScriptTriggers;
	readonly chat: ChatLog;
	readonly variables: SessionVariables;
}

/** Runs every trigger that matches a line, by priority. */
export class Triggers {
	constructor(private readonly host: TriggersHost) {}

	apply(line: LineInFlight): void {
		const candidates = this.host.index.candidates(line.content);
		const text = candidates.length > 0 ? line.text : "";
		for (let position = 0; position < candidates.length; position++) {
			const trigger = candidates[position]!;
			const match = trigger.pattern.match(text);
			if (match) {
				this.fire(trigger, line, text, match);
			}
		}
	}

	private fire(trigger: CompiledRule<Trigger>, line: LineInFlight, text: string, match: TextMatch): void {
		const { rule } = trigger;
		if (rule.action === "gag") {
			line.gag();
		}
		else if (rule.action === "highlight") {
			this.highlightAll(trigger, line, text, match);
		}
		else if (!line.deeds?.has(rule)) {
			line.deeds?.set(rule, { text, gagged: false, replacement: null });
			this.runBody(rule, line, text, match);
		}
	}

	private highlightAll({ rule, pattern }: CompiledRule<Trigger>, line: LineInFlight, text: string, first: TextMatch): void {
		const colour = toHex(rule.colour ?? "") ?? DEFAULT_HIGHLIGHT;

		// Later matches are sought in the rest of the line, where a ^ would hold falsely.
		const limit = /(^|[^[])\^/.test(rule.pattern) ? 1 : MAX_HIGHLIGHTS_PER_LINE;
		let match: TextMatch | null = first;
		for (let offset = 0, count = 0; match && match.end > match.start && count < limit; count++) {
			line.content = highlight(line.content, offset + match.start, offset + match.end, colour);
			offset += match.end;
			match = pattern.match(text.slice(offset));
		}
	}

	private runBody(rule: Trigger, line: LineInFlight, text: string, match: TextMatch): void {
		const captures = capturesOf(text, match);
		if (rule.action === "send") {
			this.host.commands.runBody(rule.body, captures);
		}
		else if (rule.action === "script") {
			this.host.scripts.run(rule, line, match.captures);
		}
		else {
			const channel = fillIn(rule.body, captures, name => this.host.variables.get(name))?.trim() || t("status:defaultChannel");
			this.host.chat.post({ channel, from: null, text: line.text, ansi: line.content.ansi() });
		}
	}
}
