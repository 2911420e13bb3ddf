import { Platform } from "react-native";
import { t } from "@mud-client/locales";
import manifest from "../../app.json";

const MAX_FRAMES = 30;
const MAX_MESSAGE_LENGTH = 300;

/** `at name (file:1:2)` in V8 and Hermes, and `name@file:1:2` in other browsers. */
const FRAME = /^(\s+at |\S*@).*:\d+:\d+\)?$/;

/** The launcher's link carries its secret in the query. */
const QUERY = /\?[^\s:)]*/g;

/** Engines quote the value that they failed on. */
const QUOTED = /["'`].*["'`]/;

function framesOf({ stack = "", message }: Error): string[] {
	// The stack opens with the message, whose own lines could pass for frames.
	const frames = message.includes("\n") && !stack.includes(message) ? "" : stack.replace(message, "");
	return frames.split("\n").filter(line => FRAME.test(line)).slice(0, MAX_FRAMES).map(line => line.replace(QUERY, ""));
}

/**
 * What "Copy error details" copies: the version, the kind of error and where it happened.
 * A message can repeat anything that the code was handling, so it is only for a run that has not reached a game.
 */
export function errorDetails(error: unknown, { withMessage }: { withMessage: boolean }): string {
	const heading = `${manifest.expo.name} ${manifest.expo.version} (${Platform.OS})`;
	if (!(error instanceof Error)) {
		return `${heading}\n${t("platform:details.notAnError", { type: typeof error })}`;
	}
	const message = withMessage ? error.message.slice(0, MAX_MESSAGE_LENGTH).split("\n")[0]!.replace(QUOTED, "…") : t("platform:details.messageLeftOut");
	return [heading, `${error.name}: ${message}`, ...framesOf(error)].join("\n");
}
