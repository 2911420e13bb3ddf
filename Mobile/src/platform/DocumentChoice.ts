import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { t } from "@mud-client/locales";

const KILOBYTE = 1024;

export class FileTooLargeError extends Error {}

/** Null when the player cancels. A file over the limit is refused before it is read, with a message for the player. */
export async function chooseDocument(maxBytes: number): Promise<DocumentPickerAsset | null> {
	// Systems have no type for Lua, so any narrower filter would hide plugins.
	const document = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0] ?? null;
	if (document && (document.size ?? 0) > maxBytes) {
		const limit = maxBytes > 1024 * KILOBYTE
			? t("platform:files.megabytes", { size: Math.floor(maxBytes / KILOBYTE / 1024) })
			: t("platform:files.kilobytes", { size: Math.floor(maxBytes / KILOBYTE) });
		throw new FileTooLargeError(t("platform:files.tooLarge", { name: document.name, limit }));
	}
	return document;
}
