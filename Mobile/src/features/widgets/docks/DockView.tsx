import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { TOUCH_TARGET } from "@/theme/Tokens";
import { DockBar } from "./DockBar";
import { DockContent } from "./DockContent";
import { BAR_THICKNESS, type DockPreference, MIN_DOCK_SIZE, placeWidgets } from "./DockLayout";
import { MoreButton } from "./MoreButton";
import type { DockState } from "./UseDock";
import { useDockScroll } from "./UseDockScroll";

/** A dock lower than this is too small to look through by scrolling. */
const MIN_BROWSING_HEIGHT = 96;
const FOOTER_HEIGHT = BAR_THICKNESS.bottom;

interface DockPlace {
	/** The dock's size without its bar. */
	readonly size: number;

	/** Its size when it is open, which is 0 where the output leaves it no room. */
	readonly openSize: number;

	/** The dock's largest size when it opens over the output. */
	readonly coverSize: number;

	/** Puts the dock's controls at the left, because the side dock's controls are at the right. */
	readonly controlsAtLeft: boolean;
	readonly preferenceFor: (size: number) => DockPreference;
}

/** A dock, with its bar on the side of the output. A collapsed dock mounts no widgets. If there is no room for it, it opens over the output. */
export function DockView({ state, place }: { state: DockState; place: DockPlace }): ReactNode {
	const styles = useStyles();
	const { dock, usual, preference, setPreference } = state;
	const [sideHeight, setSideHeight] = useState(0);
	const [asksToCover, setAsksToCover] = useState(false);
	const onSide = dock === "side";
	const cramped = !onSide && place.openSize < Math.min(usual, MIN_BROWSING_HEIGHT);
	const covers = asksToCover && cramped;
	const size = covers ? Math.min(usual, place.coverSize) : place.size;
	const sideSlots = onSide && size > 0 ? placeWidgets(state.columns, sideHeight, state.captioned, 0) : [];
	const hasFooter = sideSlots.length > 1 && sideSlots.some(slot => slot.top + slot.height > sideHeight);
	const height = onSide ? (size > 0 ? Math.max(0, sideHeight - (hasFooter ? FOOTER_HEIGHT : 0)) : 0) : size;
	const scroll = useDockScroll(state, height);

	// The request to cover the output is dropped once there is room, so that it doesn't apply the next time room runs short.
	if (asksToCover && !cramped) {
		setAsksToCover(false);
	}

	function toggle(): void {
		setAsksToCover(size === 0 && place.openSize === 0);
		if (!covers) {
			setPreference({ ...preference, collapsed: size > 0 });
		}
	}

	/** A dock that is dragged shut reopens at its previous size. */
	function resize(to: number, from: number): void {
		const shut = to < Math.min(usual, MIN_DOCK_SIZE);
		setAsksToCover(false);
		setPreference(shut ? { ...from > 0 ? place.preferenceFor(from) : preference, collapsed: true } : place.preferenceFor(to));
	}

	const more = { count: scroll.hiddenCount, onPress: cramped && !covers ? () => setAsksToCover(true) : scroll.showNext };
	return (
		<View
			style={[styles.dock, styles[dock], covers && [styles.covering, { [dock === "top" ? "marginBottom" : "marginTop"]: place.size - size }]]}
			onLayout={onSide ? event => setSideHeight(event.nativeEvent.layout.height) : undefined}
		>
			<View style={onSide && { width: size }}>
				<View style={[styles.window, { height }]}>{height > 0 && <DockContent state={state} scroll={scroll} height={height} />}</View>
				{hasFooter && more.count > 0 && <MoreButton {...more} style={styles.footer} />}
			</View>
			<DockBar state={state} size={size} controlsAtLeft={place.controlsAtLeft} more={onSide ? null : more} onToggle={toggle} onResize={resize} />
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	dock: { zIndex: 1, backgroundColor: colours.page },
	covering: { zIndex: 2 },
	window: { overflow: "hidden" },
	footer: { bottom: 0, alignSelf: "center", paddingTop: TOUCH_TARGET - FOOTER_HEIGHT },
	top: { flexDirection: "column" },
	side: { flexDirection: "row-reverse" },
	bottom: { flexDirection: "column-reverse" }
}));
