import type { SecretStore } from "../types/Platform";
import type { Profile } from "../types/Records";
import type { SessionEvent } from "../types/Session";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { isCommonCommand } from "./CommandWords";
import { ImitatedAsk } from "./ImitatedAsk";
import { PasswordPrompt } from "./PasswordPrompt";
import { SecretCommands } from "./SecretCommands";

export function isSameName(name: string, other: string | null): boolean {
	return name.trim().toLowerCase() === other?.toLowerCase();
}

interface SessionLoginHost {
	readonly secrets: SecretStore;
	readonly events: Emitter<SessionEvent>;

	/** Whether no other tab played the profile's stored character when this one was opened. */
	readonly opensAsStored: boolean;
	connectionWantsPassword(): boolean;
}

/** What a session knows about logging in, across its connections. */
export class SessionLogin {
	readonly prompt: PasswordPrompt;

	readonly commands = new SecretCommands();

	/** Whether the next thing typed is a password, so that a field can be masked before its first key. */
	readonly masksInput: Live<boolean>;

	readonly imitation = new ImitatedAsk();

	/** The profile's stored password. A tab that doesn't log in knows it too, so as to keep it out of sight. */
	password: string | null = null;

	isReadingPassword = false;

	readonly passwordRead = new Emitter();

	/** The connection ended while a password was being asked for, so the next thing typed may be the rest of it. */
	wasCutShort = false;

	/** The name that the player last logged in with by hand. */
	typedName: string | null = null;

	constructor(private readonly host: SessionLoginHost) {
		this.prompt = new PasswordPrompt(host.events);
		this.masksInput = new Live(() => this.wantsPassword());
		host.events.on(event => {
			if (event.type === "line" && event.line.origin === "plugin") {
				this.imitation.read(event.line.content.text());
			}
			this.masksInput.invalidate();
		});
	}

	/** Whether this tab plays the profile's stored character. A tab keeps its character, whichever others close. */
	logsIn({ characterName }: Profile): boolean {
		return this.typedName === null || characterName === null ? this.host.opensAsStored : isSameName(this.typedName, characterName);
	}

	wantsPassword(): boolean {
		return this.host.connectionWantsPassword() || this.imitation.state === "standing";
	}

	/** A password that can't be read counts as none. */
	readPassword({ passwordRef }: Profile): void {
		if (!passwordRef) {
			this.password = null;
			return;
		}
		this.isReadingPassword = true;
		void this.host.secrets.read(passwordRef).catch(() => null).then(password => {
			this.password = password || null;
			this.isReadingPassword = false;
			this.passwordRead.emit();
		});
	}

	/** Whether a line that is typed with no connection answers an ask that the game or a plugin left on the screen. Either is forgotten. */
	takeStrayAnswer(line: string): boolean {
		const isStray = this.imitation.state === "standing" || ((this.wasCutShort || this.imitation.state === "buried") && !isCommonCommand(line));
		this.wasCutShort = false;
		this.imitation.answered();
		return isStray;
	}

	holdsPassword(text: string): boolean {
		const password = this.password?.trim().toLowerCase() ?? "";
		return password !== "" && text.toLowerCase().includes(password);
	}

	isStoredPassword(command: string): boolean {
		return this.password !== null && command.trim() === this.password.trim();
	}
}
