import type { Profile } from "../types/Records";
import { isCommonCommand, isFarewell, isOneWord, isShortAnswer } from "./CommandWords";
import type { Departure } from "./Departure";
import type { LoginProgress } from "./LoginProgress";
import { fillLogin, type ForeignCommand, NAME, PASSWORD } from "./LoginScript";
import type { PasswordAsks } from "./PasswordAsks";
import { type PasswordMask, STARS } from "./PasswordMask";
import { type Cue, isChoice, NO_CUE, type RecentText } from "./RecentText";
import type { ScriptRunner } from "./ScriptRunner";
import { hasLoginForm } from "./SecretCommands";
import { isSameName, type SessionLogin } from "./SessionLogin";

export interface Sending {
	readonly sender: "player" | "automation" | "login";

	/** False keeps the command out of the output even when local echo is on. */
	readonly echo: boolean;
}

export interface CommandOutlet {
	readonly profile: Profile;
	readonly session: SessionLogin;

	/** Writes to the socket, and to nothing else. */
	write(text: string): void;

	/** Tells plugins and the screen about a command. Any password has already been replaced with stars. */
	announce(text: string, echo: boolean): void;
}

interface LoginState {
	readonly recent: RecentText;
	readonly progress: LoginProgress;
	readonly asks: PasswordAsks;
	readonly mask: PasswordMask;
	readonly departure: Departure;
	readonly runner: ScriptRunner;
}

/** Sends every outgoing line. The login sees each one, and passwords are removed before plugins or the screen are told. */
export class LoginCommands {
	private lastGuess: string | null = null;

	constructor(private readonly outlet: CommandOutlet, private readonly state: LoginState) {}

	/**
	 * Whether a command that matches no alias is probably a password, although no password prompt was recognised.
	 * An example is one unknown word typed straight after the name.
	 */
	guessesSecret(command: string): boolean {
		const { progress, recent } = this.state;
		const isRetyped = command === this.lastGuess && progress.stage !== "playing";
		const isLikely = progress.stage === "named" || isRetyped || this.outlet.session.imitation.state === "buried";
		if (!isLikely || !isOneWord(command) || isShortAnswer(command) || isCommonCommand(command)) {
			return false;
		}
		return !isChoice(recent.cue()) && recent.cue().kind !== "name";
	}

	send(text: string, { sender, echo }: Sending): void {
		const { session } = this.outlet;
		const { progress, recent, departure, mask } = this.state;
		if (sender !== "login" && (session.isStoredPassword(text) || mask.guards(text))) {
			this.sendTyped(text);
			return;
		}
		const secret = session.commands.find(text);
		const cue = sender === "automation" && progress.stage === "playing" ? NO_CUE : recent.cue();
		departure.commandSent(text, cue, sender === "player");

		// Passwords in automated commands are not masked.
		// A plugin already knows what it sent, and could otherwise push the player's password out of the mask's short list.
		if (sender !== "automation") {
			secret?.passwords.forEach(password => mask.add(password));
		}
		if (secret?.name) {
			session.commands.triedAs(secret.name);
			this.readName(secret.name, sender);
			this.tellScript("password", sender);
			progress.passwordSent();
			departure.passwordSent();
		}
		else {
			this.readCommand(text, cue, sender);
		}
		this.writeCommand(text, sender);
		this.outlet.announce(secret?.shown ?? text, echo);
	}

	/** Sends a password that the player typed. */
	sendTyped(password: string): void {
		const due = this.outlet.session.prompt.isOpen ? this.state.runner.due : null;
		this.tellScript("password", "player");
		this.sendWithPassword(due ?? PASSWORD, password);
	}

	/**
	 * Sends a word that is probably a password.
	 * The guess may be wrong, so the word is not masked in later text, and a close after it still leads to a reconnect.
	 */
	sendGuess(word: string): void {
		const { recent, asks, progress } = this.state;
		if (recent.cue().form === "finished") {
			asks.typedAhead();
		}
		this.lastGuess = word;
		this.tellScript("password", "player");
		progress.passwordSent();
		this.writeCommand(word, "player");
	}

	/** Sends a script's answer that has no `${password}`. Literal text that answers a password prompt is still treated as a password. */
	sendPlain(template: string): void {
		if (this.state.recent.cue().kind === "password" && template !== "" && !template.includes(NAME)) {
			this.sendWithPassword(PASSWORD, template);
			return;
		}
		this.state.asks.dismiss();
		this.send(fillLogin(template, this.outlet.profile.characterName ?? "", ""), { sender: "login", echo: true });
	}

	sendWithPassword(template: string, password: string): void {
		const { session, profile } = this.outlet;
		const { runner, asks, recent, mask, progress, departure } = this.state;
		const name = profile.characterName ?? "";
		runner.due = null;
		asks.answered(recent.cue());
		progress.passwordSent();
		departure.passwordSent();
		session.imitation.answered();
		this.outlet.write(fillLogin(template, name, password));
		mask.add(password);
		if (template !== PASSWORD) {
			session.commands.triedAs(name);
			this.outlet.announce(fillLogin(template, name, STARS), true);
		}
	}

	private readCommand(text: string, cue: Cue, sender: Sending["sender"]): void {
		const { progress } = this.state;
		const isOwnName = progress.stage === "greeting" && isSameName(text, this.outlet.profile.characterName);
		const isName = isOwnName || (progress.stage !== "playing" && cue.kind === "name" && text.trim() !== "" && !isFarewell(text));
		if (isName) {
			this.readName(text, sender);
		}
		else {
			// The player may send `connect name password` before the banner arrives.
			// The script must then stop, as it does for another character's name.
			const isLogin = progress.stage === "greeting" && hasLoginForm(text);
			this.tellScript(isLogin ? "otherName" : isChoice(cue) ? "choice" : "other", sender);
		}
		progress.commandSent(text, cue, { isName, byPlayer: sender === "player" });
	}

	/** Only the first name says whose login this is. A later name picks a character on that account. */
	private readName(name: string, sender: Sending["sender"]): void {
		const isFirst = this.state.progress.stage === "greeting";
		if (isFirst && sender === "player") {
			this.outlet.session.typedName = name;
		}
		this.tellScript(!isFirst ? "other" : isSameName(name, this.outlet.profile.characterName) ? "ownName" : "otherName", sender);
	}

	private tellScript(kind: ForeignCommand["kind"], sender: Sending["sender"]): void {
		if (sender !== "login") {
			this.state.runner.interrupt({ kind, byPlayer: sender === "player" });
		}
	}

	private writeCommand(text: string, sender: Sending["sender"]): void {
		const { asks, recent } = this.state;
		if (!recent.isEmpty) {
			asks.endOpening();
		}
		recent.clear();
		if (sender === "player") {
			this.outlet.session.imitation.answered();
		}
		this.outlet.write(text);
	}
}
