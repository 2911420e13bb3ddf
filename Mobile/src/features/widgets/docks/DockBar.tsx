import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { DockGrip } from "./DockGrip";
import { BAR_THICKNESS, MIN_DOCK_SIZE } from "./DockLayout";
import type { DockState } from "./UseDock";

const ICON_SIZE = 18;
const PILL = { length: 32, thickness: 4 };
const TITLE_SEPARATOR = " · ";

const CHEVRONS = {
	top: { collapse: "collapse", expand: "expand" },
	side: { collapse: "right", expand: "left" },
	bottom: { collapse: "expand", expand: "collapse" }
} as const;

/** The bar is thin, to leave the game its room. Its controls reach over the output's edge to a thumb's size. */
const REACH = {
	top: { top: 0, paddingBottom: TOUCH_TARGET - BAR_THICKNESS.top },
	side: { right: 0, paddingLeft: TOUCH_TARGET - BAR_THICKNESS.side },
	bottom: { bottom: 0, paddingTop: TOUCH_TARGET - BAR_THICKNESS.bottom }
};

/** The edge between a dock and the output: its titles, a grip to drag, and a button that collapses it. */
export function DockBar({ state, size }: { state: DockState; size: number }): ReactNode {
	const styles = useStyles();
	const { dock, widgets, captioned, usual, preference, setPreference } = state;
	const upright = dock === "side";
	const toggle = preference.collapsed ? "expand" : "collapse";

	/** Dragged shut, it opens again at the size that it had. */
	function resize(to: number, from: number): void {
		const collapsed = to < Math.min(usual, MIN_DOCK_SIZE);
		const kept = from > 0 ? from - usual : preference.extra;
		setPreference({ collapsed, extra: collapsed ? kept : to - usual });
	}

	return (
		<View style={[styles.bar, upright ? styles.upright : styles.level]}>
			{!upright && (!captioned || size === 0) && (
				<AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.titles}>
					{widgets.map(({ widget }) => widget.title).join(TITLE_SEPARATOR)}
				</AppText>
			)}
			<DockGrip dock={dock} size={size} onResize={resize} style={upright ? styles.uprightGrip : styles.levelGrip}>
				<View style={[styles.control, REACH[dock], !upright && styles.atEnd]}>
					<View style={[styles.pill, upright ? styles.uprightPill : styles.levelPill]} />
				</View>
			</DockGrip>
			<Touchable
				label={t(`widgets:${toggle}.${dock}`)}
				onPress={() => setPreference({ ...preference, collapsed: !preference.collapsed })}
				style={[styles.control, REACH[dock], upright ? styles.uprightToggle : styles.atEnd]}
			>
				<Icon name={CHEVRONS[dock][toggle]} size={ICON_SIZE} />
			</Touchable>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { zIndex: 1, justifyContent: "center", backgroundColor: colours.card },
	level: { height: BAR_THICKNESS.top },
	upright: { width: BAR_THICKNESS.side },
	titles: { marginLeft: SPACE.small, marginRight: 2 * TOUCH_TARGET, fontWeight: "600" },
	levelGrip: { position: "absolute", top: 0, bottom: 0, left: 0, right: TOUCH_TARGET },
	uprightGrip: { position: "absolute", top: SPACE.page + TOUCH_TARGET, bottom: 0, left: 0, right: 0, justifyContent: "center" },
	control: { position: "absolute", width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
	atEnd: { right: 0 },
	uprightToggle: { top: SPACE.page },
	pill: { borderRadius: RADIUS.pill, backgroundColor: colours.outline },
	levelPill: { width: PILL.length, height: PILL.thickness },
	uprightPill: { width: PILL.thickness, height: PILL.length }
}));
