// The client, its sessions, and what they show and take.
export type { Alert } from "../alerts/SessionAlerts";
export { splitCommands, splitLines } from "../automation/Templates";
export { Client } from "../client/Client";
export { enabledPlugin, NO_SECRETS, unsavedClient } from "../client/Unsaved";
export { straighten, straightenLua } from "../commands/PhonePunctuation";
export type { Security, SecurityQuestion } from "../connection/Security";
export { type GaugeReading, readGauge } from "../gauges/GaugeReading";
export { needsName } from "../login/LoginScript";
export { PRACTICE_PROFILE } from "../practice/PracticeProfile";
export { reportText } from "../session/ReportText";
export { sentText } from "../session/SentText";
export type { Session } from "../session/Session";
export { unsavedProfile } from "../storage/UnsavedProfile";
export type { ChatMessage, Line, PlacedWidget, SessionEvent, SessionState } from "../types/Session";
