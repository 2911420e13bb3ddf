import { createPicture, FilterMode, MipmapMode, SkiaPictureView, type SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useEffect, useState } from "react";
import type { SurfaceProps } from "./SurfaceProps";
import { useRaster } from "./UseRaster";

/**
 * Shows a plugin's picture.
 * The UI thread can't pause while it draws a recorded picture, so this one is painted in slices on the JS thread and shown as one image.
 */
export function RasterSurface(props: SurfaceProps): ReactNode {
	const [picture, setPicture] = useState<SkPicture>();
	useRaster(props, (surface, { scale }) => {
		const image = surface.makeImageSnapshot();
		setPicture(createPicture(canvas => {
			canvas.scale(1 / scale, 1 / scale);
			canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
		}, props.size));
		image.dispose();
	});

	// The picture is freed explicitly, because the garbage collector doesn't know its size. The native view keeps its own reference.
	useEffect(() => () => picture?.dispose(), [picture]);

	return <SkiaPictureView picture={picture} pointerEvents="none" style={props.size} />;
}
