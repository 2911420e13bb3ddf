import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { makeCertificates, TLS_CASES } from "../../../Mobile/tests/browser/support/Certificates";
import { startGame } from "../../../Mobile/tests/browser/support/Harness";
import { mudClient, PATIENTLY } from "../support/Command";

const OFFER_GMCP = Uint8Array.of(255, 251, 201);

const certificates = makeCertificates();
const play = (game, ...parameters) => mudClient("play", "localhost", game.port, "--json", ...parameters);

beforeEach(() => void vi.stubEnv("NODE_EXTRA_CA_CERTS", certificates.authorityFile));
afterEach(() => void vi.unstubAllEnvs());

it.each(TLS_CASES)("meets a certificate that is %s, trusting %s, with the fault %s", async (shown, trusted, fault) => {
	const game = await startGame(OFFER_GMCP, certificates[shown]);
	const trust = trusted ? ["--trust", certificates[trusted].fingerprint.replaceAll(":", "").toLowerCase()] : [];
	const run = play(game, "--tls", ...trust);
	run.write("hello\n");
	if (!fault) {
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(["hello"]);
		return;
	}
	expect(await run.status).toBe(1);
	expect(run.stderr).toMatch({ untrusted: /not signed/, otherHost: /another host/, expired: /expired/, changed: /changed/ }[fault]);
	expect(run.stderr).toContain(certificates[shown].fingerprint);
	expect(game.players.flatMap(player => [...player.received()])).toEqual([]);
});

it("says when a port does not speak TLS", async () => {
	const run = play(await startGame("Welcome to a plain game\r\n"), "--tls");
	expect(await run.status).toBe(1);
	expect(run.stderr).toMatch(/^No secure connection/);
});

it.each([[["--tls", "--trust", "AB:CD"], /64 hex/], [["--trust", certificates.valid.fingerprint], /--tls/]])("refuses %j", async (parameters, message) => {
	const run = play({ port: 1 }, ...parameters);
	expect(await run.status).toBe(2);
	expect(run.stderr).toMatch(message);
});
