import { t } from "@mud-client/locales";
import { readGmcpBody } from "@mud-client/protocol/gmcp/GmcpCodec";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import { seconds, type Seconds } from "@mud-client/protocol/utils/Time";
import { EVENT_PREFIX } from "@mud-client/scripting/api/Reports";
import type { FailureEvent, WidgetGesture } from "@mud-client/scripting/types/PluginFailure";
import type { Setting } from "@mud-client/scripting/types/Settings";
import { splitLines } from "../automation/Templates";
import { gestureFeed, readGesture } from "./Gestures";
import { readMapStep, readSettingStep, type SceneStep } from "./Scene";

const MAX_WAIT = seconds(24 * 60 * 60);

export type FeedStep
	= | { readonly kind: "line" | "prompt" | "input" | "link"; readonly text: string }
		| { readonly kind: "gmcp"; readonly name: string; readonly body: string | null }
		| { readonly kind: "wait"; readonly duration: Seconds }
		| { readonly kind: "event"; readonly message: GameMessage }
		| WidgetGesture
		| SceneStep
		| { readonly kind: "disconnect" | "connect" };

export class FeedError extends Error {
	constructor(line: number, reason: string) {
		super(t("status:trial.badLine", { line, reason }));
	}
}

function unescape(text: string): string {
	return text.replace(/\\(\\?)e/g, (_escape, doubled: string) => doubled ? "\\e" : "\x1b");
}

function escape(ansi: string): string {
	return ansi.replace(/\\e/g, "\\\\e").replace(/\x1b/g, "\\e");
}

/** Splits off the first word, and the one space after it. */
function firstWord(text: string): [word: string, rest: string] {
	const end = text.search(/\s/);
	return end < 0 ? [text, ""] : [text.slice(0, end), text.slice(end + 1)];
}

/** Returns the reason when the line is not a step. */
function readStep(line: string, settings: readonly Setting[]): FeedStep | string {
	if (!/^@[a-z]/i.test(line)) {
		return { kind: "line", text: unescape(line.replace(/^@@/, "@")) };
	}
	const [word, rest] = firstWord(line.slice(1));
	const [subject, detail] = firstWord(rest.trim());
	switch (word) {
		case "prompt":
			return { kind: word, text: unescape(rest) };
		case "input":
			return { kind: word, text: rest };
		case "gmcp":
			return subject ? { kind: word, name: subject, body: detail.trim() || null } : t("status:trial.gmcpUsage");
		case "wait":
			return subject && !detail && Number(subject) >= 0 ? { kind: word, duration: seconds(Number(subject)) } : t("status:trial.waitUsage");
		case "tap":
		case "hold":
		case "swipe":
			return readGesture(word, rest.trim()) ?? t(`status:trial.${word}Usage`);
		case "link":
			return subject ? { kind: word, text: rest.trim() } : t("status:trial.linkUsage");
		case "event":
			return subject ? { kind: word, message: { name: `${EVENT_PREFIX}.${subject}`, data: readGmcpBody(detail.trim()) } } : t("status:trial.eventUsage");
		case "setting":
			return readSettingStep(subject, detail.trim(), settings);
		case "var":
			return subject && detail.trim() ? { kind: word, name: subject, value: readGmcpBody(detail.trim())! } : t("status:trial.varUsage");
		case "character":
			return { kind: word, name: rest.trim() || null };
		case "map":
			return readMapStep(rest);
		case "disconnect":
		case "connect":
			return { kind: word };
		default:
			return t("status:trial.unknownStep", { word });
	}
}

/** Throws a `FeedError` that names the first line at fault. */
export function parseFeed(feed: string, settings: readonly Setting[] = []): FeedStep[] {
	const lines = splitLines(feed);
	if (lines.at(-1) === "") {
		lines.pop();
	}
	let waited = 0;
	return lines.map((line, index) => {
		const step = readStep(line, settings);
		if (typeof step === "string") {
			throw new FeedError(index + 1, step);
		}
		waited += step.kind === "wait" ? step.duration : 0;
		if (waited > MAX_WAIT) {
			throw new FeedError(index + 1, t("status:trial.waitTooLong", { limit: MAX_WAIT }));
		}
		return step;
	});
}

/** Builds the feed line for a message. A server can't send client messages such as `$vitals`, so each is written as the GMCP that produces it. */
function messageFeed(name: string, body: string | null): string {
	switch (name) {
		case "$connect":
			return "";
		case "$disconnect":
			return "@disconnect";
		case "$vitals":
			return `@gmcp Char.Vitals ${body}`;
		case "$room":
			return `@gmcp Room.Info ${body}`;
		case "$chat": {
			const { channel, from, ansi } = JSON.parse(body ?? "{}") as Record<string, string | undefined>;
			return `@gmcp Comm.Channel.Text ${JSON.stringify({ channel, talker: from, text: ansi })}`;
		}
		default: {
			const step = name.startsWith(EVENT_PREFIX) ? `@event ${name.slice(EVENT_PREFIX.length + 1)}` : `@gmcp ${name}`;
			return `${step} ${body?.replace(/[\r\n]/g, " ") ?? ""}`.trimEnd();
		}
	}
}

/** The feed that repeats what a plugin was handling when it failed. */
export function feedFor(event: FailureEvent): string {
	switch (event.kind) {
		case "line":
			return event.prompt ? `@prompt ${escape(event.ansi)}` : `${escape(event.ansi).replace(/^@/, "@@")}\n`;
		case "input":
			return `@input ${event.text}`;
		case "message":
			return messageFeed(event.name, event.body);
		case "timer":
			return `@wait ${Math.min(event.seconds, MAX_WAIT)}`;
		case "tap":
		case "hold":
		case "swipe":
			return gestureFeed(event);
		default:
			return "";
	}
}
