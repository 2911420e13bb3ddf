/** How many items the list is given at a time. Mounting FlashList, and changing its width, cost as much as it has items. */
export const PAGE_SIZE = 2000;

/** What a list shows while the player is scrolled up. Nothing is ever taken from it, so trimming the source moves nothing. */
export interface HeldItems<Item> {
	/** The items above those shown, oldest first. */
	readonly earlier: readonly Item[];
	readonly shown: readonly Item[];

	/** How many newer items may still be added, which bounds its memory in a flood. */
	readonly room: number;

	/** The source as it was last seen. */
	readonly source: readonly Item[];
}

export function holdItems<Item>(source: readonly Item[]): HeldItems<Item> {
	return { earlier: source.slice(0, -PAGE_SIZE), shown: source.slice(-PAGE_SIZE), room: PAGE_SIZE, source };
}

export function showEarlier<Item>(held: HeldItems<Item>): HeldItems<Item> {
	const { earlier, shown } = held;
	return earlier.length === 0 ? held : { ...held, earlier: earlier.slice(0, -PAGE_SIZE), shown: earlier.slice(-PAGE_SIZE).concat(shown) };
}

/** Adds what has arrived since. The last item shown may be an unfinished line that has grown or gone, so it is taken again. */
export function showNewer<Item>(held: HeldItems<Item>, source: readonly Item[]): HeldItems<Item> {
	const settled = held.shown.length - 1;
	const start = settled > 0 ? source.lastIndexOf(held.shown[settled - 1]!) + 1 : 0;
	if (settled > 0 && start === 0) {
		return { ...held, room: 0, source };
	}
	const shown = held.shown.slice(0, -1).concat(source.slice(start, start + 1 + held.room));
	return { ...held, shown, room: held.room - (shown.length - held.shown.length), source };
}
