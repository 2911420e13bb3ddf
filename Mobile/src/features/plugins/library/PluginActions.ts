import type { Client } from "@mud-client/engine/client/Client";
import type { Plugin } from "@mud-client/engine/types/Records";
import { describeError } from "@mud-client/engine/utils/Errors";
import { t } from "@mud-client/locales";
import { MAX_PLUGIN_FILE_BYTES } from "@mud-client/scripting/plugin/PluginSource";
import { pickFile, shareFile } from "@/platform/Files";
import { confirm, confirmDelete } from "@/stores/Prompts";
import { showToast } from "@/stores/Toasts";
import { forgetEditing } from "./Drafts";
import { fromFile, toFile } from "./PluginFiles";
import { findByName, pluginFrom } from "./PluginRecords";

/** A plugin that is replaced keeps its id, and with that its saved variables. */
export async function importPlugin({ library, plugins }: Client): Promise<void> {
	try {
		const file = await pickFile(MAX_PLUGIN_FILE_BYTES);
		if (!file) {
			return;
		}
		const text = fromFile(file);
		const existing = findByName(library.plugins.items.get(), text.name);
		const question = { title: t("plugins:replace.title", { name: existing?.name }), message: t("plugins:replace.message"), confirmLabel: t("plugins:replace.confirm") };
		if (!existing || await confirm(question)) {
			plugins.save({ ...pluginFrom(library, text, existing), enabled: false });
			showToast({ message: t("plugins:imported", { name: text.name }) });
		}
	}
	catch (error) {
		showToast({ tone: "danger", message: t("plugins:importFailed", { reason: describeError(error) }) });
	}
}

export async function exportPlugin(plugin: Plugin): Promise<void> {
	try {
		const { name, text } = toFile(plugin);
		await shareFile(name, text);
	}
	catch (error) {
		showToast({ tone: "danger", message: t("plugins:exportFailed", { reason: describeError(error) }) });
	}
}

export async function deletePlugin({ library }: Client, { id, name }: Plugin): Promise<void> {
	if (await confirmDelete(name, t("plugins:deleteWarning"))) {
		library.plugins.remove(id);
		forgetEditing(library, id);
	}
}
