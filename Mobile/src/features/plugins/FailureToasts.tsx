export function FailureToasts(): null {
	return null;
}
