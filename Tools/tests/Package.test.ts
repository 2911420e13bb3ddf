import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join, sep } from "node:path";
import { describe, expect, test } from "vitest";
import { ROOT } from "../Workspace.js";

const readJson = (file: string) => JSON.parse(readFileSync(join(ROOT, file), "utf8"));

describe("the package", () => {
	test("has an npm lockfile that agrees with its manifest (`npm install --package-lock-only --ignore-scripts` renews it)", () => {
		const { version, devDependencies, optionalDependencies } = readJson("package.json");
		expect(readJson("package-lock.json").packages[""]).toMatchObject({ version, devDependencies, optionalDependencies });
	});

	test("has the app's version", () => {
		expect(readJson("Mobile/app.json").expo.version).toBe(readJson("package.json").version);
	});

	test("packs the whole build, and no source", () => {
		const [{ files }] = JSON.parse(execFileSync("npm", ["pack", "--dry-run", "--json", "--ignore-scripts"], { cwd: ROOT, encoding: "utf8", stdio: "pipe" }));
		const built = readdirSync(join(ROOT, "dist"), { recursive: true, encoding: "utf8" }).filter(path => /\.(js|json|html|wasm|ttf|png|ico)$/.test(path));
		const packed = files.map(({ path }: { path: string }) => path).filter((path: string) => !/^(package\.json|README\.md|LICENSE.*)$/.test(path));
		expect(packed.sort()).toEqual(built.map(path => `dist/${path.replaceAll(sep, "/")}`).sort());
	});
});
