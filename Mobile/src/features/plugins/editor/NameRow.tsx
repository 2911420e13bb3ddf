import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Input } from "@/components/Input";
import { SPACE } from "@/theme/Tokens";

/** The label stands beside the field, to leave the height to the code. */
export function NameRow({ name, error, onChange }: { name: string; error: string | null; onChange: (name: string) => void }): ReactNode {
	return (
		<View style={styles.block}>
			<View style={styles.row}>
				<AppText aria-hidden variant="label">{t("editor:name")}</AppText>
				<Input label={t("editor:name")} value={name} invalid={error !== null} autoCapitalize="sentences" returnKeyType="done" onChangeText={onChange} style={styles.input} />
			</View>
			{error !== null && <AppText role="alert" variant="secondary" colour="danger">{error}</AppText>}
		</View>
	);
}

const styles = StyleSheet.create({
	block: { gap: SPACE.tight, paddingHorizontal: SPACE.card, paddingVertical: SPACE.small },
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.card },
	input: { flex: 1 }
});
