import { escapeAnywhere } from "./Escape";

const PLACEHOLDER = /\{\{ ?([^{}\s]{1,256}) ?\}\}/g;

/** Replaces each `{{key}}` with its value, escaped. A value is never searched for placeholders of its own. */
export function fillTemplate(template: string, valueOf: (key: string) => string): string {
	return template.replace(PLACEHOLDER, (_placeholder, key: string) => escapeAnywhere(valueOf(key)));
}
