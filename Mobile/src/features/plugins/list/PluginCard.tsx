import type { Plugin } from "@mud-client/engine/types/Records";
import { t } from "@mud-client/locales";
import { readHeader } from "@mud-client/scripting/plugin/PluginSource";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Switch } from "@/components/Switch";
import { Touchable } from "@/components/Touchable";
import { useClient } from "@/hooks/UseClient";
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
	const { wide } = useWindowShape();
	const { id: pluginId, name, version, source, lastError } = plugin;
	const { description } = useMemo(() => readHeader(source), [source]);

	const edit = (): void => navigation.navigate("PluginEditor", { pluginId });
	const inspect = (): void => navigation.navigate("PluginDetails", { pluginId });
	const openMenu = (): void => showMenu({
		title: name,
		actions: [
			{ icon: "edit", label: t("app:edit"), onPress: edit },
			{ icon: "console", label: t("plugins:details.menu"), onPress: inspect },
			{ icon: "export", label: t("plugins:export"), onPress: () => void exportPlugin(plugin) },
			{ icon: "delete", label: t("app:delete"), destructive: true, onPress: () => void deletePlugin(client, plugin) }
		]
	});

	return (
		<Card
			title={name}
			caption={[description ?? "", hasDraft ? t("plugins:hasDraft") : version && t("plugins:version", { version })]}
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
		</Card>
	);
}

const useStyles = themedStyles(colours => ({
	error: { flexDirection: "row", alignItems: "center", gap: SPACE.item, padding: SPACE.small, borderRadius: RADIUS.row, backgroundColor: colours.dangerSoft },
	texts: { flex: 1 }
}));
