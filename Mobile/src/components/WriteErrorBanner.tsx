import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { Banner } from "./Banner";

/** A banner that shows a failure to save, or else the oldest notice about the saved data. */
export function WriteErrorBanner(): ReactNode {
	const { library } = useClient();
	const reason = useLive(library.writeError);
	const [notice] = useLive(library.notices.messages);
	if (reason !== null) {
		return <Banner tone="danger" title={t("app:writeFailed")} message={reason} action={{ label: t("app:retry"), onPress: () => void library.flush() }} />;
	}
	return notice !== undefined && <Banner tone="warning" message={notice} action={{ label: t("storage:dismiss"), onPress: () => library.notices.dismiss(notice) }} />;
}
