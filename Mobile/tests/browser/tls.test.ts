import { expect, test } from "vitest";
import { makeCertificates } from "./support/Certificates";
import { openApp, startGame } from "./support/Harness";

const certificates = makeCertificates();

test("moves to the TLS port that a game names, trusts its certificate, and refuses another", async () => {
	const secure = await startGame("Welcome, in private.\r\n", certificates.untrusted);
	const plain = await startGame(Buffer.from(`Welcome.\r\n\xff\xfa\x46\x01TLS\x02${secure.port}\xff\xf0`, "latin1"));
	const app = await openApp();
	await app.play(plain);
	await app.button("Use TLS").click();
	await app.button("Review").click();
	await app.page.getByRole("dialog").getByText(certificates.untrusted.fingerprint.slice(0, 23)).waitFor();
	expect(secure.players.flatMap(player => [...player.received()])).toEqual([]);
	await app.button("Trust and connect").click();
	await app.text("Welcome, in private.").waitFor();

	secure.server.setSecureContext(certificates.otherHost);
	secure.drop();
	await app.button("Review").click();
	await app.text("The certificate has changed").waitFor();
	expect(await app.button("Trust and connect").count()).toBe(0);
});
