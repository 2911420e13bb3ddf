import { t } from "@mud-client/locales";
import type { Pools } from "./Narrator";
import { MAXIMUMS } from "./World";

export const HEALING = 25;

const MANA_COSTS = { heal: 10, armor: 5, bless: 5 } as const;
const CHARM_PULSES = 60;
const CHARM_BONUS = 2;

/** Every third charm is fumbled, starting with the second, so that a spell-up plugin has something to retry. */
const FUMBLE = { every: 3, first: 1 };

type Spell = keyof typeof MANA_COSTS;
type Charm = Exclude<Spell, "heal">;

/** The practice world's magic: a cure, and two charms that last a while. */
export class Spells {
	private readonly charmEnds = new Map<Charm, number>();

	private charmsTried = 0;

	/** @param now Returns the number of game pulses so far. */
	constructor(private readonly pools: Pools, private readonly now: () => number) {}

	/** Returns what the player is told. */
	cast(words: string): string {
		const spell = (Object.keys(MANA_COSTS) as Spell[]).find(name => words.toLowerCase().includes(name));
		if (!spell) {
			return t("practice:unknownSpell");
		}
		if (this.pools.mana < MANA_COSTS[spell]) {
			return t("practice:noMana");
		}
		this.pools.mana -= MANA_COSTS[spell];
		if (spell === "heal") {
			this.pools.hp = Math.min(MAXIMUMS.hp, this.pools.hp + HEALING);
			return t("practice:healed");
		}
		if (this.charmsTried++ % FUMBLE.every === FUMBLE.first) {
			return t("practice:fumbled");
		}
		this.charmEnds.set(spell, this.now() + CHARM_PULSES);
		return t(`practice:charms.${spell}`);
	}

	/** What armor takes off a foe's blow, or bless adds to the player's. */
	bonus(charm: Charm): number {
		return this.now() < (this.charmEnds.get(charm) ?? 0) ? CHARM_BONUS : 0;
	}
}
