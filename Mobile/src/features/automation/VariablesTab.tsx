import type { SavedMap } from "@mud-client/engine/storage";
import { Live } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Choice } from "@/components/Choice";
import { EmptyState } from "@/components/EmptyState";
import { CardList } from "@/components/list/CardList";
import { useListSearch } from "@/components/list/UseListSearch";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { SavedVariables } from "./SavedVariables";
import { useServerOptions } from "./UseServerOptions";
import { type VariableRow, variableRows } from "./VariableRows";

interface Props {
	profileId: string;
	onChooseServer: (profileId: string) => void;
	onAdd: () => void;
}

const PREVIEW_LENGTH = 200;

/** Watches the values only while the tab is focused, because it stays mounted during play. */
function useVariableRows(profileId: string, saved: SavedMap<Json>): VariableRow[] {
	const everySession = useLive(useClient().sessions);
	const sessions = useMemo(() => everySession.filter(session => session.profileId === profileId), [everySession, profileId]);
	const rows = useMemo(() => new Live(() => variableRows(saved, sessions)), [saved, sessions]);
	useFocusEffect(useCallback(() => {
		const refresh = (): void => rows.invalidate();
		const subscriptions = [saved.changes.on(refresh), ...sessions.map(session => session.liveVariables.watch(refresh))];
		refresh();
		return () => subscriptions.forEach(cancel => cancel());
	}, [rows, saved, sessions]));
	return useLive(rows);
}

function VariableList({ profileId, saved, onAdd }: Omit<Props, "onChooseServer"> & { saved: SavedMap<Json> }): ReactNode {
	const navigation = useNavigation();
	const rows = useVariableRows(profileId, saved);
	const [found, searchField] = useListSearch(rows, row => "heading" in row ? "" : row.name);

	function renderRow(row: VariableRow): ReactElement {
		if ("heading" in row) {
			return <AppText role="heading" aria-level={2} variant="heading">{row.heading}</AppText>;
		}
		const edit = (): void => navigation.navigate("VariableEditor", { profileId, name: row.name });
		const text = typeof row.value === "string" && row.value !== "" ? row.value : JSON.stringify(row.value);
		return <Card icon={row.saved ? "variable" : "connect"} title={row.name} caption={text.slice(0, PREVIEW_LENGTH)} onPress={row.saved ? edit : undefined} />;
	}

	if (rows.length === 0) {
		return (
			<EmptyState icon="variable" title={t("automation:variable.empty")} message={t("automation:variable.about")}>
				<Button kind="secondary" label={t("automation:variable.new")} onPress={onAdd} />
			</EmptyState>
		);
	}
	return (
		<>
			{searchField}
			{found.length === 0 ? <EmptyState icon="search" title={t("automation:noneFound")} /> : <CardList items={found} keyOf={row => row.key} renderItem={renderRow} />}
		</>
	);
}

export function VariablesTab({ profileId, onChooseServer, onAdd }: Props): ReactNode {
	const servers = useServerOptions();
	return (
		<>
			<View style={styles.servers}>
				<Choice oneRow label={t("automation:variable.server")} options={servers} value={profileId} onChange={onChooseServer} />
			</View>
			<SavedVariables profileId={profileId}>{saved => <VariableList profileId={profileId} saved={saved} onAdd={onAdd} />}</SavedVariables>
		</>
	);
}

const styles = StyleSheet.create({
	servers: { ...COLUMN, paddingHorizontal: SPACE.page, paddingTop: SPACE.card, paddingBottom: SPACE.tight }
});
