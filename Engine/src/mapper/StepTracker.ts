import { DIRECTION_STEPS, longDirection, oppositeDirection } from "@mud-client/protocol/dialect/Directions";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import { MAX_PENDING_STEPS, STEP_LAPSE } from "./Limits";
import { exitOf } from "./RoomFacts";

/** Commands that change room without using an exit. */
const JUMP = /^(?:\/$|(?:flee|recall|enter|goto|home)\b)/i;

interface Move {
	/** Null for a command such as `recall`, which uses no exit. */
	readonly direction: string | null;
	readonly heardBefore: number;
}

/** Works out which sent direction led to a room, for games that don't say where their exits lead. */
export class StepTracker {
	private pending: Move[] = [];

	private readonly lapse: Alarm;

	/** @param heard Returns how many lines and messages the server has sent so far. */
	constructor(clock: Clock, private readonly heard: () => number) {
		this.lapse = new Alarm(clock);
	}

	commandSent(command: string): void {
		const direction = longDirection(command.trim());
		const isStep = DIRECTION_STEPS.has(direction);
		if (isStep || JUMP.test(command)) {
			this.pending = [...this.pending.slice(1 - MAX_PENDING_STEPS), { direction: isStep ? direction : null, heardBefore: this.heard() }];
			if (this.pending.length === 1) {
				this.awaitRoom();
			}
		}
	}

	/**
	 * Returns the direction that led from one room to the other.
	 * Null if the game already reports that exit's target, or if the direction is unclear.
	 */
	take(from: RoomReport | null, to: RoomReport): string | null {
		const direction = this.takeMove(from, to);
		this.awaitRoom();
		return direction;
	}

	clear(): void {
		this.pending = [];
		this.lapse.clear();
	}

	private takeMove(from: RoomReport | null, to: RoomReport): string | null {
		const { pending } = this;
		if (!from || pending.some(move => move.direction === null)) {
			pending.shift();
			return null;
		}
		const exits = pending.map(move => exitOf(from, move.direction!));
		const hasWayBack = (direction: string): boolean => exitOf(to, oppositeDirection(direction)!) !== undefined;

		// Any moves sent before the one that fits must have failed, for example at a wall or a closed door.
		const fitting = exits.findIndex(exit => exit && (exit.toRoomId === null ? hasWayBack(exit.direction) : exit.toRoomId === to.id));
		const index = fitting >= 0 ? fitting : exits.findIndex(exit => exit?.toRoomId === null);
		const exit = exits[index];
		pending.splice(0, exit ? index + 1 : pending.length);
		return exit?.toRoomId === null ? exit.direction : null;
	}

	/** Drops the pending moves that have failed, which are those that the server has replied to without sending a new room in time. */
	private awaitRoom(): void {
		if (this.pending.length === 0) {
			this.lapse.clear();
			return;
		}
		this.lapse.set(STEP_LAPSE, () => {
			this.pending = this.pending.filter(move => move.heardBefore === this.heard());
			this.awaitRoom();
		});
	}
}
