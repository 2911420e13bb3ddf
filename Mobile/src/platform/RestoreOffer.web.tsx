import type { SavedCopy } from "@mud-client/engine/launcher";
import { useEffect, useState, type ReactNode } from "react";
import { t } from "@mud-client/locales";
import { Banner } from "@/components/Banner";
import { restoreAndRestart } from "@/features/transfer/Replacing";
import { useClient } from "@/hooks/UseClient";
import { dateAndTime } from "@/utils/Dates";
import { isEmpty, listCopies } from "./desktop/Copies";
import { restoreNewestCopy } from "./desktop/Restore";

/** Offers the launcher's newest copy while the app is empty, as it is after the browser's data was cleared. */
export function RestoreOffer(): ReactNode {
	const client = useClient();
	const { library } = client;
	const [copies, setCopies] = useState<readonly SavedCopy[]>([]);
	const [empty, setEmpty] = useState(() => isEmpty(library));

	useEffect(() => library.written.on(() => setEmpty(isEmpty(library))), [library]);
	useEffect(() => void listCopies().then(setCopies, () => undefined), []);

	const [newest] = copies;
	return newest && empty && (
		<Banner
			icon="history"
			message={t(copies.length > 1 ? "transfer:copies.offerMore" : "transfer:copies.offer", { date: dateAndTime(newest.savedAt) })}
			action={{ label: t("transfer:copies.restore"), onPress: () => void restoreAndRestart(client, restoreNewestCopy) }}
		/>
	);
}
