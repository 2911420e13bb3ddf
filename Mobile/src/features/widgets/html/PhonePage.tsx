import { milliseconds } from "@mud-client/protocol/utils/Time";
import { actionOf } from "@mud-client/scripting/html/Actions";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { AppState, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import type { ShouldStartLoadRequest, WebViewErrorEvent } from "react-native-webview/lib/WebViewTypes";
import { DARK_COLOURS } from "@/theme/Colours";
import type { FrameProps } from "./FrameProps";
import { pageFor } from "./Page";
import { reportFault } from "./WebEngine";

/**
 * The web view opens addresses outside this list in the system's browser.
 * The list therefore allows all of them, so that `mayLoad` can refuse them.
 */
const EVERY_ORIGIN = ["*"];
const OWN_ADDRESS = "about:blank";
const SOON = milliseconds(60_000);

/** The web view percent-encodes addresses. */
function decodeId(id: string): string {
	try {
		return decodeURIComponent(id);
	}
	catch {
		return id;
	}
}

/** One web view, with scripts off and navigation blocked. */
export function PhonePage({ placed: { widget }, html, onLoad }: FrameProps): ReactNode {
	const [restarts, setRestarts] = useState(0);
	const lastEnd = useRef(-Infinity);
	const source = useMemo(() => ({ html: pageFor(html) }), [html]);

	function mayLoad({ url }: ShouldStartLoadRequest): boolean {
		const id = actionOf(url);
		if (id !== null) {
			widget.tap({ id: decodeId(id), x: 0, y: 0 });
		}
		return url === OWN_ADDRESS;
	}

	function fail({ nativeEvent }: WebViewErrorEvent): void {
		// Android follows a link if the refusal comes too late, and then shows an error page for an `action:` link.
		// That is no fault of the engine, so the page is reloaded.
		if (actionOf(nativeEvent.url ?? "") === null) {
			reportFault("failed");
		}
		else {
			setRestarts(restarts + 1);
		}
	}

	/** The system routinely kills a web view's process in the background, so it is restarted. It only counts as a fault if it dies again soon. */
	function restart(): void {
		const now = Date.now();
		if (now - lastEnd.current < SOON) {
			reportFault("killed");
		}
		else {
			setRestarts(restarts + 1);
		}
		lastEnd.current = AppState.currentState === "background" ? -Infinity : now;
	}

	return (
		<WebView
			key={restarts}
			aria-label={widget.title}
			source={source}
			originWhitelist={EVERY_ORIGIN}
			onShouldStartLoadWithRequest={mayLoad}
			javaScriptEnabled={false}
			domStorageEnabled={false}
			allowFileAccess={false}
			allowsLinkPreview={false}
			setSupportMultipleWindows={false}
			setBuiltInZoomControls={false}
			fraudulentWebsiteWarningEnabled={false}
			dataDetectorTypes={["none"]}
			automaticallyAdjustContentInsets={false}
			bounces={false}
			nestedScrollEnabled
			onLoad={onLoad}
			onError={fail}
			onRenderProcessGone={restart}
			onContentProcessDidTerminate={restart}
			style={styles.page}
		/>
	);
}

const styles = StyleSheet.create({
	page: { backgroundColor: DARK_COLOURS.page }
});
