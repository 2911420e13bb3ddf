import { chooseDocument } from "./DocumentChoice";
import type { LargeFile, PickedFile } from "./Types";

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
	const file = (await chooseDocument(maxBytes))?.file;
	return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}

export async function pickLargeFile(maxBytes: number): Promise<LargeFile | null> {
	const file = (await chooseDocument(maxBytes))?.file;
	return file ? { name: file.name, size: file.size, read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()) } : null;
}

/** Downloads the file. */
export async function shareFile(name: string, text: string | readonly string[]): Promise<void> {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([text].flat(), { type: "application/octet-stream" }));
	link.download = name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
