import { t } from "@mud-client/locales";
import { Linking } from "react-native";
import { confirm } from "@/stores/Prompts";
import { showFailure } from "@/stores/Toasts";

/** Finds the host as a browser would, where a backslash counts as a slash and anything before an `@` is a user name. */
const HOST = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#@]+)(?:[/\\?#]|$)/i;

/** Shows where a link really leads, and opens it in the browser if the player agrees. */
export async function openAddress(url: string): Promise<void> {
	const host = HOST.exec(url)?.[1];
	if (host !== undefined && await confirm({ title: t("reading:link.title", { host }), message: url, confirmLabel: t("reading:link.open") })) {
		await Linking.openURL(url).catch(showFailure);
	}
}
