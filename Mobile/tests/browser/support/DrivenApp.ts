import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Library } from "@mud-client/engine/storage";
import { SimulatedClock } from "@mud-client/engine/trial";
import { chromium, type Browser, type BrowserContextOptions, type Page } from "playwright-core";
import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";
import { ensureChromium } from "../../../../Tools/src/Programs";
import { TestLauncher } from "./TestLauncher";

const PATIENCE_MS = 30_000;

export interface AppOptions extends Pick<BrowserContextOptions, "colorScheme" | "hasTouch" | "deviceScaleFactor"> {
	width?: number;
	height?: number;
	keychain?: boolean;
	chromiumArguments?: string[];
}

export interface ProfileFields {
	name: string;
	port: number;
	host?: string;
	characterName?: string;
	password?: string;
	maxAttempts?: number;
}

/** The web build in Chromium, served by a launcher of its own. It needs no test runner, so benchmarks use it too. */
export class DrivenApp {
	/** Uncaught errors of every page. A test that causes one on purpose empties this. */
	readonly pageErrors: Error[] = [];

	page!: Page;

	private constructor(readonly browser: Browser, readonly launcher: TestLauncher, private readonly options: AppOptions) {}

	static async open(options: AppOptions = {}) {
		const args = ["--disable-quic", "--enable-unsafe-swiftshader", ...options.chromiumArguments ?? []];
		const browser = await chromium.launch({ executablePath: await ensureChromium(), args });
		const app = new DrivenApp(browser, await new TestLauncher(options).start(), options);
		try {
			await app.clearBrowser();
		}
		catch (error) {
			await app.close();
			throw app.pageErrors[0] ?? error;
		}
		return app;
	}

	/** Opens the link in a browser that has no data. */
	async clearBrowser() {
		const { width = 390, height = 844, colorScheme = "light", hasTouch, deviceScaleFactor } = this.options;
		await this.page?.context().close();
		const context = await this.browser.newContext({
			viewport: { width, height },
			colorScheme,
			hasTouch,
			deviceScaleFactor,
			permissions: ["clipboard-read", "clipboard-write"]
		});
		context.setDefaultTimeout(PATIENCE_MS);
		context.on("weberror", failure => this.pageErrors.push(failure.error()));
		this.page = await context.newPage();
		await this.page.goto(this.launcher.link);
		await this.shown();
	}

	async reload() {
		await this.page.reload();
		await this.shown();
	}

	button(name: string) {
		return this.page.getByRole("button", { name, exact: true });
	}

	field(name: string) {
		return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
	}

	text(text: string | RegExp) {
		return this.page.getByText(text).filter({ visible: true });
	}

	status(name: string, state: string) {
		return this.page.getByLabel(`${name}: ${state}`, { exact: true }).filter({ visible: true }).first();
	}

	/** From the Servers list, and back to it. */
	async addProfile({ name, port, host = "127.0.0.1", characterName, password, maxAttempts }: ProfileFields) {
		await this.button("Add").first().click();
		const values = { "Name": name, "Host": host, "Port": port, "Character name": characterName, "Password": password, "Maximum attempts": maxAttempts };
		for (const [label, value] of Object.entries(values)) {
			if (value !== undefined) {
				await this.field(label).fill(String(value));
			}
		}
		await this.button("Save").click();
		await this.button("Save").waitFor({ state: "hidden" });
	}

	/** From the Servers list. */
	async connect(name: string) {
		await this.page.getByText(name, { exact: true }).filter({ visible: true }).first().click();
		await this.status(name, "connected").waitFor();
	}

	async play(game: { port: number }, name = "Test game") {
		await this.addProfile({ name, port: game.port });
		await this.connect(name);
	}

	async send(command: string) {
		await this.field("Command").fill(command);
		await this.field("Command").press("Enter");
	}

	async disconnect() {
		await this.button("Disconnect").click();
		await this.page.getByRole("dialog").getByRole("button", { name: "Disconnect" }).click();
	}

	/** Gives an empty app more data than could be typed, by restoring it as a copy. It needs a profile, a rule or a plugin to stay. */
	async seed(fill: (library: Library) => void | Promise<void>) {
		const folder = join(this.launcher.dataFolder, "copies");
		mkdirSync(folder, { recursive: true });
		const database = new SqliteDatabase(join(folder, "seed.sqlite"));
		const library = await Library.open(database, new SimulatedClock());
		await fill(library);
		await library.flush();
		database.close();
		await this.reload();
		await this.restore();
	}

	async restore() {
		await Promise.all([this.page.waitForEvent("load"), this.button("Restore").click()]);
		await this.shown();
	}

	async screenshot(path: string) {
		await this.page.evaluate("document.fonts.ready");
		await this.page.screenshot({ path, animations: "disabled" });
	}

	async close() {
		await this.browser.close();
		await this.launcher.close();
	}

	private async shown() {
		await this.page.locator("#root").getByText(/\w/).filter({ visible: true }).first().waitFor();
	}
}
