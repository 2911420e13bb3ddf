import { expect, onTestFinished } from "vitest";
import { DrivenApp, type AppOptions } from "./DrivenApp";
import { GameServer, type Greeting } from "./GameServer";

/** Opens the app for one test, at phone size unless told otherwise. An uncaught error in the page fails the test. */
export async function openApp(options?: AppOptions) {
	const app = await DrivenApp.open(options);
	onTestFinished(async () => {
		await app.close();
		expect(app.pageErrors.map(error => error.stack ?? error.message)).toEqual([]);
	});
	return app;
}

/** Starts a game for one test. */
export async function startGame(greeting?: Greeting, certificate?) {
	const game = await new GameServer(greeting, certificate).start();
	onTestFinished(() => game.stop());
	return game;
}
