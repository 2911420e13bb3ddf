import { openApp, startGame } from "./Harness";

/** The app, connected to a game as "Test game". */
export async function playing() {
	const game = await startGame("Welcome.\r\n");
	const app = await openApp();
	await app.play(game);
	return { game, app };
}
