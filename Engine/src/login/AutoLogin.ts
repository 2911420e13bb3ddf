import { milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Clock, SecretStore } from "../types/Platform";
import type { Profile } from "../types/Records";

const SILENCE_BEFORE_NAME = milliseconds(3000);

export interface AutoLoginHost {
	readonly clock: Clock;
	readonly secrets: SecretStore;
	readonly profile: Profile;

	/** False for a profile's later sessions, which would evict the first. */
	readonly logsIn: boolean;
	sendCommand(text: string): void;
}

/** Sends a profile's character name once, and gives up its stored password once, only straight after that name. */
export class AutoLogin {
	private stage: "beforeName" | "afterName" | "over";

	/** Undefined while it is being read. The name waits for that, so that every later step can be decided at once. */
	private password: string | null | undefined = null;

	private nameIsDue = false;

	private readonly silence: Alarm;

	constructor(private readonly host: AutoLoginHost, private readonly mayBreakSilence: () => boolean) {
		const { characterName, passwordRef } = host.profile;
		this.stage = host.logsIn && characterName ? "beforeName" : "over";
		this.silence = new Alarm(host.clock);
		if (this.stage === "beforeName" && passwordRef) {
			this.password = undefined;
			void host.secrets.read(passwordRef).catch(() => null).then(password => this.passwordRead(password));
		}
		this.heardServer();
	}

	/** The name has been sent, and nothing since. */
	get followsName(): boolean {
		return this.stage === "afterName";
	}

	get hasPassword(): boolean {
		return this.followsName && Boolean(this.password);
	}

	get lacksPassword(): boolean {
		return this.followsName && this.password === null;
	}

	heardServer(): void {
		if (this.stage === "beforeName") {
			this.silence.set(SILENCE_BEFORE_NAME, () => this.mayBreakSilence() && this.answerWithName());
		}
	}

	/** Returns false when the name is not to be sent. */
	answerWithName(): boolean {
		if (this.stage !== "beforeName") {
			return false;
		}
		this.nameIsDue = true;
		this.silence.clear();
		if (this.password !== undefined) {
			this.stage = "afterName";
			this.host.sendCommand(this.host.profile.characterName!);
		}
		return true;
	}

	takePassword(): string | null {
		const password = this.stage === "afterName" ? this.password : null;
		if (password) {
			this.end();
		}
		return password ?? null;
	}

	commandSent(text: string, sender: "player" | "automation"): void {
		if (this.stage === "beforeName" && text === this.host.profile.characterName) {
			this.stage = "afterName";
			this.silence.clear();
		}
		else if (this.stage === "afterName" || sender === "player") {
			this.end();
		}
	}

	leaveToPlayer(): void {
		if (this.stage === "afterName") {
			this.end();
		}
	}

	end(): void {
		this.stage = "over";
		this.password = null;
		this.silence.clear();
	}

	private passwordRead(password: string | null): void {
		if (this.stage !== "over") {
			this.password = password || null;
			if (this.nameIsDue) {
				this.answerWithName();
			}
		}
	}
}
