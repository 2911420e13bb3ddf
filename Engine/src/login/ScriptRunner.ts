import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import type { Profile } from "../types/Records";
import { AutoLogin } from "./AutoLogin";
import { type ForeignCommand, type LoginScript, PASSWORD } from "./LoginScript";
import { LoginSteps } from "./LoginSteps";
import type { Cue } from "./RecentText";
import type { SessionLogin } from "./SessionLogin";

interface RunnerHost {
	readonly clock: Clock;
	readonly profile: Profile;
	readonly session: SessionLogin;
	sendPlain(template: string): void;
	sendWithPassword(template: string, password: string): void;
	askPlayer(): void;
}

function scriptFor({ profile, session }: RunnerHost): LoginScript | null {
	if (!session.logsIn(profile)) {
		return null;
	}
	if (profile.loginSteps?.length) {
		return new LoginSteps(profile.loginSteps);
	}
	return profile.characterName ? new AutoLogin(profile.characterName, () => session.password === null && !session.isReadingPassword) : null;
}

/** Runs a connection's login script, and finds the password for the answers that need it. */
export class ScriptRunner {
	/** Null if there is no script, play has begun or the player has taken over. */
	script: LoginScript | null;

	/** The template that is waiting for its password, from the secret store or the password dialog. */
	due: string | null = null;

	private readonly silence: Alarm;

	private readonly stopListening: () => void;

	constructor(private readonly host: RunnerHost) {
		this.script = scriptFor(host);
		this.silence = new Alarm(host.clock);
		this.stopListening = host.session.passwordRead.on(() => this.sendDue());
	}

	get awaitsSecretStore(): boolean {
		return this.due !== null && this.host.session.isReadingPassword;
	}

	run(template: string | null): void {
		if (template === null) {
			return;
		}
		this.script?.advance();
		this.silence.clear();
		if (template.includes(PASSWORD)) {
			this.due = template;
			this.sendDue();
		}
		else {
			this.host.sendPlain(template);
		}
	}

	awaitSilence(cue: Cue): void {
		const answer = this.script?.answerToSilence(cue);
		this.silence.clear();
		if (answer) {
			this.silence.set(answer.after, () => this.run(this.host.session.prompt.isOpen ? null : answer.template));
		}
	}

	/** Handles a command that the script did not send. */
	interrupt(command: ForeignCommand): void {
		if (command.byPlayer) {
			this.due = null;
		}
		if (command.byPlayer || command.kind !== "other") {
			this.silence.clear();
		}
		if (this.script?.survives(command) === false) {
			this.stop();
		}
	}

	stop(): void {
		this.script = null;
		this.due = null;
		this.silence.clear();
		this.stopListening();
	}

	private sendDue(): void {
		const { password, isReadingPassword } = this.host.session;
		if (this.due === null || isReadingPassword) {
			return;
		}
		if (password === null) {
			this.host.askPlayer();
		}
		else {
			this.host.sendWithPassword(this.due, password);
		}
	}
}
