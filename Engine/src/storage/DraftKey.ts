/** The preference that holds the editor's unsaved text for a plugin. Null stands for the plugin that has not been saved yet. */
export const draftKey = (pluginId: string | null): string => `pluginDraft:${pluginId ?? "new"}`;
