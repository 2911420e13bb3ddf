import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { chooseDocument } from "./DocumentChoice";
import type { LargeFile, PickedFile } from "./Types";

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
	const document = await chooseDocument(maxBytes);
	return document && { name: document.name, bytes: await new File(document.uri).bytes() };
}

export async function pickLargeFile(maxBytes: number): Promise<LargeFile | null> {
	const document = await chooseDocument(maxBytes);
	if (!document) {
		return null;
	}
	const file = new File(document.uri);
	return {
		name: document.name,
		size: file.size,
		async read(start, end) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = start;
				return handle.readBytes(end - start);
			}
			finally {
				handle.close();
			}
		}
	};
}

/** Opens the system's share sheet. */
export async function shareFile(name: string, text: string | readonly string[]): Promise<void> {
	const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, "_"));
	file.create({ overwrite: true });
	[text].flat().forEach(part => file.write(part, { append: true }));
	await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle: name });
}
