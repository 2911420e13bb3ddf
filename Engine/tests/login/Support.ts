export const STORED = { characterName: "Bob", password: "c4nary;${x}’s" };
export const WILL_SGA = Uint8Array.of(255, 251, 3);
export const BANNER = "Welcome.\r\n\"connect <name> <password>\" lets you in.\r\n\"create <name> <password>\" makes a character.\r\n";

/** A plugin that prints all that it can see. */
export const SPY = `
	onLine(function(text, line) print(text, line.ansi) setVar("line" .. text, 1) end)
	onLine({ source = "input" }, function(text) print(text) end)
	onLine({ source = "sent" }, function(text) print(text) end)
	onGMCP("*", function(data) print(data.said) end)
	for key, value in pairs(getVar("$session")) do print(key, value) end`;

export function everythingVisible({ session, events }) {
	const texts = events.map(event => [event.text, event.line?.content.ansi(), event.content?.ansi(), event.failure]);
	return JSON.stringify([texts, session.history.get(), [...session.variables.all()], session.chat.get()]);
}
