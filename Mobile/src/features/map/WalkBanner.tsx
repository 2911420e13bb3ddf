import type { Session } from "@mud-client/engine/client";
import type { WalkProgress } from "@mud-client/engine/map";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect } from "react";
import { Banner } from "@/components/Banner";
import { useLive } from "@/hooks/UseLive";
import { showToast } from "@/stores/Toasts";
import { roomName } from "./Names";

/** How many lines to search back for one that isn't blank or a prompt. */
const LINES_SEARCHED = 20;

interface Props {
	session: Session;

	/** Also shows the game's last line. A screen that hides the output needs this, or the player would miss "The door is closed". */
	showsLastLine?: boolean;
}

/** Shows a walk's progress, and a toast on arrival. With `showsLastLine`, a failed walk gets a toast too. */
export function WalkBanner({ session, showsLastLine = false }: Props): ReactNode {
	const { walker } = session.mapper;
	const progress = useLive(walker.progress);
	useEffect(() => walker.ended.on(end => {
		if (end === "arrived" || (showsLastLine && end !== "cancelled")) {
			showToast({ message: t(`map:walk.${end}`), tone: end === "arrived" ? "info" : "danger" });
		}
	}), [walker, showsLastLine]);
	const Shown = showsLastLine ? ProgressWithLastLine : Progress;
	return progress && <Shown session={session} progress={progress} />;
}

function ProgressWithLastLine({ session, progress }: { session: Session; progress: WalkProgress }): ReactNode {
	const recent = useLive(session.output).slice(-LINES_SEARCHED).filter(line => line.origin === "server" && !line.prompt);
	return <Progress session={session} progress={progress} lastLine={recent.map(line => line.content.text().trim()).filter(Boolean).pop()} />;
}

function Progress({ session: { mapper }, progress, lastLine }: { session: Session; progress: WalkProgress; lastLine?: string }): ReactNode {
	const destination = mapper.map.room(progress.destinationId);
	const words = destination && t("map:walk.progress", { room: roomName(destination), count: progress.stepsLeft });
	return words && (
		<Banner icon="walk" title={lastLine && words} message={lastLine ?? words} action={{ label: t("map:walk.stop"), onPress: () => mapper.walker.cancel() }} />
	);
}
