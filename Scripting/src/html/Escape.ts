const ENTITIES: Readonly<Record<string, string>> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;", "=": "&#61;" };

const toEntity = (character: string): string => ENTITIES[character]!;

export function escapeText(text: string): string {
	return text.replace(/[&<>]/g, toEntity);
}

export function escapeQuotedAttribute(value: string): string {
	return value.replace(/[&<>"]/g, toEntity);
}

/** For a value that may land anywhere, even in an attribute without quotes, where a `=` would let it add another. */
export function escapeAnywhere(value: string): string {
	return value.replace(/[&<>"'=]/g, toEntity);
}
