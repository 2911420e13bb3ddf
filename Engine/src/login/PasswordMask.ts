import { TAB_STOP } from "@mud-client/protocol/ansi/LineBuffer";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { indexOfWord, mask } from "@mud-client/protocol/ansi/TextEdits";
import type { Json } from "@mud-client/protocol/types/Json";
import { entriesOf } from "@mud-client/protocol/utils/Untrusted";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";

export const STARS = "********";

/** Masking ends after this time if no prompt comes. If the password is an ordinary word, stars in the game's later text would reveal it. */
const LONGEST_MASKING = milliseconds(30_000);

/** Each masked password adds a search of every line, so their number is limited. */
const MAX_PASSWORDS = 32;
const SHORTEST_HIDDEN_START = 2;

/** Every form that the text can take on screen, where control characters vanish and a tab's width depends on its column. */
function spellingsOf(text: string): string[] {
	return Array.from({ length: TAB_STOP.length }, (_, column) => StyledText.plain(" ".repeat(column) + text).text().slice(column));
}

/** The longest proper prefix of the secret that the text ends with, such as "hun" for "hunter2". Empty if the prefix is too short to hide. */
function startAtEnd(text: string, secret: string): string {
	let length = secret.length - 1;
	while (length >= SHORTEST_HIDDEN_START && !text.endsWith(secret.slice(0, length))) {
		length--;
	}
	return length >= SHORTEST_HIDDEN_START ? secret.slice(0, length) : "";
}

const longestFirst = (a: string, b: string): number => b.length - a.length;

/** Replaces recently sent passwords with stars until the next prompt has ended, because some servers echo them back. */
export class PasswordMask {
	private passwords: string[] = [];

	/** Every form in which the passwords can be echoed. The longest comes first, because masking "pass" before "pass123" would leave "123" showing. */
	private secrets: string[] = [];

	/** The line number of the prompt after which masking stops. */
	private lastLine: number | null = null;

	private readonly expiry: Alarm;

	constructor(clock: Clock) {
		this.expiry = new Alarm(clock);
	}

	get isOn(): boolean {
		return this.secrets.length > 0;
	}

	guards(text: string): boolean {
		return this.passwords.includes(text);
	}

	add(password: string): void {
		// Servers trim their input, so they would echo the trimmed password.
		const trimmed = password.trim();
		this.lastLine = null;
		this.expiry.set(LONGEST_MASKING, () => this.lift());
		if (trimmed && !this.guards(password)) {
			this.passwords = [...new Set([...this.passwords, password, trimmed])].slice(-MAX_PASSWORDS);
			const spellings = this.passwords.flatMap(known => [known, ...spellingsOf(known.trim())]);
			this.secrets = [...new Set(spellings)].filter(secret => secret.trim()).sort(longestFirst);
		}
	}

	liftAfter(line: number): void {
		this.lastLine = this.isOn ? line : null;
	}

	lineEnded(line: number): void {
		if (line === this.lastLine) {
			this.lift();
		}
	}

	lift(): void {
		this.passwords = [];
		this.secrets = [];
		this.expiry.clear();
	}

	hideInLine(content: StyledText): StyledText {
		return this.secrets.length === 0 ? content : this.secrets.reduce((hidden, secret) => mask(hidden, secret), content);
	}

	/** Also hides a partial password at the end of an unfinished line. */
	hideInOpenLine(content: StyledText): StyledText {
		const hidden = this.hideInLine(content);
		const [start] = this.secrets.map(secret => startAtEnd(hidden.text(), secret)).sort(longestFirst);
		return start ? mask(hidden, start) : hidden;
	}

	hideInValue(value: Json): Json {
		if (this.secrets.length === 0 || value === null || typeof value === "boolean") {
			return value;
		}
		if (typeof value !== "object") {
			return this.isIn(String(value)) ? this.hideInText(String(value)) : value;
		}
		return Array.isArray(value)
			? value.map(item => this.hideInValue(item))
			: Object.fromEntries(entriesOf(value).map(([key, item]) => [this.guards(key) ? this.hideInText(key) : key, this.hideInValue(item)]));
	}

	/** Whether the text contains a password, even one with colour codes in the middle. */
	private isIn(ansi: string): boolean {
		const plain = StyledText.plain(ansi).text();
		return this.secrets.some(secret => indexOfWord(ansi, secret) !== -1 || indexOfWord(plain, secret) !== -1);
	}

	private hideInText(ansi: string): string {
		return StyledText.parse(ansi).map(line => this.hideInLine(line).ansi()).join("\n");
	}
}
