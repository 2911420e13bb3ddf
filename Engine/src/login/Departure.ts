import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";
import { isFarewell, isGameCommand, isShortAnswer, isYes } from "./CommandWords";
import { isSpeech, menuKeyOf } from "./PromptWords";
import { type Cue, isChoice, NO_CUE, type RecentText } from "./RecentText";

const FAREWELL_LASTS = milliseconds(30_000);

/** A close within this time of a password is taken for a refused login, and one within this time of a takeover notice for a takeover. */
const CLOSE_FOLLOWS_WITHIN = milliseconds(5000);
const LAST_WORDS_LINES = 3;
const LONGEST_NOTICE = 200;

const WAY_OUT = /\b(exit|quit|leave|disconnect|log ?(out|off))\b/i;
const TAKEOVER = new RegExp([
	"usurped", "(multiple|duplicate|another|new|second) (login|connection)", "redirecting connection", "taken? over (by another|your (body|character|session))",
	"(logged|logging|signed) ?(in|on)? (from )?(elsewhere|somewhere else|another)", "connected (from )?(elsewhere|somewhere else|another)",
	"someone (else )?(has |is )?(logged|logging|connected)", "(displaced|replaced) by (a new|another)"
].join("|"), "i");

/**
 * How far the player has got in leaving the game. A farewell is a command such as `quit`.
 * - said: a farewell has been sent, and the server has not replied.
 * - heard: the server has replied, and may still close or show a menu.
 * - atMenu: the farewell led to a menu or a question. This state never times out.
 * - chose: the player has answered that menu or question.
 * - dismissed: the server has said that it is closing on purpose.
 */
type Leaving = "staying" | "said" | "heard" | "atMenu" | "chose" | "dismissed";

/** Decides whether the player or the server closed the connection on purpose, in which case the client must not reconnect. */
export class Departure {
	private state: Leaving = "staying";

	private lapsesAt = -Infinity;

	private passwordSentAt = -Infinity;

	private lastWords: { readonly cue: Cue; readonly at: number } = { cue: NO_CUE, at: -Infinity };

	constructor(private readonly clock: Clock, private readonly recent: RecentText) {}

	expectsClose(): boolean {
		const now = this.clock.now();
		if (this.state === "atMenu" || this.state === "dismissed" || now <= this.lapsesAt || now - this.passwordSentAt <= CLOSE_FOLLOWS_WITHIN) {
			return true;
		}
		return now - this.lastWords.at <= CLOSE_FOLLOWS_WITHIN
			&& this.recent.latest(LAST_WORDS_LINES).some(({ text }) => text.length <= LONGEST_NOTICE && TAKEOVER.test(text) && !isSpeech(text));
	}

	/** The server has said that it is closing on purpose. */
	dismiss(): void {
		this.state = "dismissed";
	}

	passwordSent(): void {
		this.passwordSentAt = this.clock.now();
		if (this.state !== "dismissed") {
			this.enter(this.state === "atMenu" || this.state === "chose" ? "chose" : "staying");
		}
	}

	/** Called when the server has carried on after the password, so a later close is not a refused login. */
	passwordTaken(): void {
		this.passwordSentAt = -Infinity;
	}

	/** Called after a prompt, and after each batch of the server's text. */
	heardServer(): void {
		const cue = this.recent.cue();
		if (cue !== this.lastWords.cue) {
			this.lastWords = { cue, at: this.clock.now() };
		}
		if (this.state === "staying" || this.state === "dismissed") {
			return;
		}
		if (isChoice(cue) || cue.kind === "name") {
			this.reachMenu();
		}
		else if (cue.kind === "status" && this.state === "chose") {
			this.enter("staying");
		}
		else if (cue.kind === "status" && this.state === "atMenu") {
			this.enter("heard");
		}
		else if (cue.text !== "" && this.state === "said") {
			// Some games show one more status prompt between `quit` and their menu, so a status prompt doesn't prove that the player is staying.
			this.state = "heard";
		}
	}

	/** Records that leaving has led to a menu or a login screen. */
	reachMenu(): void {
		if (this.state === "chose" || (this.state !== "dismissed" && this.clock.now() <= this.lapsesAt)) {
			this.enter("atMenu");
		}
	}

	commandSent(text: string, answering: Cue, byPlayer: boolean): void {
		const { state } = this;
		if (byPlayer) {
			this.passwordTaken();
		}
		if (state === "dismissed") {
			return;
		}
		if (isFarewell(text) || this.picksWayOut(text, answering) || (state === "atMenu" && answering.kind === "yesOrNo" && isYes(text))) {
			this.enter("said");
		}
		else if (state === "atMenu" && byPlayer) {
			this.enter("chose");
		}
		else if (byPlayer && ((state === "chose" && isGameCommand(text)) || (state === "heard" && (isGameCommand(text) || !isShortAnswer(text))))) {
			this.enter("staying");
		}
	}

	/** Whether the command picks an item such as `0) Exit` from the menu on screen. */
	private picksWayOut(text: string, { kind }: Cue): boolean {
		const key = text.trim().toLowerCase();
		const items = kind === "menu" ? this.recent.latest().flatMap(line => line.text.slice(0, LONGEST_NOTICE).split(/\s(?=[[(]?\w[)\]])/)) : [];
		return items.some(item => menuKeyOf(item)?.toLowerCase() === key && WAY_OUT.test(item));
	}

	private enter(state: Leaving): void {
		this.state = state;
		this.lapsesAt = state === "staying" || state === "atMenu" ? -Infinity : this.clock.now() + FAREWELL_LASTS;
	}
}
