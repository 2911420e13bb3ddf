import type { AutomationRoutes } from "@/features/automation/Routes";
import type { ChatRoutes } from "@/features/chat/Routes";
import type { GaugesRoutes } from "@/features/gauges/Routes";
import type { MapRoutes } from "@/features/map/Routes";
import type { PluginRoutes } from "@/features/plugins/Routes";
import type { ProfileRoutes } from "@/features/profiles/Routes";

export type AppRoutes = ProfileRoutes & AutomationRoutes & PluginRoutes & GaugesRoutes & ChatRoutes & MapRoutes & {
	Session: undefined;
	Settings: undefined;
};

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the app's routes from this namespace.
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends AppRoutes {}
	}
}
