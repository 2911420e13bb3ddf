import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { mask } from "@mud-client/protocol/ansi/TextEdits";
import type { Json } from "@mud-client/protocol/types/Json";

const SHORTEST_HIDDEN_START = 2;

/** Hides the passwords just sent, for servers that repeat what they are told. */
export class PasswordMask {
	private passwords: string[] = [];

	guards(text: string): boolean {
		return this.passwords.includes(text);
	}

	add(password: string): void {
		if (password.trim() && !this.guards(password)) {
			// Servers trim what they read, so that is the form that they would repeat.
			this.passwords.push(password, password.trim());
		}
	}

	clear(): void {
		this.passwords = [];
	}

	hideInLine(content: StyledText): StyledText {
		return this.passwords.length === 0 ? content : this.passwords.reduce((hidden, password) => mask(hidden, password), content);
	}

	/** An unfinished line may end in the first part of a password. */
	hideInOpenLine(content: StyledText): StyledText {
		return this.passwords.reduce((hidden, password) => {
			const text = hidden.text();
			let length = password.length - 1;
			while (length >= SHORTEST_HIDDEN_START && !text.endsWith(password.slice(0, length))) {
				length--;
			}
			return length >= SHORTEST_HIDDEN_START ? mask(hidden, password.slice(0, length)) : hidden;
		}, this.hideInLine(content));
	}

	hideInValue(value: Json): Json {
		if (this.passwords.length === 0 || value === null || typeof value === "boolean") {
			return value;
		}
		if (typeof value !== "object") {
			return this.passwords.some(password => String(value).includes(password)) ? this.hideInText(String(value)) : value;
		}
		return Array.isArray(value)
			? value.map(item => this.hideInValue(item))
			: Object.fromEntries(Object.entries(value).map(([key, item]) => [this.guards(key) ? this.hideInText(key) : key, this.hideInValue(item)]));
	}

	private hideInText(ansi: string): string {
		return StyledText.parse(ansi).map(line => this.hideInLine(line).ansi()).join("\n");
	}
}
