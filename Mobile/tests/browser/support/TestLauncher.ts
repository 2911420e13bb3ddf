import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startLauncher, type Launcher } from "../../../../Desktop/src/server/Launcher";
import { WEB_FOLDER } from "../../../../Tools/src/Build";
import { ROOT } from "../../../../Tools/Workspace.js";

/** The real launcher, with a data folder of its own and a map in place of the system's keychain. */
export class TestLauncher {
	readonly dataFolder = mkdtempSync(join(tmpdir(), "mud-client-"));

	readonly passwords = new Map<string, string>();

	link = "http://127.0.0.1:0";

	private running: Launcher | null = null;

	constructor(private readonly options: { keychain?: boolean; webFolder?: string } = {}) {}

	/** Also starts it again after `stop`, on the same port and with a new link. */
	async start() {
		const { keychain = true, webFolder = join(ROOT, WEB_FOLDER) } = this.options;
		this.running = await startLauncher({
			port: Number(new URL(this.link).port),
			webFolder,
			dataFolder: this.dataFolder,
			keychain: Promise.resolve(keychain ? this.keychain() : null)
		});
		this.link = this.running.link;
		return this;
	}

	async stop() {
		await this.running?.close();
		this.running = null;
	}

	async close() {
		await this.stop();
		rmSync(this.dataFolder, { recursive: true, force: true, maxRetries: 5 });
	}

	private keychain() {
		return {
			available: true,
			read: async (key: string) => this.passwords.get(key) ?? null,
			write: async (key: string, secret: string) => void this.passwords.set(key, secret),
			remove: async (key: string) => void this.passwords.delete(key)
		};
	}
}
