import { PluginDetailsScreen } from "./details/PluginDetailsScreen";
import { PluginEditorScreen } from "./editor/PluginEditorScreen";
import { ExamplesScreen } from "./list/ExamplesScreen";
import { PluginsScreen } from "./list/PluginsScreen";
import { PluginSettingsScreen } from "./settings/PluginSettingsScreen";

export type PluginRoutes = {
	Plugins: undefined;
	PluginExamples: undefined;
	PluginDetails: { pluginId: string };
	PluginSettings: { pluginId: string };

	/** A null id starts a new plugin. `line` puts the caret there, and `replay` opens Try it on the event of the plugin's last failure. */
	PluginEditor: { pluginId: string | null; line?: number; replay?: boolean };
};

export const PLUGIN_SCREENS = {
	Plugins: PluginsScreen,
	PluginExamples: ExamplesScreen,
	PluginDetails: PluginDetailsScreen,
	PluginSettings: PluginSettingsScreen,
	PluginEditor: PluginEditorScreen
};
