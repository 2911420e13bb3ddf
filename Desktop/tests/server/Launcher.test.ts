import { once } from "node:events";
import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import { describe, expect, test } from "vitest";
import { launch } from "./Support";

const database = (content: string) => `SQLite format 3\0${content}`;

/** Unlike `fetch`, sends the path and the Host header as they are given. */
async function rawGet(link: URL, path: string, headers = {}) {
	const [response] = await once(get({ host: link.hostname, port: link.port, path, headers }), "response");
	return { status: response.statusCode, body: await text(response) };
}

describe("the launcher's files", () => {
	test("are served with a policy that keeps the page at home", async () => {
		const { link } = await launch();
		const response = await fetch(link);
		expect(await response.text()).toBe("the app");
		expect(response.headers.get("Content-Security-Policy")).toMatch(/connect-src 'self'.*frame-ancestors 'none'/);
		expect(await rawGet(link, "/.pnpm/font.ttf")).toEqual({ status: 200, body: "a font" });
	});

	test.each(["/../outside.txt", "/%2e%2e/outside.txt", "/%", "//", "/missing"])("don't include %s", async path => {
		const { link } = await launch();
		expect((await rawGet(link, path)).body).not.toContain("not for the page");
		expect((await fetch(link)).status).toBe(200);
	});

	test.each([
		["/", { Range: "bytes=50-10" }, 200],
		["/", { Range: "bytes=3-1" }, 200],
		["/", { Range: "bytes=--,x" }, 200],
		["/", { "If-Match": "\"other\"" }, 412],
		["/%00", {}, 404],
		["/.pnpm", {}, 404],
		[`/${"a".repeat(5000)}`, {}, 404]
	])("survive the odd request %#", async (path, headers, status) => {
		const { link } = await launch();
		expect((await rawGet(link, path, headers)).status).toBe(status);
		expect((await fetch(link)).status).toBe(200);
	});

	test("may go missing while it runs, as in a rebuild", async () => {
		const { link, webFolder } = await launch();
		rmSync(join(webFolder, "index.html"));
		expect((await fetch(link)).status).toBe(404);
	});

	test("are refused under any other host's name, with what to do", async () => {
		const { link } = await launch();
		expect(await rawGet(link, "/", { Host: `elsewhere.test:${link.port}` })).toEqual({ status: 403, body: expect.stringContaining("link") });
	});
});

describe("the launcher's services", () => {
	test.each([LAUNCHER_PATHS.status, LAUNCHER_PATHS.password, LAUNCHER_PATHS.copies, LAUNCHER_PATHS.copy])("refuse %s without the secret, and to another origin", async path => {
		const { link, url } = await launch();
		expect((await fetch(new URL(`${path}?key=a`, link))).status).toBe(403);
		expect((await fetch(url(path, { key: "a", secret: "é".repeat(48) }))).status).toBe(403);
		expect((await fetch(url(path, { key: "a" }), { headers: { Origin: "https://elsewhere.test" } })).status).toBe(403);
	});

	test("have a new secret on every run", async () => {
		const { launcher, url } = await launch();
		await launcher.stop();
		await launcher.start();
		expect((await fetch(url(LAUNCHER_PATHS.status))).status).toBe(403);
	});

	test("keep a password in the keychain and nowhere else", async () => {
		const { launcher, url } = await launch();
		const password = url(LAUNCHER_PATHS.password, { key: "profile-1" });
		await fetch(password, { method: "PUT", body: "pä\"ss" });
		expect([...launcher.passwords]).toEqual([["profile-1", "pä\"ss"]]);
		expect(await (await fetch(password)).json()).toBe("pä\"ss");
		expect(readdirSync(launcher.dataFolder)).toEqual([]);

		await fetch(password, { method: "DELETE" });
		expect(await (await fetch(password)).json()).toBeNull();
		expect((await fetch(password, { method: "PUT", body: "x".repeat(20_000) })).status).toBe(413);
	});

	test("say when there is no keychain, and take no password", async () => {
		const { url } = await launch({ keychain: false });
		expect(await (await fetch(url(LAUNCHER_PATHS.status))).json()).toEqual({ keychain: false });
		expect((await fetch(url(LAUNCHER_PATHS.password, { key: "a" }), { method: "PUT", body: "x" })).status).toBe(501);
	});

	test("keep one copy for each of a database's last five visits, and never push out another's", async () => {
		const { launcher, url } = await launch();
		const folder = join(launcher.dataFolder, "copies");
		mkdirSync(folder);
		writeFileSync(join(folder, "from 0.1.0.sqlite"), database("z"));
		for (const [name, visit, content] of ["A1a", "B1a", "B2b", "B3c", "B4d", "B5e", "B6f", "B6g", "B6h"]) {
			await fetch(url(LAUNCHER_PATHS.copy, { database: name!, visit: visit! }), { method: "PUT", body: database(content!) });
		}
		const copies = await (await fetch(url(LAUNCHER_PATHS.copies))).json();
		expect(copies.map(copy => `${copy.database} ${copy.visit}`).sort()).toEqual(["A 1", "B 2", "B 3", "B 4", "B 5", "B 6", "null from 0.1.0"]);
		expect(statSync(join(folder, "B/6.sqlite")).mode & 0o077).toBe(0);
		expect(await (await fetch(url(LAUNCHER_PATHS.copy, { database: "B", visit: 6 }))).text()).toBe(database("h"));
		expect(await (await fetch(url(LAUNCHER_PATHS.copy, { visit: "from 0.1.0" }))).text()).toBe(database("z"));

		await fetch(url(LAUNCHER_PATHS.copy, { database: "A", visit: 1 }), { method: "DELETE" });
		expect(readdirSync(join(folder, "A"))).toEqual([]);
		expect((await fetch(url(LAUNCHER_PATHS.copy, { database: "A", visit: "../B/6" }))).status).toBe(404);
	});

	test("say why a copy can't be written", async () => {
		const { launcher, url } = await launch();
		writeFileSync(join(launcher.dataFolder, "copies"), "in the way");
		const response = await fetch(url(LAUNCHER_PATHS.copy, { database: "A", visit: 1 }), { method: "PUT", body: database("") });
		expect([response.status, await response.text()]).toEqual([507, expect.stringContaining("ENOTDIR")]);
	});

	test.each([["A", "1", "not a database"], ["A", "../1", database("")], ["..", "1", database("")], ["", "1", database("")]])("refuse the copy %j %j of %j", async (name, visit, body) => {
		const { launcher, url } = await launch();
		expect((await fetch(url(LAUNCHER_PATHS.copy, { database: name, visit }), { method: "PUT", body })).status).toBe(400);
		expect(readdirSync(launcher.dataFolder)).toEqual([]);
	});
});
