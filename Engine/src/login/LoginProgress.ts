import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";
import { isFarewell, isGameCommand, isOneWord, isShortAnswer } from "./CommandWords";
import { type LoginEvent, type LoginStage, nextStage } from "./LoginStage";
import { STARS } from "./PasswordMask";
import { isSpeech, oneLineFormIn, refusesLogin } from "./PromptWords";
import { type Cue, isChoice } from "./RecentText";

/** A login screen only prints in reply to a command, so text that arrives this long after the last command means that play has begun. */
const LONGEST_REPLY = milliseconds(30_000);

/** No banner has this many lines. Without the limit, a game that has no login would have all its lines checked here. */
const MAX_LINES_IN_REPLY = 1000;

/** Tracks the stage of a login from the server's text and the commands sent. */
export class LoginProgress {
	stage: LoginStage = "greeting";

	private sentAt = -Infinity;

	private linesInReply = 0;

	/** @param changed Called for each event that changes the stage, and for every banner. */
	constructor(private readonly clock: Clock, private readonly changed: (event: LoginEvent, from: LoginStage) => void) {}

	take(event: LoginEvent): void {
		const before = this.stage;
		this.stage = nextStage(before, event);
		if (this.stage !== before || event === "banner") {
			this.changed(event, before);
		}
	}

	/** Reads any line or prompt that arrives before play. For a prompt, call this before `readPrompt`. */
	readText(text: string, time: Milliseconds): void {
		const { stage } = this;
		const isUnprompted = ++this.linesInReply > MAX_LINES_IN_REPLY || (stage !== "greeting" && time - this.sentAt > LONGEST_REPLY);
		if (isUnprompted || (stage === "lobby" && isSpeech(text))) {
			this.take("play");
		}
		else if (oneLineFormIn(text)) {
			this.take("banner");
		}
		else if (stage === "checking" && /\w/.test(text) && !text.includes(STARS)) {
			this.take(refusesLogin(text) ? "refused" : "accepted");
		}
	}

	readPrompt({ kind }: Cue): void {
		if (kind === "status") {
			this.take("play");
		}
		else if (kind === "name") {
			this.take("refused");
		}
	}

	passwordSent(): void {
		this.noteSend();
		this.take("password");
	}

	commandSent(text: string, answering: Cue, { isName, byPlayer }: { readonly isName: boolean; readonly byPlayer: boolean }): void {
		this.noteSend();
		if (isFarewell(text)) {
			this.take("farewell");
		}
		else if (isName) {
			if (isOneWord(text)) {
				this.take("name");
			}
		}
		else if (byPlayer && !isChoice(answering)) {
			this.readFreeCommand(text, answering);
		}
	}

	private noteSend(): void {
		this.sentAt = this.clock.now();
		this.linesInReply = 0;
	}

	private readFreeCommand(text: string, { kind }: Cue): void {
		if (isShortAnswer(text) && this.stage !== "lobby") {
			return;
		}
		if (kind === "question") {
			this.take("accepted");
		}
		else if (isGameCommand(text) || (this.stage !== "greeting" && !isShortAnswer(text))) {
			this.take("play");
		}
	}
}
