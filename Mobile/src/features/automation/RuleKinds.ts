import { type Alias, type Collection, type CommandButton, DEFAULT_HIGHLIGHT, type Library, type Timer, type Trigger } from "@mud-client/engine/storage";
import { aliasSchema, buttonSchema, timerSchema, triggerSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import type { z } from "zod";

export interface RuleByKind {
	trigger: Trigger;
	alias: Alias;
	timer: Timer;
	button: CommandButton;
}

export type RuleKindName = keyof RuleByKind;

/** The values of the one form that edits every kind of rule. */
export type RuleForm = Partial<z.input<typeof triggerSchema> & Omit<z.input<typeof timerSchema>, "action"> & z.input<typeof buttonSchema>>;

export type RuleFields<Item> = Omit<Item, "id" | "priority" | "lastError">;

interface RuleKind<Item extends RuleByKind[RuleKindName]> {
	readonly schema: z.ZodType<RuleFields<Item>, RuleForm>;
	readonly blank: RuleForm;
	collection(library: Library): Collection<Item>;
	toForm(fields: RuleFields<Item>): RuleForm;
	nameOf(rule: Item): string;
	summarise(rule: Item): string[];
}

const BLANK_RULE = { body: "", group: "", profileId: null, enabled: true } as const;
const BLANK = { ...BLANK_RULE, action: "send" } as const;

/** Keeps a caption short whatever the size of the body. */
const preview = (body: string): string => body.slice(0, 200).replace(/\s+/g, " ").trim();

function describeAction({ action = "send", body }: Trigger | Alias | Timer): string {
	const label = t(`automation:actions.${action}`);
	return action === "gag" || action === "highlight" || preview(body) === "" ? label : t("automation:actionSummary", { action: label, body: preview(body) });
}

/** A caption only names the action for a script, because commands are recognisable without it. */
const describeBody = (rule: Alias | Timer): string => rule.action === "script" ? describeAction(rule) : preview(rule.body);

export const RULE_KINDS: { readonly [Kind in RuleKindName]: RuleKind<RuleByKind[Kind]> } = {
	trigger: {
		schema: triggerSchema,
		blank: { ...BLANK, name: "", pattern: "", isRegex: false, colour: DEFAULT_HIGHLIGHT },
		collection: library => library.triggers,
		toForm: trigger => ({ ...trigger, name: trigger.name === trigger.pattern ? "" : trigger.name, colour: trigger.colour ?? DEFAULT_HIGHLIGHT }),
		nameOf: trigger => trigger.name,
		summarise: trigger => [trigger.name === trigger.pattern ? "" : trigger.pattern, describeAction(trigger)]
	},
	alias: {
		schema: aliasSchema,
		blank: { ...BLANK, pattern: "", isRegex: false },
		collection: library => library.aliases,
		toForm: alias => ({ action: "send", ...alias }),
		nameOf: alias => alias.pattern,
		summarise: alias => [describeBody(alias)]
	},
	timer: {
		schema: timerSchema,
		blank: { ...BLANK, name: "", intervalSec: "60", repeat: true },
		collection: library => library.timers,
		toForm: timer => ({ action: "send", ...timer, name: timer.name === timer.body ? "" : timer.name, intervalSec: String(timer.intervalSec) }),
		nameOf: timer => preview(timer.name),
		summarise: timer => [
			timer.name === timer.body ? "" : describeBody(timer),
			t(timer.repeat ? "automation:timer.every" : "automation:timer.once", { seconds: timer.intervalSec })
		]
	},
	button: {
		schema: buttonSchema,
		blank: { ...BLANK_RULE, label: "", holdBody: "", key: "" },
		collection: library => library.buttons,
		toForm: button => ({ ...button, holdBody: button.holdBody ?? "", key: button.key ?? "" }),
		nameOf: button => button.label,
		summarise: ({ body, holdBody, key }) => [
			preview(body),
			holdBody === undefined ? "" : t("automation:button.holdSummary", { body: preview(holdBody) }),
			key === undefined ? "" : t("automation:button.keySummary", { key })
		]
	}
};
