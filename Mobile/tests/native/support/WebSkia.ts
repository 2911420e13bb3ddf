import { readFileSync } from "node:fs";

const FONT = "node_modules/dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf";
const WASM = "node_modules/canvaskit-wasm/bin/full/canvaskit.wasm";

/** Await this before anything imports Skia. */
export async function loadCanvasKit() {
	// CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
	globalThis.TextDecoder = require("node:util").TextDecoder;
	globalThis.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")({ wasmBinary: readFileSync(WASM) });
}

/** Real Skia, compiled for the web, to stand in for the phone's. Only its view is a fake. */
export function webSkia() {
	const Skia = require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(globalThis.CanvasKit);
	return {
		...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
		Skia,
		SkiaPictureView: "SkiaPictureView",
		loadData: async (_source, decode) => decode(Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT)))),
		createPicture: paint => {
			const recorder = Skia.PictureRecorder();
			paint(recorder.beginRecording());
			return recorder.finishRecordingAsPicture();
		}
	};
}
