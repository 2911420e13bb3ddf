/**
 * - greeting: the server has yet to be told who is there.
 * - named: one word has answered a name prompt.
 * - checking: a password has gone, and the server has yet to reply.
 * - lobby: menus and questions on either side of play.
 * - playing: other players can now put text on the screen.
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
