/** The limit on one widget's warnings. A page that is rewritten at every prompt would otherwise fill the console. */
const MAX_NOTES = 40;

/** Warns a plugin's console about content that was left out of a widget. Each warning is printed once. */
export class WidgetNotes {
	private readonly told = new Set<string>();

	constructor(private readonly widgetId: string, private readonly print: (text: string) => void) {}

	/** An `essential` warning is printed even after the limit is reached. */
	add(message: string, essential = false): void {
		if (!this.told.has(message) && (essential || this.told.size < MAX_NOTES)) {
			this.told.add(message);
			this.print(`widget '${this.widgetId}': ${message}`);
		}
	}
}
