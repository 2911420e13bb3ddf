import { PluginsScreen } from "./list/PluginsScreen";

export type PluginRoutes = {
	Plugins: undefined;
};

export const PLUGIN_SCREENS = { Plugins: PluginsScreen };
