import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import { connected } from "./TestGame";

/* These run inside a HermesProgram, so they take and give plain data. */

export interface Aftermath {
	readonly failures: readonly { readonly message: string; readonly line: number | null }[];
	readonly state: string;
	readonly lastLine: string;
	readonly commands: readonly string[];
	readonly milliseconds: number;
}

interface Handlers {
	readonly bodies: readonly string[];
	readonly lines?: number;
	readonly stepLimit?: number;
}

const WITNESS = `onLine("^ping$", function() send("pong") end)`;

/** Plays lines to a plugin, a tenth of a second apart, until it fails. Then another plugin and the player each send a command. */
export async function tryPlugin({ source, lines = 1 }: { source: string; lines?: number }): Promise<Aftermath> {
	const { game, player } = await connected();
	game.addPlugin(source);
	game.addPlugin(WITNESS);
	await game.wait(0);

	const start = Date.now();
	for (let line = 0; line < lines && game.failures.length === 0; line++) {
		player.receive("go\r\n");
		game.clock.advance(100);
	}
	const milliseconds = Date.now() - start;

	player.receive("ping\r\n");
	player.type("look");
	return {
		failures: game.failures.map(({ failure: { message, line } }) => ({ message, line })),
		state: player.state,
		lastLine: player.screen("server").at(-1),
		commands: player.commands,
		milliseconds
	};
}

/** Each source becomes line 2 of a plugin, as the body of a line handler. A lower step limit lets many runaways be tried in little time. */
export async function tryHandlers({ bodies, lines, stepLimit = LIMITS.eventSteps }: Handlers): Promise<Aftermath[]> {
	Object.assign(LIMITS, { eventSteps: stepLimit });
	const aftermaths = [];
	for (const body of bodies) {
		aftermaths.push(await tryPlugin({ source: `local kept = {} onLine("^go$", function()\n${body}\nend)`, lines }));
	}
	return aftermaths;
}
