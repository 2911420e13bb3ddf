export function PluginsScreen(): null {
	return null;
}
