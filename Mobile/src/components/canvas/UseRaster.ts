import type { SkSurface } from "@shopify/react-native-skia";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useWindowDimensions } from "react-native";
import { type PixelSize, pixelSizeOf, Raster } from "./Raster";
import type { SurfaceProps } from "./SurfaceProps";

/** Keeps a raster of the surface's size painted, and calls `present` with each finished picture. */
export function useRaster({ size, paint }: SurfaceProps, present: (surface: SkSurface, pixels: PixelSize) => void): PixelSize {
	const { width, height, scale } = pixelSizeOf(size, useWindowDimensions().scale);
	const { showBoundary } = useErrorBoundary();
	const onPainted = useEffectEvent(present);
	const raster = useRef<Raster>(null);

	useLayoutEffect(() => {
		const pixels = { width, height, scale };
		const made = new Raster(pixels, surface => onPainted(surface, pixels), showBoundary);
		raster.current = made;
		return () => made.dispose();
	}, [width, height, scale, showBoundary]);

	useLayoutEffect(() => raster.current!.show(paint), [paint, width, height, scale]);

	return { width, height, scale };
}
