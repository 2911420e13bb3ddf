/**
 * The stages of a login.
 * - greeting: the server has not been given a name.
 * - named: a name prompt has been answered with one word.
 * - checking: a password has been sent, and the server has not replied.
 * - lobby: the menus and questions before or after play.
 * - playing: the character is in the game, so other players can put text on the screen.
 */
export type LoginStage = "greeting" | "named" | "checking" | "lobby" | "playing";

export type LoginEvent = "name" | "password" | "refused" | "accepted" | "banner" | "play" | "farewell";

const TRANSITIONS: Readonly<Record<LoginStage, Partial<Record<LoginEvent, LoginStage>>>> = {
	greeting: { name: "named", password: "checking", play: "playing" },
	named: { password: "checking", refused: "greeting", accepted: "lobby", banner: "greeting", play: "playing" },
	checking: { refused: "greeting", accepted: "lobby", banner: "greeting", play: "playing" },
	lobby: { name: "named", password: "checking", banner: "greeting", play: "playing" },
	playing: { farewell: "lobby" }
};

export function nextStage(stage: LoginStage, event: LoginEvent): LoginStage {
	return TRANSITIONS[stage][event] ?? stage;
}
