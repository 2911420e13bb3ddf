import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { msdpFrame } from "@mud-client/protocol/msdp/MsdpEncoder";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import { TelnetParser } from "@mud-client/protocol/telnet/TelnetParser";
import { decodeText, encodeText } from "@mud-client/protocol/utils/TextCodec";
import { Client } from "../../src/client/Client";
import { enabledPlugin } from "../../src/client/Unsaved";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { ScriptedTransport } from "../../src/connection/ScriptedTransport";
import { Library } from "../../src/storage/Library";
import { unsavedProfile } from "../../src/storage/UnsavedProfile";

export const GA = Uint8Array.of(COMMAND.IAC, COMMAND.GA);
export const WILL_ECHO = commandFrame(COMMAND.WILL, OPTION.ECHO);
export const WONT_ECHO = commandFrame(COMMAND.WONT, OPTION.ECHO);
export const WILL_GMCP = commandFrame(COMMAND.WILL, OPTION.GMCP);
export const WILL_MSDP = commandFrame(COMMAND.WILL, OPTION.MSDP);

const ignore = () => undefined;

/** Lets promises that are already settled run their callbacks. */
export async function settlePromises() {
	for (let turn = 0; turn < 12; turn++) {
		await Promise.resolve();
	}
}

/** The server's end of one connection. */
class ServerEnd {
	bytes = [];

	text = "";

	frames = [];

	nops = 0;

	constructor(answer) {
		const parser = new TelnetParser({
			data: bytes => this.text += decodeText(bytes, "utf-8"),
			command: command => this.nops += command === COMMAND.NOP ? 1 : 0,
			negotiation: ignore,
			subnegotiation: (_option, payload) => this.frames.push(decodeText(payload, "utf-8")),
			oversized: ignore
		}, () => 0);
		this.transport = new ScriptedTransport({
			answer,
			received: bytes => {
				bytes.forEach(byte => this.bytes.push(byte));
				parser.receive(bytes);
			}
		});
	}

	get commands() {
		return this.text.split("\r\n").slice(0, -1);
	}
}

/** One session and the server that it talks to. */
class Player {
	events = [];

	servers = [];

	constructor(game) {
		this.game = game;
	}

	get server() {
		return this.servers.at(-1);
	}

	get commands() {
		return this.server.commands;
	}

	get state() {
		return this.session.status.get().state;
	}

	get asking() {
		return this.session.passwordPrompt.get()?.text ?? null;
	}

	/** The parts arrive as one packet. */
	receive(...parts) {
		const chunks = parts.map(part => typeof part === "string" ? encodeText(part, "utf-8") : part);
		this.server.transport.deliver(Uint8Array.from(chunks.flatMap(chunk => Array.from(chunk))));
		this.game.clock.advance(0);
	}

	gmcp(name, data) {
		this.receive(gmcpFrame(name, data === undefined ? null : JSON.stringify(data)));
	}

	msdp(variables) {
		this.receive(msdpFrame(variables));
	}

	type(text) {
		this.session.submit(text);
	}

	drop(error = null) {
		this.server.transport.drop(error);
		this.game.clock.advance(0);
	}

	/** The text on screen, without the client's own notices unless they are asked for. */
	screen(origin) {
		return this.session.output.get().filter(line => origin ? line.origin === origin : line.origin !== "client").map(line => line.content.text());
	}

	eventsOf(type) {
		return this.events.filter(event => event.type === type);
	}
}

/** A client on a simulated clock, whose sessions connect to scripted servers. */
export class TestGame {
	passwords = new Map();

	players = [];

	failures = [];

	/** How servers answer a connection. */
	answer = () => Promise.resolve();

	private nextId = 0;

	constructor(clock = new SimulatedClock(1_700_000_000_000), library = Library.inMemory(clock)) {
		const secrets = { available: true, read: async key => this.passwords.get(key) ?? null, write: ignore, remove: ignore };
		this.clock = clock;
		this.library = library;
		this.client = new Client({ clock, library, secrets, openTransport: () => this.accept() });
		this.client.failures.on(failure => this.failures.push(failure));
	}

	/** Saves the profile, "game" unless it has an id, and opens a session on it. */
	async open({ password, ...fields } = {}) {
		const profile = {
			...unsavedProfile({ name: "Game", host: "game.test", port: 4000, encoding: "utf-8" }),
			id: "game",
			passwordRef: password ? "secret" : null,
			...fields
		};
		if (password) {
			this.passwords.set("secret", password);
		}
		this.library.profiles.save(profile);
		const player = new Player(this);
		await this.client.openSession(profile, session => {
			player.session = session;
			this.players.push(player);
			session.events.on(event => {
				player.events.push(event);

				// A session announces each connection straight after asking for its transport.
				if (this.unclaimed) {
					player.servers.push(this.unclaimed);
					this.unclaimed = null;
				}
			});
		});
		await this.wait(0);
		return player;
	}

	/** Passes time, letting each connection attempt settle at the moment that it is made. */
	async wait(seconds) {
		const end = this.clock.now() + Math.round(seconds * 1000);
		do {
			await settlePromises();
		} while (this.clock.stepToward(end));
	}

	addPlugin(source, name = `plugin ${this.nextId}`) {
		const plugin = enabledPlugin({ id: `id${this.nextId}`, name, source, priority: this.nextId++ });
		this.client.plugins.save(plugin);
		return plugin;
	}

	addTrigger(fields) {
		return this.addRule(this.library.triggers, { name: "trigger", isRegex: false, action: "send", colour: null, ...fields });
	}

	addAlias(pattern, body, fields) {
		return this.addRule(this.library.aliases, { pattern, body, isRegex: false, ...fields });
	}

	addTimer(fields) {
		return this.addRule(this.library.timers, { name: "timer", repeat: true, ...fields });
	}

	private addRule(collection, fields) {
		const rule = { id: `id${this.nextId}`, profileId: null, body: "", priority: this.nextId++, enabled: true, ...fields };
		collection.save(rule);
		return rule;
	}

	private accept() {
		this.unclaimed = new ServerEnd(() => this.answer());
		return this.unclaimed.transport;
	}
}

/** A game with one connected session. */
export async function connected(profile) {
	const game = new TestGame();
	return { game, player: await game.open(profile) };
}
