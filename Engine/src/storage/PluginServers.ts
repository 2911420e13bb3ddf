import type { Plugin } from "../types/Records";

/** A duplicate of a server gets the original's settings, and runs the plugins that were chosen for it. */
export function withServerCopied(plugin: Plugin, fromId: string, toId: string): Plugin {
	const { profileIds, settings } = plugin;
	const values = settings?.[fromId];
	return {
		...plugin,
		profileIds: profileIds?.includes(fromId) ? [...profileIds, toId] : profileIds,
		settings: values ? { ...settings, [toId]: values } : settings
	};
}

/** A plugin that ran on that server alone then runs on none, and not on all. */
export function withoutServer(plugin: Plugin, profileId: string): Plugin {
	const { profileIds, settings } = plugin;
	return {
		...plugin,
		profileIds: profileIds?.filter(id => id !== profileId),
		settings: settings && Object.fromEntries(Object.entries(settings).filter(([id]) => id !== profileId))
	};
}

export function mentionsServer({ profileIds, settings }: Plugin, profileId: string): boolean {
	return profileIds?.includes(profileId) === true || settings?.[profileId] !== undefined;
}
