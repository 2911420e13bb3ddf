const WORD = /[A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+(?:['-][A-Za-z\d\u00c0-\u1fff]+)*/g;

/** The words in a text, without the punctuation around them. */
export function wordsIn(text: string): string[] {
	return text.match(WORD) ?? [];
}

/** The word that holds the character at an index. */
export function wordAt(text: string, index: number): string | null {
	for (const { 0: word, index: start } of text.matchAll(WORD)) {
		if (index < start + word.length) {
			return index >= start ? word : null;
		}
	}
	return null;
}
