import type { PlacedWidget, Session, SessionEvent } from "@mud-client/engine/client";
import { type LaidLine, layLine } from "@mud-client/engine/layout";
import { BatchedWriter } from "./BatchedWriter";
import type { Reporter } from "./Reporter";

function widgetFields({ pluginName, widget, content }: PlacedWidget): object {
	const shown = content.get();
	const body = shown.kind === "text" ? { text: shown.lines.map(line => line.content.text()).join("\n") } : shown;
	const { id, kind, title, dock, height, width, wrap, fontSize } = widget;
	const options = { ...dock === "overlay" && { width }, ...!wrap && { wrap }, ...fontSize !== null && { fontSize } };
	return { plugin: pluginName, id, kind, title, dock, height, ...options, ...body };
}

/** The `--json` format: one object a line. */
export class JsonReporter implements Reporter {
	private readonly out = new BatchedWriter(text => process.stdout.write(text));

	private partial = "";

	private lastLine: LaidLine | null = null;

	report(event: SessionEvent): void {
		this.print(event.type, this.fieldsOf(event));
	}

	end(session: Session): void {
		const variables = Object.fromEntries(session.variables.all());
		const chat = session.chat.get().map(({ sessionId, channel, from, text, ts }) => ({ sessionId, channel, from, text, ts: new Date(ts) }));
		this.print("end", { variables, rooms: session.mapper.map.rooms(), chat });
		this.out.flush();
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
				this.lastLine = layLine(event.line, this.lastLine);
				return { text: content.text(), spans: content.spans(), prompt, origin, layout: this.lastLine.layout };
			}
			case "partial": {
				const before = this.partial;
				this.partial = event.content?.text() ?? "";
				return this.partial === before ? null : { text: this.partial };
			}
			case "widget":
				return widgetFields(event.placed);
			case "error":
				return { plugin: event.plugin, ...event.failure };
			case "state":
				return null;
			default:
				return event;
		}
	}
}
