import type { PlacedWidget } from "@mud-client/engine/client";
import type { Shape, WidgetSize } from "@mud-client/scripting/types/Widget";
import { type ResolvedShape, resolveShape } from "@mud-client/scripting/widgets/Geometry";
import { hitTest } from "@mud-client/scripting/widgets/HitTest";
import type { SkCanvas } from "@shopify/react-native-skia";
import { type ReactNode, use, useCallback } from "react";
import { View } from "react-native";
import { RasterSurface } from "@/components/canvas/RasterSurface";
import { TYPEFACES } from "@/components/canvas/Typefaces";
import { markDrawing } from "../DrawingGuard";
import { takesTouches, TapArea } from "../TapArea";
import type { CanvasProps } from "./CanvasProps";
import { paintShapes, pathContains } from "./Painter";
import { spokenActions } from "./SpokenActions";

/** A picture may take many frames, so each shape is resolved only when it is reached, and the drawing mark is renewed each time. */
function* resolveEach(placed: PlacedWidget, shapes: readonly Shape[], size: WidgetSize): Generator<ResolvedShape> {
	for (const shape of shapes) {
		markDrawing(placed);
		yield resolveShape(shape, size);
	}
}

export default function SkiaCanvas({ placed, shapes, label, size }: CanvasProps): ReactNode {
	const { widget } = placed;
	const typefaces = use(TYPEFACES);
	const paint = useCallback((canvas: SkCanvas) => paintShapes(canvas, resolveEach(placed, shapes, size), typefaces), [placed, shapes, size, typefaces]);
	const picture = <RasterSurface size={size} paint={paint} />;
	const name = label ?? widget.title;
	if (!takesTouches(widget)) {
		return <View accessible role="img" aria-label={name}>{picture}</View>;
	}
	const actions = spokenActions(widget, shapes);
	return (
		<TapArea
			role="img"
			aria-label={name}
			accessibilityActions={actions.map(({ name: action, label: spoken }) => ({ name: action, label: spoken }))}
			onAccessibilityAction={event => actions.find(action => action.name === event.nativeEvent.actionName)?.run()}
			widget={widget}
			targetAt={point => hitTest(shapes, size, point, pathContains)}
		>
			{picture}
		</TapArea>
	);
}
