import { File, FileMode, Paths, type FileHandle } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { chooseDocument } from "./DocumentChoice";
import type { LargeFile, PickedFile } from "./Types";

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result): Result {
	const handle = file.open(mode);
	try {
		return work(handle);
	}
	finally {
		handle.close();
	}
}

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
		read: async (start, end) => withHandle(file, FileMode.ReadOnly, handle => {
			handle.offset = start;
			return handle.readBytes(end - start);
		})
	};
}

/** Opens the system's share sheet. */
export async function shareFile(name: string, text: string | readonly string[]): Promise<void> {
	const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, "_"));
	file.create({ overwrite: true });
	withHandle(file, FileMode.WriteOnly, handle => [text].flat().forEach(part => handle.writeBytes(new TextEncoder().encode(part))));
	await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle: name });
}
