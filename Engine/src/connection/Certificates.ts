import { t } from "@mud-client/locales";

const FAULTS = ["untrusted", "otherHost", "expired", "changed"] as const;

export interface CertificateRefusal {
	readonly fault: typeof FAULTS[number];

	/** The certificate's SHA-256, as `AB:CD:…`. */
	readonly fingerprint: string;
}

/** A refusal is encoded in an error's message after this mark, because the launcher and the phones' native code pass on only the message. */
const REFUSAL_MARK = "CERTIFICATE_REFUSED";

/** Normalises a SHA-256 fingerprint given as hex in any case, with or without colons. Returns null for anything else. */
export function parseFingerprint(text: string): string | null {
	const hex = text.trim().replace(/:/g, "").toUpperCase();
	return /^[\dA-F]{64}$/.test(hex) ? hex.match(/../g)!.join(":") : null;
}

export function refusalError({ fault, fingerprint }: CertificateRefusal): Error {
	return new Error(`${REFUSAL_MARK} ${fault} ${fingerprint}`);
}

/** Decodes a certificate refusal from an error. Returns null for any other failure. */
export function readRefusal(error: Error | null): CertificateRefusal | null {
	const [mark, word, hex = ""] = error?.message.split(" ") ?? [];
	const fault = FAULTS.find(known => known === word);
	const fingerprint = parseFingerprint(hex);
	return mark === REFUSAL_MARK && fault && fingerprint ? { fault, fingerprint } : null;
}

export function describeRefusal({ fault, fingerprint }: CertificateRefusal, host: string): string {
	return `${t(`security:refused.${fault}`, { host })} ${t("security:fingerprint", { fingerprint })}`;
}
