import { File, Paths } from "expo-file-system";

const markFile = (): File => new File(Paths.cache, "drawing");

// Reading and writing are synchronous, because the drawing that follows a write may never return.

export function readDrawingMark(): string {
	const file = markFile();
	return file.exists ? file.textSync() : "";
}

export function writeDrawingMark(mark: string): void {
	markFile().write(mark);
}
