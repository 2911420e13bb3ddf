import { t } from "@mud-client/locales";
import { describeError } from "../utils/Errors";

/** The database can't be used, and has been left as it was. The message is for the player. */
export class StorageError extends Error {
	constructor(readonly kind: "newer" | "damaged", cause?: unknown) {
		super(kind === "newer" ? t("storage:newer") : t("storage:damaged", { reason: describeError(cause) }));
		this.name = "StorageError";
	}
}

export function asStorageError(error: unknown): never {
	throw error instanceof StorageError ? error : new StorageError("damaged", error);
}
