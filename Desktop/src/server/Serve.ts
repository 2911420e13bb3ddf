import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { t } from "@mud-client/locales";
import { openKeychain } from "./Keychain";
import { startLauncher } from "./Launcher";

/** The port is fixed, because a browser keeps separate data for each port. */
const DEFAULT_PORT = 4723;

/** The build puts the web app beside the command. */
const WEB_FOLDER = fileURLToPath(new URL("web", import.meta.url));

async function openBrowser(link: string): Promise<void> {
	const { default: open } = await import("open");
	(await open(link)).on("error", () => undefined);
}

/** Runs the launcher until the process is stopped. When it can't start, it says why and sets the exit status. */
export async function serve({ port = DEFAULT_PORT, open }: { port?: number; open: boolean }): Promise<void> {
	let link: string;
	try {
		({ link } = await startLauncher({ port, webFolder: WEB_FOLDER, dataFolder: envPaths("mud-client", { suffix: "" }).data, keychain: openKeychain() }));
	}
	catch (error) {
		const { code, message } = error as NodeJS.ErrnoException;
		process.stderr.write(`${code === "EADDRINUSE" ? t("platform:serve.portTaken", { port }) : t("platform:serve.failed", { reason: message })}\n`);
		process.exitCode = 1;
		return;
	}

	process.stdout.write(`${t("platform:serve.running")}\n${link}\n`);
	if (open) {
		// Without a browser to start, the printed link is all that the player needs.
		await openBrowser(link).catch(() => undefined);
	}
}
