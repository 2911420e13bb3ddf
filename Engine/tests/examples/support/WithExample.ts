import { onTestFinished, expect } from "vitest";
import { EXAMPLE_PLUGINS } from "@mud-client/scripting/reference/ExamplePlugins";
import { TestGame } from "../../support/TestGame";

export const sourceOf = (name: string) => EXAMPLE_PLUGINS.find(example => example.name === name)!.source;

/** A session on a scripted server with one bundled plugin, which must not fail. */
export async function withExample(name: string, settings = {}) {
	const game = new TestGame();
	const plugin = game.addPlugin(sourceOf(name), name);
	game.client.plugins.save({ ...plugin, settings: { game: settings } });
	const player = await game.open();
	onTestFinished(() => expect(game.failures).toEqual([]));
	return { game, player };
}
