import type { RequestListener } from "node:http";
import sirv from "sirv";

/** Metro puts a hash of the content in the name of each script and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, under a policy that lets the page reach nothing but the launcher, and no other page frame it. */
export function webFiles(folder: string, address: URL): RequestListener {
	const policy = [
		"default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'",
		`connect-src 'self' blob: data: ws://${address.host}`,
		"form-action 'none'",
		"frame-ancestors 'none'"
	].join("; ");

	// Assets keep the path of their package, which is under `.pnpm`.
	return sirv(folder, {
		dotfiles: true,
		setHeaders: (response, path) => {
			response.setHeader("Cache-Control", HASHED_FILE.test(path) ? "max-age=31536000, immutable" : "no-store");
			response.setHeader("Content-Security-Policy", policy);
			response.setHeader("Referrer-Policy", "same-origin");
			response.setHeader("X-Content-Type-Options", "nosniff");
		}
	});
}
