import { AlphaType, ColorType } from "@shopify/react-native-skia";
import { type ReactNode, useRef } from "react";
import type { SurfaceProps } from "./SurfaceProps";
import { useRaster } from "./UseRaster";

/**
 * Skia paints into memory here, not into its own view.
 * That view needs a WebGL context, and a page only gets 16, while each plugin may have 8 widgets.
 */
export function RasterSurface(props: SurfaceProps): ReactNode {
	const element = useRef<HTMLCanvasElement>(null);
	const { width, height } = useRaster(props, (surface, size) => {
		const pixels = surface.getCanvas().readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
		element.current!.getContext("2d")!.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width), 0, 0);
	});
	return <canvas ref={element} width={width} height={height} style={{ ...props.size, flexShrink: 0 }} />;
}
