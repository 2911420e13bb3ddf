import { AutomationScreen } from "./AutomationScreen";
import { RuleEditorScreen } from "./RuleEditorScreen";
import type { RuleKindName } from "./RuleKinds";
import { VariableEditorScreen } from "./VariableEditorScreen";

export type AutomationRoutes = {
	Automation: { screen: RuleKindName } | undefined;
	RuleEditor: { kind: RuleKindName; id?: string };
	VariableEditor: { profileId: string; name?: string };
};

export const AUTOMATION_SCREENS = { Automation: AutomationScreen, RuleEditor: RuleEditorScreen, VariableEditor: VariableEditorScreen };
