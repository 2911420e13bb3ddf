import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { type ReactNode, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { SecurityBanner } from "./SecurityBanner";
import { useIsCutOff } from "./UseIsCutOff";

const SECOND = 1000;

function useSecondsUntil(time: Milliseconds | null): number {
	const { clock } = useClient();
	const [ticks, setTicks] = useState(0);
	useEffect(() => {
		const left = time === null ? 0 : time - clock.now();
		return left > 0 ? clock.after(milliseconds(left % SECOND || SECOND), () => setTicks(ticks + 1)) : undefined;
	}, [clock, time, ticks]);
	return time === null ? 0 : Math.ceil((time - clock.now()) / SECOND);
}

/** Says why a session isn't connected, and what happens next. The reason itself is in the output. */
export function StatusBanner({ session }: { session: Session }): ReactNode {
	const { state, attempt, maxAttempts, retryAt, waitingForNetwork } = useLive(session.status);
	const question = useLive(session.security.question);
	const seconds = useSecondsUntil(retryAt);
	if (useIsCutOff(session)) {
		return <Banner tone="warning" icon="offline" title={t("app:noNetwork")} message={waitingForNetwork ? t("session:status.waitingForNetwork") : undefined} />;
	}
	if (state === "reconnecting") {
		return <Banner tone="warning" icon="restart" message={t(seconds > 0 ? "session:status.waiting" : "session:status.trying", { attempt, maxAttempts, seconds })} />;
	}
	if (question) {
		return <SecurityBanner security={session.security} question={question} />;
	}
	return state === "error" ? <Banner tone="danger" message={t("session:status.failed")} /> : null;
}
