import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ExampleOffer } from "@/features/plugins/parts/ExampleOffer";
import { useLive } from "@/hooks/UseLive";
import { COLUMN, SPACE } from "@/theme/Tokens";

/** While no gauge has a value, says why and offers the plugin that reads the prompt. */
export function EmptyGaugesOffer({ session }: { session: Session }): ReactNode {
	const isEmpty = useLive(session.gauges).every(reading => reading.value === null);
	return isEmpty && (
		<View style={styles.offer}>
			<AppText variant="secondary">{t("gauges:offer.why")}</AppText>
			<ExampleOffer example="gauges" profileId={session.profileId} />
		</View>
	);
}

const styles = StyleSheet.create({
	offer: { ...COLUMN, gap: SPACE.item, paddingHorizontal: SPACE.page, paddingTop: SPACE.card }
});
