/** A group of connected rooms, as a set of their ids. */
export type Part = ReadonlySet<string>;

/**
 * Groups an area's rooms into parts, like a union-find. The rooms in one part are correctly placed relative to each other.
 * A teleport starts a new part, and an exit between two parts merges them.
 */
export class Parts {
	private readonly partsByRoomId = new Map<string, Set<string>>();

	/** Returns the same object for all the rooms of one part. */
	of(roomId: string): Part {
		return this.partOf(roomId);
	}

	/** Merges the parts of two rooms, in time proportional to the smaller part. */
	join(firstId: string, secondId: string): void {
		const first = this.partOf(firstId);
		const second = this.partsByRoomId.get(secondId);
		if (!second) {
			this.partsByRoomId.set(secondId, first.add(secondId));
		}
		else if (first !== second) {
			const [smaller, larger] = first.size < second.size ? [first, second] : [second, first];
			smaller.forEach(id => this.partsByRoomId.set(id, larger.add(id)));
		}
	}

	forget(roomId: string): void {
		this.partsByRoomId.get(roomId)?.delete(roomId);
		this.partsByRoomId.delete(roomId);
	}

	private partOf(roomId: string): Set<string> {
		let part = this.partsByRoomId.get(roomId);
		if (!part) {
			part = new Set([roomId]);
			this.partsByRoomId.set(roomId, part);
		}
		return part;
	}
}
