import type { ReactNode } from "react";

export function WidgetView(_props: { placed: unknown }): ReactNode {
	return null;
}
