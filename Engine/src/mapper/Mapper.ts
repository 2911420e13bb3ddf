import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import type { GameMap } from "./GameMap";
import { STEP_TIMEOUT } from "./Limits";
import type { RouteStep } from "./RouteFinder";

export interface MapperHost {
	autoMap(): boolean;

	/** Sends the command as it is. False if it could not be sent. */
	send(command: string): boolean;
	readonly clock: Clock;
}

export type WalkStart = "walking" | "alreadyThere" | "noPath" | "positionUnknown";
export type WalkEnd = "arrived" | "cancelled" | "strayed" | "stuck" | "disconnected" | "refused";

export interface Position {
	/** The last room on the map that the player was seen in. */
	readonly roomId: string | null;

	/** False once the player has left the map, or the game. */
	readonly isCurrent: boolean;
}

export interface WalkProgress {
	readonly destinationId: string;
	readonly stepsLeft: number;
}

interface Walk {
	readonly steps: readonly RouteStep[];

	/** The step that was sent, and whose room is awaited. */
	index: number;
}

/** Where one session's player is on the map, and the walk that they are on. */
export class Mapper {
	readonly position = new Live<Position>(() => ({ roomId: this.roomId, isCurrent: this.isCurrent }));

	readonly progress = new Live<WalkProgress | null>(() => this.walk && {
		destinationId: this.walk.steps[this.walk.steps.length - 1]!.toRoomId,
		stepsLeft: this.walk.steps.length - this.walk.index
	});

	readonly walkEnded = new Emitter<WalkEnd>();

	private roomId: string | null = null;

	private isCurrent = false;

	private walk: Walk | null = null;

	private readonly timeout: Alarm;

	constructor(readonly map: GameMap, private readonly host: MapperHost) {
		this.timeout = new Alarm(host.clock);
	}

	enter(report: RoomReport): void {
		const previousId = this.isCurrent ? this.roomId : null;
		if (this.host.autoMap()) {
			this.map.record(report, previousId);
		}
		this.moveTo(report.id !== null && this.map.room(report.id) ? report.id : null);
		if (!this.walk) {
			return;
		}
		if (report.id === this.walk.steps[this.walk.index]!.toRoomId) {
			this.walk.index++;
			this.takeStep(this.walk);
		}

		// Looking around reports the same room again.
		else if (report.id !== previousId) {
			this.endWalk("strayed");
		}
	}

	disconnected(): void {
		this.moveTo(null);
		this.endWalk("disconnected");
	}

	/** Sends each step once the one before has arrived, so that nothing is left queued at the server when a walk goes wrong. */
	walkTo(destinationId: string): WalkStart {
		if (!this.isCurrent || this.roomId === null) {
			return "positionUnknown";
		}
		const underWay = this.walk?.steps[this.walk.index];
		const steps = this.map.route(underWay?.toRoomId ?? this.roomId, destinationId);
		if (!steps) {
			return "noPath";
		}
		if (underWay) {
			this.walk = { steps: [underWay, ...steps], index: 0 };
			this.progress.invalidate();
			return "walking";
		}
		if (steps.length === 0) {
			return "alreadyThere";
		}
		this.walk = { steps, index: 0 };
		this.takeStep(this.walk);
		return "walking";
	}

	cancelWalk(): void {
		this.endWalk("cancelled");
	}

	private moveTo(roomId: string | null): void {
		if (roomId !== (this.isCurrent ? this.roomId : null)) {
			this.roomId = roomId ?? this.roomId;
			this.isCurrent = roomId !== null;
			this.position.invalidate();
		}
	}

	private takeStep(walk: Walk): void {
		const step = walk.steps[walk.index];
		if (!step) {
			this.endWalk("arrived");
			return;
		}
		this.timeout.set(STEP_TIMEOUT, () => this.endWalk("stuck"));
		this.progress.invalidate();
		if (!this.host.send(step.direction)) {
			this.endWalk("refused");
		}
	}

	private endWalk(end: WalkEnd): void {
		if (this.walk) {
			this.walk = null;
			this.timeout.clear();
			this.progress.invalidate();
			this.walkEnded.emit(end);
		}
	}
}
