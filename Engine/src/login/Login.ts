import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { LineInFlight } from "../lines/LineInFlight";
import type { Clock } from "../types/Platform";
import { Departure } from "./Departure";
import { type CommandOutlet, LoginCommands } from "./LoginCommands";
import { LoginProgress } from "./LoginProgress";
import type { LoginEvent, LoginStage } from "./LoginStage";
import { PasswordAsks } from "./PasswordAsks";
import { PasswordMask } from "./PasswordMask";
import { endsByAsking, isHiddenInput } from "./PromptWords";
import { type Cue, isChoice, NO_CUE, RecentText } from "./RecentText";
import { ScriptRunner } from "./ScriptRunner";

export interface LoginHost extends CommandOutlet {
	readonly clock: Clock;

	/** Whether the server has offered SUPPRESS-GO-AHEAD, which is typical of servers that echo every key themselves. */
	suppressesGoAhead(): boolean;
}

/** Handles the login of one connection. It reads each line before triggers and plugins do, and decides whether the script or the player answers. */
export class Login {
	readonly mask: PasswordMask;

	readonly departure: Departure;

	readonly commands: LoginCommands;

	private readonly recent = new RecentText();

	private readonly progress: LoginProgress;

	private readonly asks: PasswordAsks;

	private readonly runner: ScriptRunner;

	constructor(private readonly host: LoginHost) {
		const { clock, profile, session } = host;
		this.mask = new PasswordMask(clock);
		this.departure = new Departure(clock, this.recent);
		this.progress = new LoginProgress(clock, (event, from) => this.stageChanged(event, from));
		this.asks = new PasswordAsks(session.prompt, () => host.suppressesGoAhead());
		this.runner = new ScriptRunner({
			clock,
			profile,
			session,
			sendPlain: template => this.commands.sendPlain(template),
			sendWithPassword: (template, password) => this.commands.sendWithPassword(template, password),
			askPlayer: () => this.asks.open(this.recent.cue())
		});
		const { recent, progress, asks, mask, departure, runner } = this;
		this.commands = new LoginCommands(host, { recent, progress, asks, mask, departure, runner });
		session.wasCutShort = false;
		runner.awaitSilence(NO_CUE);
	}

	/** Whether the server is waiting for a password, and would take a command from a plugin or a rule as that password. */
	get isAsking(): boolean {
		return this.asks.isPending || this.runner.awaitsSecretStore;
	}

	/** Whether the next typed line answers a login prompt, a menu or a question, and so is not a game command. */
	get isOutOfPlay(): boolean {
		const cue = this.recent.cue();
		const { stage } = this.progress;
		const isInLogin = stage === "lobby" ? cue.kind === "name" || cue.kind === "question" : stage !== "playing";
		return isInLogin || isChoice(cue) || this.wantsPassword();
	}

	get awaitsName(): boolean {
		return this.progress.stage === "greeting";
	}

	wantsPassword(): boolean {
		return this.asks.wantsPassword(this.recent.cue()) || this.host.session.imitation.state === "standing";
	}

	readLine(line: LineInFlight, number: number): void {
		this.recent.note(line.content, number, "finished");
		if (line.content.clean !== "") {
			this.host.session.imitation.bury();
		}
		if (this.asks.followsText) {
			this.asks.follow(this.recent.cue());
		}
		if (this.progress.stage !== "playing") {
			this.progress.readText(line.text, line.time);
			this.runner.run(this.runner.script?.readLine(line.text) ?? null);
		}
	}

	/**
	 * Reads a prompt marked with GA or EOR, or an unfinished line that is being treated as a prompt.
	 * @param isPlayersTurn The player is answering this prompt, so the script must not.
	 */
	readPrompt(line: LineInFlight, number: number, isPlayersTurn: boolean): void {
		if (isHiddenInput(line.text)) {
			return;
		}
		this.recent.note(line.content, number, "prompt");
		const cue = this.recent.cue();
		this.asks.follow(cue);
		if (!this.asks.isKnown(cue)) {
			this.mask.liftAfter(number);
			this.departure.passwordTaken();
		}
		if (this.progress.stage !== "playing") {
			this.progress.readText(line.text, line.time);
		}
		this.departure.heardServer();
		const wasGreeting = this.progress.stage === "greeting";
		const isAsk = this.asks.isAsk(cue, this.mask.isOn);
		const script = isPlayersTurn ? null : this.runner.script;
		const template = script?.readLine(line.text) ?? script?.answerTo(cue, isAsk) ?? null;

		// If the script answers a prompt that looks like a status prompt, play must not start yet, because that would stop the script before it
		// answers.
		if (template === null || cue.kind !== "status") {
			this.progress.readPrompt(cue);
		}
		this.respond(cue, isAsk, template);
		if (template !== null && cue.kind === "status" && !wasGreeting) {
			this.progress.take("play");
		}
	}

	readOpenLine(line: LineInFlight, number: number): void {
		if (!isHiddenInput(line.text)) {
			this.recent.note(line.content, number, "open");
			this.asks.follow(this.recent.cue());
		}
	}

	/** Checks whether plugins have turned the server's `original` line into a fake password prompt. */
	readChanged(line: LineInFlight, original: StyledText): void {
		if (!line.gagged) {
			this.host.session.imitation.read((line.lead?.text() ?? "") + (line.displayed?.text() ?? line.text), original);
		}
	}

	/**
	 * Called when the server reports a room, vitals or chat, which means that play has begun.
	 * Some servers report a room before they ask for a name, and that must not stop a login script.
	 */
	readGameFacts(): void {
		if (this.progress.stage !== "greeting" || !this.runner.script) {
			this.progress.take("play");
		}
	}

	/** Called when everything received so far has been read, so that WILL ECHO and the text around it can be judged together. */
	caughtUp(): void {
		const { asks, runner: { script } } = this;
		const cue = this.recent.cue();
		asks.noticePermanentEcho(cue);
		this.departure.heardServer();
		this.runner.awaitSilence(cue);
		const isAsk = asks.isAsk(cue, false);
		const template = script?.answerTo(cue, isAsk) ?? null;
		const waitsForPrompt = cue.form === "open"
			? template !== null || (!asks.isEchoTaken && !endsByAsking(cue.text))
			: cue.form === "prompt" && !asks.isEchoTaken;
		if (!waitsForPrompt && !(asks.isEchoTaken && script?.awaitsPasswordPrompt && cue.kind !== "password")) {
			this.respond(cue, isAsk, template);
		}
	}

	echoChanged(heldByServer: boolean): void {
		this.asks.echoChanged(heldByServer);
		this.asks.noticePermanentEcho(this.recent.cue());
	}

	cancel(): void {
		this.runner.due = null;
		this.asks.cancel();
	}

	end(): void {
		const { session } = this.host;
		session.wasCutShort = this.asks.wantsPassword(this.recent.cue());
		session.commands.disconnected();
		session.imitation.bury();
		this.runner.stop();
		this.asks.dismiss();
	}

	private stageChanged(event: LoginEvent, from: LoginStage): void {
		const { commands } = this.host.session;
		if (event === "banner") {
			commands.formShown();
			this.departure.reachMenu();
		}
		else if (from === "checking" && event !== "refused") {
			commands.loggedIn();
		}
		if (event === "play") {
			this.runner.stop();
		}
	}

	private respond(cue: Cue, isAsk: boolean, template: string | null): void {
		const { runner, asks } = this;
		if (template !== null) {
			runner.run(template);
		}
		else if (isAsk && !asks.isKnown(cue) && !runner.awaitsSecretStore) {
			runner.due = null;
			asks.open(cue);
		}
		else if (cue.form !== "finished" && (isChoice(cue) || cue.kind === "name")) {
			asks.dismiss();
		}
		else {
			asks.settleEcho();
		}
	}
}
