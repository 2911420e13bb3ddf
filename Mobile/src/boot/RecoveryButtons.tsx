import type { Client } from "@mud-client/engine/client";
import { describeError } from "@mud-client/engine/utils";
import { useEffect, useState, type ReactNode } from "react";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { offerImport, pickExport } from "@/features/transfer/Importing";
import { restoreAndRestart } from "@/features/transfer/Replacing";
import type { Recovery } from "./Lifecycle";

/** The buttons for recovering from a damaged database. Each one sets the database aside first. */
export function RecoveryButtons({ recovery: { copies, startAgain } }: { recovery: Recovery }): ReactNode {
	const [hasCopies, setHasCopies] = useState(false);
	const [busy, setBusy] = useState(false);
	const [failure, setFailure] = useState<string | null>(null);
	useEffect(() => void copies?.exist().then(setHasCopies, () => undefined), [copies]);

	async function recover(next?: (client: Client) => Promise<void>): Promise<void> {
		setBusy(true);
		const client = await startAgain().finally(() => setBusy(false));
		if (client) {
			await next?.(client);
		}
	}

	async function importFile(): Promise<void> {
		const file = await pickExport();
		if (file) {
			await recover(client => offerImport(client, Promise.resolve(file)));
		}
	}

	const run = (work: () => Promise<void>) => () => void work().catch((error: unknown) => setFailure(describeError(error)));
	return (
		<>
			{copies && hasCopies && (
				<Button icon="history" disabled={busy} label={t("transfer:recovery.restore")} onPress={run(() => recover(client => restoreAndRestart(client, copies.restoreNewest)))} />
			)}
			<Button kind={hasCopies ? "secondary" : "primary"} icon="import" disabled={busy} label={t("transfer:recovery.import")} onPress={run(importFile)} />
			<Button kind="secondary" icon="add" disabled={busy} label={t("transfer:recovery.startAgain")} onPress={run(recover)} />
			{failure !== null && <AppText role="alert" variant="secondary" colour="danger">{failure}</AppText>}
		</>
	);
}
