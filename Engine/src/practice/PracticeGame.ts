import { t } from "@mud-client/locales";
import { Narrator, type GameOutput, type Pools } from "./Narrator";
import { HEALING, Spells } from "./Spells";
import { CHATTER, DIRECTIONS, FOES, MAXIMUMS, ROOMS, START_ROOM, type Direction, type FoeKey, type RoomKey } from "./World";

const STEP_COST = 2;
const BLOWS = [7, 11, 9, 13];
const RECOVERY = { standing: 1, resting: 5 };
const PULSES_TO_RESPAWN = 10;
const PULSES_PER_CHATTER = 20;

/** The rules of the practice world. Nothing in it is random, so the same commands always play the same way. */
export class PracticeGame {
	private readonly narrator: Narrator;

	private readonly pools: Pools = { hp: 72, mana: 38, moves: MAXIMUMS.moves };

	private readonly spells = new Spells(this.pools, () => this.pulses);

	private readonly respawnPulses = new Map<RoomKey, number>();

	private room = START_ROOM;

	private fight: { readonly foe: FoeKey; hp: number } | null = null;

	private position: keyof typeof RECOVERY = "standing";

	private gold = 0;

	private pulses = 0;

	/** Commands can be abbreviated. An abbreviation means the first command in this list that starts with it. */
	private readonly commands: readonly (readonly [string, (rest: string) => void])[] = [
		["look", () => this.narrator.describe(this.room, this.foeHere())],
		["kill", target => this.attack(target)],
		["flee", () => this.flee()],
		["cast", spell => this.narrator.tell(this.spells.cast(spell), "mana")],
		["score", () => this.narrator.score(this.pools, this.gold)],
		["inventory", () => this.narrator.tell(t("practice:inventory", { gold: this.gold }))],
		["rest", () => this.takePosition("resting")],
		["stand", () => this.takePosition("standing")],
		["say", words => this.speak("say", words)],
		["gossip", words => this.speak("gossip", words)],
		["help", () => this.narrator.tell(t("practice:help"))],
		["quit", () => this.quit()]
	];

	constructor(private readonly output: GameOutput) {
		this.narrator = new Narrator(output);
	}

	welcome(): void {
		this.narrator.tell(t("practice:banner"), "good");
		this.narrator.tell(t("practice:welcome"), "notice");
		this.enter(START_ROOM);
		this.endTurn();
	}

	/** Sends the room and vitals again, for a client that has just switched GMCP on. */
	reportAll(): void {
		this.narrator.reportRoom(this.room);
		this.narrator.forgetReports();
		this.endTurn();
	}

	command(line: string): void {
		const [word = "", ...rest] = line.trim().split(/\s+/);
		const verb = word.toLowerCase();
		const direction = (Object.keys(DIRECTIONS) as Direction[]).find(key => key === verb || DIRECTIONS[key] === verb);
		const action = this.commands.find(([name]) => name.startsWith(verb))?.[1];
		if (direction) {
			this.walk(direction);
		}
		else if (action) {
			action(rest.join(" "));
		}
		else {
			this.narrator.tell(t("practice:unknown"));
		}
		this.endTurn();
	}

	pulse(): void {
		this.pulses++;
		if (this.fight) {
			this.exchangeBlows(this.fight);
		}
		else {
			for (const pool of ["hp", "mana", "moves"] as const) {
				this.pools[pool] = Math.min(MAXIMUMS[pool], this.pools[pool] + RECOVERY[this.position]);
			}
		}
		if (this.pulses % PULSES_PER_CHATTER === 2) {
			const { channel, topic } = CHATTER[Math.floor(this.pulses / PULSES_PER_CHATTER) % CHATTER.length]!;
			this.narrator.chat(channel, t(`practice:chatter.${topic}.speaker`), t(`practice:chatter.${topic}.words`));
		}
		this.endTurn();
	}

	private endTurn(): void {
		const enemy = this.fight ? t(`practice:foes.${this.fight.foe}.name`) : "";
		this.narrator.endTurn(this.pools, { name: t("practice:hero"), level: 1, gold: this.gold, position: this.fight ? "fighting" : this.position, enemy });
	}

	private foeHere(): FoeKey | null {
		return this.pulses >= (this.respawnPulses.get(this.room) ?? 0) ? ROOMS[this.room].foe ?? null : null;
	}

	private enter(room: RoomKey): void {
		this.room = room;
		this.fight = null;
		this.position = "standing";
		this.narrator.reportRoom(room);
		this.narrator.describe(room, this.foeHere());
	}

	private walk(direction: Direction): void {
		const destination = ROOMS[this.room].exits[direction];
		if (this.fight) {
			this.narrator.tell(t("practice:busy"));
		}
		else if (destination) {
			this.pools.moves = Math.max(0, this.pools.moves - STEP_COST);
			this.enter(destination);
		}
		else {
			this.narrator.tell(t("practice:noExit"));
		}
	}

	private attack(target: string): void {
		const foe = this.foeHere();
		if (this.fight) {
			this.narrator.tell(t("practice:busy"));
		}
		else if (foe?.startsWith(target.toLowerCase())) {
			this.position = "standing";
			this.fight = { foe, hp: FOES[foe].hp };
			this.exchangeBlows(this.fight);
		}
		else {
			this.narrator.tell(t("practice:noTarget"));
		}
	}

	private exchangeBlows(fight: { readonly foe: FoeKey; hp: number }): void {
		const { gold } = FOES[fight.foe];
		const damage = FOES[fight.foe].damage - this.spells.bonus("armor");
		const foe = t(`practice:foes.${fight.foe}.name`);
		const blow = BLOWS[this.pulses % BLOWS.length]! + this.spells.bonus("bless");
		fight.hp -= blow;
		this.narrator.tell(t("practice:hit", { foe, damage: blow }), "good");
		if (fight.hp <= 0) {
			this.fight = null;
			this.gold += gold;
			this.respawnPulses.set(this.room, this.pulses + PULSES_TO_RESPAWN);
			this.narrator.tell(t("practice:victory", { foe, gold }), "notice");
			return;
		}
		this.pools.hp -= damage;
		this.narrator.tell(t("practice:bitten", { foe, damage }), "bad");
		if (this.pools.hp <= 0) {
			this.pools.hp = HEALING;
			this.narrator.tell(t("practice:defeat"), "notice");
			this.enter(START_ROOM);
		}
	}

	private flee(): void {
		this.narrator.tell(t(this.fight ? "practice:fled" : "practice:notFighting"));
		if (this.fight) {
			this.enter(Object.values(ROOMS[this.room].exits)[0]!);
		}
	}

	private takePosition(position: keyof typeof RECOVERY): void {
		this.position = this.fight ? "standing" : position;
		this.narrator.tell(t(this.fight ? "practice:busy" : `practice:${position}`));
	}

	private speak(channel: string, words: string): void {
		if (words === "") {
			this.narrator.tell(t("practice:sayWhat"));
		}
		else {
			this.narrator.chat(channel, t("practice:hero"), words);
		}
	}

	private quit(): void {
		this.output.line(t("practice:farewell"));
		this.output.hangUp();
	}
}
