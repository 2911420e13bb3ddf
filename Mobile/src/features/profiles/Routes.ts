import { ServersScreen } from "./ServersScreen";

export type ProfileRoutes = {
	Servers: undefined;
};

export const PROFILE_SCREENS = { Servers: ServersScreen };
