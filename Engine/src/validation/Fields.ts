import { z } from "zod";
import { t } from "@mud-client/locales";
import { seconds, type Seconds } from "@mud-client/protocol/utils/Time";

const MAX_NAME_LENGTH = 100;
const KEEPALIVE = { min: 10, max: 600 };

// A phone's decimal keypad offers only a comma in many languages.
const DECIMAL = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/;
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+$/;

/** NaN when it isn't a number. */
export function readNumber(input: string | number): number {
	if (typeof input === "number") {
		return input;
	}
	const text = input.trim();
	if (THOUSANDS.test(text)) {
		return Number(text.replace(/,/g, ""));
	}
	return DECIMAL.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/** A number as a file holds it, or as text from a form. */
export function numberField(allows: (value: number) => boolean, error: string): z.ZodType<number, string | number> {
	return z.union([z.string(), z.number()], { error }).transform(readNumber).refine(allows, { error });
}

export function wholeNumberField(min: number, max: number): z.ZodType<number, string | number> {
	return numberField(value => Number.isInteger(value) && value >= min && value <= max, t("validation:wholeNumber", { min, max }));
}

export const textField = z.string({ error: t("validation:text") });

export const switchField = z.boolean({ error: t("validation:boolean") });

export const optionalNameField = textField.trim()
	.max(MAX_NAME_LENGTH, t("validation:tooLong", { max: MAX_NAME_LENGTH }))
	.regex(/^[^\r\n]*$/, t("validation:oneLine"));

export const nameField = optionalNameField.min(1, t("validation:name", { max: MAX_NAME_LENGTH }));

export const keepaliveField: z.ZodType<Seconds, string | number> = numberField(
	value => value === 0 || (Number.isInteger(value) && value >= KEEPALIVE.min && value <= KEEPALIVE.max),
	t("validation:keepalive", KEEPALIVE)
).transform(seconds);

/** Reports a fault that depends on several fields beside the one that the player should change. */
export function refuse(context: z.RefinementCtx, field: string, message: string | null): void {
	if (message !== null) {
		context.addIssue({ code: "custom", path: [field], message });
	}
}
