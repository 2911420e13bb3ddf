import { isHost, splitAddress } from "./Address";

const TELNET_PORT = 23;
const HIGHEST_PORT = 65_535;

export function isTelnetLink(url: string): boolean {
	return /^telnet:/i.test(url);
}

/** Takes the host and port of an RFC 4248 link, and drops its user and password. Null if it names no server. */
export function readTelnetLink(url: string): { host: string; port: number } | null {
	const authority = /^telnet:(?:\/\/)?([^/?#]*)/i.exec(url)?.[1] ?? "";
	const address = splitAddress(authority.slice(authority.lastIndexOf("@") + 1).replace(/:$/, ""));
	const port = Number(address.port ?? TELNET_PORT);
	return isHost(address.host) && port >= 1 && port <= HIGHEST_PORT ? { host: address.host, port } : null;
}
