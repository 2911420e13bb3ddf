import type { PlacedWidget } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import { memo, type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SPACE } from "@/theme/Tokens";
import { CanvasWidget } from "./canvas/CanvasWidget";
import { CAPTION_HEIGHT } from "./docks/DockLayout";
import { HtmlWidget } from "./html/HtmlWidget";
import { TextWidget } from "./TextWidget";
import { type Shown, useShownContent } from "./UseShownContent";
import { WidgetNotice } from "./WidgetNotice";

interface Props {
	placed: PlacedWidget;
	captioned: boolean;

	/** Set while the widget is out of view. It then keeps its last content and paints nothing new. */
	paused?: boolean;
}

function Content({ placed, content, size }: Shown & { placed: PlacedWidget }): ReactNode {
	const { widget } = placed;
	switch (content.kind) {
		case "canvas":
			return <CanvasWidget placed={placed} shapes={content.shapes} label={content.label} size={size} />;
		case "text":
			return <TextWidget widget={widget} content={content} height={size.height} />;
		case "html":
			return <HtmlWidget placed={placed} html={content.html} />;
	}
}

/** One widget of any kind. It fills its parent, and tells the plugin the size that it got. */
export const WidgetPanel = memo(function WidgetPanel({ placed, captioned, paused = false }: Props): ReactNode {
	const { widget } = placed;
	const [size, setSize] = useState<WidgetSize | null>(null);
	const shown = useShownContent(placed, size, paused);

	useEffect(() => {
		if (size) {
			widget.resize(size);
		}
	}, [widget, size]);

	function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		const width = Math.round(layout.width);
		const height = Math.round(layout.height);
		if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
			setSize({ width, height });
		}
	}

	return (
		<View style={styles.fill}>
			{captioned && <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.caption}>{widget.title}</AppText>}
			<View testID={`widget-${widget.id}`} style={styles.fill} onLayout={measure}>
				<ErrorBoundary resetKeys={[shown?.content]} fallback={<WidgetNotice message={t("widgets:failed", { title: widget.title })} />}>
					{shown && <View style={[styles.content, shown.size]}><Content placed={placed} {...shown} /></View>}
				</ErrorBoundary>
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	content: { position: "absolute" },
	caption: { height: CAPTION_HEIGHT, paddingTop: SPACE.tight, paddingHorizontal: SPACE.small, fontWeight: "600" }
});
