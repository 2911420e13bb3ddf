import { AlphaType, ColorType, Skia, type SkSurface } from "@shopify/react-native-skia";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import type { SurfaceProps } from "./SurfaceProps";

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** Skia paints into memory here. Its own view takes a WebGL context, and a page gets 16, where each plugin may have 8 widgets. */
export function Surface({ size, paint }: SurfaceProps): ReactNode {
	const { scale } = useWindowDimensions();
	const width = Math.ceil(size.width * scale);
	const height = Math.ceil(size.height * scale);
	const element = useRef<HTMLCanvasElement>(null);
	const surface = useRef<SkSurface>(null);

	useLayoutEffect(() => {
		const made = Skia.Surface.Make(width, height)!;
		made.getCanvas().scale(scale, scale);
		surface.current = made;
		return () => made.dispose();
	}, [width, height, scale]);

	useLayoutEffect(() => {
		const canvas = surface.current!.getCanvas();
		canvas.clear(TRANSPARENT);
		paint(canvas);
		const pixels = canvas.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
		element.current!.getContext("2d")!.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), width), 0, 0);
	}, [paint, width, height, scale]);

	return <canvas ref={element} width={width} height={height} style={{ ...size, flexShrink: 0 }} />;
}
