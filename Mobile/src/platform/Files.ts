import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { chooseDocument } from "./DocumentChoice";
import type { PickedFile } from "./Types";

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
	const document = await chooseDocument(maxBytes);
	return document && { name: document.name, bytes: await new File(document.uri).bytes() };
}

/** Opens the system's share sheet. */
export async function shareFile(name: string, text: string): Promise<void> {
	const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, "_"));
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle: name });
}
