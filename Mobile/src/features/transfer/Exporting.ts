import type { Client } from "@mud-client/engine/client";
import type { Profile } from "@mud-client/engine/storage";
import { exportData } from "@mud-client/engine/transfer";
import { t } from "@mud-client/locales";
import { shareFile } from "@/platform/Files";
import { setPrompt } from "@/stores/Prompts";
import { fileStem } from "@/utils/FileNames";
import { showProgress, showWhyStopped } from "./ProgressPanel";

function localDay(time: number): string {
	const date = new Date(time);
	return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(part => String(part).padStart(2, "0")).join("-");
}

/** Exports one server, or without one, everything. */
export async function exportToFile({ library, clock }: Client, profile?: Profile): Promise<void> {
	const onProgress = showProgress(t("transfer:export.working"), { cancellable: true });
	try {
		const now = clock.now();
		const { parts, leftOut } = await exportData(library, { profileId: profile?.id ?? null, now, onProgress });
		if (leftOut > 0) {
			library.notices.add(t("transfer:export.leftOut", { count: leftOut }));
		}
		const isBehind = library.writeError.get() !== null;
		setPrompt(null);
		await shareFile(`${fileStem(`${profile?.name ?? t("transfer:export.fileName")} ${localDay(now)}`)}.jsonl`, parts);
		if (isBehind) {
			showWhyStopped(t("transfer:export.incomplete"), t("transfer:export.unsaved"));
		}
	}
	catch (error) {
		showWhyStopped(t("transfer:export.failed"), error);
	}
}
