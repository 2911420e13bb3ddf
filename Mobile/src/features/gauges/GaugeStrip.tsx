import type { GaugeReading } from "@mud-client/engine/gauges/GaugeReading";
import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { memo, type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { usePacedLive } from "@/hooks/UseLive";
import { SPACE } from "@/theme/Tokens";
import { dropLateClick } from "@/utils/LateClick";
import { Gauge } from "./Gauge";
import { QuickGaugeMenu } from "./QuickGaugeMenu";

const MENU_ACTIONS = [{ name: "longpress", label: t("gauges:menu") }, { name: "activate", label: t("gauges:menu") }];

/** Three fit a small phone. With more than fit, the row scrolls sideways, and the cut one says so. */
const LEAST_WIDTH = 88;

const PressableGauge = memo(function PressableGauge({ reading, onLongPress }: { reading: GaugeReading; onLongPress: (id: string) => void }): ReactNode {
	const { id } = reading.bar;
	const longPress = useMemo(() => Gesture.LongPress().runOnJS(true).onStart(() => onLongPress(id)), [id, onLongPress]);
	return (
		<GestureDetector gesture={longPress} touchAction="pan-x">
			<View collapsable={false} onTouchEnd={dropLateClick} style={styles.cell}>
				<Gauge thin reading={reading} accessibilityActions={MENU_ACTIONS} onAccessibilityAction={() => onLongPress(id)} />
			</View>
		</GestureDetector>
	);
}, ({ reading: a }, { reading: b }) => a.bar === b.bar && a.value === b.value && a.max === b.max);

/** The session's gauges, in one thin row. */
export const GaugeStrip = memo(function GaugeStrip({ session }: { session: Session }): ReactNode {
	const readings = usePacedLive(session.gauges);
	const [menuId, setMenuId] = useState<string | null>(null);
	const menuReading = readings.find(({ bar }) => bar.id === menuId);
	if (readings.length === 0) {
		return null;
	}
	return (
		<>
			<ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" style={styles.strip} contentContainerStyle={styles.row}>
				{readings.map(reading => <PressableGauge key={reading.bar.id} reading={reading} onLongPress={setMenuId} />)}
			</ScrollView>
			{menuReading && <QuickGaugeMenu reading={menuReading} sessionId={session.id} onClose={() => setMenuId(null)} />}
		</>
	);
});

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	row: { flexGrow: 1, paddingHorizontal: SPACE.tight },
	cell: { flexGrow: 1, width: LEAST_WIDTH, paddingHorizontal: SPACE.tight, paddingTop: 2 }
});
