import { AutomationScreen } from "./AutomationScreen";

export type AutomationRoutes = { Automation: undefined };

export const AUTOMATION_SCREENS = { Automation: AutomationScreen };
