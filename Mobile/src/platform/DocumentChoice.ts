import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { t } from "@mud-client/locales";

/** Null when the player cancels. A file over the limit is refused before it is read, with a message for the player. */
export async function chooseDocument(maxBytes: number): Promise<DocumentPickerAsset | null> {
	// Systems have no type for Lua, so any narrower filter would hide plugins.
	const document = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0] ?? null;
	if (document && (document.size ?? 0) > maxBytes) {
		throw new Error(t("platform:files.tooLarge", { name: document.name, kilobytes: Math.floor(maxBytes / 1024) }));
	}
	return document;
}
