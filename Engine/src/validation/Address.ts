import { z } from "zod";

const MAX_HOST_LENGTH = 253;
const MAX_PASTED_LENGTH = 300;
const LABEL = /^(?!-)[\w\u00c0-\u1fff\u3040-\ud7ff-]{1,63}$/;

/** Splits what people paste as a host: `host:port`, `host port`, `telnet://host:port/`, `[::1]:23` or a bare IPv6 address. */
export function splitAddress(pasted: string): { host: string; port: string | null } {
	if (pasted.trim().length > MAX_PASTED_LENGTH) {
		return { host: pasted, port: null };
	}

	// Phones put a space after each full stop.
	const address = pasted.trim().replace(/^telnet(?::\/\/|\s+(?=\D))/i, "").replace(/\/$/, "").replace(/\s*([.:])\s*/g, "$1").trim();
	const match = /^\[([^\]]+)\](?:[:\s]\s*(\d+))?$/.exec(address) ?? /^([^:\s]+)[:\s]\s*(\d+)$/.exec(address) ?? /^(\S+)\s+(\d+)$/.exec(address);
	return { host: match?.[1] ?? address, port: match?.[2] ?? null };
}

export function isHost(host: string): boolean {
	if (host.length > MAX_HOST_LENGTH) {
		return false;
	}
	if (host.includes(":")) {
		return z.ipv6().safeParse(host.replace(/%\w+$/, "")).success;
	}
	if (/^[\d.]+$/.test(host)) {
		return z.ipv4().safeParse(host).success;
	}
	return host.replace(/\.$/, "").split(".").every(label => LABEL.test(label) && !label.endsWith("-"));
}
