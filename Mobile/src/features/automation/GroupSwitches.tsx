import { groupKey, type Rule, switchGroup } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SwitchRow } from "@/components/SwitchRow";
import { useClient } from "@/hooks/UseClient";
import { SPACE } from "@/theme/Tokens";

/** One switch for each group among these rules. It is on while any of the group's rules is on, and it switches the group's rules of every kind. */
export function GroupSwitches({ rules }: { rules: readonly Rule[] }): ReactNode {
	const { library } = useClient();
	const groups = new Map<string, { name: string; isOn: boolean }>();
	for (const { group: name, enabled } of rules) {
		if (name !== undefined) {
			const known = groups.get(groupKey(name));
			groups.set(groupKey(name), { name: known?.name ?? name, isOn: enabled || known?.isOn === true });
		}
	}
	return (
		<View style={styles.groups}>
			{Array.from(groups, ([key, { name, isOn }]) => (
				<SwitchRow key={key} label={t("automation:group", { name })} value={isOn} onChange={enabled => switchGroup(library, name, enabled)} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	groups: { gap: SPACE.item }
});
