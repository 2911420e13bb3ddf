import type { Locator } from "playwright-core";
import { PNG } from "pngjs";
import { aPlugin, aProfile } from "@mud-client/engine/tests/support/SampleRecords";
import type { AppOptions, DrivenApp } from "./DrivenApp";
import { openApp, startGame } from "./Harness";

export function installPlugins(library, sources: readonly string[]) {
	sources.forEach((source, priority) => library.plugins.save(aPlugin({ id: `plugin-${priority}`, name: `Plugin ${priority}`, source, priority })));
}

/** A session on a test game named Cellar, with these plugins running. */
export async function playWithPlugins(sources: readonly string[], options?: AppOptions) {
	const game = await startGame("Welcome.\r\n");
	const app = await openApp(options);
	await app.seed(library => {
		library.profiles.save(aProfile({ host: "127.0.0.1", port: game.port }));
		installPlugins(library, sources);
	});
	await app.connect("Cellar");
	return { app, game };
}

export const widgetOf = (app: DrivenApp, id: string) => app.page.getByTestId(`widget-${id}`);

/** The colours that the screen shows at some points of a widget, as `#rrggbb`. */
export async function coloursAt(app: DrivenApp, id: string, points: readonly (readonly number[])[]) {
	const { data, width } = PNG.sync.read(await widgetOf(app, id).screenshot());
	return points.map(([x, y]) => `#${data.toString("hex", 4 * (y * width + x), 4 * (y * width + x) + 3)}`);
}

/** Drags with the mouse from an element's middle. Playwright's own drag waits on a timer in every frame, and a widget's frame runs none. */
export async function dragBy({ page }: DrivenApp, element: Locator, dx: number, dy: number) {
	const { x, y, width, height } = (await element.boundingBox())!;
	const devtools = await page.context().newCDPSession(page);
	const mouse = (type, share: number) => devtools.send("Input.dispatchMouseEvent", {
		type, x: x + width / 2 + share * dx, y: y + height / 2 + share * dy, button: "left", buttons: type === "mouseReleased" ? 0 : 1, clickCount: 1
	});
	await mouse("mousePressed", 0);

	// Gesture Handler drops a move that enters or leaves the element, and a grip that trails the pointer causes those. So the last move is repeated.
	for (let step = 1; step <= 11; step++) {
		await mouse("mouseMoved", Math.min(1, step / 8));
	}
	await mouse("mouseReleased", 1);
}
