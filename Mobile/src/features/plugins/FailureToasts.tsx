import { t } from "@mud-client/locales";
import { useEffect } from "react";
import { useClient } from "@/hooks/UseClient";
import { showToast } from "@/stores/Toasts";
import { requestVisit } from "@/stores/Visits";
import { briefly } from "./parts/FailureText";

/** Tells the player, on any screen, that a plugin, a trigger or a timer has been switched off. */
export function FailureToasts(): null {
	const { failures } = useClient();
	useEffect(() => failures.on(({ kind, id, name, failure }) => showToast({
		tone: "danger",
		message: t(`plugins:failed.${kind}`, { name, message: briefly(failure.message), line: failure.line, context: failure.line === null ? undefined : "at" }),
		action: kind === "plugin"
			? { label: t("plugins:details.open"), onPress: () => requestVisit(navigation => navigation.navigate("PluginDetails", { pluginId: id })) }
			: { label: t("plugins:failed.showTriggers"), onPress: () => requestVisit(navigation => navigation.navigate("Automation", { screen: kind })) }
	})), [failures]);
	return null;
}
