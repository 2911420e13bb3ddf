export function GaugesScreen(): null {
	return null;
}
