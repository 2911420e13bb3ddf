import type { z } from "zod";
import type { Library } from "../storage/Library";
import type { Table } from "../storage/Tables";
import type { Plugin, Profile } from "../types/Records";
import { settingsSchema } from "../validation/SettingsSchema";
import { NO_CREDENTIALS, serverOf, type ExportedData, type ExportRow } from "./ExportFormat";

/** The fields that decide where a password goes, and what is sent with it. */
const DESTINATION = ["host", "port", "tls", "loginSteps"] as const satisfies (keyof Profile)[];

const SETTING_CHECKS = new Map(Object.entries<z.ZodType>(settingsSchema.shape));

export function recordsIn<Item>({ rows }: Pick<ExportedData, "rows">, table: Table): Item[] {
	return rows.filter(row => row.table === table).map(row => row.value as Item);
}

export function hasSameDestination(a: Profile, b: Profile): boolean {
	return DESTINATION.every(field => JSON.stringify(a[field] ?? []) === JSON.stringify(b[field] ?? []));
}

/** An imported profile keeps this device's password and trusted certificate only if its address and login steps are unchanged. */
export function withOwnCredentials(library: Library, profile: Profile): Profile {
	const own = library.profiles.get(profile.id);
	const source = own && hasSameDestination(own, profile) ? own : NO_CREDENTIALS;
	return { ...profile, ...Object.fromEntries(Object.keys(NO_CREDENTIALS).map(field => [field, source[field as keyof typeof NO_CREDENTIALS]])) };
}

/** The ids of the servers in the file. Each replaces the same server on this device, with everything that it owns. */
export function serversIn({ rows }: ExportedData): Set<string> {
	const ids = new Set<string | null>();
	rows.forEach(row => ids.add(serverOf(row)));
	ids.delete(null);
	return ids as Set<string>;
}

/** Each plugin on this device that has the id or the name of one in the file, with the one that takes its place. */
export function replacedPlugins(library: Library, data: ExportedData): { readonly own: Plugin; readonly incoming: Plugin }[] {
	const plugins = recordsIn<Plugin>(data, "plugins");
	return library.plugins.items.get().flatMap(own => {
		const incoming = plugins.find(({ id }) => id === own.id) ?? plugins.find(({ name }) => name.toLowerCase() === own.name.toLowerCase());
		return incoming ? [{ own, incoming }] : [];
	});
}

/** Carries over a replaced plugin's settings for the servers that are not in the file. */
export function withOwnSettings(plugin: Plugin, replaced: ReturnType<typeof replacedPlugins>, servers: ReadonlySet<string>): Plugin {
	const own = Object.entries(replaced.find(({ incoming }) => incoming === plugin)?.own.settings ?? {}).filter(([profileId]) => !servers.has(profileId));
	return own.length === 0 ? plugin : { ...plugin, settings: { ...Object.fromEntries(own), ...plugin.settings } };
}

/** A value that the Settings screen would refuse is not imported. */
export function isRefusedSetting({ table, key, value }: ExportRow): boolean {
	return table === "settings" && SETTING_CHECKS.get(key)?.safeParse(value).success === false;
}
