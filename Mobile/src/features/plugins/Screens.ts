import { PluginDetailsScreen } from "./details/PluginDetailsScreen";
import { PluginEditorScreen } from "./editor/PluginEditorScreen";
import { ExamplesScreen } from "./list/ExamplesScreen";
import { PluginsScreen } from "./list/PluginsScreen";
import { PluginSettingsScreen } from "./settings/PluginSettingsScreen";

export const PLUGIN_SCREENS = {
	Plugins: PluginsScreen,
	PluginExamples: ExamplesScreen,
	PluginDetails: PluginDetailsScreen,
	PluginSettings: PluginSettingsScreen,
	PluginEditor: PluginEditorScreen
};
