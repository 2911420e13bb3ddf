import { GaugesScreen } from "./GaugesScreen";

export type GaugesRoutes = { Gauges: { sessionId: string } };

export const GAUGES_SCREENS = { Gauges: GaugesScreen };
