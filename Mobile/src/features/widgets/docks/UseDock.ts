import type { PlacedWidget } from "@mud-client/engine/types/Session";
import type { EdgeDock, WidgetSize } from "@mud-client/scripting/types/Widget";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { columnHeight, dealColumns, type DockPreference, usualSideWidth } from "./DockLayout";
import { useDockPreference } from "./UseDockPreference";

export interface DockState {
	readonly dock: EdgeDock;
	readonly widgets: readonly PlacedWidget[];
	readonly columns: readonly PlacedWidget[][];

	/** Each widget has its title over it. Where height is scarce, the bar lists the titles. */
	readonly captioned: boolean;

	/** Its height, or the side dock's width, until the player changes it. */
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
