import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

const DISMISSED = "practiceHintDismissed";

/** A hint that points a newcomer to the example plugins, until they have a plugin or dismiss it. */
export function PracticeHint(): ReactNode {
	const { library } = useClient();
	const navigation = useNavigation();
	const hasPlugins = useLive(library.plugins.items).length > 0;
	const [dismissed, setDismissed] = useState(library.preferences.get(DISMISSED) === true);
	if (hasPlugins || dismissed) {
		return null;
	}

	function dismiss(): void {
		library.preferences.set(DISMISSED, true);
		setDismissed(true);
	}

	return (
		<Banner icon="plugins" message={t("session:hint.message")} action={{ label: t("session:hint.action"), onPress: () => navigation.navigate("PluginExamples") }}>
			<IconButton icon="close" colour="muted" label={t("app:dismiss")} onPress={dismiss} />
		</Banner>
	);
}
