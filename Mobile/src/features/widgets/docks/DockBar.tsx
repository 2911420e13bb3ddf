import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { DockGrip } from "./DockGrip";
import { BAR_THICKNESS } from "./DockLayout";
import { MORE_WIDTH, MoreButton } from "./MoreButton";
import type { DockState } from "./UseDock";

const ICON_SIZE = 18;
const PILL = { length: 32, thickness: 4 };
const TITLE_SEPARATOR = " · ";

const CHEVRONS = {
	top: { collapse: "collapse", expand: "expand" },
	side: { collapse: "right", expand: "left" },
	bottom: { collapse: "expand", expand: "collapse" }
} as const;

/** The bar is thin, to leave room for the game. Its touch targets extend over the output's edge, to be large enough for a thumb. */
const REACH = {
	top: { top: 0, paddingBottom: TOUCH_TARGET - BAR_THICKNESS.top },
	side: { right: 0, paddingLeft: TOUCH_TARGET - BAR_THICKNESS.side },
	bottom: { bottom: 0, paddingTop: TOUCH_TARGET - BAR_THICKNESS.bottom }
};

interface Props {
	state: DockState;
	size: number;
	controlsAtLeft: boolean;
	more: { count: number; onPress: () => void } | null;
	onToggle: () => void;
	onResize: (size: number, from: number) => void;
}

/** The edge between a dock and the output: its titles, a grip to drag, and a button that collapses it. */
export function DockBar({ state: { dock, widgets, captioned }, size, controlsAtLeft, more, onToggle, onResize }: Props): ReactNode {
	const styles = useStyles();
	const upright = dock === "side";
	const toggle = size === 0 ? "expand" : "collapse";
	const hasMore = more !== null && more.count > 0;
	const [near, far] = controlsAtLeft ? ["left", "right"] : ["right", "left"];
	const controlsWidth = 2 * TOUCH_TARGET + (hasMore ? MORE_WIDTH : 0);
	return (
		<View style={[styles.bar, upright ? styles.upright : styles.level]}>
			{!upright && (!captioned || size === 0) && (
				<AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.titles, { [near]: controlsWidth, [far]: SPACE.small }]}>
					{widgets.map(({ widget }) => widget.title).join(TITLE_SEPARATOR)}
				</AppText>
			)}
			<DockGrip dock={dock} size={size} onResize={onResize} style={upright ? styles.uprightGrip : [styles.levelGrip, { [near]: TOUCH_TARGET, [far]: 0 }]}>
				<View style={[styles.control, REACH[dock], !upright && { [near]: 0 }]}>
					<View style={[styles.pill, upright ? styles.uprightPill : styles.levelPill]} />
				</View>
			</DockGrip>
			{hasMore && <MoreButton {...more} style={[REACH[dock], { [near]: 2 * TOUCH_TARGET }]} />}
			<Touchable label={t(`widgets:${toggle}.${dock}`)} onPress={onToggle} style={[styles.control, REACH[dock], upright ? styles.uprightToggle : { [near]: 0 }]}>
				<Icon name={CHEVRONS[dock][toggle]} size={ICON_SIZE} />
			</Touchable>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { zIndex: 1, justifyContent: "center", backgroundColor: colours.card },
	level: { height: BAR_THICKNESS.top },
	upright: { width: BAR_THICKNESS.side },
	titles: { position: "absolute", fontWeight: "600" },
	levelGrip: { position: "absolute", top: 0, bottom: 0 },
	uprightGrip: { position: "absolute", top: TOUCH_TARGET, bottom: 0, left: 0, right: 0, justifyContent: "center" },
	control: { position: "absolute", width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
	uprightToggle: { top: 0 },
	pill: { borderRadius: RADIUS.pill, backgroundColor: colours.outline },
	levelPill: { width: PILL.length, height: PILL.thickness },
	uprightPill: { width: PILL.thickness, height: PILL.length }
}));
