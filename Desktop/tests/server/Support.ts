import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { TestLauncher } from "../../../Mobile/tests/browser/support/TestLauncher";

/** A launcher for one test, serving a web build of two files. */
export async function launch(options: { keychain?: boolean } = {}) {
	const parent = mkdtempSync(join(tmpdir(), "mud-client-web-"));
	const webFolder = join(parent, "web");
	mkdirSync(join(webFolder, ".pnpm"), { recursive: true });
	writeFileSync(join(webFolder, "index.html"), "the app");
	writeFileSync(join(webFolder, ".pnpm/font.ttf"), "a font");
	writeFileSync(join(parent, "outside.txt"), "not for the page");

	const launcher = await new TestLauncher({ ...options, webFolder }).start();
	onTestFinished(async () => {
		await launcher.close();
		rmSync(parent, { recursive: true });
	});
	const link = new URL(launcher.link);

	/** A path of the launcher, with the link's secret. */
	const url = (path: string, parameters: Record<string, string | number> = {}) => {
		const result = new URL(path + link.search, link);
		Object.entries(parameters).forEach(([name, value]) => result.searchParams.set(name, String(value)));
		return result;
	};
	return { launcher, link, url, webFolder };
}
