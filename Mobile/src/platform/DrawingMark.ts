import { File, Paths } from "expo-file-system";

const markFile = (): File => new File(Paths.cache, "drawing");

// Both calls are synchronous, since what follows a write may never give the thread back.

export function readDrawingMark(): string {
	const file = markFile();
	return file.exists ? file.textSync() : "";
}

export function writeDrawingMark(mark: string): void {
	markFile().write(mark);
}
