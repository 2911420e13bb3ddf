/** A page that is written anew at every prompt would otherwise fill the console. */
const MAX_NOTES = 40;

/** Tells a plugin's console, once each, what one of its widgets does not show. */
export class WidgetNotes {
	private readonly told = new Set<string>();

	constructor(private readonly widgetId: string, private readonly print: (text: string) => void) {}

	/** What is `essential` is told however many notes came before it. */
	add(message: string, essential = false): void {
		if (!this.told.has(message) && (essential || this.told.size < MAX_NOTES)) {
			this.told.add(message);
			this.print(`widget '${this.widgetId}': ${message}`);
		}
	}
}
