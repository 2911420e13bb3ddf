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

	/** Whether the server has offered SUPPRESS-GO-AHEAD, as those do that echo each key themselves. */
	suppressesGoAhead(): boolean;
}

/** One connection's login. It reads each line before triggers and plugins do, and decides who answers the server. */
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

	/** While this holds, a command from a plugin or a rule would be taken for the password. */
	get isAsking(): boolean {
		return this.asks.isPending || this.runner.awaitsSecretStore;
	}

	/** Whether what is typed next answers a login, a menu or a question, and so is no move in the game. */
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

	/** Takes a marked prompt, or an unfinished line that is being offered as one. The script leaves alone one that the player is answering. */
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

		// A login's first prompt may look like a status prompt, and a step may answer the real one.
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

	/** Takes a line that plugins have changed, and what the server had sent. */
	readChanged(line: LineInFlight, original: StyledText): void {
		if (!line.gagged) {
			this.host.session.imitation.read((line.lead?.text() ?? "") + (line.displayed?.text() ?? line.text), original);
		}
	}

	/** Takes word of a room, vitals or chat. Some servers report a room before any name, which must not stop a script. */
	readGameFacts(): void {
		if (this.progress.stage !== "greeting" || !this.runner.script) {
			this.progress.take("play");
		}
	}

	/** Everything that the server has sent has been read, so WILL ECHO and the text beside it can be judged together. */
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
