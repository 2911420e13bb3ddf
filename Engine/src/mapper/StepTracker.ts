import { DIRECTION_STEPS, longDirection, oppositeDirection } from "@mud-client/protocol/dialect/Directions";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import { MAX_PENDING_STEPS, STEP_LAPSE } from "./Limits";
import { exitOf } from "./RoomFacts";

/** Commands that change room without using an exit. */
const JUMP = /^(?:\/$|(?:flee|recall|enter|goto|home)\b)/i;

interface Move {
	/** Null for a jump. */
	readonly direction: string | null;
	readonly heardBefore: number;
}

/** Works out which sent direction led to a room, for games that don't say where their exits lead. */
export class StepTracker {
	private pending: Move[] = [];

	private readonly lapse: Alarm;

	/** @param heard Counts what the server has sent. */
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

	/** The direction that led from one room to the other, if the game left it unsaid and it is clear which one did. */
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

		// The moves before the one that fits have failed, as at a wall or a closed door.
		const fitting = exits.findIndex(exit => exit && (exit.toRoomId === null ? hasWayBack(exit.direction) : exit.toRoomId === to.id));
		const index = fitting >= 0 ? fitting : exits.findIndex(exit => exit?.toRoomId === null);
		const exit = exits[index];
		pending.splice(0, exit ? index + 1 : pending.length);
		return exit?.toRoomId === null ? exit.direction : null;
	}

	/** A move has failed if the server has spoken since it was sent, and for a while no room has come. */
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
