import { STARS } from "./PasswordMask";

/** A MUSH takes any start of `connect` or `create`, and `cd` and `ch` connect unseen. */
const ONE_LINE_LOGIN = /^(\s*(?:c|co|con|conn|conne|connec|connect|cd|ch|cv|cr|cre|crea|creat|create)\s+("[^"]*"|\S+))(?:\s+(\S[^]*))?$/i;
const PASSWORD_CHANGE = /^(\s*(?:(?:@?(?:passw(?:o|or|ord|d)?|(?:set|ch|change)pass(?:word)?)|@pass)\s+|@(?:newpass\w*|pcreate)\s[^=]+=))([^]+)$/i;

/** The old one, and the new one twice. */
const PASSWORDS_IN_A_CHANGE = 3;

export function hasLoginForm(command: string): boolean {
	return ONE_LINE_LOGIN.test(command.trimEnd());
}

export interface SecretCommand {
	/** The command as it may be shown. */
	readonly shown: string;
	readonly passwords: readonly string[];

	/** Who it logs in as, if it is a login. */
	readonly name: string | null;
}

/** Finds the commands that carry a password. It lasts for a session, so it knows a game's login form while disconnected too. */
export class SecretCommands {
	private form: "unseen" | "shown" | "worked" = "unseen";

	private lastName: string | null = null;

	/** A banner has shown a one-line login. */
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

		// A refusal in unknown words passes for success, so a second try for the same character is always hidden.
		if (!login || name === undefined || (this.form === "worked" && name.toLowerCase() !== this.lastName)) {
			return null;
		}
		const password = login[3];
		return password === undefined ? { shown: command, passwords: [], name } : { shown: `${login[1]} ${STARS}`, passwords: [password], name };
	}
}
