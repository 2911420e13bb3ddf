import { Platform } from "react-native";
import { t } from "@mud-client/locales";
import manifest from "../../app.json";

const MAX_FRAMES = 30;
const MAX_MESSAGE_LENGTH = 300;

/** `at name (file:1:2)` in V8 and Hermes, and `name@file:1:2` in other browsers. */
const FRAME = /^(\s+at |\S*@).*:\d+:\d+\)?$/;

/** The launcher's link carries its secret in the query. */
const QUERY = /\?[^\s:)]*/g;

/** JS engines put the value that caused an error in quotes, and it may be private. */
const QUOTED = /["'`].*["'`]/;

function framesOf({ stack = "", message }: Error): string[] {
	// The message is removed from the start of the stack, because its own lines could look like frames.
	const frames = message.includes("\n") && !stack.includes(message) ? "" : stack.replace(message, "");
	return frames.split("\n").filter(line => FRAME.test(line)).slice(0, MAX_FRAMES).map(line => line.replace(QUERY, ""));
}

/**
 * The text that "Copy error details" copies: the version, the kind of error and where it happened.
 * An error's message can contain anything, even a password, so it is only included if the app has not connected to a game.
 */
export function errorDetails(error: unknown, { withMessage }: { withMessage: boolean }): string {
	const heading = `${manifest.expo.name} ${manifest.expo.version} (${Platform.OS})`;
	if (!(error instanceof Error)) {
		return `${heading}\n${t("platform:details.notAnError", { type: typeof error })}`;
	}
	const message = withMessage ? error.message.slice(0, MAX_MESSAGE_LENGTH).split("\n")[0]!.replace(QUOTED, "…") : t("platform:details.messageLeftOut");
	return [heading, `${error.name}: ${message}`, ...framesOf(error)].join("\n");
}
