import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { GAME_COLOURS, MARK_COLOURS } from "@/theme/Colours";
import { FONTS } from "@/theme/Tokens";
import { openAddress } from "./OpenAddress";
import { limitRuns, type Run } from "./Runs";
import type { TextActions } from "./TextActions";
import { type RunStyle, TextRun } from "./TextRun";

function decorationOf(underline: boolean, strikethrough: boolean): TextStyle["textDecorationLine"] {
	if (underline) {
		return strikethrough ? "underline line-through" : "underline";
	}
	return strikethrough ? "line-through" : undefined;
}

/** It has only the properties that are set, since each one costs a write for every run that is drawn. */
function styleOf(run: Run, isLink: boolean): RunStyle {
	const color = run.inverse ? run.bg ?? GAME_COLOURS.background : run.fg ?? (isLink && GAME_COLOURS.link);
	const backgroundColor = run.inverse ? run.fg ?? GAME_COLOURS.text : run.bg;
	const fontFamily = run.bold ? FONTS.monoBold : run.italic && FONTS.monoItalic;
	const textDecorationLine = decorationOf(run.underline || isLink || run.mark === "current", run.strikethrough);
	return {
		...color && { color },
		...backgroundColor && { backgroundColor },
		...fontFamily && { fontFamily },
		...textDecorationLine && { textDecorationLine },
		...run.mark && MARK_COLOURS[run.mark]
	};
}

function isPlain(run: Run): boolean {
	return !(run.fg || run.bg || run.bold || run.italic || run.underline || run.inverse || run.strikethrough || run.mark || run.lineBreak);
}

function followerOf({ link }: Run, { inert, onCommand }: TextActions): (() => void) | undefined {
	if (!link || inert) {
		return undefined;
	}
	return "url" in link ? () => void openAddress(link.url) : onCommand && (() => onCommand(link.command));
}

/** The children of a row's Text. A blank row gets a space, to keep its height. */
export function drawRuns(runs: Run[], actions: TextActions): ReactNode {
	if (runs.length === 0) {
		return " ";
	}
	return limitRuns(runs).map((run, index) => {
		const follow = followerOf(run, actions);
		if (follow) {
			return <Text key={index} role="link" onPress={follow} style={styleOf(run, true)}>{run.text}</Text>;
		}
		return isPlain(run) ? run.text : <TextRun key={index} data-break={run.lineBreak} style={styleOf(run, false)}>{run.text}</TextRun>;
	});
}
