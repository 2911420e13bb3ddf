import type { z } from "zod";
import { t } from "@mud-client/locales";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { nextTurn } from "../clock/NextTurn";
import type { Collection } from "../storage/Collection";
import type { Library } from "../storage/Library";
import type { Clock } from "../types/Platform";
import type { Rule } from "../types/Records";
import { ruleFault } from "../validation/RuleFault";
import { aliasSchema, buttonSchema, timerSchema, triggerSchema } from "../validation/RuleSchemas";

const SLICE = milliseconds(5);

/** Resolves to how many rules it switched off. */
async function review<Kind extends Rule>(rules: Collection<Kind>, schema: z.ZodType, clock: Clock): Promise<number> {
	const refused: Kind[] = [];
	let sliceStart = clock.now();
	for (const rule of rules.items.get()) {
		if (rule.enabled && ruleFault(schema, rule) !== null) {
			refused.push(rule);
		}
		if (clock.now() - sliceStart >= SLICE) {
			await nextTurn(clock);
			sliceStart = clock.now();
		}
	}

	// The player may have mended or deleted a rule in the meantime.
	const unchanged = refused.filter(rule => rules.get(rule.id) === rule);
	rules.saveAll(unchanged.map(rule => ({ ...rule, enabled: false })));
	return unchanged.length;
}

/** Switches off the stored rules that an older version accepted and this one refuses, and tells the player. */
export async function reviewRules(library: Library, clock: Clock): Promise<void> {
	const count = await review(library.triggers, triggerSchema, clock)
		+ await review(library.aliases, aliasSchema, clock)
		+ await review(library.timers, timerSchema, clock)
		+ await review(library.buttons, buttonSchema, clock);
	if (count > 0) {
		library.notices.add(t("storage:rulesOff", { count }));
	}
}
