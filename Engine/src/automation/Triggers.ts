import { t } from "@mud-client/locales";
import { highlight } from "@mud-client/protocol/ansi/TextEdits";
import { describeLine } from "@mud-client/scripting/api/LineValue";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import { toHex } from "@mud-client/scripting/utils/Colour";
import type { ChatLog } from "../chat/ChatLog";
import { giveTurn } from "../lines/Deeds";
import type { LineInFlight } from "../lines/LineInFlight";
import { continueAfter, type LineRules, type Progress } from "../lines/LineRules";
import { DEFAULT_HIGHLIGHT } from "../storage/Defaults";
import type { Trigger } from "../types/Records";
import type { SessionVariables } from "../variables/SessionVariables";
import { capturesOf, type CompiledRule, type RuleIndex } from "./RuleIndex";
import type { RuleSends } from "./RuleSends";
import type { ScriptTriggers } from "./ScriptTriggers";
import { fillIn } from "./Templates";

const MAX_HIGHLIGHTS_PER_LINE = 20;

interface TriggersHost {
	readonly index: RuleIndex<Trigger>;
	readonly sends: RuleSends;
	readonly scripts: ScriptTriggers;
	readonly chat: ChatLog;
	readonly variables: SessionVariables;

	/** What the line goes through after the triggers. */
	readonly next: LineRules;
}

/** Runs every trigger that matches a line, by priority. */
export class Triggers implements LineRules {
	constructor(private readonly host: TriggersHost) {}

	apply(line: LineInFlight, resume: () => void): Progress {
		const candidates = this.host.index.candidates(line.content);
		return this.applyAll(line, candidates.length > 0 ? line.text : "", candidates, resume);
	}

	/** Every trigger matches against `text`, which is the line as it arrived. */
	private applyAll(line: LineInFlight, text: string, candidates: readonly CompiledRule<Trigger>[], resume: () => void): Progress {
		for (let position = 0; position < candidates.length; position++) {
			const trigger = candidates[position]!;
			const match = trigger.pattern.match(text);
			const delay = match && this.fire(trigger, line, text, match);
			if (delay) {
				const later = candidates.slice(position + 1);
				continueAfter(delay, () => this.applyAll(line, text, later.filter(({ rule }) => this.host.index.isCurrent(rule)), resume), resume);
				return "pending";
			}
		}
		return this.host.next.apply(line, resume);
	}

	private fire(trigger: CompiledRule<Trigger>, line: LineInFlight, text: string, match: TextMatch): Delay | null {
		const { rule } = trigger;
		if (rule.action === "gag") {
			line.gagged = true;
		}
		else if (rule.action === "highlight") {
			this.highlightAll(trigger, line, text, match);
		}
		else {
			const offer = (): boolean => {
				this.runBody(rule, line, text, match);
				return true;
			};
			giveTurn(line, rule, { hasPattern: true, matches: () => true, offer });
		}
		return line.takeDelay();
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
			this.host.sends.run("trigger", rule, captures, () => describeLine(line));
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
