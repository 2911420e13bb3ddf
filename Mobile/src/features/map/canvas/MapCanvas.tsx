import { t } from "@mud-client/locales";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { type ReactNode, use, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { scheduleOnUI } from "react-native-worklets";
import { IconButton } from "@/components/IconButton";
import { TYPEFACES } from "@/components/canvas/Typefaces";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { useTheme } from "@/theme/Theme";
import { TOUCH_TARGET } from "@/theme/Tokens";
import { dropLateClick } from "@/utils/LateClick";
import { ButtonStack } from "../ButtonStack";
import { distanceBetween, nearestRoom } from "../Distance";
import type { FloorProps } from "../FloorProps";
import { linksOf } from "./Links";
import { mapGestures } from "./MapGestures";
import { TileLayer } from "./TileLayer";
import { useCamera } from "./UseCamera";
import { useWheelZoom } from "./UseWheelZoom";

const ZOOM_STEP = 1.4;

export default function MapCanvas({ floor: { rooms, focus }, hereId, onChoose, onOpenRoom }: FloorProps): ReactNode {
	const { regular: typeface } = use(TYPEFACES);
	const { colours } = useTheme();
	const { mapGridSize, mapLabels: labels } = useLive(useClient().library.settings);
	const [size, setSize] = useState({ width: 0, height: 0 });
	const [camera, tiles] = useCamera(focus, mapGridSize, size);
	const wheel = useWheelZoom(camera);
	const drawing = useMemo(() => ({ rooms, links: linksOf(rooms) }), [rooms]);
	const tileCellSize = tiles?.cellSize ?? mapGridSize;
	const look = useMemo(() => ({ cellSize: tileCellSize, labels, colours, typeface }), [tileCellSize, labels, colours, typeface]);
	const { x, y, cellSize, paintedSize, zoom, settle } = camera;

	useEffect(() => {
		x.set(focus.x);
		y.set(focus.y);
	}, [x, y, focus.id, focus.x, focus.y]);

	useEffect(() => {
		cellSize.set(mapGridSize);
		paintedSize.set(mapGridSize);
	}, [cellSize, paintedSize, mapGridSize]);

	const gesture = useMemo(() => mapGestures(camera, (point: Point) => {
		const cell = camera.toCell(point);
		const room = nearestRoom(rooms, cell);
		if (distanceBetween(room, cell) <= Math.max(0.5, TOUCH_TARGET / 2 / camera.cellSize.get())) {
			onOpenRoom(room.id);
		}
	}), [camera, rooms, onOpenRoom]);

	function zoomBy(factor: number): void {
		scheduleOnUI(zoom, factor, { x: size.width / 2, y: size.height / 2 });
		scheduleOnUI(settle);
	}

	function showPlayer(): void {
		onChoose(null);
		x.set(focus.x);
		y.set(focus.y);
	}

	return (
		<View style={styles.fill} {...wheel}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="img"
					aria-label={t("map:picture", { count: rooms.length })}
					collapsable={false}
					onLayout={event => setSize(event.nativeEvent.layout)}
					onTouchEnd={dropLateClick}
					style={[styles.fill, styles.clipped]}
				>
					{tiles && <TileLayer camera={camera} tiles={tiles} size={size} drawing={drawing} look={look} hereId={hereId} />}
				</View>
			</GestureDetector>
			<ButtonStack side="right">
				<IconButton icon="add" label={t("map:zoomIn")} onPress={() => zoomBy(ZOOM_STEP)} />
				<IconButton icon="remove" label={t("map:zoomOut")} onPress={() => zoomBy(1 / ZOOM_STEP)} />
				<IconButton icon="centre" label={t("map:centre")} onPress={showPlayer} />
			</ButtonStack>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	clipped: { overflow: "hidden" }
});
