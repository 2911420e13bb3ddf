import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { MEMORY_COSTS } from "../plugin/Costs";
import type { Sandbox } from "../sandbox/Sandbox";
import type { WidgetLine } from "../types/Widget";

const MAX_LINES = 2000;

/** A text widget's last lines, each counted as the plugin's memory while it is kept. */
export class TextLog {
	/** How many times it has been cleared. */
	edition = 0;

	/** By line id, since dropping an array's first item is slow without a JIT. */
	private readonly entries = new Map<number, { readonly line: WidgetLine; readonly release: Cancel }>();

	private nextId = 0;

	constructor(private readonly sandbox: Sandbox) {}

	lines(): WidgetLine[] {
		return Array.from(this.entries.values(), entry => entry.line);
	}

	append(lines: readonly StyledText[]): void {
		const added = lines.slice(-MAX_LINES);
		this.dropOldest(this.entries.size + added.length - MAX_LINES);
		for (const content of added) {
			const release = this.sandbox.reserve(MEMORY_COSTS.widgetLine + content.size * MEMORY_COSTS.character);
			this.entries.set(this.nextId, { line: { id: this.nextId++, content }, release });
		}
	}

	clear(): void {
		this.edition++;
		this.dropOldest(this.entries.size);
	}

	private dropOldest(count: number): void {
		const first = this.nextId - this.entries.size;
		for (let id = first; id < first + count; id++) {
			this.entries.get(id)!.release();
			this.entries.delete(id);
		}
	}
}
