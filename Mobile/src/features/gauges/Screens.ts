import { GaugeEditorScreen } from "./GaugeEditorScreen";
import { GaugesScreen } from "./GaugesScreen";

export const GAUGES_SCREENS = { Gauges: GaugesScreen, GaugeEditor: GaugeEditorScreen };
