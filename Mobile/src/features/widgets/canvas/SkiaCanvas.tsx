import { resolveShape } from "@mud-client/scripting/widgets/Geometry";
import { hitTest } from "@mud-client/scripting/widgets/HitTest";
import type { SkCanvas } from "@shopify/react-native-skia";
import { type ReactNode, use, useCallback } from "react";
import { View } from "react-native";
import { Surface } from "@/components/canvas/Surface";
import { TYPEFACES } from "@/components/canvas/Typefaces";
import { TapArea } from "../TapArea";
import type { CanvasProps } from "./CanvasProps";
import { paintShapes, pathContains } from "./Painter";

const MAX_SPOKEN_ACTIONS = 20;

export default function SkiaCanvas({ widget, shapes, label, size }: CanvasProps): ReactNode {
	const typefaces = use(TYPEFACES);
	const paint = useCallback((canvas: SkCanvas) => paintShapes(canvas, shapes.map(shape => resolveShape(shape, size)), typefaces), [shapes, size, typefaces]);
	const picture = <Surface size={size} paint={paint} />;
	const name = label ?? widget.title;
	if (!widget.tappable) {
		return <View accessible role="img" aria-label={name}>{picture}</View>;
	}

	// A screen reader can't aim at a shape, so it is offered their ids.
	const ids = [...new Set(shapes.flatMap(shape => shape.id ?? []))].slice(0, MAX_SPOKEN_ACTIONS);
	return (
		<TapArea
			role="img"
			aria-label={name}
			accessibilityActions={ids.map(id => ({ name: id, label: id }))}
			onAccessibilityAction={event => widget.tap({ id: event.nativeEvent.actionName, x: 0, y: 0 })}
			onTap={point => widget.tap({ id: hitTest(shapes, size, point, pathContains), ...point })}
		>
			{picture}
		</TapArea>
	);
}
