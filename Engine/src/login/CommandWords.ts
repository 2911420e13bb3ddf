import { DIRECTION_STEPS, longDirection } from "@mud-client/protocol/dialect/Directions";

const GAME_COMMANDS = new Set(`l look i inv inventory sc score eq equipment exits in out k kill flee get take drop put give wear wield remove eat drink
	open close say tell emote pose page chat gossip rest sit sleep stand wake cast buy sell list recall save time weather where map
	examine read skills spells practice train affects group follow scan search consider stats status home leave enter`.split(/\s+/));

/** These work at a game's login screen as well, so they don't show that play has begun. */
const GENERAL_COMMANDS = new Set(["help", "who", "new", "guest", "news", "info", "motd", "commands", "create", "exit"]);

const FAREWELL = /^\s*[@/]?(quit|qq|log ?(out|off)|rent|camp)\b/i;
const ANSWER = /^(yes|no|\w|\d\d)?$/i;
const YES = /^\s*y(es)?\s*$/i;

function verbOf(command: string): string {
	return /\S*/.exec(command.trim())![0].toLowerCase();
}

export function isOneWord(command: string): boolean {
	return /^\S+$/.test(command.trim());
}

export function isFarewell(command: string): boolean {
	return FAREWELL.test(command);
}

/** Whether the command looks like an answer to a yes-or-no question, a menu or "press return". */
export function isShortAnswer(command: string): boolean {
	return ANSWER.test(command.trim());
}

export function isYes(command: string): boolean {
	return YES.test(command);
}

export function isGameCommand(command: string): boolean {
	const verb = verbOf(command);
	return GAME_COMMANDS.has(verb) || DIRECTION_STEPS.has(longDirection(verb));
}

export function isCommonCommand(command: string): boolean {
	return isGameCommand(command) || GENERAL_COMMANDS.has(verbOf(command)) || isFarewell(command);
}
