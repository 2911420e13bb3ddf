const ACTION_SCHEME = "action:";

/** The id in an `action:` link, or null for any other address. */
export function actionOf(href: string): string | null {
	return href.slice(0, ACTION_SCHEME.length).toLowerCase() === ACTION_SCHEME ? href.slice(ACTION_SCHEME.length) : null;
}
