import { GaugeEditorScreen } from "./GaugeEditorScreen";
import { GaugesScreen } from "./GaugesScreen";

export type GaugesRoutes = {
	Gauges: { sessionId: string };
	GaugeEditor: { profileId: string; id?: string };
};

export const GAUGES_SCREENS = { Gauges: GaugesScreen, GaugeEditor: GaugeEditorScreen };
