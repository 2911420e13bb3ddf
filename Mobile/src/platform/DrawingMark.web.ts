const STORAGE_KEY = "drawing";

export function readDrawingMark(): string {
	return localStorage.getItem(STORAGE_KEY) ?? "";
}

export function writeDrawingMark(mark: string): void {
	localStorage.setItem(STORAGE_KEY, mark);
}
