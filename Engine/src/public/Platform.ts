// What a front end supplies: a clock, a database, a secret store and transports.
export { type CertificateRefusal, parseFingerprint, refusalError } from "../connection/Certificates";
export { MAX_UNSENT_BYTES } from "../connection/TransportLimits";
export type { Clock, Database, MudTransport, Packet, SecretStore, TlsOptions } from "../types/Platform";
