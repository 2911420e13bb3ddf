import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { type ReactNode, useMemo } from "react";
import { Section } from "@/components/Section";
import { useClient } from "@/hooks/UseClient";
import { usePacedLive } from "@/hooks/UseLive";
import { Prose } from "../parts/Prose";
import { Transcript } from "../parts/Transcript";

export function ConsoleSection({ pluginId }: { pluginId: string }): ReactNode {
	const printed = usePacedLive(useClient().plugins.console(pluginId));
	const lines = useMemo(() => printed.flatMap(text => StyledText.parse(text)).map((content, id) => ({ id, content })), [printed]);
	return (
		<Section title={t("plugins:console.title")}>
			{lines.length > 0 ? <Transcript label={t("plugins:console.title")} lines={lines} /> : <Prose variant="secondary">{t("plugins:console.empty")}</Prose>}
		</Section>
	);
}
