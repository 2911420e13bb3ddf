import type { GaugeReading, Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { createContext, memo, type ReactNode, useContext, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { shallow } from "zustand/shallow";
import { usePacedLive } from "@/hooks/UseLive";
import { SPACE } from "@/theme/Tokens";
import { dropLateClick } from "@/utils/LateClick";
import { Gauge } from "./Gauge";
import { QuickGaugeMenu } from "./QuickGaugeMenu";

const MENU_ACTIONS = [{ name: "longpress", label: t("gauges:menu") }, { name: "activate", label: t("gauges:menu") }];

/** At this width, three gauges fit a small phone. With more, the row scrolls sideways, and a partly visible gauge hints at that. */
const LEAST_WIDTH = 88;

/** Readings reach the bars by context, since rendering a gesture detector again costs more than the bar inside it. */
const Readings = createContext<readonly GaugeReading[]>([]);

interface CellProps {
	id: string;
	onMenu: (id: string) => void;
}

const ThinGauge = memo(
	function ThinGauge({ reading, onMenu }: { reading: GaugeReading; onMenu: CellProps["onMenu"] }): ReactNode {
		return <Gauge thin reading={reading} accessibilityActions={MENU_ACTIONS} onAccessibilityAction={() => onMenu(reading.bar.id)} />;
	},
	({ reading: a }, { reading: b }) => a.bar === b.bar && a.value === b.value && a.max === b.max
);

function CurrentGauge({ id, onMenu }: CellProps): ReactNode {
	const reading = useContext(Readings).find(({ bar }) => bar.id === id);
	return reading && <ThinGauge reading={reading} onMenu={onMenu} />;
}

function Cell({ id, onMenu }: CellProps): ReactNode {
	const longPress = useMemo(() => Gesture.LongPress().runOnJS(true).onStart(() => onMenu(id)), [id, onMenu]);
	return (
		<GestureDetector gesture={longPress} touchAction="pan-x">
			<View collapsable={false} onTouchEnd={dropLateClick} style={styles.cell}><CurrentGauge id={id} onMenu={onMenu} /></View>
		</GestureDetector>
	);
}

const Cells = memo(
	function Cells({ ids, onMenu }: { ids: readonly string[]; onMenu: CellProps["onMenu"] }): ReactNode {
		return (
			<ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" style={styles.strip} contentContainerStyle={styles.row}>
				{ids.map(id => <Cell key={id} id={id} onMenu={onMenu} />)}
			</ScrollView>
		);
	},
	(a, b) => shallow(a.ids, b.ids)
);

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
			<Readings value={readings}><Cells ids={readings.map(({ bar }) => bar.id)} onMenu={setMenuId} /></Readings>
			{menuReading && <QuickGaugeMenu reading={menuReading} sessionId={session.id} onClose={() => setMenuId(null)} />}
		</>
	);
});

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	row: { flexGrow: 1, paddingHorizontal: SPACE.tight },
	cell: { flexGrow: 1, width: LEAST_WIDTH, paddingHorizontal: SPACE.tight, paddingTop: 2 }
});
