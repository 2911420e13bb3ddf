import { AutomationScreen } from "./AutomationScreen";
import { RuleEditorScreen } from "./RuleEditorScreen";
import { VariableEditorScreen } from "./VariableEditorScreen";

export const AUTOMATION_SCREENS = { Automation: AutomationScreen, RuleEditor: RuleEditorScreen, VariableEditor: VariableEditorScreen };
