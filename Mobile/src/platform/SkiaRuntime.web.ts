import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

/** Loads CanvasKit from the app's own files. */
export async function prepareSkia(): Promise<void> {
	const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
	await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
