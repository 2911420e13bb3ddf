import type { PlacedWidget } from "@mud-client/engine/client";
import type { Shape, WidgetSize } from "@mud-client/scripting/types/Widget";

export interface CanvasProps {
	placed: PlacedWidget;
	shapes: readonly Shape[];
	label: string | null;
	size: WidgetSize;
}
