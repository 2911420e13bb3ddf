import type { PlacedWidget } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { type KeyboardEvent, type ReactNode, useRef } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";
import { WidgetPanel } from "../WidgetPanel";
import { type Box, OVERLAY_BAR, OVERLAY_BORDER } from "./OverlayLayout";

interface Props {
	placed: PlacedWidget;
	box: Box;
	folded: boolean;
	onMove: (to: Point) => void;
	onFold: (folded: boolean) => void;
}

const ICON_SIZE = 18;
const DRAG_SLOP = 3;
const STEP = 32;
const KEY_STEPS: Readonly<Record<string, Point>> = {
	ArrowLeft: { x: -STEP, y: 0 },
	ArrowRight: { x: STEP, y: 0 },
	ArrowUp: { x: 0, y: -STEP },
	ArrowDown: { x: 0, y: STEP }
};

/** A widget that floats over the output, under a bar that drags it and a button that folds it. */
export function Overlay({ placed, box, folded, onMove, onFold }: Props): ReactNode {
	const styles = useStyles();
	const { title } = placed.widget;
	const grabbed = useRef({ x: 0, y: 0 });

	// The bar moves with the pointer, so the drag is measured in screen coordinates.
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(DRAG_SLOP)
		.onBegin(event => {
			grabbed.current = { x: event.absoluteX - box.x, y: event.absoluteY - box.y };
		})
		.onUpdate(event => onMove({ x: event.absoluteX - grabbed.current.x, y: event.absoluteY - grabbed.current.y }));

	function onKeyDown({ key }: KeyboardEvent): void {
		const step = KEY_STEPS[key];
		if (step) {
			onMove({ x: box.x + step.x, y: box.y + step.y });
		}
	}

	return (
		<View style={[styles.card, { left: box.x, top: box.y, width: box.width, height: box.height }]}>
			<GestureDetector gesture={drag}>
				<View accessible tabIndex={0} role="group" aria-label={t("widgets:overlay.move", { title })} style={[styles.bar, webStyle({ cursor: "move" })]} {...Platform.OS === "web" && { onKeyDown }}>
					<AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>{title}</AppText>
				</View>
			</GestureDetector>
			<Touchable label={t(folded ? "widgets:overlay.unfold" : "widgets:overlay.fold", { title })} onPress={() => onFold(!folded)} style={styles.toggle}>
				<Icon name={folded ? "expand" : "collapse"} size={ICON_SIZE} />
			</Touchable>
			{!folded && <View style={styles.body}><WidgetPanel placed={placed} captioned={false} /></View>}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	card: { position: "absolute", borderWidth: OVERLAY_BORDER, borderRadius: RADIUS.row, borderColor: colours.line, backgroundColor: colours.card, boxShadow: SHADOW.raised },
	bar: { height: OVERLAY_BAR, justifyContent: "center", paddingLeft: SPACE.small, marginRight: TOUCH_TARGET },
	title: { fontWeight: "600" },

	// The bar is thin, so its button's touch target extends past it on both sides.
	toggle: { position: "absolute", zIndex: 1, right: 0, top: (OVERLAY_BAR - TOUCH_TARGET) / 2, alignItems: "center", justifyContent: "center" },
	body: { flex: 1, overflow: "hidden", borderBottomLeftRadius: RADIUS.row, borderBottomRightRadius: RADIUS.row, backgroundColor: colours.page }
}));
