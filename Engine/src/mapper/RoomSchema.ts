import { z } from "zod";
import { t } from "@mud-client/locales";
import { textField, wholeNumberField } from "../validation/Fields";
import { MAX_NOTE_LENGTH, MAX_WEIGHT, MIN_WEIGHT } from "./Limits";

/** What the player may say of a room. */
export const roomSchema = z.object({
	note: textField.trim().max(MAX_NOTE_LENGTH, t("validation:tooLong", { max: MAX_NOTE_LENGTH })).transform(note => note || null),
	weight: wholeNumberField(MIN_WEIGHT, MAX_WEIGHT)
});
