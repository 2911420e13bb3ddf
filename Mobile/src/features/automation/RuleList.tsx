import { ruleFault } from "@mud-client/engine/validation/RuleFault";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ReorderList } from "@/components/list/ReorderList";
import { Switch } from "@/components/Switch";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { showToast } from "@/stores/Toasts";
import { RULE_KINDS, type RuleKindName } from "./RuleKinds";
import { useServerOptions } from "./UseServerOptions";

export function RuleList<Kind extends RuleKindName>({ kind }: { kind: Kind }): ReactNode {
	const navigation = useNavigation();
	const servers = useServerOptions();
	const { collection: collectionOf, schema, nameOf, summarise } = RULE_KINDS[kind];
	const collection = collectionOf(useClient().library);
	const rules = useLive(collection.items);
	const words: RuleKindName = kind;

	if (rules.length === 0) {
		return (
			<EmptyState icon={kind} title={t(`automation:${words}.empty`)} message={t(`automation:${words}.about`)}>
				<Button kind="secondary" label={t(`automation:${words}.new`)} onPress={() => navigation.navigate("RuleEditor", { kind })} />
			</EmptyState>
		);
	}
	return (
		<ReorderList
			items={rules}
			nameOf={nameOf}
			onReorder={ids => collection.reorder(ids)}
			renderItem={(rule, handle) => {
				const server = servers.find(({ value }) => value === rule.profileId);
				const fault = rule.enabled ? null : ruleFault(schema, rule);
				const setEnabled = (enabled: boolean): void => fault === null ? collection.save({ ...rule, enabled }) : showToast({ message: fault });
				return (
					<Card
						title={nameOf(rule)}
						caption={[fault ?? "", ...summarise(rule), server ? t("automation:onlyOn", { name: server.label }) : ""]}
						leading={handle}
						onPress={() => navigation.navigate("RuleEditor", { kind, id: rule.id })}
						trailing={<Switch label={t("automation:enable", { name: nameOf(rule) })} value={rule.enabled} onChange={setEnabled} />}
					/>
				);
			}}
		/>
	);
}
