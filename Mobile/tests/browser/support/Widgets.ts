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
