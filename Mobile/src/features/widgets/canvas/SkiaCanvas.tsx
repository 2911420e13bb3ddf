import { resolveShape } from "@mud-client/scripting/widgets/Geometry";
import { hitTest } from "@mud-client/scripting/widgets/HitTest";
import type { SkCanvas } from "@shopify/react-native-skia";
import { type ReactNode, use, useCallback } from "react";
import { View } from "react-native";
import { Surface } from "@/components/canvas/Surface";
import { TYPEFACES } from "@/components/canvas/Typefaces";
import { takesTouches, TapArea } from "../TapArea";
import type { CanvasProps } from "./CanvasProps";
import { paintShapes, pathContains } from "./Painter";
import { spokenActions } from "./SpokenActions";

export default function SkiaCanvas({ widget, shapes, label, size }: CanvasProps): ReactNode {
	const typefaces = use(TYPEFACES);
	const paint = useCallback((canvas: SkCanvas) => paintShapes(canvas, shapes.map(shape => resolveShape(shape, size)), typefaces), [shapes, size, typefaces]);
	const picture = <Surface size={size} paint={paint} />;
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
