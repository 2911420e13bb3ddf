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

/** An address outside this list is handed to the system's browser, so the list lets all through to be refused here. */
const EVERY_ORIGIN = ["*"];
const OWN_ADDRESS = "about:blank";
const SOON = milliseconds(60_000);

/** The engine percent-encodes an address. */
function decodeId(id: string): string {
	try {
		return decodeURIComponent(id);
	}
	catch {
		return id;
	}
}

/** One web view, with scripts off and nowhere to go. */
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
		// Android follows a link when the refusal is late, and shows an error page for an action. The engine is sound.
		if (actionOf(nativeEvent.url ?? "") === null) {
			reportFault("failed");
		}
		else {
			setRestarts(restarts + 1);
		}
	}

	/** The system routinely ends a web view's process in the background, so only one that ends again soon is given up. */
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
