import type { PlacedWidget } from "@mud-client/engine/client";
import type { EdgeDock, WidgetSize } from "@mud-client/scripting/types/Widget";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { columnHeight, dealColumns, type DockPreference, usualSideWidth } from "./DockLayout";
import { useDockPreference } from "./UseDockPreference";

export interface DockState {
	readonly dock: EdgeDock;
	readonly widgets: readonly PlacedWidget[];
	readonly columns: readonly PlacedWidget[][];

	/** Whether each widget has its title above it. When height is short, the bar lists the titles instead. */
	readonly captioned: boolean;

	/** The dock's default height, or the side dock's default width. */
	readonly usual: number;
	readonly preference: DockPreference;
	readonly setPreference: (preference: DockPreference) => void;
}

export function useDock(dock: EdgeDock, all: readonly PlacedWidget[], area: WidgetSize): DockState {
	const [preference, setPreference] = useDockPreference(dock);
	const { wide, short } = useWindowShape();
	const widgets = all.filter(({ widget }) => widget.dock === dock);
	const captioned = dock === "side" || (wide && !short && widgets.length > 1);
	const columns = dealColumns(widgets, dock === "side" ? 0 : area.width, captioned);
	const usual = dock === "side" ? usualSideWidth(area) : Math.max(0, ...columns.map(column => columnHeight(column, captioned)));
	return { dock, widgets, columns, captioned, usual, preference, setPreference };
}
