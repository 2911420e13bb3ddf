export function AutomationScreen(): null {
	return null;
}
