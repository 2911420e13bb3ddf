import type { SkCanvas } from "@shopify/react-native-skia";
import { memo, type ReactNode, useCallback, useMemo } from "react";
import { View } from "react-native";
import { Surface } from "@/components/canvas/Surface";
import { type MapLook, MapPainter } from "./MapPainter";
import { type Drawing, drawingIn, isSameDrawing, TILE_SIZE } from "./Tiles";

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };

interface Props {
	drawing: Drawing;
	look: MapLook;
	hereId: string | null;
	column: number;
	row: number;
}

function TilePicture({ drawing, look, hereId, column, row }: Props): ReactNode {
	const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
	const paint = useCallback(function* (canvas: SkCanvas) {
		canvas.save();
		canvas.translate(-left, -top);
		yield* new MapPainter(canvas, look).paint(drawing, hereId);
		canvas.restore();
	}, [drawing, look, hereId, left, top]);
	return <View style={{ position: "absolute", left, top }}><Surface size={SIZE} paint={paint} /></View>;
}

/** Repaints a tile only when its own contents change. Its column and row are not compared, because they never change. */
const LastingPicture = memo(TilePicture, (a, b) => a.look === b.look && a.hereId === b.hereId && isSameDrawing(a.drawing, b.drawing));

export function MapTile({ drawing, look, hereId, column, row }: Props): ReactNode {
	const part = useMemo(() => drawingIn(drawing, column, row, look.cellSize), [drawing, column, row, look.cellSize]);
	return part.rooms.length + part.links.length > 0
		&& <LastingPicture drawing={part} look={look} hereId={part.rooms.some(room => room.id === hereId) ? hereId : null} column={column} row={row} />;
}
