import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { MEMORY_COSTS } from "../plugin/Costs";
import type { Sandbox } from "../sandbox/Sandbox";
import type { WidgetLine } from "../types/Widget";

const MAX_LINES = 2000;

/** A text widget's last lines, each counted as the plugin's memory while it is kept. */
export class TextLog {
	private readonly entries: { readonly line: WidgetLine; readonly release: Cancel }[] = [];

	private nextId = 0;

	constructor(private readonly sandbox: Sandbox) {}

	lines(): WidgetLine[] {
		return this.entries.map(entry => entry.line);
	}

	append(lines: readonly StyledText[]): void {
		const added = lines.slice(-MAX_LINES);
		this.dropOldest(this.entries.length + added.length - MAX_LINES);
		for (const content of added) {
			const release = this.sandbox.reserve(MEMORY_COSTS.widgetLine + content.size * MEMORY_COSTS.character);
			this.entries.push({ line: { id: this.nextId++, content }, release });
		}
	}

	clear(): void {
		this.dropOldest(this.entries.length);
	}

	private dropOldest(count: number): void {
		if (count > 0) {
			this.entries.splice(0, count).forEach(entry => entry.release());
		}
	}
}
