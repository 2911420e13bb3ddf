import type { GaugeReading } from "@mud-client/engine/gauges/GaugeReading";
import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { memo, type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { useLive } from "@/hooks/UseLive";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { dropLateClick } from "@/utils/LateClick";
import { Gauge } from "./Gauge";
import { QuickGaugeMenu } from "./QuickGaugeMenu";

const MENU_ACTIONS = [{ name: "longpress", label: t("gauges:menu") }, { name: "activate", label: t("gauges:menu") }];

function PressableGauge({ reading, onLongPress }: { reading: GaugeReading; onLongPress: (id: string) => void }): ReactNode {
	const { id } = reading.bar;
	const longPress = useMemo(() => Gesture.LongPress().runOnJS(true).onStart(() => onLongPress(id)), [id, onLongPress]);
	return (
		<GestureDetector gesture={longPress} touchAction="pan-y">
			<View collapsable={false} onTouchEnd={dropLateClick} style={styles.target}>
				<Gauge reading={reading} accessibilityActions={MENU_ACTIONS} onAccessibilityAction={() => onLongPress(id)} />
			</View>
		</GestureDetector>
	);
}

/** The session's gauges, two abreast. Where the window is wide or a keyboard leaves little height, a row takes four. */
export const GaugeStrip = memo(function GaugeStrip({ session }: { session: Session }): ReactNode {
	const readings = useLive(session.gauges);
	const { wide } = useWindowShape();
	const [menuId, setMenuId] = useState<string | null>(null);
	const menuReading = readings.find(({ bar }) => bar.id === menuId);
	const flat = useIsCramped() || wide;
	if (readings.length === 0) {
		return null;
	}
	return (
		<>
			<ScrollView keyboardShouldPersistTaps="always" style={[styles.strip, flat && styles.flatStrip]} contentContainerStyle={styles.rows}>
				{readings.map(reading => (
					<View key={reading.bar.id} style={[styles.cell, flat && styles.flatCell]}>
						<PressableGauge reading={reading} onLongPress={setMenuId} />
					</View>
				))}
			</ScrollView>
			{menuReading && <QuickGaugeMenu reading={menuReading} sessionId={session.id} onClose={() => setMenuId(null)} />}
		</>
	);
});

const styles = StyleSheet.create({
	// Half a row is left showing, to say that the rest scroll.
	strip: { flexGrow: 0, flexShrink: 0, maxHeight: 3.5 * TOUCH_TARGET },
	flatStrip: { maxHeight: 1.5 * TOUCH_TARGET },
	rows: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: SPACE.tight },
	cell: { flexGrow: 1, width: "50%" },
	flatCell: { width: "25%" },
	target: { padding: SPACE.tight }
});
