export type PluginRoutes = {
	Plugins: undefined;
	PluginExamples: undefined;
	PluginDetails: { pluginId: string };
	PluginSettings: { pluginId: string };

	/** A null id starts a new plugin. `line` puts the caret there, and `replay` opens Try it on the event of the plugin's last failure. */
	PluginEditor: { pluginId: string | null; line?: number; replay?: boolean };
};
