import type { Client } from "@mud-client/engine/client";
import { findByName, type Plugin } from "@mud-client/engine/storage";
import { describeError } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import { MAX_PLUGIN_FILE_BYTES, tooLarge } from "@mud-client/scripting/plugin/PluginSource";
import type { ExamplePlugin } from "@mud-client/scripting/reference/ExamplePlugins";
import { FileTooLargeError } from "@/platform/DocumentChoice";
import { pickFile, shareFile } from "@/platform/Files";
import { confirm, confirmDelete, showMenu } from "@/stores/Prompts";
import { showToast } from "@/stores/Toasts";
import { type Draft, dropDraft, forgetEditing, readDraft } from "./Drafts";
import { fromFile, toFile } from "./PluginFiles";
import { pluginFrom, tidyName } from "./PluginRecords";

/** Asks before a plugin's code is replaced. Its draft goes too, or the editor would open on the old code and save that again. */
async function clearForReplacing({ library }: Client, { id }: Plugin, question: { title: string; message: string; confirmLabel: string }): Promise<boolean> {
	const message = readDraft(library, id) ? `${question.message} ${t("plugins:replace.draft")}` : question.message;
	const agreed = await confirm({ ...question, message });
	if (agreed) {
		dropDraft(library, id);
	}
	return agreed;
}

/** A plugin that is replaced keeps its id, and with that its saved variables. It is no longer a bundled example, if it was one. */
export async function importPlugin(client: Client): Promise<void> {
	const { library, plugins } = client;
	try {
		const file = await pickFile(MAX_PLUGIN_FILE_BYTES);
		if (!file) {
			return;
		}
		const text = fromFile(file);
		const existing = findByName(library.plugins.items.get(), text.name);
		const question = { title: t("plugins:replace.title", { name: existing?.name }), message: t("plugins:replace.message"), confirmLabel: t("plugins:replace.confirm") };
		if (!existing || await clearForReplacing(client, existing, question)) {
			plugins.save({ ...pluginFrom(library, text, existing), enabled: false, example: undefined });
			showToast({ message: t("plugins:imported", { name: text.name }) });
		}
	}
	catch (error) {
		// The picker's limit is higher than the source limit, to allow for Windows line endings, so its error is replaced.
		const reason = describeError(error instanceof FileTooLargeError ? tooLarge() : error);
		showToast({ tone: "danger", message: t("plugins:importFailed", { reason }) });
	}
}

export async function updateExample(client: Client, installed: Plugin, { source }: ExamplePlugin): Promise<void> {
	const { library, plugins } = client;
	const { id, name } = installed;
	const question = { title: t("plugins:examples.updateTitle", { name }), message: t("plugins:examples.updateMessage"), confirmLabel: t("plugins:examples.update") };
	if (await clearForReplacing(client, installed, question)) {
		plugins.save(pluginFrom(library, { name, source }, library.plugins.get(id)));
	}
}

async function share(plugin: Draft): Promise<void> {
	try {
		const { name, text } = toFile(plugin);
		await shareFile(name, text);
	}
	catch (error) {
		showToast({ tone: "danger", message: t("plugins:exportFailed", { reason: describeError(error) }) });
	}
}

/** Where there is a draft, the player chooses between it and the saved version. */
export function exportPlugin({ library }: Client, plugin: Plugin): void {
	const draft = readDraft(library, plugin.id);
	if (!draft) {
		void share(plugin);
		return;
	}
	showMenu({
		title: t("plugins:exportChoice.title", { name: plugin.name }),
		actions: [
			{ icon: "edit", label: t("plugins:exportChoice.draft"), onPress: () => void share({ ...draft, name: tidyName(draft.name) || plugin.name }) },
			{ icon: "export", label: t("plugins:exportChoice.saved"), onPress: () => void share(plugin) }
		]
	});
}

export async function deletePlugin({ library }: Client, { id, name }: Plugin): Promise<void> {
	if (await confirmDelete(name, t("plugins:deleteWarning"))) {
		library.plugins.remove(id);
		forgetEditing(library, id);
	}
}
