import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useClient } from "@/hooks/UseClient";
import { showToast } from "@/stores/Toasts";
import { briefly } from "./parts/FailureText";

/** Tells the player, on any screen, that a plugin, a trigger or a timer has been switched off. */
export function FailureToasts(): null {
	const { failures } = useClient();
	const navigation = useNavigation();
	useEffect(() => failures.on(({ kind, id, name, failure }) => showToast({
		tone: "danger",
		message: t(`plugins:failed.${kind}`, { name, message: briefly(failure.message), line: failure.line, context: failure.line === null ? undefined : "at" }),
		action: kind === "plugin"
			? { label: t("plugins:details.open"), onPress: () => navigation.navigate("PluginDetails", { pluginId: id }) }
			: { label: t("plugins:failed.showTriggers"), onPress: () => navigation.navigate("Automation", { screen: kind }) }
	})), [failures, navigation]);
	return null;
}
