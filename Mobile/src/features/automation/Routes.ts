import type { RuleKindName } from "./RuleKinds";

export type AutomationRoutes = {
	Automation: { screen: RuleKindName } | undefined;
	RuleEditor: { kind: RuleKindName; id?: string };
	VariableEditor: { profileId: string; name?: string };
};
