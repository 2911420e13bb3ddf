import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { describeLine } from "@mud-client/scripting/api/LineValue";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { ChatLog } from "../chat/ChatLog";
import { giveTurn } from "../lines/Deeds";
import type { LineInFlight } from "../lines/LineInFlight";
import { continueAfter, type LineRules, type Progress } from "../lines/LineRules";
import type { Trigger } from "../types/Records";
import type { SessionVariables } from "../variables/SessionVariables";
import { highlightMatches, replaceMatches } from "./LineEdits";
import { capturesOf, type CompiledRule, type RuleIndex } from "./RuleIndex";
import type { RuleScripts } from "./RuleScripts";
import type { RuleSends } from "./RuleSends";
import { fillIn } from "./Templates";

interface TriggersHost {
	readonly index: RuleIndex<Trigger>;
	readonly sends: RuleSends;
	readonly scripts: RuleScripts;
	readonly chat: ChatLog;
	readonly variables: SessionVariables;

	/** What the line goes through after the triggers. */
	readonly next: LineRules;
	alert(trigger: string, text: string): void;
}

/** Runs every trigger that matches a line, by priority. */
export class Triggers implements LineRules {
	/** For each unfinished line, the chat message that each trigger has posted. */
	private readonly postedByLine = new WeakMap<object, Map<Trigger, number>>();

	private readonly variable = (name: string): Json | undefined => this.host.variables.get(name);

	constructor(private readonly host: TriggersHost) {}

	apply(line: LineInFlight, resume: () => void): Progress {
		const candidates = this.host.index.candidates(line.content);
		return candidates.length === 0 ? this.host.next.apply(line, resume) : this.applyAll(line, line.text, candidates, resume);
	}

	/** Every trigger matches against `text`, which is the line as it arrived. */
	private applyAll(line: LineInFlight, text: string, candidates: readonly CompiledRule<Trigger>[], resume: () => void): Progress {
		for (let position = 0; position < candidates.length; position++) {
			const trigger = candidates[position]!;
			const match = trigger.pattern.match(text);
			const delay = match && this.fire(trigger, line, text, match);
			if (delay) {
				continueAfter(delay, this.remainder(line, text, candidates.slice(position + 1), resume), resume);
				return "pending";
			}
		}
		return this.host.next.apply(line, resume);
	}

	/** This closure is made outside the loop, where it would cost every candidate an allocation. */
	private remainder(line: LineInFlight, text: string, later: readonly CompiledRule<Trigger>[], resume: () => void): () => Progress {
		return () => this.applyAll(line, text, later.filter(({ rule }) => this.host.index.isCurrent(rule)), resume);
	}

	private fire(trigger: CompiledRule<Trigger>, line: LineInFlight, text: string, match: TextMatch): Delay | null {
		const { rule } = trigger;
		if (rule.action === "gag") {
			line.gagged = true;
		}
		else if (rule.action === "highlight") {
			highlightMatches(trigger, line);
		}
		else if (rule.action === "replace") {
			replaceMatches(trigger, line, this.variable);
		}
		else if (rule.action === "chat") {
			this.copyToChat(rule, line, capturesOf(text, match));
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

	private runBody(rule: Trigger, line: LineInFlight, text: string, match: TextMatch): void {
		if (rule.action === "script") {
			this.host.scripts.runTrigger(rule, line, match.captures);
		}
		else if (rule.action === "alert") {
			this.host.alert(rule.name, fillIn(rule.body, capturesOf(text, match), this.variable)?.trim() || text);
		}
		else {
			this.host.sends.run("trigger", rule, capturesOf(text, match), () => describeLine(line));
		}
	}

	/** Copies the line to Chat. If an unfinished line is offered again with more text, its chat message is updated. */
	private copyToChat(rule: Trigger, line: LineInFlight, captures: readonly string[]): void {
		const channel = fillIn(rule.body, captures, this.variable)?.trim() || t("status:defaultChannel");
		const report = { channel, from: null, text: line.text, ansi: line.content.ansi() };
		const posted = (line.deeds && this.postedByLine.get(line.deeds)) ?? new Map<Trigger, number>();
		const earlierId = posted.get(rule);
		if (earlierId !== undefined) {
			this.host.chat.revise(earlierId, report);
			return;
		}
		posted.set(rule, this.host.chat.post(report));
		if (line.deeds) {
			this.postedByLine.set(line.deeds, posted);
		}
	}
}
