import type { Plugin } from "../types/Records";

/** Gives a duplicated server the original's plugin settings, and enables the plugin there if it was chosen for the original. */
export function withServerCopied(plugin: Plugin, fromId: string, toId: string): Plugin {
	const { profileIds, settings } = plugin;
	const values = settings?.[fromId];
	return {
		...plugin,
		profileIds: profileIds?.includes(fromId) ? [...profileIds, toId] : profileIds,
		settings: values ? { ...settings, [toId]: values } : settings
	};
}

/** Removes a deleted server from a plugin. If it was the plugin's only server, the plugin then runs on none, and not on all. */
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
