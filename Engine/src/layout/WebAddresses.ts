import { MAX_URL_LENGTH } from "@mud-client/protocol/constants/Limits";

interface WebAddress {
	readonly start: number;
	readonly end: number;
	readonly url: string;
}

/** Addresses are ASCII only, so that they can't contain look-alike letters or invisible characters. */
const ADDRESS = /\b(?:https?:\/\/|www\.)[\w[][!#-;=?-[\]-_a-z~]*/gi;
const CLOSING_MARKS = ".,;:!?'*";
const BRACKETS: Readonly<Record<string, string>> = { ")": "(", "]": "[" };

/** Leaves out the punctuation of the sentence around an address. */
function trimmed(address: string): string {
	let end = address.length;
	for (;;) {
		const last = address[end - 1]!;
		const opening = BRACKETS[last];
		if (!CLOSING_MARKS.includes(last) && (opening === undefined || address.includes(opening))) {
			return address.slice(0, end);
		}
		end--;
	}
}

/** The http and https addresses that are written out in some text. */
export function findWebAddresses(text: string): WebAddress[] {
	if (!/:\/\/|www\./i.test(text)) {
		return [];
	}
	return Array.from(text.matchAll(ADDRESS)).filter(([found]) => found.length <= MAX_URL_LENGTH).map(({ 0: found, index: start }) => {
		const address = trimmed(found);
		return { start, end: start + address.length, url: /^www/i.test(address) ? `https://${address}` : address };
	});
}
