import type { SkCanvas } from "@shopify/react-native-skia";
import { memo, type ReactNode, useCallback, useMemo } from "react";
import { View } from "react-native";
import { Surface } from "@/features/widgets/canvas/Surface";
import { type MapLook, MapPainter } from "./MapPainter";
import { type Drawing, drawingIn, TILE_SIZE } from "./Tiles";

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };

interface Props {
	drawing: Drawing;
	look: MapLook;
	column: number;
	row: number;
}

export const MapTile = memo(function MapTile({ drawing, look, column, row }: Props): ReactNode {
	const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
	const part = useMemo(() => drawingIn(drawing, column, row, look.cellSize), [drawing, column, row, look.cellSize]);
	const paint = useCallback((canvas: SkCanvas) => {
		canvas.save();
		canvas.translate(-left, -top);
		new MapPainter(canvas, look).paint(part);
		canvas.restore();
	}, [part, look, left, top]);
	return part.rooms.length + part.links.length > 0 && <View style={{ position: "absolute", left, top }}><Surface size={SIZE} paint={paint} /></View>;
});
