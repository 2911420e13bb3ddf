import { z } from "zod";
import { t } from "@mud-client/locales";
import { withEveryScript } from "../patterns/regex/RegexSource";
import { keepaliveField, switchField, textField, wholeNumberField } from "./Fields";

export const FONT_SIZES = { min: 8, max: 32 };
const SCROLLBACK_LINES = { min: 500, max: 50_000 };

/** Letters, digits and the marks that mean something in a body would split ordinary commands. */
const SEPARATOR = new RegExp(withEveryScript("^[^\\w\\s\\\\%$#{}]{1,3}$"));

/** The fields of the Settings screen. */
export const settingsSchema = z.object({
	fontSize: wholeNumberField(FONT_SIZES.min, FONT_SIZES.max),
	scrollbackLines: wholeNumberField(SCROLLBACK_LINES.min, SCROLLBACK_LINES.max),
	fitText: switchField,
	localEcho: switchField,
	commandSeparator: textField.trim().regex(SEPARATOR, t("validation:separator")),
	defaultKeepaliveSec: keepaliveField,
	keepScreenAwake: switchField,
	stayConnected: switchField,
	plainHtmlWidgets: switchField
});
