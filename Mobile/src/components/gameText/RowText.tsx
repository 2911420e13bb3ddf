import { wordAt } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import { setStringAsync } from "expo-clipboard";
import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Text, type TextLayoutLine } from "react-native";
import { showFailure, showToast } from "@/stores/Toasts";
import type { RowTextProps } from "./RowTextProps";

function wordUnder(laidOut: readonly TextLayoutLine[], { nativeEvent: { locationX, locationY } }: GestureResponderEvent): string | null {
	const line = laidOut.find(({ y, height }) => locationY < y + height);
	return line ? wordAt(line.text, Math.floor((locationX - line.x) / line.width * line.text.length)) : null;
}

/** One row of game text on a phone. A long press copies the game's original lines, which the system's text selection could not do. */
export function RowText({ lines, actions: { inert, passesTouches, onWordTap }, fixed, style, children }: RowTextProps): ReactNode {
	const laidOut = useRef<readonly TextLayoutLine[]>([]);

	function copy(): void {
		setStringAsync(lines.map(({ text }) => text).join("\n")).then(() => showToast({ message: t("reading:copied") }), showFailure);
	}

	function tap(event: GestureResponderEvent): void {
		const word = wordUnder(laidOut.current, event);
		if (word !== null) {
			onWordTap?.(word);
		}
	}

	return (
		<Text
			suppressHighlighting
			accessibilityRole="text"
			allowFontScaling={!fixed}
			numberOfLines={fixed ? 1 : undefined}
			ellipsizeMode="clip"
			onTextLayout={onWordTap && (event => Object.assign(laidOut, { current: event.nativeEvent.lines }))}
			onPress={onWordTap && tap}
			onLongPress={inert || passesTouches ? undefined : copy}
			style={style}
		>
			{children}
		</Text>
	);
}
