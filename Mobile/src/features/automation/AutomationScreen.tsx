import { t } from "@mud-client/locales";
import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { create } from "zustand";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { TopTabs } from "@/components/TopTabs";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { useSelectedSessionId } from "@/stores/SessionViews";
import type { RuleKindName } from "./RuleKinds";
import { RuleList } from "./RuleList";
import { useServerOptions } from "./UseServerOptions";
import { VariablesTab } from "./VariablesTab";

type TabName = RuleKindName | "variable";

const Tab = createMaterialTopTabNavigator<Record<TabName, undefined>>();
const RULE_TABS = ["trigger", "alias", "timer", "button"] as const;
const TABS = ([...RULE_TABS, "variable"] as const).map(name => ({ name, label: t(`automation:${name}.tab`) }));

/** The selected tab is stored outside the screen, so that it is the same after a visit to the game. */
const useShownTab = create<TabName>(() => "trigger");

/** The server whose variables are shown: the player's choice, or else the one being played. */
function useShownServer(): [string, (profileId: string) => void] {
	const [chosen, choose] = useState<string>();
	const servers = useServerOptions();
	const selectedId = useSelectedSessionId();
	const played = useLive(useClient().sessions).find(session => session.id === selectedId);
	return [servers.find(({ value }) => value === chosen)?.value ?? played?.profileId ?? servers[0]!.value, choose];
}

export function AutomationScreen(): ReactNode {
	const navigation = useNavigation();
	const tab = useShownTab();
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
				initialRouteName={tab}
				backBehavior="none"
				screenListeners={({ route }) => ({ focus: () => useShownTab.setState(route.name, true) })}
				screenOptions={{ lazy: true }}
				tabBar={({ navigation: tabs }) => <TopTabs tabs={TABS} shown={tab} onChange={name => tabs.navigate(name)} />}
			>
				{RULE_TABS.map(kind => <Tab.Screen key={kind} name={kind}>{() => <RuleList kind={kind} />}</Tab.Screen>)}
				<Tab.Screen name="variable">{() => <VariablesTab profileId={profileId} onChooseServer={chooseServer} onAdd={add} />}</Tab.Screen>
			</Tab.Navigator>
		</Screen>
	);
}
