import { STARS } from "./PasswordMask";

/** A MUSH accepts any prefix of `connect` or `create`. Short forms such as `cd` and `ch` log in hidden from other players. */
const ONE_LINE_LOGIN = /^(\s*(?:c|co|con|conn|conne|connec|connect|cd|ch|cv|cr|cre|crea|creat|create)\s+("[^"]*"|\S+))(?:\s+(\S[^]*))?$/i;
const PASSWORD_CHANGE = /^(\s*(?:(?:@?(?:passw(?:o|or|ord|d)?|(?:set|ch|change)pass(?:word)?)|@pass)\s+|@(?:newpass\w*|pcreate)\s[^=]+=))([^]+)$/i;

/** A password change has at most the old password and the new one twice. */
const PASSWORDS_IN_A_CHANGE = 3;

export function hasLoginForm(command: string): boolean {
	return ONE_LINE_LOGIN.test(command.trimEnd());
}

interface SecretCommand {
	/** The command with its passwords replaced by stars. */
	readonly shown: string;
	readonly passwords: readonly string[];

	/** The character's name, if the command is a login. */
	readonly name: string | null;
}

/**
 * Recognises commands that contain a password, such as `connect bob secret`.
 * One instance lasts for the session, so it remembers the game's login form while disconnected.
 */
export class SecretCommands {
	private form: "unseen" | "shown" | "worked" = "unseen";

	private lastName: string | null = null;

	/** Called when a banner shows a one-line login. */
	formShown(): void {
		this.form = "shown";
	}

	loggedIn(): void {
		this.form = this.form === "unseen" ? "unseen" : "worked";
	}

	disconnected(): void {
		this.form = this.form === "unseen" ? "unseen" : "shown";
	}

	triedAs(name: string): void {
		this.lastName = name.toLowerCase();
	}

	find(command: string): SecretCommand | null {
		const change = PASSWORD_CHANGE.exec(command.trimEnd());
		if (change) {
			return { shown: change[1] + STARS, passwords: change[2]!.trim().split(/[\s=]+/, PASSWORDS_IN_A_CHANGE), name: null };
		}
		const login = this.form === "unseen" ? null : ONE_LINE_LOGIN.exec(command.trimEnd());
		const name = login?.[2]!.replace(/"/g, "");

		// After a successful login, `connect` may be an ordinary command.
		// A refusal in unfamiliar words looks like success, though, so another try with the same name is always hidden.
		if (!login || name === undefined || (this.form === "worked" && name.toLowerCase() !== this.lastName)) {
			return null;
		}
		const password = login[3];
		return password === undefined ? { shown: command, passwords: [], name } : { shown: `${login[1]} ${STARS}`, passwords: [password], name };
	}
}
