import type { RequestListener } from "node:http";
import { basename } from "node:path";
import serveStatic from "serve-static";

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

	// Dotfiles are allowed because assets keep their package's path, which is under `.pnpm`.
	const serve = serveStatic(folder, {
		dotfiles: "allow",
		acceptRanges: false,
		redirect: false,
		setHeaders: (response, path) => {
			response.setHeader("Cache-Control", HASHED_FILE.test(basename(path)) ? "max-age=31536000, immutable" : "no-store");
			response.setHeader("Content-Security-Policy", policy);
			response.setHeader("Referrer-Policy", "same-origin");
			response.setHeader("X-Content-Type-Options", "nosniff");
		}
	});
	return (request, response) => serve(request, response, error => {
		if (response.headersSent) {
			response.destroy();
			return;
		}

		// The file's own headers, such as its length, may already be set.
		response.getHeaderNames().forEach(name => response.removeHeader(name));
		response.writeHead(error?.statusCode ?? 404).end();
	});
}
