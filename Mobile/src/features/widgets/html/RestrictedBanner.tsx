import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { retryEngine, useRestriction, useWebEngine } from "./WebEngine";

export function RestrictedBanner(): ReactNode {
	const restriction = useRestriction();
	const dismissed = useWebEngine(engine => engine.dismissed);
	if (restriction === null || restriction === dismissed) {
		return null;
	}
	return (
		<Banner tone="warning" icon="lock" message={t(`widgets:restricted.${restriction}`)}>
			{(restriction === "failed" || restriction === "killed") && <IconButton icon="restart" label={t("widgets:restricted.retry")} onPress={retryEngine} />}
			<IconButton icon="close" colour="muted" label={t("widgets:restricted.dismiss")} onPress={() => useWebEngine.setState({ dismissed: restriction })} />
		</Banner>
	);
}
