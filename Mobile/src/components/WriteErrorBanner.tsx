import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { Banner } from "./Banner";

export function WriteErrorBanner(): ReactNode {
	const { library } = useClient();
	const reason = useLive(library.writeError);
	if (reason === null) {
		return null;
	}
	return <Banner tone="danger" title={t("app:writeFailed")} message={reason} action={{ label: t("app:retry"), onPress: () => void library.flush() }} />;
}
