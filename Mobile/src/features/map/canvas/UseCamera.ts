import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { useMemo, useState } from "react";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { TILE_SIZE } from "./Tiles";

const CELL_SIZES = { min: 16, max: 200 };

/** Tiles are painted this many points before they come into view. */
const LOOK_AHEAD = 64;

/** During a zoom, tiles are stretched and not repainted until their scale is off by this factor. */
const MAX_STRETCH = 1.5;

export interface Camera {
	/** The middle of the view, in cells. */
	readonly x: SharedValue<number>;
	readonly y: SharedValue<number>;
	readonly cellSize: SharedValue<number>;

	/** The cell size that the tiles are painted at. */
	readonly paintedSize: SharedValue<number>;

	/** The cell under a point of the view. */
	toCell(point: Point): Point;

	/** Zooms while keeping the map under `around` in place. Call `settle` when the gesture ends. */
	zoom(factor: number, around: Point): void;

	/** Repaints the tiles at the current zoom, so that they are sharp. */
	settle(): void;
}

/** The tiles to show, and the cell size to paint them at. */
export interface TileWindow {
	readonly cellSize: number;
	readonly left: number;
	readonly right: number;
	readonly top: number;
	readonly bottom: number;
}

/** The camera moves on the UI thread, and only re-renders React when different tiles are needed. */
export function useCamera(start: Point, gridSize: number, { width, height }: WidgetSize): [Camera, TileWindow | null] {
	const x = useSharedValue(start.x);
	const y = useSharedValue(start.y);
	const cellSize = useSharedValue(gridSize);
	const paintedSize = useSharedValue(gridSize);
	const [tiles, setTiles] = useState<TileWindow | null>(null);

	useAnimatedReaction(
		(): TileWindow => {
			const tileAt = (middle: number, offset: number): number => Math.floor((middle + offset / cellSize.get()) * paintedSize.get() / TILE_SIZE);
			const across = width / 2 + LOOK_AHEAD;
			const down = height / 2 + LOOK_AHEAD;
			return {
				cellSize: paintedSize.get(),
				left: tileAt(x.get(), -across),
				right: tileAt(x.get(), across),
				top: tileAt(y.get(), -down),
				bottom: tileAt(y.get(), down)
			};
		},
		(next, previous) => {
			if (JSON.stringify(next) !== JSON.stringify(previous)) {
				scheduleOnRN(setTiles, next);
			}
		},
		[width, height]
	);

	const camera = useMemo<Camera>(() => {
		const toCell = (point: Point): Point => {
			"worklet";
			return { x: x.get() + (point.x - width / 2) / cellSize.get(), y: y.get() + (point.y - height / 2) / cellSize.get() };
		};
		const zoom = (factor: number, around: Point): void => {
			"worklet";
			const cell = toCell(around);
			const size = Math.min(CELL_SIZES.max, Math.max(CELL_SIZES.min, cellSize.get() * factor));
			if (Math.max(size / paintedSize.get(), paintedSize.get() / size) > MAX_STRETCH) {
				paintedSize.set(Math.round(size));
			}
			cellSize.set(size);
			x.set(cell.x - (around.x - width / 2) / size);
			y.set(cell.y - (around.y - height / 2) / size);
		};
		const settle = (): void => {
			"worklet";
			const size = Math.round(cellSize.get());
			cellSize.set(size);
			paintedSize.set(size);
		};
		return { x, y, cellSize, paintedSize, toCell, zoom, settle };
	}, [x, y, cellSize, paintedSize, width, height]);

	return [camera, tiles];
}
