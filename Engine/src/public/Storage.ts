// The saved records, and the library that holds them.
export { groupKey, switched, switchGroup } from "../automation/RuleGroups";
export { findByName, installedExample, newExample } from "../plugins/Examples";
export { appliesTo, runsOn } from "../plugins/PluginScope";
export type { Collection } from "../storage/Collection";
export { DEFAULT_GAUGE_STYLE, DEFAULT_HIGHLIGHT, DEFAULT_SETTINGS, defaultGauges } from "../storage/Defaults";
export { deviceKey, leaveRestartNote, takeRestartNote } from "../storage/DevicePreferences";
export { draftKey } from "../storage/DraftKey";
export { newId } from "../storage/Ids";
export { Library } from "../storage/Library";
export { deleteProfile, duplicateProfile, saveProfile } from "../storage/Profiles";
export { countRows } from "../storage/Rows";
export type { SavedMap } from "../storage/SavedMap";
export { asStorageError, StorageError } from "../storage/StorageError";
export type { Unwritten } from "../storage/Unwritten";
export {
	type Alias, BODY_ACTIONS, type CommandButton, type GaugeBar, type LoginStep, type Plugin, type Profile, type Room, type Rule, type Settings,
	type Timer, type Trigger, TRIGGER_ACTIONS
} from "../types/Records";
