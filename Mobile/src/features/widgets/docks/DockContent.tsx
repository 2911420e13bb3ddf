import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { WidgetPanel } from "../WidgetPanel";
import { DIVIDER } from "./DockLayout";
import type { DockState } from "./UseDock";
import type { DockScroll } from "./UseDockScroll";

const SCROLL_REPORT_MS = 50;
const FADE = 16;

/** A dock's widgets, which scroll when they don't fit. All are children of one parent, so that a change of layout doesn't remount them. */
export function DockContent({ state: { columns, captioned }, scroll, height }: { state: DockState; scroll: DockScroll; height: number }): ReactNode {
	const styles = useStyles();
	const { view, slots, contentHeight, viewTop, onScroll } = scroll;
	const share = 100 / columns.length;
	return (
		<>
			<ScrollView
				ref={view}
				bounces={false}
				persistentScrollbar
				keyboardShouldPersistTaps="always"
				scrollEventThrottle={SCROLL_REPORT_MS}
				onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
				contentContainerStyle={{ height: contentHeight }}
			>
				{columns.slice(1).map((_, index) => <View key={index} style={[styles.rule, { left: `${(index + 1) * share}%`, height: Math.max(height, contentHeight) }]} />)}
				{slots.map(({ item, column, top, height: own }) => (
					<View key={item.key} style={[styles.slot, top > 0 && styles.divided, { top, height: own, left: `${column * share}%`, width: `${share}%` }]}>
						<WidgetPanel placed={item} captioned={captioned} paused={top >= viewTop + height || top + own <= viewTop} />
					</View>
				))}
			</ScrollView>
			{viewTop >= 1 && <View style={[styles.fade, styles.above]} />}
			{viewTop + height <= contentHeight - 1 && <View style={[styles.fade, styles.below]} />}
		</>
	);
}

const useStyles = themedStyles(colours => ({
	slot: { position: "absolute", borderTopWidth: DIVIDER, borderColor: colours.page },
	divided: { borderColor: colours.row },
	rule: { position: "absolute", zIndex: 1, width: DIVIDER, backgroundColor: colours.row },

	// An edge fades out where there is more to scroll to.
	fade: { position: "absolute", left: -FADE, right: -FADE, height: FADE, pointerEvents: "none", boxShadow: `0 0 ${FADE}px ${FADE / 2}px ${colours.page}` },
	above: { top: -FADE },
	below: { bottom: -FADE }
}));
