import { MapScreen } from "./MapScreen";

export type MapRoutes = { Map: { sessionId: string } };

export const MAP_SCREENS = { Map: MapScreen };
