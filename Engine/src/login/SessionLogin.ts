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

	/** Whether this tab was opened while no other tab was playing the profile's stored character. */
	readonly opensAsStored: boolean;
	connectionWantsPassword(): boolean;
}

/** What a session knows about logging in, across its connections. */
export class SessionLogin {
	readonly prompt: PasswordPrompt;

	readonly commands = new SecretCommands();

	/** Whether the next typed line is a password, so that the input field can be masked before the first key. */
	readonly masksInput: Live<boolean>;

	readonly imitation = new ImitatedAsk();

	/** The profile's stored password. Tabs that don't log in automatically read it too, so that they can hide it if it is typed. */
	password: string | null = null;

	isReadingPassword = false;

	readonly passwordRead = new Emitter();

	/** The connection closed at a password prompt, so the next typed line may still be the password. */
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

	/** Whether this tab plays the profile's stored character, and so logs in automatically. Closing other tabs doesn't change the answer. */
	logsIn({ characterName }: Profile): boolean {
		return this.typedName === null || characterName === null ? this.host.opensAsStored : isSameName(this.typedName, characterName);
	}

	wantsPassword(): boolean {
		return this.host.connectionWantsPassword() || this.imitation.state === "standing";
	}

	/** Reads the profile's password from the secret store. A password that can't be read is treated as missing. */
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

	/**
	 * Whether a line typed while disconnected answers a password prompt that the game or a plugin left on screen.
	 * The prompt is forgotten afterwards.
	 */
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
