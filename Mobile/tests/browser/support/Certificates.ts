import { execFileSync } from "node:child_process";
import { X509Certificate } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

const KEYS = { ec: "-newkey ec -pkeyopt ec_paramgen_curve:prime256v1", rsa: "-newkey rsa:2048" };

/** An authority of this test file's own, and certificates for servers on loopback. They are made afresh, so no key is stored and none expires. */
export function makeCertificates() {
	const folder = mkdtempSync(join(tmpdir(), "mud-client-certificates-"));
	afterAll(() => rmSync(folder, { recursive: true }));
	const openssl = command => execFileSync("openssl", command.split(" "), { cwd: folder, stdio: "pipe" });

	function issue(name, { host = "localhost", days = 2, key = KEYS.ec, signer = "-CA authority.pem -CAkey authority.key" } = {}) {
		openssl(`req -new ${key} -nodes -keyout ${name}.key -subj /CN=${name} -addext subjectAltName=DNS:${host} -out ${name}.csr`);
		openssl(`x509 -req -in ${name}.csr ${signer} -days ${days} -copy_extensions copy -out ${name}.pem`);
		const cert = readFileSync(join(folder, `${name}.pem`));
		return { cert, key: readFileSync(join(folder, `${name}.key`)), fingerprint: new X509Certificate(cert).fingerprint256 };
	}

	openssl(`req -x509 ${KEYS.ec} -nodes -keyout authority.key -subj /CN=authority -addext basicConstraints=critical,CA:TRUE -days 2 -out authority.pem`);
	return {
		folder,
		authorityFile: join(folder, "authority.pem"),
		valid: issue("valid", { key: KEYS.rsa }),
		otherHost: issue("other", { host: "elsewhere.test" }),
		expired: issue("expired", { days: -1 }),
		untrusted: issue("own", { signer: "-key own.key" })
	};
}

/** What every transport must do: the server's certificate, the one that the player trusts, and the fault for which it is refused. */
export const TLS_CASES = [
	["valid", null, null],
	["untrusted", null, "untrusted"],
	["otherHost", null, "otherHost"],
	["expired", null, "expired"],
	["untrusted", "untrusted", null],
	["otherHost", "otherHost", null],
	["expired", "expired", null],
	["valid", "untrusted", "changed"]
];
