/** A wrong argument or an unreadable file. Its message is one line that names the cause. */
export class UsageError extends Error {
	constructor(message: string) {
		super(message.replace(/\s*[\r\n]\s*/g, " "));
	}
}
