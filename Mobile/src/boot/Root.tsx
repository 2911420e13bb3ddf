import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";
import { App } from "@/App";
import type { Lifecycle } from "./Lifecycle";
import { StopScreen } from "./StopScreen";

export function Root({ lifecycle }: { lifecycle: Lifecycle }): ReactNode {
	const phase = useStore(lifecycle.phase);
	switch (phase.name) {
		case "running":
			return (
				<ErrorBoundary fallback={null} onError={error => void lifecycle.fail(error)}>
					<App client={phase.client} />
				</ErrorBoundary>
			);
		case "stopped":
			return <StopScreen reason={phase.reason} details={phase.details} recovery={phase.recovery} />;
		default:
			return null;
	}
}
