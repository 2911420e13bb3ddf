import { t } from "@mud-client/locales";
import type { Profile } from "../types/Records";
import { describeRefusal, readRefusal } from "./Certificates";

/** The message of the error that ends a connection whose compressed stream is corrupt. */
export const BROKEN_COMPRESSION = "BROKEN_COMPRESSION";

/** The wording of common failures on Node, Android and iOS. */
const KNOWN_FAILURES = [
	["refused", /ECONNREFUSED|refused/i],
	["unknownHost", /ENOTFOUND|EAI_|UnknownHost|unable to resolve|nodename nor servname/i],
	["timedOut", /ETIMEDOUT|timed? ?out/i],
	["unreachable", /E(HOST|NET)UNREACH|unreachable|no route/i],
	["reset", /ECONNRESET|ECONNABORTED|EPIPE|reset|broken pipe|abort/i],
	["notSecure", /SSL|TLS|SecureTransport|handshake/i],
	["brokenCompression", new RegExp(BROKEN_COMPRESSION)]
] as const;

/** Says in plain words why a connection failed or ended. */
export function failureReason(error: Error | null, { host, port }: Profile): string {
	if (!error) {
		return t("status:closedByServer");
	}
	const refusal = readRefusal(error);
	if (refusal) {
		return describeRefusal(refusal, host);
	}

	// The host name is removed first, so that a name such as reset.example is not mistaken for the cause.
	const detail = error.message;
	const cause = detail.split(" ").filter(word => !word.startsWith(host)).join(" ");
	const kind = KNOWN_FAILURES.find(([, wording]) => wording.test(cause))?.[0] ?? "other";
	return t(`status:failure.${kind}`, { host, port, detail });
}
