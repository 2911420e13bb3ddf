import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { MapLook } from "./MapPainter";
import { MapTile } from "./MapTile";
import type { Drawing } from "./Tiles";
import type { Camera, TileWindow } from "./UseCamera";

/**
 * The layer is laid out at this fixed cell size.
 * The UI thread scales from it to the current zoom, and React scales the tiles to it, so neither thread waits for the other during a zoom.
 */
const UNIT_CELL_SIZE = 64;

interface Props {
	camera: Camera;
	tiles: TileWindow;
	size: WidgetSize;
	drawing: Drawing;
	look: MapLook;
	hereId: string | null;
}

const between = (first: number, last: number): number[] => Array.from({ length: last - first + 1 }, (_unused, index) => first + index);

export function TileLayer({ camera: { x, y, cellSize }, tiles, size: { width, height }, drawing, look, hereId }: Props): ReactNode {
	const placed = useAnimatedStyle(() => ({
		transform: [
			{ translateX: Math.round(width / 2 - x.get() * cellSize.get()) },
			{ translateY: Math.round(height / 2 - y.get() * cellSize.get()) },
			{ scale: cellSize.get() / UNIT_CELL_SIZE }
		]
	}));
	return (
		<Animated.View style={[styles.origin, placed]}>
			<View style={[styles.origin, { transform: [{ scale: UNIT_CELL_SIZE / tiles.cellSize }] }]}>
				{between(tiles.top, tiles.bottom).flatMap(row => between(tiles.left, tiles.right).map(column => (
					<MapTile key={`${column} ${row}`} drawing={drawing} look={look} hereId={hereId} column={column} row={row} />
				)))}
			</View>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	origin: { position: "absolute", width: 1, height: 1, transformOrigin: "0 0", pointerEvents: "none" }
});
