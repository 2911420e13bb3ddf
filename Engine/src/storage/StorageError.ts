import { t } from "@mud-client/locales";
import { describeError } from "../utils/Errors";

/** SQLite's messages for faults of the device. They don't mean that the database is damaged, so it must not be set aside. */
const DEVICE_FAULT = /disk is full|disk I\/O error|is locked|out of memory|readonly database/;

/** The database can't be used, and has been left as it was. The message is for the player. */
export class StorageError extends Error {
	constructor(readonly kind: "newer" | "damaged" | "noStorage", cause?: unknown) {
		super(kind === "newer" ? t("storage:newer") : t(`storage:${kind}`, { reason: describeError(cause) }));
		this.name = "StorageError";
	}
}

export function asStorageError(error: unknown): never {
	throw error instanceof StorageError ? error : new StorageError(DEVICE_FAULT.test(describeError(error)) ? "noStorage" : "damaged", error);
}
