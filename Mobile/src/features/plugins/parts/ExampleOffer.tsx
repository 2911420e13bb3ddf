import { installedExample, runsOn } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** The bundled plugins that read from a game's text what other games report as data. */
const TEXT_READERS = { map: "Text mapper", gauges: "Prompt gauges", chat: "Chat capture" } as const;

/** A button that enables one of those plugins on one server, and then says that it is on. */
export function ExampleOffer({ example, profileId }: { example: keyof typeof TEXT_READERS; profileId: string }): ReactNode {
	const { library, plugins } = useClient();
	const name = TEXT_READERS[example];
	const installed = installedExample(useLive(library.plugins.items), name);
	return runsOn(installed, profileId)
		? <AppText role="status" variant="secondary" colour="text" style={styles.note}>{t(`${example}:offer.on`, { name: installed!.name })}</AppText>
		: <Button icon="examples" label={t(`${example}:offer.use`)} onPress={() => plugins.installExample(name, profileId)} />;
}

const styles = StyleSheet.create({
	note: { textAlign: "center" }
});
