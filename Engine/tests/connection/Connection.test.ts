import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { Connection } from "../../src/connection/Connection";
import { connected, GA, settlePromises, TestGame, WILL_ECHO, WILL_GMCP } from "../support/TestGame";

const RECONNECTING = { autoReconnect: true, maxReconnectAttempts: 3 };
const refuse = () => Promise.reject(new Error("connect ECONNREFUSED 127.0.0.1:4000"));

describe("connecting", () => {
	it("goes through connecting to connected, and notes the time", async () => {
		const { game, player } = await connected();
		expect(player.eventsOf("state").map(event => event.state)).toEqual(["connecting", "connected"]);
		expect(game.library.profiles.get("game").lastConnectedAt).toBe(game.clock.now());
	});

	it.each([
		["connect ECONNREFUSED 127.0.0.1:4000", "Connection refused"],
		["getaddrinfo ENOTFOUND game.test", "Unknown host"],
		["Unable to resolve host \"game.test\"", "Unknown host"],
		["something odd", "The connection failed: something odd"]
	])("puts %j in plain words", async (message, words) => {
		const game = new TestGame();
		game.answer = () => Promise.reject(new Error(message));
		const player = await game.open();
		expect(player.state).toBe("error");
		expect(player.screen("client").at(-1)).toContain(words);
	});

	it("gives up after 15 s without an answer", async () => {
		const game = new TestGame();
		game.answer = () => new Promise(() => undefined);
		const player = await game.open();
		await game.wait(14.9);
		expect(player.state).toBe("connecting");
		await game.wait(0.1);
		expect([player.state, player.server.transport.state]).toEqual(["error", "closed"]);
	});

	it("sends a Latin-1 command with byte 255 doubled", async () => {
		const { player } = await connected({ encoding: "latin-1" });
		player.type("éÿ");
		expect(player.server.bytes).toEqual([0xe9, 0xff, 0xff, 0x0d, 0x0a]);
	});
});

describe("reconnecting", () => {
	it("waits 2, 4, 8 … up to 60 s, and then stops", async () => {
		const { game, player } = await connected({ autoReconnect: true, maxReconnectAttempts: 7 });
		const times = [game.clock.now()];
		game.answer = () => {
			times.push(game.clock.now());
			return refuse();
		};
		player.drop();
		expect(player.session.status.get()).toMatchObject({ state: "reconnecting", attempt: 1, retryAt: times[0] + 2000 });
		await game.wait(1000);
		expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([2, 4, 8, 16, 32, 60, 60]);
		expect(player.state).toBe("error");
	});

	it("runs out of attempts on a server that accepts and drops, but not after 30 s connected", async () => {
		const { game, player } = await connected(RECONNECTING);
		for (const [seconds, state] of [[20, "connected"], [40, "connected"], [20, "connected"], [20, "connected"], [20, "connected"], [20, "error"]]) {
			player.drop();
			await game.wait(seconds);
			expect(player.state).toBe(state);
		}
	});

	it.each([
		["a manual disconnect", player => player.session.disconnect()],
		["quit", player => player.type("QUIT")],
		["a password", player => player.receive(WILL_ECHO) ?? player.type("wrong")]
	])("never follows %s", async (_name, act) => {
		const { game, player } = await connected(RECONNECTING);
		act(player);
		await game.wait(4);
		player.drop(new Error("ECONNRESET"));
		game.client.setOnline(false);
		game.client.setOnline(true);
		await game.wait(100);
		expect([player.state, player.servers.length]).toEqual(["disconnected", 1]);
	});

	it("follows a quit that the server did not act on, and a password that it accepted", async () => {
		const { game, player } = await connected(RECONNECTING);
		player.type("quit");
		await game.wait(6);
		player.receive("Password: ", GA);
		player.type("right");
		player.receive("20hp> ", GA);
		player.drop();
		expect(player.state).toBe("reconnecting");
	});

	it("starts clean: no token, no protocol values, no half-read escape", async () => {
		const connect = vi.spyOn(Connection.prototype, "connect");
		onTestFinished(() => connect.mockRestore());
		const { game, player } = await connected(RECONNECTING);
		const [connection] = connect.mock.contexts;
		connection.resumeToken = "stale";
		player.receive(WILL_GMCP);
		player.gmcp("Char.Vitals", { hp: 5 });
		player.receive("\x1b[31m\x1b[");
		player.drop();
		expect(player.session.variables.get("hp")).toBe(5);
		await game.wait(2);
		player.receive("hello\n");
		expect(connection.resumeToken).toBeNull();
		expect(player.session.variables.get("hp")).toBeUndefined();
		expect(player.session.output.get().at(-1).content.spans()).toMatchObject([{ text: "hello", fg: null }]);
	});
});

describe("the network", () => {
	it("uses no attempts while it is down, and reconnects when it returns", async () => {
		const { game, player } = await connected(RECONNECTING);
		game.client.setOnline(false);
		player.drop(new Error("ENETUNREACH"));
		await game.wait(3600);
		expect(player.session.status.get()).toMatchObject({ state: "reconnecting", waitingForNetwork: true });
		expect(player.servers).toHaveLength(1);
		game.client.setOnline(true);
		await game.wait(0);
		expect(player.state).toBe("connected");
	});

	it("revives a session that gave up before the loss was reported, but not one closed by hand", async () => {
		const { game, player } = await connected(RECONNECTING);
		const closed = await game.open(RECONNECTING);
		closed.session.disconnect();
		game.answer = refuse;
		player.drop();
		await game.wait(60);
		expect(player.state).toBe("error");
		game.client.setOnline(false);
		game.answer = () => Promise.resolve();
		game.client.setOnline(true);
		await game.wait(0);
		expect([player.state, closed.state]).toEqual(["connected", "disconnected"]);
	});

	it("finds a socket that died in the background, and starts afresh", async () => {
		const { game, player } = await connected(RECONNECTING);
		player.drop();
		await game.wait(2);
		game.clock.suspend(300_000);
		game.client.probeSockets();
		expect(player.server.nops).toBe(1);
		player.drop(new Error("ECONNRESET"));
		expect(player.session.status.get()).toMatchObject({ state: "reconnecting", attempt: 1 });
	});
});

describe("keepalive", () => {
	it("sends NOP only after the idle time, and follows the profile", async () => {
		const { game, player } = await connected({ keepaliveSec: 10 });
		await game.wait(9);
		player.receive("traffic\n");
		await game.wait(9);
		expect(player.server.nops).toBe(0);
		await game.wait(11);
		expect(player.server.nops).toBe(2);
		game.library.profiles.save({ ...game.library.profiles.get("game"), keepaliveSec: 0 });
		await game.wait(100);
		expect(player.server.nops).toBe(2);
	});
});

describe("thousands of random events", () => {
	const EVENTS = {
		drop: ({ player }) => player.drop(),
		reset: ({ player }) => player.drop(new Error("ECONNRESET")),
		accept: ({ game }) => game.answer = () => Promise.resolve(),
		refuse: ({ game }) => game.answer = refuse,
		hang: ({ game }) => game.answer = () => new Promise(() => undefined),
		offline: ({ game }) => game.client.setOnline(false),
		online: ({ game }) => game.client.setOnline(true),
		connect: ({ player }) => player.session.connect(),
		disconnect: ({ player }) => player.session.disconnect(),
		quit: ({ player }) => player.type("quit"),
		prompt: ({ player }) => player.receive("Name: "),
		ask: ({ player }) => player.receive(WILL_ECHO),
		suspend: ({ game }) => game.clock.suspend(300_000) ?? game.client.probeSockets(),
		settle: () => settlePromises(),
		second: ({ game }) => game.wait(1),
		minute: ({ game }) => game.wait(60)
	};

	/** Only these may lead to a new round of attempts, or repeat one that the network cut short. */
	const GRANTS = new Set(["connect", "suspend", "online"]);

	it("never leave two sockets, a timer or an attempt too many", async () => {
		await fc.assert(fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(EVENTS)), { minLength: 100, maxLength: 200 }), async names => {
			const { game, player } = await connected({ ...RECONNECTING, keepaliveSec: 10, characterName: "Bob", password: "secret" });
			game.addTimer({ intervalSec: 5, body: "tick" });
			let dialsAtGrant = 1;
			for (const name of names) {
				const wasConnected = player.state === "connected";
				await EVENTS[name]({ game, player });
				dialsAtGrant = GRANTS.has(name) || wasConnected || player.state === "connected" ? player.servers.length : dialsAtGrant;
				const open = player.servers.filter(server => server.transport.state !== "closed");
				expect(open.length).toBeLessThanOrEqual(["disconnected", "error"].includes(player.state) ? 0 : 1);
				expect(player.session.status.get().attempt).toBeLessThanOrEqual(3);
				expect(player.servers.length - dialsAtGrant).toBeLessThanOrEqual(3);
			}
			game.client.closeSession(player.session);
			await game.wait(0);
			expect(game.clock.pendingTasks).toBe(0);
			expect(player.servers.every(server => server.transport.state === "closed")).toBe(true);
		}), { seed: 3, numRuns: 60 });
	});
});
