import type { PlacedWidget } from "@mud-client/engine/client";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { GestureArea } from "../gestures/GestureArea";
import type { FrameProps } from "./FrameProps";
import { HtmlFrame } from "./HtmlFrame";
import { PlainHtmlView } from "./PlainHtmlView";
import { reportFault, reportLoaded, useRestriction } from "./WebEngine";

const LOAD_PATIENCE_MS = 3000;

function WatchedFrame(props: Omit<FrameProps, "onLoad">): ReactNode {
	const [loaded, setLoaded] = useState(false);

	useEffect(() => {
		if (loaded) {
			reportLoaded();
			return undefined;
		}
		const timer = setTimeout(() => reportFault("slow"), LOAD_PATIENCE_MS);
		return () => clearTimeout(timer);
	}, [loaded]);

	return (
		<ErrorBoundary fallback={null} onError={() => reportFault("failed")}>
			<HtmlFrame {...props} onLoad={() => setLoaded(true)} />
		</ErrorBoundary>
	);
}

/** Shows a page in the web engine, or as plain text if the engine is restricted. A slow engine keeps loading out of view. */
export function HtmlWidget({ placed, html }: { placed: PlacedWidget; html: string }): ReactNode {
	const { widget } = placed;
	const restriction = useRestriction();
	return (
		<GestureArea widget={widget} tapAt={point => ({ id: null, ...point })}>
			{(restriction === null || restriction === "slow") && (
				<View collapsable={false} aria-hidden={restriction !== null} style={[StyleSheet.absoluteFill, restriction !== null && styles.unseen]}>
					<WatchedFrame placed={placed} html={html} />
				</View>
			)}
			{restriction !== null && <PlainHtmlView html={html} onTap={tap => widget.tap(tap)} />}
		</GestureArea>
	);
}

const styles = StyleSheet.create({
	unseen: { opacity: 0, pointerEvents: "none" }
});
