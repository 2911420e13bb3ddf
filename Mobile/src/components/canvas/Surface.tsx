import { createPicture, SkiaPictureView } from "@shopify/react-native-skia";
import { type ReactNode, useMemo } from "react";
import type { SurfaceProps } from "./SurfaceProps";

/** One recorded picture, so that thousands of shapes cost no React elements. */
export function Surface({ size, paint }: SurfaceProps): ReactNode {
	const picture = useMemo(() => createPicture(canvas => Array.from(paint(canvas)), size), [paint, size]);
	return <SkiaPictureView picture={picture} pointerEvents="none" style={size} />;
}
