import type { Block } from "@mud-client/engine/layout/Blocks";
import { t } from "@mud-client/locales";
import { type ReactNode, useContext, useMemo } from "react";
import { PixelRatio, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { webStyle } from "@/utils/WebStyle";
import { ArtRows, columnsOf } from "./ArtRows";
import { ActionsContext } from "./TextActions";
import type { TextMetrics } from "./UseTextMetrics";

const LEAST_FONT_SIZE = 7;

/** Keeps rounding from pushing the last column out of sight. */
const SPARE_WIDTH = 1;

/** The size at which a block fits the width, or else the least that can be read. */
export function artSizeOf(block: Block, { fontSize, width, advance }: TextMetrics): { size: number; shrunk: boolean; fits: boolean } {
	const full = fontSize * PixelRatio.getFontScale();
	const fitting = Math.floor(20 * full * (width - SPARE_WIDTH) / (columnsOf(block) * advance)) / 20;
	const size = Math.min(full, Math.max(LEAST_FONT_SIZE, fitting));
	return { size, shrunk: fitting < full, fits: fitting >= size };
}

/** A table, map or banner. All its rows shrink alike, and past the least size it scrolls sideways. */
export function ArtBlock({ block, metrics }: { block: Block; metrics: TextMetrics }): ReactNode {
	const actions = useContext(ActionsContext);
	const { size, shrunk, fits } = artSizeOf(block, metrics);
	const { onEnlarge, onCommand, inert } = actions;
	const linksOnly = useMemo(() => ({ onCommand, inert, passesTouches: true }), [onCommand, inert]);
	if (!shrunk) {
		return <View><ArtRows block={block} fontSize={size} actions={actions} /></View>;
	}
	const rows = <ArtRows block={block} fontSize={size} actions={linksOnly} />;
	return (
		<ScrollView horizontal nestedScrollEnabled showsHorizontalScrollIndicator={!fits} keyboardShouldPersistTaps="handled" indicatorStyle="white" style={styles.scroller}>
			{onEnlarge
				? <Pressable testID="art" accessibilityHint={t("reading:art.enlarge")} onPress={() => onEnlarge(block)} style={styles.rows}>{rows}</Pressable>
				: <View style={styles.rows}>{rows}</View>}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, flexShrink: 0, ...webStyle({ scrollbarWidth: "thin" }) },
	rows: { flexGrow: 1 }
});
