import { appliesTo, type Plugin } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { readHeader } from "@mud-client/scripting/plugin/PluginSource";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Switch } from "@/components/Switch";
import { Touchable } from "@/components/Touchable";
import { useServerOptions } from "@/features/automation/UseServerOptions";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { showMenu } from "@/stores/Prompts";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { deletePlugin, exportPlugin } from "../library/PluginActions";
import { briefly } from "../parts/FailureText";

export function PluginCard({ plugin, handle, hasDraft }: { plugin: Plugin; handle: ReactNode; hasDraft: boolean }): ReactNode {
	const styles = useStyles();
	const client = useClient();
	const navigation = useNavigation();
	const isBusy = useLive(client.plugins.busy).has(plugin.id);
	const { wide } = useWindowShape();
	const { id: pluginId, name, version, source, lastError } = plugin;
	const { description } = useMemo(() => readHeader(source), [source]);
	const hasSettings = useMemo(() => readSettings(source).settings.length > 0, [source]);
	const names = useServerOptions().filter(server => appliesTo(plugin, server.value)).map(server => server.label).join(", ");
	const scope = names === "" ? t("plugins:settings.nowhere") : t("plugins:settings.only", { names });

	const edit = (): void => navigation.navigate("PluginEditor", { pluginId });
	const inspect = (): void => navigation.navigate("PluginDetails", { pluginId });
	const configure = (): void => navigation.navigate("PluginSettings", { pluginId });
	const openMenu = (): void => showMenu({
		title: name,
		actions: [
			{ icon: "edit", label: t("app:edit"), onPress: edit },
			{ icon: "tune", label: t("plugins:settings.menu"), onPress: configure },
			{ icon: "console", label: t("plugins:details.menu"), onPress: inspect },
			{ icon: "export", label: t("plugins:export"), onPress: () => exportPlugin(client, plugin) },
			{ icon: "delete", label: t("app:delete"), destructive: true, onPress: () => void deletePlugin(client, plugin) }
		]
	});

	return (
		<Card
			title={name}
			caption={[description ?? "", hasDraft ? t("plugins:hasDraft") : version && t("plugins:version", { version }), plugin.profileIds ? scope : ""]}
			icon={wide ? "plugins" : undefined}
			failed={lastError !== null}
			onPress={edit}
			onLongPress={openMenu}
			leading={handle}
			trailing={(
				<>
					<Switch label={t("plugins:enable", { name })} value={plugin.enabled} onChange={enabled => client.plugins.save({ ...plugin, enabled })} />
					<IconButton icon="more" colour="muted" label={t("app:optionsFor", { name })} onPress={openMenu} />
				</>
			)}
		>
			{(hasSettings || isBusy || lastError) && (
				<>
					{hasSettings && (
						<Button kind="secondary" icon="tune" label={t("plugins:settings.title")} aria-label={t("plugins:settings.open", { name })} onPress={configure} />
					)}
					{isBusy && <AppText variant="caption" colour="accent" role="status">{t("plugins:busy")}</AppText>}
					{lastError && (
						<Touchable label={t("plugins:errorOf", { name })} accessibilityHint={briefly(lastError.message)} onPress={inspect} style={styles.error}>
							<Icon name="error" size={20} colour="danger" />
							<View style={styles.texts}>
								<AppText variant="caption" colour="danger">{lastError.line === null ? t("plugins:error") : t("plugins:errorAt", { line: lastError.line })}</AppText>
								<AppText variant="code" numberOfLines={3}>{briefly(lastError.message)}</AppText>
							</View>
							<Icon name="right" colour="danger" />
						</Touchable>
					)}
				</>
			)}
		</Card>
	);
}

const useStyles = themedStyles(colours => ({
	error: { flexDirection: "row", alignItems: "center", gap: SPACE.item, padding: SPACE.small, borderRadius: RADIUS.row, backgroundColor: colours.dangerSoft },
	texts: { flex: 1 }
}));
