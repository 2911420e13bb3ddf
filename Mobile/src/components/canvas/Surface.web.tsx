import { type ReactNode, useLayoutEffect, useRef } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useWindowDimensions } from "react-native";
import { Raster } from "./Raster";
import type { SurfaceProps } from "./SurfaceProps";

/** Skia paints into memory here. Its own view takes a WebGL context, and a page gets 16, where each plugin may have 8 widgets. */
export function Surface({ size, paint }: SurfaceProps): ReactNode {
	const { scale } = useWindowDimensions();
	const { showBoundary } = useErrorBoundary();
	const width = Math.ceil(size.width * scale);
	const height = Math.ceil(size.height * scale);
	const element = useRef<HTMLCanvasElement>(null);
	const raster = useRef<Raster>(null);

	useLayoutEffect(() => {
		const made = new Raster(element.current!, scale, showBoundary);
		raster.current = made;
		return () => made.dispose();
	}, [width, height, scale, showBoundary]);

	useLayoutEffect(() => raster.current!.show(paint), [paint, width, height, scale]);

	return <canvas ref={element} width={width} height={height} style={{ ...size, flexShrink: 0 }} />;
}
