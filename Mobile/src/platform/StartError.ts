/** A reason why the app can't open that the player can do something about. */
export class StartError extends Error {
	override readonly name = "StartError";

	constructor(readonly kind: "noLink" | "noStorage", cause?: unknown) {
		super(cause instanceof Error ? cause.message : kind, { cause });
	}
}
