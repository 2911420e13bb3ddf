import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../Workspace.js";

/**
 * To prepare `npm install --global <git URL>`, npm runs a second install in a temporary clone. That one is global too,
 * so it leaves a link to the clone where the package is about to be unpacked, and the command vanishes with the clone.
 * This puts the empty folder back.
 */
export function mendGlobalGitInstall(): void {
	const { _PACOTE_NO_PREPARE_: inGitClone, npm_config_global_prefix: prefix } = process.env;
	if (!inGitClone || !prefix) {
		return;
	}
	const installed = join(prefix, process.platform === "win32" ? "" : "lib", "node_modules/mud-client");
	if (existsSync(installed) && realpathSync(installed) === realpathSync(ROOT)) {
		unlinkSync(installed);
		mkdirSync(installed);
	}
}
