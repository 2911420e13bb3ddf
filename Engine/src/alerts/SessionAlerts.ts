import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ChatReport } from "@mud-client/protocol/types/GameData";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { CALL_LIMITS } from "@mud-client/scripting/api/Limits";
import { shorten } from "@mud-client/scripting/utils/Shorten";
import type { Clock } from "../types/Platform";
import type { SessionEvent } from "../types/Session";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { isTellLine, isTellMessage } from "./Tells";

const MINUTE = milliseconds(60_000);

/** An alert this soon after another makes no sound, and is dropped if it says the same. */
const ECHO_TIME = milliseconds(2000);

type AlertKind = "trigger" | "plugin" | "tell" | "lost";

export interface Alert {
	readonly kind: AlertKind;
	readonly text: string;
	readonly isQuiet: boolean;
}

interface AlertsHost {
	readonly clock: Clock;
	characterName(): string | null;
	holdsSecret(text: string): boolean;
}

const overlap = (one: string, other: string): boolean => one.includes(other) || other.includes(one);

/** Decides which of a session's events raise an alert, and limits how often. The front end only delivers the alerts. */
export class SessionAlerts {
	readonly raised = new Emitter<Alert>();

	/** Whether there has been an alert since the player last looked at this session. */
	readonly unread = new Live(() => this.isUnread);

	/** True by default, so that a front end which always shows its one session needn't set it. */
	private isWatched = true;

	private isUnread = false;

	/** The last minute's alerts, oldest first. */
	private recent: { readonly kind: AlertKind; readonly words: string; readonly time: Milliseconds }[] = [];

	constructor(private readonly host: AlertsHost) {}

	setWatched(isWatched: boolean): void {
		this.isWatched = isWatched;
		this.setUnread(this.isUnread && !isWatched);
	}

	readEvent(event: SessionEvent): void {
		if (event.type === "line") {
			if (!this.isWatched && event.line.origin === "server" && isTellLine(event.line.content)) {
				this.raise("tell", event.line.content.text());
			}
		}
		else if (event.type === "alert") {
			this.raise("trigger", event.text);
		}
		else if (event.type === "notify") {
			this.raise("plugin", event.text, event.plugin);
		}
	}

	readChat(report: ChatReport): void {
		if (!this.isWatched && isTellMessage(report, this.host.characterName())) {
			this.raise("tell", report.text, report.from !== null && report.text.includes(report.from) ? null : report.from);
		}
	}

	connectionLost(reason: string): void {
		if (!this.isWatched) {
			this.raise("lost", reason);
		}
	}

	private setUnread(isUnread: boolean): void {
		if (isUnread !== this.isUnread) {
			this.isUnread = isUnread;
			this.unread.invalidate();
		}
	}

	private raise(kind: AlertKind, words: string, source: string | null = null): void {
		this.setUnread(!this.isWatched);
		const time = this.host.clock.now();
		this.recent = this.recent.filter(alert => time - alert.time < MINUTE);
		const justNow = this.recent.filter(alert => time - alert.time < ECHO_TIME);

		// One tell can arrive as a line, as GMCP and through a trigger, each with more or less of its text.
		const isRepeat = justNow.some(alert => alert.words === words || ([alert.kind, kind].includes("tell") && overlap(alert.words, words)));

		// Each kind has a limit of its own, so that a noisy trigger can't hide a tell.
		if (isRepeat || this.recent.filter(alert => alert.kind === kind).length >= CALL_LIMITS.alertsPerMinute) {
			return;
		}
		this.recent.push({ kind, words, time });
		const text = StyledText.plain(source === null ? words : t("alerts:from", { source, text: words })).text();
		const shown = this.host.holdsSecret(text) ? t("alerts:withheld") : shorten(text, CALL_LIMITS.alertCharacters);
		this.raised.emit({ kind, text: shown, isQuiet: justNow.length > 0 });
	}
}
