import { execFile } from "node:child_process";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { beforeAll, expect, it } from "vitest";
import { makeCertificates, TLS_CASES } from "../browser/support/Certificates";
import { startGame } from "../browser/support/Harness";

const SOURCES = ["../../node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/Dialer.java", "Dial.java"];
const PASSWORD = "changeit";

const run = promisify(execFile);
const certificates = makeCertificates();
const trustStore = join(certificates.folder, "authorities.p12");

beforeAll(() => Promise.all([
	run("javac", ["--release", "8", "-d", certificates.folder, ...SOURCES.map(path => fileURLToPath(new URL(path, import.meta.url)))]),
	run("keytool", ["-importcert", "-noprompt", "-file", certificates.authorityFile, "-keystore", trustStore, "-storepass", PASSWORD])
]), 120_000);

async function dial(game, settings) {
	const properties = { "javax.net.ssl.trustStore": trustStore, "javax.net.ssl.trustStorePassword": PASSWORD, "addresses": "127.0.0.1", "port": game.port, ...settings };
	const flags = Object.entries(properties).filter(([, value]) => value !== undefined).map(([name, value]) => `-D${name}=${value}`);
	return (await run("java", ["-XX:TieredStopAtLevel=1", "-cp", certificates.folder, ...flags, "com.asterinet.react.tcpsocket.Dial"])).stdout;
}

it.each(TLS_CASES)("meets a certificate that is %s, trusting %s, with the fault %s", async (shown, trusted, fault) => {
	const game = await startGame("Welcome\r\n", certificates[shown]);
	const answer = await dial(game, { host: "localhost", trusted: certificates[trusted]?.fingerprint });
	expect(answer).toBe(fault ? `CERTIFICATE_REFUSED ${fault} ${certificates[shown].fingerprint}` : "Welcome");
	await expect.poll(() => game.commands()).toEqual(fault ? [] : ["hello"]);
});

it("checks an address against the certificate as it does a name", async () => {
	expect(await dial(await startGame("", certificates.valid), { host: "127.0.0.1" })).toContain("otherHost");
});

it("goes on to a host's next address, and reports a refusal when none answers", async () => {
	const game = await startGame("Welcome\r\n");
	expect(await dial(game, { addresses: "::1,127.0.0.1" })).toBe("Welcome");
	await game.stop();
	expect(await dial(game, { addresses: "::1,127.0.0.1" })).toMatch(/refused/);
});

it("ends a handshake that the server never answers, by its timeout or when closed", async () => {
	const silent = await startGame();
	expect(await dial(silent, { host: "localhost", timeout: 1000 })).toMatch(/timed out/);
	expect(await dial(silent, { host: "localhost", cancel: true })).toMatch(/closed|not connected/);
});

it("never falls back to plain text", async () => {
	const plain = await startGame("Welcome to a plain game\r\n");
	expect(await dial(plain, { host: "localhost" })).toMatch(/SSL/);
	expect(plain.players[0].received().includes("hello")).toBe(false);
});
