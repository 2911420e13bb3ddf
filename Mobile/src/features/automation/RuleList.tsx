import { switched } from "@mud-client/engine/storage";
import { ruleFault } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ReorderList } from "@/components/list/ReorderList";
import { useListSearch } from "@/components/list/UseListSearch";
import { Switch } from "@/components/Switch";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { showToast } from "@/stores/Toasts";
import { GroupSwitches } from "./GroupSwitches";
import { RULE_KINDS, type RuleByKind, type RuleKindName } from "./RuleKinds";
import { useServerOptions } from "./UseServerOptions";

export function RuleList<Kind extends RuleKindName>({ kind }: { kind: Kind }): ReactNode {
	const navigation = useNavigation();
	const servers = useServerOptions();
	const { collection: collectionOf, schema, nameOf, summarise } = RULE_KINDS[kind];
	const collection = collectionOf(useClient().library);
	const rules = useLive(collection.items);
	const [found, searchField] = useListSearch(rules, rule => [nameOf(rule), ...summarise(rule), rule.body, rule.group].join("\n"));
	const words: RuleKindName = kind;

	if (rules.length === 0) {
		return (
			<EmptyState icon={kind} title={t(`automation:${words}.empty`)} message={t(`automation:${words}.about`)}>
				<Button kind="secondary" label={t(`automation:${words}.new`)} onPress={() => navigation.navigate("RuleEditor", { kind })} />
			</EmptyState>
		);
	}

	function renderRule(rule: RuleByKind[Kind], handle: ReactNode): ReactElement {
		const server = servers.find(({ value }) => value === rule.profileId);
		const fault = rule.enabled ? null : ruleFault(schema, rule);
		const setEnabled = (enabled: boolean): void => fault === null ? collection.save(switched(rule, enabled)) : showToast({ message: fault });
		return (
			<Card
				title={nameOf(rule)}
				caption={[
					fault ?? (rule.lastError === undefined ? "" : t("automation:failedBecause", { reason: rule.lastError })),
					...summarise(rule),
					rule.group === undefined ? "" : t("automation:inGroup", { name: rule.group }),
					server ? t("automation:onlyOn", { name: server.label }) : ""
				]}
				leading={handle}
				onPress={() => navigation.navigate("RuleEditor", { kind, id: rule.id })}
				trailing={<Switch label={t("automation:enable", { name: nameOf(rule) })} value={rule.enabled} onChange={setEnabled} />}
			/>
		);
	}

	const header = found.some(rule => rule.group !== undefined) && <GroupSwitches rules={found} />;
	return (
		<>
			{searchField}
			{found.length === 0
				? <EmptyState icon="search" title={t("automation:noneFound")} />
				: <ReorderList items={found} header={header} nameOf={nameOf} onReorder={ids => collection.reorder(ids)} renderItem={renderRule} />}
		</>
	);
}
