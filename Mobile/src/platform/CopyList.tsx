/** Only a desktop keeps copies. */
export function CopyList(): null {
	return null;
}
