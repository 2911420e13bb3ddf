import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { Live } from "../utils/Live";
import type { GameMap } from "./GameMap";
import { MAX_WAITING_REPORTS } from "./Limits";
import { StepTracker } from "./StepTracker";
import { Walker, type WalkerHost } from "./Walker";

interface MapperHost extends WalkerHost {
	autoMap(): boolean;
}

interface Position {
	/** The last room on the map that the player was seen in. */
	readonly roomId: string | null;

	/** False once the player has left the map, or the game. */
	readonly isCurrent: boolean;
}

interface Arrival {
	readonly report: RoomReport;

	/** The direction that led to the room, for games that don't report where exits lead. */
	readonly step: string | null;
}

/** Follows one session's player across the map, and records the rooms on the way. */
export class Mapper {
	readonly position = new Live<Position>(() => ({ roomId: this.roomId, isCurrent: this.isCurrent }));

	/** The room as the game last reported it, whether or not it is on the map. Null while disconnected. */
	readonly lastReport = new Live<RoomReport | null>(() => this.report);

	/** Whether the game or a plugin has reported any room in this session. */
	readonly hasRoomData = new Live(() => this.hasReported);

	readonly walker: Walker;

	private roomId: string | null = null;

	private isCurrent = false;

	private hasReported = false;

	private report: RoomReport | null = null;

	private readonly steps: StepTracker;

	/** The arrivals that came while the map was loading. Null marks a disconnection. */
	private waiting: (Arrival | null)[] = [];

	private readonly subscriptions: Cancel[];

	constructor(readonly map: GameMap, private readonly host: MapperHost) {
		this.walker = new Walker(map, () => this.hereId(), host);
		this.steps = new StepTracker(host.clock, () => host.heard());
		this.subscriptions = [
			map.loaded.on(() => this.waiting.splice(0).forEach(arrival => this.arrive(arrival))),
			map.roomsDeleted.on(() => this.followDeletion())
		];
	}

	commandSent(command: string): void {
		this.steps.commandSent(command);
		this.walker.commandSent();
	}

	enter(report: RoomReport): void {
		// A `look` reports the same room again, which is not a move.
		const hasMoved = report.id === null || report.id !== this.report?.id;
		const inferred = hasMoved ? this.steps.take(this.report, report) : null;
		this.setReport(report);
		this.arrive({ report, step: report.via === undefined ? inferred : report.via });
		if (hasMoved) {
			this.walker.moved(report.id);
		}
	}

	disconnected(): void {
		this.steps.clear();
		this.setReport(null);
		this.arrive(null);
		this.walker.disconnected();
	}

	close(): void {
		this.subscriptions.forEach(cancel => cancel());
	}

	private hereId(): string | null {
		return this.isCurrent ? this.roomId : null;
	}

	private setReport(report: RoomReport | null): void {
		this.report = report;
		this.hasReported ||= report !== null && report.id !== null;
		this.lastReport.invalidate();
		this.hasRoomData.invalidate();
	}

	private arrive(arrival: Arrival | null): void {
		if (this.map.isLoading) {
			this.waiting = [...this.waiting.slice(1 - MAX_WAITING_REPORTS), arrival];
			return;
		}
		if (arrival && this.host.autoMap()) {
			this.map.record(arrival.report, this.hereId(), arrival.step);
		}
		const id = arrival?.report.id ?? null;
		this.moveTo(id !== null && this.map.room(id) ? id : null);
	}

	private moveTo(roomId: string | null): void {
		if (roomId !== this.hereId()) {
			this.roomId = roomId ?? this.roomId;
			this.isCurrent = roomId !== null;
			this.position.invalidate();
		}
	}

	private followDeletion(): void {
		this.walker.cancel();
		if (this.roomId !== null && !this.map.room(this.roomId)) {
			this.moveTo(null);
		}
	}
}
