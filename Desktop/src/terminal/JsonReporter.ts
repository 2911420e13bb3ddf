import type { Session } from "@mud-client/engine/session/Session";
import type { PlacedWidget, SessionEvent } from "@mud-client/engine/types/Session";
import type { WidgetContent } from "@mud-client/scripting/types/Widget";
import { BatchedWriter } from "./BatchedWriter";
import type { Reporter } from "./Reporter";

function widgetFields({ pluginName, widget }: PlacedWidget, shown: WidgetContent): object {
	const body = shown.kind === "text" ? { text: shown.lines.map(line => line.content.text()).join("\n") } : shown;
	return { plugin: pluginName, id: widget.id, kind: widget.kind, title: widget.title, dock: widget.dock, height: widget.height, ...body };
}

/** The `--json` format: one object a line. */
export class JsonReporter implements Reporter {
	private readonly out = new BatchedWriter(text => process.stdout.write(text));

	private partial = "";

	/** Each report holds a widget's whole text, so a run of appends to one is reported once, at its end. */
	private appending: { readonly placed: PlacedWidget; readonly shown: WidgetContent } | null = null;

	report(event: SessionEvent): void {
		if (event.type !== "widget" || event.placed !== this.appending?.placed) {
			this.reportAppends();
		}
		if (event.type === "widget" && event.placed.widget.kind === "text") {
			if (!this.appending) {
				queueMicrotask(() => this.reportAppends());
			}
			this.appending = { placed: event.placed, shown: event.placed.content.get() };
		}
		else {
			this.print(event.type, this.fieldsOf(event));
		}
	}

	end(session: Session): void {
		const variables = Object.fromEntries(session.variables.all());
		const chat = session.chat.get().map(({ sessionId, channel, from, text, ts }) => ({ sessionId, channel, from, text, ts: new Date(ts) }));
		this.reportAppends();
		this.print("end", { variables, rooms: session.mapper.map.rooms(), chat });
		this.out.flush();
	}

	private reportAppends(): void {
		this.print("widget", this.appending && widgetFields(this.appending.placed, this.appending.shown));
		this.appending = null;
	}

	private print(type: string, fields: object | null): void {
		if (fields) {
			this.out.write(`${JSON.stringify({ type, ...fields })}\n`);
		}
	}

	private fieldsOf(event: SessionEvent): object | null {
		switch (event.type) {
			case "line": {
				const { content, prompt, origin } = event.line;
				this.partial = origin === "server" ? "" : this.partial;
				return { text: content.text(), spans: content.spans(), prompt, origin };
			}
			case "partial": {
				const before = this.partial;
				this.partial = event.content?.text() ?? "";
				return this.partial === before ? null : { text: this.partial };
			}
			case "widget":
				return widgetFields(event.placed, event.placed.content.get());
			case "error":
				return { plugin: event.plugin, ...event.failure };
			case "state":
				return null;
			default:
				return event;
		}
	}
}
