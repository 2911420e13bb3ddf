import { countRows } from "@mud-client/engine/storage";
import { useEffect, useState, type ReactNode } from "react";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { SettingsRow } from "@/components/SettingsRow";
import { useClient } from "@/hooks/UseClient";
import { CopyList } from "@/platform/CopyList";
import { shareFile } from "@/platform/Files";
import { showFailure } from "@/stores/Toasts";
import { exportToFile } from "./Exporting";
import { offerImport, pickExport } from "./Importing";

function SetAsideRow(): ReactNode {
	const { library } = useClient();
	const [count, setCount] = useState(0);
	useEffect(() => void library.whileWritesWait(database => countRows(database, { table: "set_aside" })).then(setCount, showFailure), [library]);

	async function save(): Promise<void> {
		const rows = await library.whileWritesWait(database => database.all("SELECT * FROM set_aside", []));
		await shareFile(t("transfer:setAside.fileName"), JSON.stringify(rows, null, "\t"));
	}

	return count > 0 && (
		<SettingsRow label={t("transfer:setAside.label", { count })} hint={t("transfer:setAside.hint")}>
			<Button kind="plain" label={t("transfer:setAside.save")} onPress={() => void save().catch(showFailure)} />
		</SettingsRow>
	);
}

/** The part of Settings that exports, imports and restores. */
export function DataSection(): ReactNode {
	const client = useClient();
	return (
		<>
			<Section title={t("transfer:section")}>
				<Button kind="secondary" icon="export" label={t("transfer:export.everything")} onPress={() => void exportToFile(client)} />
				<Button kind="secondary" icon="import" label={t("transfer:import.choose")} onPress={() => void offerImport(client, pickExport())} />
				<AppText variant="caption">{t("transfer:about")}</AppText>
				<SetAsideRow />
			</Section>
			<CopyList />
		</>
	);
}
