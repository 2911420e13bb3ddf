import type { GaugeReading } from "@mud-client/engine/client";
import type { GaugeBar } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/overlay/Dialog";
import { Stepper } from "@/components/Stepper";
import { useClient } from "@/hooks/UseClient";
import { Gauge } from "./Gauge";

const THRESHOLD_STEP = 5;

/** A gauge's thresholds, changed in place, and the way to its other settings. */
export function QuickGaugeMenu({ reading, sessionId, onClose }: { reading: GaugeReading; sessionId: string; onClose: () => void }): ReactNode {
	const { gauges } = useClient().library;
	const navigation = useNavigation();
	const { bar } = reading;

	function threshold(name: keyof GaugeBar["thresholds"], min: number, max: number): ReactNode {
		const label = t(`gauges:fields.${name}`);
		const change = (percent: number): void => gauges.save({ ...bar, thresholds: { ...bar.thresholds, [name]: percent } });
		return (
			<View style={styles.row}>
				<AppText>{label}</AppText>
				<Stepper label={label} value={bar.thresholds[name]} min={min} max={max} step={THRESHOLD_STEP} onChange={change} />
			</View>
		);
	}

	const leaveFor = (open: () => void) => (): void => {
		onClose();
		open();
	};

	return (
		<Dialog title={t("gauges:menu")} onClose={onClose}>
			<Gauge reading={reading} />
			{threshold("warnPct", bar.thresholds.criticalPct, 100)}
			{threshold("criticalPct", 0, bar.thresholds.warnPct)}
			<Button kind="secondary" icon="edit" label={t("gauges:edit")} onPress={leaveFor(() => navigation.navigate("GaugeEditor", { profileId: bar.profileId, id: bar.id }))} />
			<Button kind="secondary" icon="gauges" label={t("gauges:title")} onPress={leaveFor(() => navigation.navigate("Gauges", { sessionId }))} />
		</Dialog>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" }
});
