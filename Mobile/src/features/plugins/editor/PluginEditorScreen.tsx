import { t } from "@mud-client/locales";
import { readHeader, readPluginFile } from "@mud-client/scripting/plugin/PluginSource";
import { encodeText } from "@mud-client/protocol/utils/TextCodec";
import type { RouteProp } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { EditorScreen } from "@/components/form/EditorScreen";
import { IconButton } from "@/components/IconButton";
import { useClient } from "@/hooks/UseClient";
import { dropDraft, forgetEditing, settleDraft } from "../library/Drafts";
import { pluginFrom, pluginNameField } from "../library/PluginRecords";
import type { PluginRoutes } from "../Routes";
import { NameRow } from "./NameRow";
import { useDraft } from "./UseDraft";
import { Workbench } from "./Workbench";

export function PluginEditorScreen({ route: { params } }: { route: RouteProp<PluginRoutes, "PluginEditor"> }): ReactNode {
	const { pluginId, line, replay = false } = params;
	const { library, plugins } = useClient();
	const { store, name, dirty, restored, setName } = useDraft(pluginId, line);
	const [nameError, setNameError] = useState<string | null>(null);
	const [noticeShown, setNoticeShown] = useState(restored);

	function save(): boolean {
		// The source goes through the import checks, so that a plugin which could not be imported again is never saved.
		const source = readPluginFile(encodeText(store.getState().document.text, "utf-8"));
		const checked = pluginNameField(library, pluginId).safeParse(name.trim() || (readHeader(source).name ?? ""));
		if (!checked.success) {
			setNameError(checked.error.issues[0]!.message);
			return false;
		}
		const plugin = pluginFrom(library, { name: checked.data, source }, pluginId === null ? undefined : library.plugins.get(pluginId));
		plugins.save(plugin);
		settleDraft(library, pluginId, plugin.id);
		return true;
	}

	function rename(text: string): void {
		setName(text);
		setNameError(null);
	}

	return (
		<EditorScreen
			fullWidth
			title={pluginId === null ? t("plugins:new") : t("editor:title")}
			subtitle={dirty ? t("editor:unsaved") : undefined}
			dirty={dirty}
			onSave={save}
			onDiscard={() => (pluginId === null ? forgetEditing : dropDraft)(library, pluginId)}
			banner={noticeShown && (
				<Banner icon="history" message={t("editor:restored")}>
					<IconButton icon="close" colour="muted" label={t("app:dismiss")} onPress={() => setNoticeShown(false)} />
				</Banner>
			)}
		>
			<Workbench
				pluginId={pluginId}
				store={store}
				replay={replay}
				nameRow={<NameRow name={name} error={nameError} onChange={rename} />}
				needsName={nameError !== null}
			/>
		</EditorScreen>
	);
}
