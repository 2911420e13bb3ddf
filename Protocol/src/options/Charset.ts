import { OPTION, REQUEST } from "../constants/Telnet";
import { textFrame } from "../telnet/Frames";
import type { OptionHandler } from "../telnet/OptionHandler";
import type { Outbox } from "../telnet/Outbox";
import { ENCODINGS, type Encoding } from "../types/Encoding";
import { decodeText } from "../utils/TextCodec";

const ACCEPTED = "\x02";
const REJECTED = "\x03";
const TRANSLATION_TABLE_OFFER = /^\[TTABLE ?\][^]/;

/** This is far longer than any real list of character sets. */
const MAX_REQUEST_BYTES = 2048;

const NAMES: Record<Encoding, RegExp> = {
	"utf-8": /^utf[-_]?8$/i,
	"latin-1": /^(iso[-_]?8859[-_]?1|latin[-_]?1|(windows|cp)[-_]?1252)$/i,
	"cp437": /^(cp|ibm)[-_]?437$/i,
	"windows-1251": /^(windows|cp)[-_]?1251$/i,
	"koi8-r": /^koi8[-_]?r$/i,
	"gbk": /^(gbk|gb[-_]?2312|cp[-_]?936)$/i,
	"big5": /^(big[-_]?5|cp[-_]?950)$/i,
	"shift_jis": /^(shift[-_]?jis|sjis|cp[-_]?932|windows-31j)$/i,
	"euc-kr": /^(euc[-_]?kr|cp[-_]?949)$/i
};

/** CHARSET (RFC 2066): takes the profile's encoding if the server lists it, or else the first of ours that it lists. */
export class Charset implements OptionHandler {
	readonly code = OPTION.CHARSET;
	readonly sides = "both";
	readonly rationed = true;

	constructor(private readonly outbox: Outbox, private readonly preferred: Encoding, private readonly onAgreed: (encoding: Encoding) => void) {}

	subnegotiation(payload: Uint8Array): void {
		if (payload[0] !== REQUEST) {
			return;
		}
		// The list's first character is its separator.
		const list = decodeText(payload.subarray(1, MAX_REQUEST_BYTES), "utf-8").replace(TRANSLATION_TABLE_OFFER, "");
		const offered = list.split(list.charAt(0));
		for (const encoding of [this.preferred, ...ENCODINGS]) {
			const name = offered.find(candidate => NAMES[encoding].test(candidate));
			if (name) {
				this.outbox.write(textFrame(this.code, ACCEPTED + name));
				this.onAgreed(encoding);
				return;
			}
		}
		this.outbox.write(textFrame(this.code, REJECTED));
	}
}
