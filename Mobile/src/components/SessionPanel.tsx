import type { Session } from "@mud-client/engine/client";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useSession } from "@/hooks/UseSession";
import { Screen } from "./Screen";

interface Props {
	sessionId: string;
	title: string;
	actions?: (session: Session) => ReactNode;
	children: (session: Session) => ReactNode;
}

/** A screen about one session. It goes back by itself when that session is closed. */
export function SessionPanel({ sessionId, title, actions, children }: Props): ReactNode {
	const navigation = useNavigation();
	const session = useSession(sessionId);
	useEffect(() => {
		if (!session) {
			navigation.goBack();
		}
	}, [navigation, session]);
	return session && (
		<Screen title={title} subtitle={session.status.get().name} onBack={navigation.goBack} actions={actions?.(session)}>
			{children(session)}
		</Screen>
	);
}
