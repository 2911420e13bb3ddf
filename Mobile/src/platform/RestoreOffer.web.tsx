import { reloadAppAsync } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { t } from "@mud-client/locales";
import { Banner } from "@/components/Banner";
import { useClient } from "@/hooks/UseClient";
import { describeError } from "@mud-client/engine/utils/Errors";
import { isEmpty, restoreNewestCopy } from "./desktop/Copies";
import { launcherStatus } from "./desktop/LauncherLink";

/** Offers the launcher's newest copy while the app is empty, as it is after the browser's data was cleared. */
export function RestoreOffer(): ReactNode {
	const { library, clock } = useClient();
	const [copiedAt, setCopiedAt] = useState<number | null>(null);
	const [empty, setEmpty] = useState(() => isEmpty(library));
	const [restoring, setRestoring] = useState(false);
	const [failure, setFailure] = useState<string | null>(null);

	useEffect(() => library.written.on(() => setEmpty(isEmpty(library))), [library]);
	useEffect(() => void launcherStatus().then(status => setCopiedAt(status.newestCopyAt), () => undefined), []);

	if (copiedAt === null || !empty) {
		return null;
	}

	const restore = (): void => {
		setRestoring(true);
		restoreNewestCopy(library, clock).then(() => reloadAppAsync(), (error: unknown) => {
			setFailure(t("platform:restore.failed", { reason: describeError(error) }));
			setRestoring(false);
		});
	};
	const date = new Date(copiedAt).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });
	return (
		<Banner
			tone={failure ? "danger" : "info"}
			icon="history"
			message={failure ?? t("platform:restore.offer", { date })}
			action={restoring ? undefined : { label: t("platform:restore.action"), onPress: restore }}
		/>
	);
}
