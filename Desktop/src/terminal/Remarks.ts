import { type ChatMessage, type PlacedWidget, reportText, sentText, type SessionEvent } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";

function describeFailure(plugin: string, { message, line, hint, traceback }: PluginFailure): string {
	const summary = line === null ? t("command:report.failed", { plugin, message }) : t("command:report.failedAt", { plugin, message, line });
	return [summary, hint && t("command:report.hint", { hint }), traceback].filter(Boolean).join("\n");
}

function describeWidget({ widget, content }: PlacedWidget): string {
	const shown = content.get();
	switch (shown.kind) {
		case "canvas":
			return `[${widget.id}] ${[t("command:report.shapes", { count: shown.shapes.length }), shown.label].filter(Boolean).join(": ")}`;
		case "text":
			return `[${widget.id}] ${shown.lines.at(-1)?.content.text() ?? ""}`;
		case "html":
			return `[${widget.id}] ${shown.html}`;
	}
}

function describe(event: SessionEvent): string | null {
	switch (event.type) {
		case "print":
			return `[${event.plugin}] ${event.text}`;
		case "error":
			return describeFailure(event.plugin, event.failure);
		case "widget":
			return describeWidget(event.placed);
		case "sent":
			return `> ${sentText(event)}`;
		case "notify":
		case "input":
			return t(`command:report.${event.type}`, { plugin: event.plugin, text: event.text });
		case "alert":
			return t("command:report.alert", { text: event.text });
		case "report":
			return t("command:report.report", { text: reportText(event) });
		default:
			return null;
	}
}

/** A plugin's text is stripped of anything that a terminal would obey. */
function plainLines(text: string): string {
	return StyledText.parse(text).map(line => `${line.text()}\n`).join("");
}

export function remarkOnChat({ channel, from, text }: ChatMessage): string {
	return plainLines(t("command:report.chat", { channel, message: from === null ? text : `${from}: ${text}` }));
}

/** Whether an event is shown during `play`. A trial shows the other events too. */
export function concernsPlayer({ type }: SessionEvent): boolean {
	return type === "print" || type === "error" || type === "notify" || type === "alert";
}

/** An event other than a line, in words. */
export function remarkOn(event: SessionEvent): string {
	const text = describe(event);
	return text === null ? "" : plainLines(text);
}
