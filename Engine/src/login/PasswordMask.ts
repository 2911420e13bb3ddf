import { TAB_STOP } from "@mud-client/protocol/ansi/LineBuffer";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { indexOfWord, mask } from "@mud-client/protocol/ansi/TextEdits";
import type { Json } from "@mud-client/protocol/types/Json";
import { entriesOf } from "@mud-client/protocol/utils/Untrusted";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";

export const STARS = "********";

/** For games that never prompt. A password that is also a word would otherwise be given away by where its stars appear. */
const LONGEST_MASKING = milliseconds(30_000);

/** Each one costs a search of every line. */
const MAX_PASSWORDS = 32;
const SHORTEST_HIDDEN_START = 2;

/** How the text can look in a line, where controls vanish and a tab's width depends on its column. */
function spellingsOf(text: string): string[] {
	return Array.from({ length: TAB_STOP.length }, (_, column) => StyledText.plain(" ".repeat(column) + text).text().slice(column));
}

/** The longest start of the secret, short of all of it, that the text ends in. Empty if it is too short to hide. */
function startAtEnd(text: string, secret: string): string {
	let length = secret.length - 1;
	while (length >= SHORTEST_HIDDEN_START && !text.endsWith(secret.slice(0, length))) {
		length--;
	}
	return length >= SHORTEST_HIDDEN_START ? secret.slice(0, length) : "";
}

const longestFirst = (a: string, b: string): number => b.length - a.length;

/** Hides the passwords just sent until the next prompt has ended, for servers that repeat what they are told. */
export class PasswordMask {
	private passwords: string[] = [];

	/** Each way in which they can come back. The longest is first, or one that is part of it would leave its rest showing. */
	private secrets: string[] = [];

	/** The prompt whose end lifts the mask. */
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
		// Servers trim what they read, so that is the form that they would repeat.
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

	/** An unfinished line may end in the first part of a password. */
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

	/** Colour codes may break a password up. */
	private isIn(ansi: string): boolean {
		const plain = StyledText.plain(ansi).text();
		return this.secrets.some(secret => indexOfWord(ansi, secret) !== -1 || indexOfWord(plain, secret) !== -1);
	}

	private hideInText(ansi: string): string {
		return StyledText.parse(ansi).map(line => this.hideInLine(line).ansi()).join("\n");
	}
}
