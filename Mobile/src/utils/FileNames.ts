const UNSAFE_IN_FILE_NAME = /[\s\0-\x1f\x7f-\x9f/\\:*?"<>|#%.\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/g;

/** At up to four bytes each, this many characters stay under the 255 bytes that file systems allow for a name. */
const MAX_FILE_NAME_CHARACTERS = 60;

/** Turns a name into a safe file name, without an extension. The result may be empty. */
export function fileStem(name: string): string {
	return [...name.replace(UNSAFE_IN_FILE_NAME, " ").trim()].slice(0, MAX_FILE_NAME_CHARACTERS).join("").trim();
}
