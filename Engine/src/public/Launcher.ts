// What the launcher and its page agree on.
export {
	BRIDGE_WINDOW_BYTES, type BridgeNotice, type CopyName, LAUNCHER_PATHS, LAUNCHER_PREFIX, type LauncherStatus, type SavedCopy, SECRET_PARAMETER
} from "../launcher/LauncherApi";
