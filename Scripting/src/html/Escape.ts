const ENTITIES: Readonly<Record<string, string>> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;", "=": "&#61;" };

const toEntity = (character: string): string => ENTITIES[character]!;

export function escapeText(text: string): string {
	return text.replace(/[&<>]/g, toEntity);
}

export function escapeQuotedAttribute(value: string): string {
	return value.replace(/[&<>"]/g, toEntity);
}

/** Escapes a value for any place in HTML. `=` is escaped too, because in an unquoted attribute it could start another attribute. */
export function escapeAnywhere(value: string): string {
	return value.replace(/[&<>"'=]/g, toEntity);
}
