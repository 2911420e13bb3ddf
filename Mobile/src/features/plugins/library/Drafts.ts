import { draftKey, type Library } from "@mud-client/engine/storage";
import { z } from "zod";

const draftSchema = z.object({ name: z.string(), source: z.string() });

/** What the editor holds. */
export type Draft = z.infer<typeof draftSchema>;

/** Null stands for the plugin that has not been saved yet. */
type Owner = string | null;

const feedKey = (owner: Owner): string => `pluginFeed:${owner ?? "new"}`;

export function readDraft(library: Library, owner: Owner): Draft | null {
	return draftSchema.safeParse(library.preferences.get(draftKey(owner))).data ?? null;
}

export function savedText(library: Library, owner: Owner): Draft {
	const plugin = owner === null ? undefined : library.plugins.get(owner);
	return { name: plugin?.name ?? "", source: plugin?.source ?? "" };
}

export function dropDraft(library: Library, owner: Owner): void {
	library.preferences.delete(draftKey(owner));
}

/** Stores a draft, unless it says the same as the saved plugin. */
export function keepDraft(library: Library, owner: Owner, draft: Draft): void {
	const saved = savedText(library, owner);
	if (draft.name === saved.name && draft.source === saved.source) {
		dropDraft(library, owner);
	}
	else {
		library.preferences.set(draftKey(owner), draft);
	}
}

/** The feed that the plugin was last tried with. */
export function readFeed(library: Library, owner: Owner): string | null {
	const feed = library.preferences.get(feedKey(owner));
	return typeof feed === "string" ? feed : null;
}

export function keepFeed(library: Library, owner: Owner, feed: string): void {
	library.preferences.set(feedKey(owner), feed);
}

export function forgetEditing(library: Library, owner: Owner): void {
	dropDraft(library, owner);
	library.preferences.delete(feedKey(owner));
}

/** Clears the draft after it has been saved as the plugin with this id, and moves its feed to that plugin. */
export function settleDraft(library: Library, owner: Owner, pluginId: string): void {
	const feed = readFeed(library, owner);
	forgetEditing(library, owner);
	if (feed !== null) {
		keepFeed(library, pluginId, feed);
	}
}
