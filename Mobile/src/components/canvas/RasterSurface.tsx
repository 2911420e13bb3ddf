import { createPicture, FilterMode, MipmapMode, SkiaPictureView, type SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useEffect, useState } from "react";
import type { SurfaceProps } from "./SurfaceProps";
import { useRaster } from "./UseRaster";

/** For a stranger's picture. The interface's thread can't pause a recorded one, so it is painted here in slices, and shown as one image. */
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

	// The view keeps its own reference, and the garbage collector doesn't know how large the image is.
	useEffect(() => () => picture?.dispose(), [picture]);

	return <SkiaPictureView picture={picture} pointerEvents="none" style={props.size} />;
}
