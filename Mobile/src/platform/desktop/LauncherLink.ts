import { LAUNCHER_PATHS, type LauncherStatus, SECRET_PARAMETER } from "@mud-client/engine/launcher";
import { t } from "@mud-client/locales";
import { StartError } from "../StartError";

/** Tabs share the newest secret that worked, so an open tab carries on when the launcher restarts and opens another. */
const SECRET_STORAGE_KEY = "launcher-secret";

const linkSecret = (): string | null => new URLSearchParams(location.search).get(SECRET_PARAMETER);

export function launcherUrl(path: string, parameters: Record<string, string> = {}): URL {
	const url = new URL(path, location.origin);
	url.search = new URLSearchParams({ [SECRET_PARAMETER]: localStorage.getItem(SECRET_STORAGE_KEY) ?? linkSecret() ?? "", ...parameters }).toString();
	return url;
}

/** Sends a request to the launcher. It rejects with a message for the player, which never includes the request's contents. */
export async function askLauncher(url: URL, request?: RequestInit): Promise<Response> {
	const response = await fetch(url, request).catch(() => null);
	if (!response || response.status === 403) {
		throw new Error(t("platform:launcher.unreachable"));
	}
	if (!response.ok) {
		throw new Error(await response.text() || t("platform:launcher.refused", { status: response.status }));
	}
	return response;
}

async function launcherStatus(parameters: Record<string, string>): Promise<LauncherStatus> {
	return (await askLauncher(launcherUrl(LAUNCHER_PATHS.status, parameters))).json();
}

/** Tries the secret in the page's link, and then the remembered one. */
export async function greetLauncher(): Promise<LauncherStatus> {
	for (const secret of [linkSecret(), localStorage.getItem(SECRET_STORAGE_KEY)].filter(candidate => candidate !== null)) {
		const status = await launcherStatus({ [SECRET_PARAMETER]: secret }).catch(() => null);
		if (status) {
			localStorage.setItem(SECRET_STORAGE_KEY, secret);
			return status;
		}
	}
	throw new StartError("noLink");
}
