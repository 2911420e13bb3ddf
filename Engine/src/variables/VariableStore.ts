import type { Json } from "@mud-client/protocol/types/Json";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import { storedSize } from "@mud-client/scripting/utils/JsonSize";
import type { SavedMap } from "../storage/SavedMap";

/** A set of variables with a limit on their total size. */
export class VariableStore {
	private readonly sizes = new Map<string, number>();

	private totalSize = 0;

	constructor(readonly values: SavedMap<Json>) {
		for (const [name] of values.entries()) {
			this.measure(name);
		}
		values.changes.on(name => this.measure(name));
	}

	/** Sets a variable, or deletes it if the value is undefined. Returns false, and changes nothing, if the size limit would be exceeded. */
	set(name: string, value: Json | undefined): boolean {
		if (value === undefined) {
			this.values.delete(name);
			return true;
		}
		const growth = name.length + storedSize(value) - (this.sizes.get(name) ?? 0);
		if (growth > 0 && this.totalSize + growth > LIMITS.savedVariableBytes) {
			return false;
		}
		this.values.set(name, value);
		return true;
	}

	private measure(name: string): void {
		const value = this.values.get(name);
		this.totalSize -= this.sizes.get(name) ?? 0;
		if (value === undefined) {
			this.sizes.delete(name);
			return;
		}
		const size = name.length + storedSize(value);
		this.sizes.set(name, size);
		this.totalSize += size;
	}
}
