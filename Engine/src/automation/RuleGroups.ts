import type { Collection } from "../storage/Collection";
import type { Library } from "../storage/Library";
import type { Rule } from "../types/Records";

type Rules = Pick<Collection<Rule>, "items" | "saveAll">;

/** Group names ignore letter case, because phone keyboards capitalise words automatically. */
export const groupKey = (name: string): string => name.toLowerCase();

/** Returns the rule switched on or off. Switching it on clears its last error. */
export function switched<Kind extends Rule>(rule: Kind, enabled: boolean): Kind {
	const { lastError: _lastError, ...rest } = rule;
	return (enabled ? { ...rest, enabled } : { ...rule, enabled }) as Kind;
}

/**
 * Switches a group's triggers, aliases, timers and buttons, and returns whether it has any. A rule that failed stays off.
 * With a profile, the rules of other servers are left alone.
 */
export function switchGroup(library: Library, name: string, enabled: boolean, profileId: string | null = null): boolean {
	const isMember = (rule: Rule): boolean => groupKey(rule.group ?? "") === groupKey(name) && (profileId === null || (rule.profileId ?? profileId) === profileId);
	let hasMembers = false;
	for (const rules of [library.triggers, library.aliases, library.timers, library.buttons] as Rules[]) {
		const members = rules.items.get().filter(isMember);
		hasMembers ||= members.length > 0;
		rules.saveAll(members.filter(rule => rule.enabled !== enabled && rule.lastError === undefined).map(rule => switched(rule, enabled)));
	}
	return hasMembers;
}
