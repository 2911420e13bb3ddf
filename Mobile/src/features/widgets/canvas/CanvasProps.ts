import type { Shape, Widget, WidgetSize } from "@mud-client/scripting/types/Widget";

export interface CanvasProps {
	widget: Widget;
	shapes: readonly Shape[];
	label: string | null;
	size: WidgetSize;
}
