import type { Widget } from "@mud-client/scripting/types/Widget";
import { appearanceOf } from "@mud-client/scripting/widgets/WidgetModel";
import type { PlacedWidget, ScriptOwner, SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import type { Registration, RunOrder } from "./PluginOrder";

interface Entry extends Registration {
	readonly placed: PlacedWidget;

	/** The widget's layout options, serialised so that a change is easy to detect. */
	readonly layout: string;
}

/** The widgets of all a session's scripts, in their plugins' order. */
export class SessionWidgets {
	readonly placed = new Live<readonly PlacedWidget[]>(() => [...this.entries.values()].sort(this.order).map(entry => entry.placed));

	private readonly entries = new Map<Widget, Entry>();

	private nextSequence = 0;

	constructor(private readonly order: RunOrder, private readonly events: Emitter<SessionEvent>) {}

	changed(owner: ScriptOwner, widget: Widget): void {
		const layout = appearanceOf(widget);
		let entry = this.entries.get(widget);
		if (entry?.layout !== layout) {
			const content = entry?.placed.content ?? new Live(() => widget.content());
			const placed = { key: `${owner.id}/${widget.id}`, pluginId: owner.id, pluginName: owner.name, widget, content };
			entry = { owner, placed, layout, sequence: entry?.sequence ?? this.nextSequence++ };
			this.entries.set(widget, entry);
			this.placed.invalidate();
		}
		entry.placed.content.invalidate();
		this.events.emit({ type: "widget", placed: entry.placed });
	}

	removed(widget: Widget): void {
		// Builds the snapshot now, so that a screen which has yet to paint the last update doesn't get an emptied widget.
		this.entries.get(widget)?.placed.content.get();
		this.entries.delete(widget);
		this.placed.invalidate();
	}
}
