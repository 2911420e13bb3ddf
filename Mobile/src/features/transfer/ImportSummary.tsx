import type { ImportPreview } from "@mud-client/engine/transfer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { SPACE } from "@/theme/Tokens";
import { dateAndTime } from "@/utils/Dates";

/** The lines are rendered as one text, because a file may name thousands of scripts. */
function Part({ title, note, lines }: { title: string; note?: string; lines: readonly string[] }): ReactNode {
	return (
		<View style={styles.part}>
			<AppText role="heading" aria-level={2} variant="label">{title}</AppText>
			{note ? <AppText variant="secondary">{note}</AppText> : null}
			{lines.length > 0 && <AppText variant="secondary" colour="text">{lines.map(line => `• ${line}`).join("\n")}</AppText>}
		</View>
	);
}

export function ImportSummary({ preview: { holds, servers, code, replaces }, exportedAt }: { preview: ImportPreview; exportedAt: number }): ReactNode {
	const count = useLive(useClient().sessions).length;
	return (
		<>
			<AppText variant="secondary">
				{t("transfer:preview.exportedAt", { date: dateAndTime(exportedAt) })} {count > 0 ? t("transfer:preview.sessions", { count }) : t("transfer:preview.restart")}
			</AppText>
			<Part title={t("transfer:preview.holds")} note={holds} lines={servers} />
			<Part title={t("transfer:preview.replaces")} note={replaces.length === 0 ? t("transfer:preview.replacesNothing") : undefined} lines={replaces} />
			{code.length > 0 && <Part title={t("transfer:preview.code")} note={t("transfer:preview.codeWarning")} lines={code} />}
		</>
	);
}

const styles = StyleSheet.create({
	part: { gap: SPACE.tight }
});
