import { unwatchFile, watchFile } from "node:fs";
import { type Client, enabledPlugin } from "@mud-client/engine/client";
import type { Plugin } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { readPlugin } from "../terminal/InputFiles";

/** Polling follows a path through the renames that editors save with, which `fs.watch` does not. */
const POLL_INTERVAL = 200;

export async function loadPlugin(path: string, position: number): Promise<Plugin> {
	return enabledPlugin({ ...await readPlugin(path), id: String(position), priority: position });
}

export function restartOnChange(paths: readonly string[], client: Client, notice: (text: string) => void): Cancel {
	paths.forEach((path, position) => watchFile(path, { interval: POLL_INTERVAL }, () => {
		loadPlugin(path, position).then(plugin => {
			notice(t("command:play.restarted", { name: plugin.name }));
			client.plugins.save(plugin);
		}, (error: Error) => notice(error.message));
	}));
	return () => paths.forEach(path => unwatchFile(path));
}
