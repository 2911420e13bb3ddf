import { t } from "@mud-client/locales";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ReorderList } from "@/components/list/ReorderList";
import { Screen } from "@/components/Screen";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { readDraft } from "../library/Drafts";
import { importPlugin } from "../library/PluginActions";
import { ButtonRow } from "../parts/ButtonRow";
import { PluginCard } from "./PluginCard";

export function PluginsScreen(): ReactNode {
	const client = useClient();
	const { library } = client;
	const navigation = useNavigation();
	const plugins = useLive(library.plugins.items);

	// Drafts change only in the editor, so they are read again on each return from it.
	const focused = useIsFocused();
	const newDraft = focused ? readDraft(library, null) : null;

	const create = (): void => navigation.navigate("PluginEditor", { pluginId: null });
	const sources = (
		<ButtonRow
			buttons={[
				{ icon: "examples", label: t("plugins:examples.title"), onPress: () => navigation.navigate("PluginExamples") },
				{ icon: "import", label: t("plugins:import"), onPress: () => void importPlugin(client) }
			]}
		/>
	);
	return (
		<Screen
			title={t("plugins:title")}
			subtitle={plugins.length > 0 ? t("plugins:subtitle", { on: plugins.filter(plugin => plugin.enabled).length, all: plugins.length }) : t("plugins:tagline")}
			actions={<Button icon="add" label={t("plugins:new")} onPress={create} />}
			banner={newDraft && (
				<Banner
					icon="edit"
					message={t("plugins:newDraft", { name: newDraft.name.trim() || t("plugins:untitled") })}
					action={{ label: t("plugins:continue"), onPress: create }}
				/>
			)}
		>
			{plugins.length === 0
				? <EmptyState icon="plugins" title={t("plugins:empty.title")} message={t("plugins:empty.message")}>{sources}</EmptyState>
				: (
						<ReorderList
							items={plugins}
							header={sources}
							nameOf={plugin => plugin.name}
							onReorder={ids => library.plugins.reorder(ids)}
							renderItem={(plugin, handle) => <PluginCard plugin={plugin} handle={handle} hasDraft={readDraft(library, plugin.id) !== null} />}
						/>
					)}
		</Screen>
	);
}
