import { isIP } from "node:net";
import { connect, type TLSSocket } from "node:tls";
import type { CertificateRefusal } from "@mud-client/engine/platform";

const FAULTS: Partial<Record<string, CertificateRefusal["fault"]>> = {
	ERR_TLS_CERT_ALTNAME_INVALID: "otherHost",
	CERT_HAS_EXPIRED: "expired",
	CERT_NOT_YET_VALID: "expired"
};

/** Node still checks the chain and the host name, but leaves the verdict to `refusalOf`, which needs the certificate. */
export function connectSecurely(host: string, port: number): TLSSocket {
	return connect({ host, port, servername: isIP(host) ? undefined : host, rejectUnauthorized: false });
}

/** Why the server's certificate is refused, or null if it is accepted. */
export function refusalOf(socket: TLSSocket, trustedCertificate: string | null): CertificateRefusal | null {
	const fingerprint = socket.getPeerCertificate().fingerprint256;
	if (trustedCertificate !== null) {
		return fingerprint === trustedCertificate ? null : { fault: "changed", fingerprint };
	}
	return socket.authorized ? null : { fault: FAULTS[String(socket.authorizationError)] ?? "untrusted", fingerprint };
}
