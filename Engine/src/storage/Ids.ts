const randomDigits = (): string => Math.random().toString(36).slice(2, 12);

/** Unique on this device, and safe inside a secret store's key. It is not a secret. */
export function newId(): string {
	return randomDigits() + randomDigits();
}
