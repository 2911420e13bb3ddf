import { t } from "@mud-client/locales";

const FAULTS = ["untrusted", "otherHost", "expired", "changed"] as const;

export interface CertificateRefusal {
	readonly fault: typeof FAULTS[number];

	/** The certificate's SHA-256, as `AB:CD:…`. */
	readonly fingerprint: string;
}

/** A refusal travels as an error's message, which is all that the launcher and the phones' native code pass on. */
const REFUSAL_MARK = "CERTIFICATE_REFUSED";

/** Takes hex of any case, with or without colons. Null for anything but a whole SHA-256. */
export function parseFingerprint(text: string): string | null {
	const hex = text.trim().replace(/:/g, "").toUpperCase();
	return /^[\dA-F]{64}$/.test(hex) ? hex.match(/../g)!.join(":") : null;
}

export function refusalError({ fault, fingerprint }: CertificateRefusal): Error {
	return new Error(`${REFUSAL_MARK} ${fault} ${fingerprint}`);
}

/** Null for any other failure. */
export function readRefusal(error: Error | null): CertificateRefusal | null {
	const [mark, word, hex = ""] = error?.message.split(" ") ?? [];
	const fault = FAULTS.find(known => known === word);
	const fingerprint = parseFingerprint(hex);
	return mark === REFUSAL_MARK && fault && fingerprint ? { fault, fingerprint } : null;
}

export function describeRefusal({ fault, fingerprint }: CertificateRefusal, host: string): string {
	return `${t(`security:refused.${fault}`, { host })} ${t("security:fingerprint", { fingerprint })}`;
}
