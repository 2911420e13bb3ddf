import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { table, wrapped } from "./Typesetting";
import { DIRECTIONS, MAXIMUMS, ROOM_KEYS, ROOMS, type Direction, type FoeKey, type RoomKey } from "./World";

/** SGR parameters. */
const INKS = { plain: "0", title: "1;36", notice: "1;33", good: "32", bad: "1;31", mana: "1;34", chat: "1;35" } as const;

type Ink = keyof typeof INKS;

export type Pools = Record<keyof typeof MAXIMUMS, number>;

export interface GameOutput {
	line(text: string): void;
	prompt(text: string): void;
	gmcp(name: string, data: Json): void;
	hangUp(): void;
}

const POOLS = ["hp", "mana", "moves"] as const;

const paint = (ink: Ink, text: string): string => `\x1b[${INKS[ink]}m${text}\x1b[0m`;
const roomNumber = (key: RoomKey): number => ROOM_KEYS.indexOf(key) + 1;

/** Tells the client what happens in the game, as coloured text and as GMCP. */
export class Narrator {
	private promptDue = false;

	private readonly reported = new Map<string, string>();

	constructor(private readonly output: GameOutput) {}

	tell(text: string, ink: Ink = "plain"): void {
		for (const line of text.split("\n")) {
			this.output.line(paint(ink, line));
		}
		this.promptDue = true;
	}

	describe(key: RoomKey, foe: FoeKey | null): void {
		const exits = Object.keys(ROOMS[key].exits).map(direction => DIRECTIONS[direction as Direction]);
		this.tell(t(`practice:rooms.${key}.name`), "title");
		this.tell(wrapped(t(`practice:rooms.${key}.description`)));
		if (foe) {
			this.tell(t(`practice:foes.${foe}.here`), "notice");
		}
		this.tell(t("practice:exits", { exits: exits.join(", ") }), "good");
	}

	score(pools: Pools, gold: number): void {
		const amounts = POOLS.map(pool => t("practice:score.amount", { value: pools[pool], max: MAXIMUMS[pool] }));
		this.tell(table([[...POOLS.map(pool => t(`practice:score.${pool}`)), t("practice:score.gold")], [...amounts, String(gold)]]));
	}

	chat(channel: string, speaker: string, words: string): void {
		const text = t("practice:chat", { channel, speaker, words });
		this.tell(text, "chat");
		this.output.gmcp("Comm.Channel.Text", { channel, talker: speaker, text: paint("chat", text) });
	}

	reportRoom(key: RoomKey): void {
		const exits = Object.fromEntries(Object.entries(ROOMS[key].exits).map(([direction, to]) => [direction, roomNumber(to)]));
		this.output.gmcp("Room.Info", { num: roomNumber(key), name: t(`practice:rooms.${key}.name`), area: t("practice:area"), exits });
	}

	/** Makes the next turn report everything, changed or not. */
	forgetReports(): void {
		this.reported.clear();
	}

	/** Reports what changed, and prompts if anything was said. */
	endTurn(pools: Pools, status: Json): void {
		this.reportChange("Char.Vitals", { ...pools, maxhp: MAXIMUMS.hp, maxmana: MAXIMUMS.mana, maxmoves: MAXIMUMS.moves });
		this.reportChange("Char.Status", status);
		if (this.promptDue) {
			this.promptDue = false;
			this.output.prompt(`${paint("bad", `${pools.hp}hp`)} ${paint("mana", `${pools.mana}mp`)} ${paint("good", `${pools.moves}mv`)}> `);
		}
	}

	private reportChange(name: string, data: Json): void {
		const body = JSON.stringify(data);
		if (this.reported.get(name) !== body) {
			this.reported.set(name, body);
			this.output.gmcp(name, data);
		}
	}
}
