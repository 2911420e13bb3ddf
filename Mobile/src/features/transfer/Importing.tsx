import type { Client } from "@mud-client/engine/client";
import type { Clock } from "@mud-client/engine/platform";
import { type ExportedData, ExportReader, importData, MAX_EXPORT_BYTES, previewImport, type Progress } from "@mud-client/engine/transfer";
import { nextTurn } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import { Button } from "@/components/Button";
import { pickLargeFile } from "@/platform/Files";
import type { LargeFile } from "@/platform/Types";
import { setPrompt } from "@/stores/Prompts";
import { ImportSummary } from "./ImportSummary";
import { showProgress, showWhyStopped } from "./ProgressPanel";
import { replaceAndRestart } from "./Replacing";

const PIECE_BYTES = 128 * 1024;

export const pickExport = (): Promise<LargeFile | null> => pickLargeFile(MAX_EXPORT_BYTES);

async function readExport(file: LargeFile, clock: Clock, onProgress: Progress): Promise<ExportedData> {
	const reader = new ExportReader();
	const decoder = new TextDecoder("utf-8", { fatal: true });
	const decode = (bytes: Uint8Array, stream: boolean): string => {
		try {
			return decoder.decode(bytes, { stream });
		}
		catch {
			throw new Error(t("transfer:refused.notText"));
		}
	};
	for (let start = 0; start < file.size; start += PIECE_BYTES) {
		const end = Math.min(start + PIECE_BYTES, file.size);
		reader.push(decode(await file.read(start, end), end < file.size));
		onProgress(end / file.size);
		await nextTurn(clock);
	}
	return reader.finish();
}

/** Checks the whole file, shows what importing it would do, and asks the player to confirm. */
export async function offerImport(client: Client, picking: Promise<LargeFile | null>): Promise<void> {
	const failed = t("transfer:import.failed");
	try {
		const file = await picking;
		if (!file) {
			return;
		}
		const data = await readExport(file, client.clock, showProgress(t("transfer:import.reading"), { cancellable: true }));
		const preview = await previewImport(client.library, data);
		const restartNote = t("transfer:import.done", { name: file.name });
		const start = (): Promise<void> =>
			replaceAndRestart(client, { working: t("transfer:import.working"), failed }, onProgress => importData(client, data, { restartNote, onProgress }));
		setPrompt({
			kind: "panel",
			title: t("transfer:import.title", { name: file.name }),
			content: <ImportSummary preview={preview} exportedAt={data.header.exportedAt} />,
			actions: (
				<>
					<Button kind="plain" label={t("app:cancel")} onPress={() => setPrompt(null)} />
					<Button label={t("transfer:import.confirm")} onPress={() => void start()} />
				</>
			)
		});
	}
	catch (error) {
		showWhyStopped(failed, error);
	}
}
