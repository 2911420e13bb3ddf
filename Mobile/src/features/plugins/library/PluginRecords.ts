import { findByName, type Library, newId, type Plugin } from "@mud-client/engine/storage";
import { nameField } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { readHeader } from "@mud-client/scripting/plugin/PluginSource";
import { z } from "zod";
import type { Draft } from "./Drafts";

/** A name has to fit on one line of an exported file's header. */
export function tidyName(name: string): string {
	return name.replace(/\s+/g, " ").trim();
}

/** Names are unique, because an import finds the plugin that it replaces by name. */
export function pluginNameField(library: Library, ownId: string | null): z.ZodType<string, string> {
	const others = library.plugins.items.get().filter(plugin => plugin.id !== ownId);
	return z.string().transform(tidyName).pipe(nameField).refine(name => !findByName(others, name), t("editor:nameTaken"));
}

/**
 * Builds the record to save for a draft. A new plugin goes last in the list and starts switched off.
 * An error is only kept if the source is unchanged.
 */
export function pluginFrom(library: Library, { name, source }: Draft, existing?: Plugin): Plugin {
	return {
		...existing,
		id: existing?.id ?? newId(),
		name,
		version: readHeader(source).version ?? "",
		source,
		enabled: existing?.enabled ?? false,
		priority: existing?.priority ?? library.plugins.nextPriority(),
		lastError: existing?.source === source ? existing.lastError : null
	};
}
