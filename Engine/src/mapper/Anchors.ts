import { DIRECTION_STEPS, type Step } from "@mud-client/protocol/dialect/Directions";
import type { Room } from "../types/Records";
import type { Cell } from "./AreaGrid";

/** A cell where a new room could go, judging by one neighbour, and the step from that neighbour to the cell. */
export interface Anchor {
	readonly neighbour: Room;
	readonly cell: Cell;
	readonly step: Step;
}

/** An exit such as `enter portal` has no direction, so it only says that two rooms are close. */
export const NO_STEP: Step = { x: 0, y: 0, z: 0 };

function anchorAt(neighbour: Room, direction: string, sign: 1 | -1): Anchor {
	const forward = DIRECTION_STEPS.get(direction);
	const step = forward ? { x: forward.x * sign, y: forward.y * sign, z: forward.z * sign } : NO_STEP;
	return { neighbour, cell: { x: neighbour.x + step.x, y: neighbour.y + step.y, z: neighbour.z + step.z }, step };
}

/**
 * The cells where a new room could go, best first.
 * The room's own compass exits are tried first, then the previous room's compass exits to it, and last exits such as `portal`.
 */
export function anchorsOf(room: Pick<Room, "id" | "area" | "exits">, previous: Room | undefined, find: (id: string) => Room | undefined): Anchor[] {
	const closeness = (neighbour: Room): number => Number(neighbour.area === room.area) * 2 + Number(neighbour.id === previous?.id);
	const own = room.exits
		.flatMap(({ direction, toRoomId }) => {
			const neighbour = toRoomId === null ? undefined : find(toRoomId);
			return neighbour ? [{ neighbour, direction }] : [];
		})
		.sort((a, b) => closeness(b.neighbour) - closeness(a.neighbour))
		.map(({ neighbour, direction }) => anchorAt(neighbour, direction, -1));
	const inbound = previous?.exits.filter(exit => exit.toRoomId === room.id).map(exit => anchorAt(previous, exit.direction, 1)) ?? [];
	const directed = [own, inbound].map(anchors => anchors.filter(anchor => anchor.step !== NO_STEP));
	return directed.find(anchors => anchors.length > 0) ?? [...own, ...inbound];
}
