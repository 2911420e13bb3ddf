import type { ReactNode } from "react";
import type { Session } from "@mud-client/engine/session/Session";

export function WidgetDocks({ children }: { session: Session; children: ReactNode }): ReactNode {
	return children;
}
