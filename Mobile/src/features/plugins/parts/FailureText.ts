import { t } from "@mud-client/locales";

const BRIEF_LENGTH = 300;
const FULL_LENGTH = 4000;

function cut(text: string, length: number): string {
	return text.length > length ? `${text.slice(0, length)}…` : text;
}

/** Shortens an error message. A plugin chooses its own, which can be empty or a megabyte long. */
export function briefly(message: string): string {
	return cut(message, BRIEF_LENGTH) || t("plugins:noMessage");
}

export function atLength(text: string): string {
	return cut(text, FULL_LENGTH) || t("plugins:noMessage");
}
