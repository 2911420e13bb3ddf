import type { Plugin } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { type RouteProp, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import type { PluginRoutes } from "../Routes";
import { ConsoleSection } from "./ConsoleSection";
import { FailureSections } from "./FailureSections";
import { LimitsSection } from "./LimitsSection";

function stateOf({ enabled, lastError }: Plugin): string {
	if (lastError) {
		return t("plugins:details.failed");
	}
	return enabled ? t("plugins:details.on") : t("plugins:details.off");
}

/** A plugin's last error, its console and its share of the limits. */
export function PluginDetailsScreen({ route: { params: { pluginId } } }: { route: RouteProp<PluginRoutes, "PluginDetails"> }): ReactNode {
	const { library, plugins } = useClient();
	const navigation = useNavigation();
	const plugin = useLive(library.plugins.items).find(({ id }) => id === pluginId);
	const leave = (): void => navigation.goBack();

	// The editor replaces this screen, so that its Save returns to the list.
	function edit(start: Omit<PluginRoutes["PluginEditor"], "pluginId">): void {
		leave();
		navigation.navigate("Plugins");
		navigation.navigate("PluginEditor", { pluginId, ...start });
	}

	if (!plugin) {
		return <Screen title={t("plugins:title")} onBack={leave}><EmptyState icon="plugins" title={t("plugins:details.deleted")} /></Screen>;
	}
	const setEnabled = (enabled: boolean): void => plugins.save({ ...plugin, enabled });
	return (
		<Screen scroll title={plugin.name} subtitle={stateOf(plugin)} onBack={leave} actions={<Button kind="secondary" label={t("app:edit")} onPress={() => edit({})} />}>
			{plugin.lastError
				? (
						<FailureSections
							failure={plugin.lastError}
							source={plugin.source}
							onJump={line => edit({ line })}
							onReplay={() => edit({ replay: true })}
							onEnable={() => setEnabled(true)}
						/>
					)
				: <SwitchRow label={t("plugins:enable", { name: plugin.name })} value={plugin.enabled} onChange={setEnabled} />}
			<ConsoleSection pluginId={pluginId} />
			<LimitsSection pluginId={pluginId} />
		</Screen>
	);
}
