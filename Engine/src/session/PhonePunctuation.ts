/** Undoes a phone keyboard's smart punctuation. */
export function straighten(text: string): string {
	return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, "\"").replace(/—/g, "--").replace(/–/g, "-").replace(/…/g, "...");
}
