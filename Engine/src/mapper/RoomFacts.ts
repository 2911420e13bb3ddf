import type { RoomReport } from "@mud-client/protocol/types/GameData";
import type { Exit, Room } from "../types/Records";
import { MAX_EXITS, MAX_FIELD_LENGTH } from "./Limits";

/** The fields of a room that the game reports. The map decides its position, and the player its note and weight. */
export type RoomFacts = Pick<Room, "id" | "name" | "area" | "exits">;

/** Each exit counts as this many characters on top of its text, so that many short exits still count towards the map's size limit. */
const EXIT_CHARACTERS = 16;

export const exitOf = <Way extends Exit>(room: { readonly exits: readonly Way[] }, direction: string): Way | undefined =>
	room.exits.find(exit => exit.direction === direction);

export function charactersOf({ id, name, area, exits }: RoomFacts): number {
	return exits.reduce((total, exit) => total + EXIT_CHARACTERS + exit.direction.length + (exit.toRoomId?.length ?? 0), id.length + name.length + area.length);
}

export function isWellFormed({ id, name, area, exits }: RoomFacts): boolean {
	return exits.length <= MAX_EXITS
		&& Math.max(id.length, name.length, area.length) <= MAX_FIELD_LENGTH
		&& exits.every(exit => Math.max(exit.direction.length, exit.toRoomId?.length ?? 0) <= MAX_FIELD_LENGTH);
}

export function saysTheSame(a: RoomFacts, b: RoomFacts): boolean {
	return a.name === b.name && a.area === b.area && a.exits.length === b.exits.length
		&& a.exits.every((exit, index) => exit.direction === b.exits[index]!.direction && exit.toRoomId === b.exits[index]!.toRoomId);
}

/**
 * Merges reported exits with known ones, keeping the targets learnt by walking and the player's commands.
 * An exit with commands is kept even if it is not reported, because many games hide closed doors.
 */
function mergeExits(known: Room, reported: readonly Exit[]): Exit[] {
	const merged = reported.map(({ direction, toRoomId }) => {
		const before = exitOf(known, direction);
		return { ...before, direction, toRoomId: toRoomId ?? before?.toRoomId ?? null };
	});
	return [...merged, ...known.exits.filter(exit => exit.commands && !exitOf({ exits: reported }, exit.direction))];
}

/** What is known of a room after a report. What the report leaves out stays as it was. */
export function factsAfter(id: string, report: RoomReport, known: Room | undefined): RoomFacts {
	if (!known) {
		return { id, name: report.name, area: report.area, exits: report.exits };
	}
	const exits = report.omitsExits ? known.exits : mergeExits(known, report.exits.slice(0, MAX_EXITS + 1));
	return { id, name: report.name || known.name, area: report.area || known.area, exits };
}

/** The room with one exit leading to `toRoomId`. The exit is added if the room lacks it. */
export function withLink<Facts extends RoomFacts>(room: Facts, direction: string, toRoomId: string): Facts {
	const exits = exitOf(room, direction)
		? room.exits.map(exit => exit.direction === direction ? { ...exit, toRoomId } : exit)
		: [...room.exits, { direction, toRoomId }];
	return { ...room, exits };
}
