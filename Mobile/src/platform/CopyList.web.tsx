import type { SavedCopy } from "@mud-client/engine/launcher";
import { StorageError } from "@mud-client/engine/storage";
import { describeError } from "@mud-client/engine/utils";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { restoreAndRestart } from "@/features/transfer/Replacing";
import { useClient } from "@/hooks/UseClient";
import { confirm, confirmDelete } from "@/stores/Prompts";
import { showFailure } from "@/stores/Toasts";
import { SPACE } from "@/theme/Tokens";
import { dateAndTime } from "@/utils/Dates";
import { copyUrl, DATABASE_ID, listCopies } from "./desktop/Copies";
import { askLauncher } from "./desktop/LauncherLink";
import { describeCopy, restoreCopy } from "./desktop/Restore";

interface Contents {
	readonly lines: readonly string[];
	readonly failed?: true;
}

const keyOf = ({ database, visit, savedAt }: SavedCopy): string => `${database} ${visit} ${savedAt}`;

/** Descriptions are cached, because each one needs the whole copy to be fetched. */
const described = new Map<string, Contents>();

async function describe(copy: SavedCopy): Promise<void> {
	try {
		described.set(keyOf(copy), described.get(keyOf(copy)) ?? { lines: await describeCopy(copy) });
	}
	catch (error) {
		if (!(error instanceof StorageError)) {
			throw error;
		}
		described.set(keyOf(copy), { lines: [t(error.kind === "newer" ? "transfer:copies.newer" : "transfer:copies.damaged")], failed: true });
	}
}

function CopyCard({ copy, contents, onDeleted }: { copy: SavedCopy; contents: Contents | undefined; onDeleted: () => void }): ReactNode {
	const client = useClient();
	const date = dateAndTime(copy.savedAt);
	const isOther = copy.database !== null && copy.database !== client.library.preferences.get(DATABASE_ID);

	async function restore(): Promise<void> {
		if (await confirm({ title: t("transfer:copies.question", { date }), message: t("transfer:copies.warning"), confirmLabel: t("transfer:copies.restore") })) {
			await restoreAndRestart(client, () => restoreCopy(client, copy));
		}
	}

	async function remove(): Promise<void> {
		if (await confirmDelete(t("transfer:copies.name", { date }))) {
			await askLauncher(copyUrl(copy), { method: "DELETE" });
			onDeleted();
		}
	}

	return (
		<Card title={date} caption={isOther ? t("transfer:copies.otherData") : []}>
			<AppText variant="secondary" colour={contents?.failed ? "danger" : "text"}>
				{contents?.lines.filter(Boolean).join("\n") ?? t("transfer:copies.reading")}
			</AppText>
			<View style={styles.buttons}>
				<IconButton icon="delete" colour="muted" label={t("transfer:copies.deleteFrom", { date })} onPress={() => void remove().catch(showFailure)} />
				<Button kind="secondary" icon="history" label={t("transfer:copies.restore")} disabled={contents?.failed} onPress={() => void restore()} />
			</View>
		</Card>
	);
}

/** The launcher's copies, by date and contents. */
export function CopyList(): ReactNode {
	const [listing, setListing] = useState<{ readonly copies: readonly SavedCopy[]; readonly contents: ReadonlyMap<string, Contents> } | null>(null);
	const [failure, setFailure] = useState<string | null>(null);
	const [deletions, setDeletions] = useState(0);

	useEffect(() => {
		let wanted = true;
		async function load(): Promise<void> {
			const copies = await listCopies();
			const show = (): void => wanted ? setListing({ copies, contents: new Map(described) }) : undefined;
			show();
			for (let index = 0; wanted && index < copies.length; index++) {
				await describe(copies[index]!);
				show();
			}
		}
		load().catch((error: unknown) => setFailure(describeError(error)));
		return () => {
			wanted = false;
		};
	}, [deletions]);

	return (
		<Section title={t("transfer:copies.title")}>
			<AppText variant="caption" colour={failure ? "danger" : undefined}>
				{failure ?? t(listing?.copies.length === 0 ? "transfer:copies.none" : "transfer:copies.hint")}
			</AppText>
			{listing?.copies.map(copy => (
				<CopyCard key={keyOf(copy)} copy={copy} contents={listing.contents.get(keyOf(copy))} onDeleted={() => setDeletions(deletions + 1)} />
			))}
		</Section>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", justifyContent: "flex-end", gap: SPACE.small }
});
