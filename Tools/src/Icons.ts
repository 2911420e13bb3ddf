import { join } from "node:path";
import { ROOT } from "../Workspace.js";
import { ensureChromium } from "./Programs";

const NIGHT = "#0d1320";

/** On a square of 100: a doorway of cut stone, with a prompt waiting in the dark. */
const DOORWAY = `
	<path class="dark" d="M29.5 80V46a20.5 20.5 0 0 1 41 0v34z" fill="#000"/>
	<path d="M24 80V46a26 26 0 0 1 52 0v34" fill="none" stroke="#1f8bff" stroke-width="11" stroke-dasharray="15.39 1.4"/>
	<g fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
		<path d="M38 50l9 8-9 8" stroke="#5fe08a"/>
		<path d="M53 66h10" stroke="#ffc24b"/>
	</g>
	<rect x="14" y="81.4" width="72" height="5" rx="1" fill="#1f8bff"/>`;

const ICONS = [
	{ file: "icon.png", size: 1024, scale: 0.92, ground: `<rect width="100" height="100" fill="${NIGHT}"/>` },

	// Android crops this one to a shape of its own, and lays it on the colour in app.json.
	{ file: "adaptive-icon.png", size: 1024, scale: 0.58, ground: "" },

	// Android's status bar draws only the outline of what is opaque.
	{ file: "notification.png", size: 96, scale: 1.2, ground: "<style>.dark { display: none }</style>" },
	{ file: "favicon.png", size: 96, scale: 1.05, ground: `<rect width="100" height="100" rx="20" fill="${NIGHT}"/>` }
];

/** Draws the app's icons into Mobile/assets. */
export async function drawIcons(): Promise<void> {
	const { chromium } = await import("playwright-core");
	const browser = await chromium.launch({ executablePath: await ensureChromium() });
	for (const { file, size, scale, ground } of ICONS) {
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${DOORWAY}</g></svg>`);
		await page.screenshot({ path: join(ROOT, "Mobile/assets", file), omitBackground: true });
	}
	await browser.close();
}
