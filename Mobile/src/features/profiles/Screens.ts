import { ProfileEditorScreen } from "./ProfileEditorScreen";
import { ServersScreen } from "./ServersScreen";

export const PROFILE_SCREENS = { Servers: ServersScreen, ProfileEditor: ProfileEditorScreen };
