import { z } from "zod";
import { t } from "@mud-client/locales";
import { seconds, type Seconds } from "@mud-client/protocol/utils/Time";
import { isAmbiguous, readDecimal, readWhole } from "../utils/Numbers";

const MAX_NAME_LENGTH = 100;
const KEEPALIVE = { min: 10, max: 600 };

/** The error for text that is not a valid decimal. An ambiguous number such as `1,500` gets its own message. */
export function decimalFault(text: string, otherwise: string): string {
	return isAmbiguous(text) ? t("validation:ambiguous", { whole: readWhole(text), fraction: Number(text.replace(",", ".")) }) : otherwise;
}

/** A number as a file holds it, or as text from a form. */
function numberField(read: (text: string) => number, allows: (value: number) => boolean, error: string): z.ZodType<number, string | number> {
	return z.union([z.string(), z.number()], { error }).transform((input, context) => {
		const value = typeof input === "number" ? input : read(input);
		if (!allows(value)) {
			context.addIssue({ code: "custom", message: Number.isNaN(value) ? decimalFault(String(input), error) : error, continue: true });
		}
		return value;
	});
}

export function decimalField(min: number, max: number, error: string): z.ZodType<number, string | number> {
	return numberField(readDecimal, value => value >= min && value <= max, error);
}

export function wholeNumberField(min: number, max: number): z.ZodType<number, string | number> {
	return numberField(readWhole, value => Number.isInteger(value) && value >= min && value <= max, t("validation:wholeNumber", { min, max }));
}

export const textField = z.string({ error: t("validation:text") });

export const switchField = z.boolean({ error: t("validation:boolean") });

export const optionalNameField = textField.trim()
	.max(MAX_NAME_LENGTH, t("validation:tooLong", { max: MAX_NAME_LENGTH }))
	.regex(/^[^\r\n]*$/, t("validation:oneLine"));

export const nameField = optionalNameField.min(1, t("validation:name", { max: MAX_NAME_LENGTH }));

export const keepaliveField: z.ZodType<Seconds, string | number> = numberField(
	readWhole,
	value => value === 0 || (Number.isInteger(value) && value >= KEEPALIVE.min && value <= KEEPALIVE.max),
	t("validation:keepalive", KEEPALIVE)
).transform(seconds);

/** Reports an error that depends on several fields, and attaches it to the field that the player should change. */
export function refuse(context: z.RefinementCtx, field: string, message: string | null): void {
	if (message !== null) {
		context.addIssue({ code: "custom", path: [field], message });
	}
}
