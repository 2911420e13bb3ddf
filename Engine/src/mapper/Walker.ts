import { t } from "@mud-client/locales";
import type { MapSearch } from "@mud-client/scripting/types/PluginMap";
import { atOnce } from "@mud-client/scripting/utils/AtOnce";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import type { GameMap } from "./GameMap";
import { STEP_TIMEOUT } from "./Limits";
import type { RouteStep } from "./RouteFinder";

export interface WalkerHost {
	readonly clock: Clock;

	/** Sends the command without expanding aliases. Returns false if it could not be sent. */
	send(command: string): boolean;

	/** Writes a line in the session. */
	notice(text: string): void;

	/** Counts the lines and messages that the server has sent. */
	heard(): number;
}

type WalkStart = "walking" | "alreadyThere" | "noPath" | "positionUnknown";
type WalkEnd = "arrived" | "cancelled" | "strayed" | "stuck" | "disconnected" | "refused" | "noPath";

export interface WalkProgress {
	readonly destinationId: string;
	readonly stepsLeft: number;
}

interface Walk {
	readonly destinationId: string;

	/** The steps not yet sent, last first. */
	readonly ahead: RouteStep[];
}

/** A step that was sent and whose room has not arrived. It is kept after its walk ends, because the server will still carry it out. */
interface StepInFlight {
	readonly step: RouteStep;
	readonly sentBy: Walk;

	/** The value of `heard()` when the next command after this step was sent. Null until then. */
	heardAtLaterCommand: number | null;
}

/** Walks a route one step at a time, so that nothing is left queued at the server when a walk goes wrong. */
export class Walker {
	readonly progress = new Live<WalkProgress | null>(() => this.walk && {
		destinationId: this.walk.destinationId,
		stepsLeft: this.walk.ahead.length + (this.inFlight ? 1 : 0)
	});

	readonly ended = new Emitter<WalkEnd>();

	private walk: Walk | null = null;

	private inFlight: StepInFlight | null = null;

	private readonly timeout: Alarm;

	/** @param here The player's room, or null while it is not known. */
	constructor(private readonly map: GameMap, private readonly here: () => string | null, private readonly host: WalkerHost) {
		this.timeout = new Alarm(host.clock);
	}

	walkTo(destinationId: string): WalkStart {
		return atOnce(this.settingOff(destinationId));
	}

	/** As `walkTo`. If the player moves while the route is being found, it is found again. */
	* settingOff(destinationId: string): MapSearch<WalkStart> {
		for (let fromId = this.departure(); fromId !== null; fromId = this.departure()) {
			const steps = yield* this.map.routing(fromId, destinationId);
			if (this.departure() === fromId) {
				return this.begin(destinationId, steps);
			}
		}
		return "positionUnknown";
	}

	cancel(): void {
		this.end("cancelled");
	}

	commandSent(): void {
		if (this.inFlight) {
			this.inFlight.heardAtLaterCommand ??= this.host.heard();
		}
	}

	/** Called when the player enters a different room. `roomId` is null for a room that can't be mapped. */
	moved(roomId: string | null): void {
		const expectedId = this.inFlight?.step.toRoomId;
		this.land();
		if (this.walk && roomId === expectedId) {
			this.takeStep(this.walk);
		}
		else {
			this.end("strayed");
		}
	}

	disconnected(): void {
		this.land();
		this.end("disconnected");
	}

	/** The room from which a new walk would start, or null while the player's room is not known. */
	private departure(): string | null {
		const hereId = this.here();

		// The server answers in order, so a step has failed if a later command was answered first.
		if (hereId !== null && this.host.heard() > (this.inFlight?.heardAtLaterCommand ?? Infinity)) {
			this.land();
		}
		return hereId === null ? null : this.inFlight?.step.toRoomId ?? hereId;
	}

	private begin(destinationId: string, steps: RouteStep[] | null): WalkStart {
		if (!steps) {
			return "noPath";
		}
		if (steps.length === 0 && !this.inFlight) {
			this.cancel();
			return "alreadyThere";
		}
		this.walk = { destinationId, ahead: steps.reverse() };
		this.progress.invalidate();
		if (!this.inFlight) {
			this.takeStep(this.walk);
		}
		return "walking";
	}

	private takeStep(walk: Walk): void {
		const step = walk.ahead.pop();
		if (!step) {
			this.end("arrived");
		}
		else if (step.commands.every(command => this.host.send(command))) {
			this.inFlight = { step, sentBy: walk, heardAtLaterCommand: null };
			this.timeout.set(STEP_TIMEOUT, () => this.giveUpStep());
			this.progress.invalidate();
		}
		else {
			this.end("refused");
		}
	}

	/** Handles a step that timed out. If the step belonged to an earlier walk, the current walk restarts from the player's room. */
	private giveUpStep(): void {
		const { walk } = this;
		const wasWaiting = walk && this.inFlight?.sentBy !== walk;
		this.land();
		if (!wasWaiting) {
			this.end("stuck");
		}
		else if (this.walkTo(walk.destinationId) !== "walking") {
			this.end("noPath");
		}
	}

	private land(): void {
		this.inFlight = null;
		this.timeout.clear();
	}

	private end(end: WalkEnd): void {
		if (!this.walk) {
			return;
		}
		this.walk = null;
		this.progress.invalidate();
		if (end !== "arrived" && end !== "cancelled") {
			this.host.notice(t(`map:walk.${end}`));
		}
		this.ended.emit(end);
	}
}
