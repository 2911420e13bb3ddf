import { describe, expect, it } from "vitest";
import { longDirection } from "@mud-client/protocol/dialect/Directions";
import { GA } from "../support/TestGame";
import { withExample } from "./support/WithExample";

const LANE = ["Tanner's Lane", "Hides hang drying on both sides, and the door is closed on every house that you pass here."];

/** The three lanes look alike. The way round by the quay is longer than the way by the lanes, so the loop fits no grid. */
const ROOMS = {
	well: ["The Old Well", "A rope with no bucket hangs into the dark.", { e: "lane1", s: "steps", d: "cave" }],
	lane1: [...LANE, { e: "lane2", w: "well" }],
	lane2: [...LANE, { e: "lane3", w: "lane1" }],
	lane3: [...LANE, { e: "gate", w: "lane2" }],
	gate: ["Water Gate", "The river laps at a rusted portcullis.", { s: "quay", w: "lane3" }],
	quay: ["Long Quay", "Barges knock against the stones.", { n: "gate", w: "steps" }],
	steps: ["Wet Steps", "Moss makes every step a risk.", { n: "well", e: "quay" }],
	cave: ["Under the Well", "Water drips.", { u: "well" }]
};

const STYLES = {
	"Diku, with no prompt marks": {
		room: (name, text, exits) => `\x1b[33m${name}\x1b[0m\r\n   ${text}\r\n[ Exits: ${exits.join(" ")} ]\r\nA goose is here.\r\n`,
		prompt: ["\r\n22H 100M 80V > "]
	},
	"ROM": {
		room: (name, text, exits) => `${name}\n\r  ${text}\n\r\n\r[Exits: ${exits.map(longDirection).join(" ")}]\n\r     A cup is here.\n\r`,
		prompt: ["\n\r<20hp 100m 80mv> ", GA]
	},
	"ROM, with no line of exits": {
		room: (name, text) => `${name}\n\r  ${text}\n\r${name.length % 2 ? "A goose is here.\n\r" : ""}`,
		prompt: ["\n\r<20hp 100m 80mv> ", GA]
	}
};

async function explore(style) {
	const { game, player } = await withExample("Text mapper");
	const { mapper } = player.session;
	const world = { here: "well", isDark: false, refusal: null, answered: 0, idsByRoom: new Map() };

	function show(room = world.here) {
		const [name, text, exits] = ROOMS[room];
		world.here = room;
		return world.isDark ? "It is pitch black...\r\n" : style.room(name, text, Object.keys(exits));
	}

	function answer(command) {
		const { refusal } = world;
		const next = ROOMS[world.here][2][command[0]];
		world.refusal = null;
		const jumps = { look: world.here, recall: "gate", flee: Object.values(ROOMS[world.here][2])[0] };
		return refusal ?? (jumps[command] ?? next ? show(jumps[command] ?? next) : "Alas, you cannot go that way.\r\n");
	}

	/** The server answers only once the whole line has been sent, as on a slow link. Returns the marked room after each answer, by its true name. */
	async function play(line) {
		const marked = [];
		if (line) {
			player.type(line);
		}
		while (world.answered < player.commands.length) {
			player.receive(answer(player.commands[world.answered++]), ...style.prompt);
			await game.wait(0.1);
			const { roomId, isCurrent } = mapper.position.get();
			if (isCurrent && !world.idsByRoom.has(world.here) && ![...world.idsByRoom.values()].includes(roomId)) {
				world.idsByRoom.set(world.here, roomId);
			}
			marked.push(isCurrent ? [...world.idsByRoom].find(([, id]) => id === roomId)?.[0] ?? "a second copy" : null);
		}
		return marked.join(" ");
	}

	await play("look");
	return { game, player, mapper, world, play };
}

describe.each(Object.entries(STYLES))("the text mapper, on %s", (_name, style) => {
	it("keeps look-alike rooms apart, closes a loop, and walks back", async () => {
		const { mapper, world, play } = await explore(style);
		expect(await play("e;e;e;e;s;w;n;e;e")).toBe("lane1 lane2 lane3 gate quay steps well lane1 lane2");
		expect(mapper.map.size).toBe(7);
		mapper.walker.walkTo(world.idsByRoom.get("steps"));
		expect(await play()).toBe("lane1 well steps");
	});

	it("passes over failed moves and looks in a stack", async () => {
		const { world, play } = await explore(style);
		expect(await play("n;e;u;look;e;w;w")).toBe("well lane1 lane1 lane1 lane2 lane1 well");
		world.refusal = "The gate is closed.\r\n";
		expect(await play("s;e")).toBe("well lane1");
	});

	it("gets over a refusal in words that it doesn't know", async () => {
		const { game, mapper, world, play } = await explore(style);
		world.refusal = "A goose hisses at you.\r\n";
		await play("s");
		await game.wait(5);
		await play("e");
		expect(mapper.map.route(world.idsByRoom.get("well"), world.idsByRoom.get("lane1")).map(step => step.direction)).toEqual(["east"]);
	});

	it("finds its place after a recall and a flee, and links neither", async () => {
		const { mapper, world, play } = await explore(style);
		await play("e;e;e;e;w;w;w;w;s");
		expect(await play("recall;w;flee;w")).toBe("gate lane3 gate lane3");
		expect(mapper.map.route(world.idsByRoom.get("steps"), world.idsByRoom.get("gate"))).toHaveLength(5);
	});

	it("follows known exits in the dark, and finds its place in the light", async () => {
		const { world, play } = await explore(style);
		await play("e;w");
		world.isDark = true;
		expect(await play("e;w;d")).toBe("lane1 well ");
		world.isDark = false;
		expect(await play("u")).toBe("well");
	});
});

it("leaves the map to a game that reports its own rooms", async () => {
	const { player, mapper, play } = await explore(STYLES.ROM);
	player.gmcp("Room.Info", { num: 7, name: "Well", exits: {} });
	await play("e");
	expect([mapper.map.size, mapper.position.get().roomId]).toEqual([2, "7"]);
});
