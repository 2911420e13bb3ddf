import type { Block } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import { type ReactNode, useContext, useMemo } from "react";
import { PixelRatio, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { webStyle } from "@/utils/WebStyle";
import { ArtRows, columnsOf, marginOf } from "./ArtRows";
import { ActionsContext } from "./TextActions";
import type { TextMetrics } from "./UseTextMetrics";

const LEAST_FONT_SIZE = 7;

/** Font sizes are rounded to a tenth of a point, because the platform creates a font for each new size. */
const SIZE_STEPS = 10;

/** Keeps rounding from pushing the last column out of sight. */
const SPARE_WIDTH = 1;

interface Fit {
	readonly size: number;
	readonly shrunk: boolean;
	readonly scrolls: boolean;

	/** How many points of the block's empty left margin are shifted out of view. */
	readonly shift: number;
}

const fits = new WeakMap<Block, { readonly metrics: TextMetrics; readonly fit: Fit }>();

/** Fits a block to the width, first by dropping its empty left margin, and then by shrinking it down to the smallest readable size. */
function fitFor(block: Block, { fontSize, width, advance }: TextMetrics): Fit {
	const full = fontSize * PixelRatio.getFontScale();
	const room = (width - SPARE_WIDTH) / advance;
	const columns = columnsOf(block);
	const skipped = columns > room ? Math.min(marginOf(block), Math.ceil(columns - room)) : 0;
	const fitting = full * room / (columns - skipped);
	const size = Math.min(full, Math.max(LEAST_FONT_SIZE, Math.floor(fitting * SIZE_STEPS) / SIZE_STEPS));
	return { size, shrunk: fitting < full, scrolls: fitting < size, shift: skipped * advance * size / full };
}

export function fitOf(block: Block, metrics: TextMetrics): Fit {
	const known = fits.get(block);
	const fit = known?.metrics === metrics ? known.fit : fitFor(block, metrics);
	fits.set(block, { metrics, fit });
	return fit;
}

/** A table, map or banner. All its rows shrink equally, and if it is still too wide it scrolls sideways. */
export function ArtBlock({ block, metrics }: { block: Block; metrics: TextMetrics }): ReactNode {
	const actions = useContext(ActionsContext);
	const { size, shrunk, scrolls, shift } = fitOf(block, metrics);
	const { onEnlarge, onCommand, inert } = actions;
	const linksOnly = useMemo(() => ({ onCommand, inert, passesTouches: true }), [onCommand, inert]);
	if (!shrunk) {
		return <View style={{ marginLeft: -shift }}><ArtRows block={block} fontSize={size} actions={actions} /></View>;
	}
	const style = [styles.rows, { marginLeft: -shift }];
	const rows = <ArtRows block={block} fontSize={size} actions={linksOnly} />;
	return (
		<ScrollView horizontal nestedScrollEnabled showsHorizontalScrollIndicator={scrolls} keyboardShouldPersistTaps="handled" indicatorStyle="white" style={styles.scroller}>
			{onEnlarge
				? <Pressable testID="art" accessibilityHint={t("reading:art.enlarge")} onPress={() => onEnlarge(block)} style={style}>{rows}</Pressable>
				: <View style={style}>{rows}</View>}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, flexShrink: 0, ...webStyle({ scrollbarWidth: "thin" }) },
	rows: { flexGrow: 1 }
});
