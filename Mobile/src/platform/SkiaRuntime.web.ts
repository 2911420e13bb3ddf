import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

/** Without WebGL a Skia canvas throws from a layout callback, where no error boundary can catch it. */
function requireWebGl(): void {
	const context = document.createElement("canvas").getContext("webgl2");
	if (!context) {
		throw new Error("WebGL is not available");
	}

	// A page may hold only a few contexts.
	context.getExtension("WEBGL_lose_context")?.loseContext();
}

/** Loads CanvasKit from the app's own files. */
export async function prepareSkia(needsWebGl: boolean): Promise<void> {
	if (needsWebGl) {
		requireWebGl();
	}
	const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
	await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
