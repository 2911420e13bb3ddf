/** Keeps the newest items, within a count and a total weight. */
export class RingBuffer<Item> {
	private slots: (Item | undefined)[] = [];

	private oldest = 0;

	private count = 0;

	private weight = 0;

	constructor(private capacity: number, private readonly maxWeight: number, private readonly weigh: (item: Item) => number) {}

	push(item: Item): void {
		this.weight += this.weigh(item);
		while (this.count === this.capacity || (this.weight > this.maxWeight && this.count > 0)) {
			this.weight -= this.weigh(this.slots[this.oldest]!);
			this.slots[this.oldest] = undefined;
			this.oldest = (this.oldest + 1) % this.capacity;
			this.count--;
		}
		this.slots[(this.oldest + this.count++) % this.capacity] = item;
	}

	/** Replaces an item if it is still in the buffer. `newerCount` is how many items were added after it, so 0 is the newest. */
	replace(newerCount: number, change: (item: Item) => Item): void {
		if (newerCount < this.count) {
			const slot = (this.oldest + this.count - 1 - newerCount) % this.capacity;
			const item = change(this.slots[slot]!);
			this.weight += this.weigh(item) - this.weigh(this.slots[slot]!);
			this.slots[slot] = item;
		}
	}

	setCapacity(capacity: number): void {
		if (capacity !== this.capacity) {
			const items = this.toArray();
			this.capacity = capacity;
			this.slots = [];
			this.oldest = 0;
			this.count = 0;
			this.weight = 0;
			items.forEach(item => this.push(item));
		}
	}

	/** Oldest first. */
	toArray(): Item[] {
		const end = this.oldest + this.count;
		return this.slots.slice(this.oldest, end).concat(this.slots.slice(0, Math.max(0, end - this.capacity))) as Item[];
	}
}
