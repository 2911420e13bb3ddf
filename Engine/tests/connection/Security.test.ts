import { describe, expect, it } from "vitest";
import { OPTION } from "@mud-client/protocol/constants/Telnet";
import { textFrame } from "@mud-client/protocol/telnet/Frames";
import { parseFingerprint, refusalError } from "../../src/connection/Certificates";
import { saveProfile } from "../../src/storage/Profiles";
import { connected, TestGame } from "../support/TestGame";

const FIRST = Array(32).fill("AB").join(":");
const SECOND = Array(32).fill("CD").join(":");
const NAMES_TLS_PORT = textFrame(OPTION.MSSP, "\x01TLS\x024443");

const questionOf = player => player.session.security.question.get();
const profileOf = game => game.library.profiles.get("game");
const edit = (game, changes) => saveProfile(game.client, { ...profileOf(game), ...changes });

async function refused(fault, fields) {
	const game = new TestGame();
	game.answer = () => Promise.reject(refusalError({ fault, fingerprint: FIRST }));
	const player = await game.open({ tls: true, autoReconnect: true, maxReconnectAttempts: 3, ...fields });
	await game.wait(100);
	game.answer = () => Promise.resolve();
	return { game, player };
}

it("reads a fingerprint in any case, with or without colons", () => {
	expect([FIRST.toLowerCase(), "aB".repeat(32), "AB".repeat(31), "XY".repeat(32)].map(parseFingerprint)).toEqual([FIRST, FIRST, null, null]);
});

describe("a refused certificate", () => {
	it("is shown and not retried, and connects once it is trusted", async () => {
		const { game, player } = await refused("untrusted");
		expect([player.state, player.servers.length]).toEqual(["error", 1]);
		expect(player.screen("client").at(-1)).toContain(FIRST);
		player.session.security.accept(questionOf(player));
		await game.wait(0);
		expect([player.state, profileOf(game).trustedCertificate, questionOf(player)]).toEqual(["connected", FIRST, null]);
	});

	it("never takes the place of a trusted one", async () => {
		const { game, player } = await refused("changed", { trustedCertificate: SECOND });
		expect(player.screen("client").at(-1)).toContain("has changed");
		player.session.security.accept(questionOf(player));
		expect(profileOf(game).trustedCertificate).toBe(SECOND);
	});

	it("can't be trusted for a host that was typed in since", async () => {
		const { game, player } = await refused("untrusted");
		const question = questionOf(player);
		await edit(game, { host: "other.test" });
		player.session.security.accept(question);
		expect([questionOf(player), profileOf(game).trustedCertificate]).toEqual([null, null]);
	});
});

it.each([[{ name: "Renamed" }, FIRST], [{ host: "other.test" }, null], [{ port: 1 }, null], [{ tls: false }, null]])("after the edit %j, trusts %s", async (changes, trusted) => {
	const { game } = await connected({ tls: true, trustedCertificate: FIRST });
	expect((await edit(game, changes)).trustedCertificate).toBe(trusted);
});

describe("a TLS port named by MSSP", () => {
	it("moves the server there when accepted", async () => {
		const { game, player } = await connected();
		player.receive(NAMES_TLS_PORT);
		player.session.security.accept(questionOf(player));
		await game.wait(0);
		expect(profileOf(game)).toMatchObject({ tls: true, port: 4443 });
		expect([player.state, player.servers.length]).toEqual(["connected", 2]);
	});

	it("is offered once, in whichever session", async () => {
		const { game, player } = await connected();
		player.receive(NAMES_TLS_PORT, NAMES_TLS_PORT);
		expect(player.screen("client").filter(text => text.includes("4443"))).toHaveLength(1);
		const second = await game.open(await edit(game, { name: "Renamed" }));
		second.receive(NAMES_TLS_PORT);
		expect(questionOf(second)).toBeNull();
	});

	it("is not offered on a secure connection", async () => {
		const { player } = await connected({ tls: true });
		player.receive(NAMES_TLS_PORT);
		expect(questionOf(player)).toBeNull();
	});
});
