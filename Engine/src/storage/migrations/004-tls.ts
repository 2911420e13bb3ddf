import type { Migration } from "./Migration";

export const TLS: Migration = {
	reshape: { profiles: profile => ({ ...profile, tls: false, trustedCertificate: null, tlsOffered: false }) }
};
