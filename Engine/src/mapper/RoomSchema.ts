import { z } from "zod";
import { t } from "@mud-client/locales";
import { textField, wholeNumberField } from "../validation/Fields";
import { MAX_COMMANDS_LENGTH, MAX_NOTE_LENGTH, MAX_WEIGHT, MIN_WEIGHT } from "./Limits";

const textOfAtMost = (max: number): z.ZodString => textField.trim().max(max, t("validation:tooLong", { max }));

/** The parts of a room that the player can edit. `commands` has one entry for each exit. */
export const roomSchema = z.object({
	note: textOfAtMost(MAX_NOTE_LENGTH).transform(note => note || null),
	weight: wholeNumberField(MIN_WEIGHT, MAX_WEIGHT),
	commands: z.array(textOfAtMost(MAX_COMMANDS_LENGTH))
});
