import { t } from "@mud-client/locales";
import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { useSelectedSessionId } from "@/stores/SessionViews";
import { themedStyles } from "@/theme/Theme";
import { COLUMN } from "@/theme/Tokens";
import type { RuleKindName } from "./RuleKinds";
import { RuleList } from "./RuleList";
import { useServerOptions } from "./UseServerOptions";
import { VariablesTab } from "./VariablesTab";

type TabName = RuleKindName | "variable";

const Tab = createMaterialTopTabNavigator<Record<TabName, undefined>>();
const RULE_TABS = ["trigger", "alias", "timer"] as const;

/** Four labels share the width of a small phone. */
const MAX_LABEL_SCALE = 1.2;

function tabLabel({ focused, children }: { focused: boolean; children: string }): ReactNode {
	return <AppText variant="label" colour={focused ? "accent" : "muted"} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>{children}</AppText>;
}

/** The server whose variables are shown: the player's choice, or else the one being played. */
function useShownServer(): [string, (profileId: string) => void] {
	const [chosen, choose] = useState<string>();
	const servers = useServerOptions();
	const selectedId = useSelectedSessionId();
	const played = useLive(useClient().sessions).find(session => session.id === selectedId);
	return [servers.find(({ value }) => value === chosen)?.value ?? played?.profileId ?? servers[0]!.value, choose];
}

export function AutomationScreen(): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const [tab, setTab] = useState<TabName>("trigger");
	const [profileId, chooseServer] = useShownServer();

	function add(): void {
		if (tab === "variable") {
			navigation.navigate("VariableEditor", { profileId });
		}
		else {
			navigation.navigate("RuleEditor", { kind: tab });
		}
	}

	return (
		<Screen title={t("automation:title")} subtitle={t(`automation:${tab}.subtitle`)} actions={<Button icon="add" label={t("app:add")} onPress={add} />}>
			<Tab.Navigator
				backBehavior="none"
				screenListeners={({ route }) => ({ focus: () => setTab(route.name) })}
				screenOptions={({ route }) => ({
					title: t(`automation:${route.name}.tab`),
					tabBarAccessibilityLabel: t(`automation:${route.name}.tab`),
					lazy: true,
					tabBarStyle: styles.bar,
					tabBarItemStyle: styles.item,
					tabBarLabel: tabLabel,
					tabBarIndicatorStyle: styles.indicator,
					sceneStyle: styles.scene
				})}
			>
				{RULE_TABS.map(kind => <Tab.Screen key={kind} name={kind}>{() => <RuleList kind={kind} />}</Tab.Screen>)}
				<Tab.Screen name="variable">{() => <VariablesTab profileId={profileId} onChooseServer={chooseServer} onAdd={add} />}</Tab.Screen>
			</Tab.Navigator>
		</Screen>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { ...COLUMN, backgroundColor: colours.page, borderBottomWidth: 1, borderBottomColor: colours.line, elevation: 0, shadowOpacity: 0, boxShadow: "none" },
	item: { paddingHorizontal: 0 },
	indicator: { backgroundColor: colours.accent },
	scene: { backgroundColor: colours.page }
}));
