import { buildWeb } from "../../../../Tools/src/Build";
import { ensureChromium } from "../../../../Tools/src/Programs";

export async function setup() {
	await ensureChromium();
	await buildWeb();
}
