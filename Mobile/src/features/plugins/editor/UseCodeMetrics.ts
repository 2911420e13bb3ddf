import { useMemo } from "react";
import { Platform, type TextStyle, useWindowDimensions } from "react-native";
import { MONO_METRICS, SPACE, TYPE } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";

export const CODE_PADDING = SPACE.small;

interface CodeMetrics {
	readonly lineHeight: number;
	readonly columnWidth: number;

	/** Shared by the field, its colours and its line numbers, which must lie exactly on one another. */
	readonly text: TextStyle;
}

export function useCodeMetrics(): CodeMetrics {
	const { fontScale, scale } = useWindowDimensions();
	return useMemo(() => {
		const fontSize = Math.round(TYPE.code.fontSize * fontScale);
		const points = Math.round(TYPE.code.lineHeight * fontScale);

		// Android rounds each line's height up to a pixel. Asking for just under a whole number keeps 2,000 lines from drifting.
		const pixels = Math.round(points * scale);
		const [lineHeight, askedHeight] = Platform.OS === "android" ? [pixels / scale, (pixels - 0.25) / scale] : [points, points];
		return {
			lineHeight,
			columnWidth: fontSize * MONO_METRICS.advance,
			text: { ...TYPE.code, fontSize, lineHeight: askedHeight, includeFontPadding: false, ...webStyle({ whiteSpace: "pre", tabSize: 2 }) }
		};
	}, [fontScale, scale]);
}
