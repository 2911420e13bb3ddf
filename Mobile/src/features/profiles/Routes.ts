import { ProfileEditorScreen } from "./ProfileEditorScreen";
import { ServersScreen } from "./ServersScreen";

export type ProfileRoutes = {
	Servers: undefined;
	ProfileEditor: { profileId?: string };
};

export const PROFILE_SCREENS = { Servers: ServersScreen, ProfileEditor: ProfileEditorScreen };
