import type { Client } from "@mud-client/engine/client";
import type { Progress } from "@mud-client/engine/transfer";
import { reloadAppAsync } from "expo";
import { t } from "@mud-client/locales";
import { showProgress, showWhyStopped } from "./ProgressPanel";

interface Titles {
	readonly working: string;
	readonly failed: string;
}

/** Closes the sessions, which would go on changing the old data, and restarts the app on the new. */
export async function replaceAndRestart(client: Client, titles: Titles, replace: (onProgress: Progress) => Promise<void>): Promise<void> {
	const onProgress = showProgress(titles.working, { cancellable: false });
	client.sessions.get().forEach(session => client.closeSession(session));
	try {
		await replace(onProgress);
	}
	catch (error) {
		showWhyStopped(titles.failed, error);
		return;
	}
	await reloadAppAsync();
}

export function restoreAndRestart(client: Client, restore: (client: Client) => Promise<void>): Promise<void> {
	return replaceAndRestart(client, { working: t("transfer:copies.working"), failed: t("transfer:copies.failed") }, () => restore(client));
}
