import { MapScreen } from "./MapScreen";

export const MAP_SCREENS = { Map: MapScreen };
