import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { FrameProps } from "./FrameProps";
import { PhonePage } from "./PhonePage";

interface Pages {
	/** The HTML of one or two web views. */
	readonly html: readonly string[];

	/** The indexes of the web view that is shown and of the one that is loading, or null for none. */
	readonly shown: number | null;
	readonly loading: number | null;
}

/** Decides the next state. Only one load runs at a time, and the next one takes the newest HTML. */
function advance(pages: Pages, newest: string): Pages {
	if (pages.shown === null || pages.loading !== null || pages.html[pages.shown] === newest) {
		return pages;
	}
	const hidden = 1 - pages.shown;
	if (pages.html[hidden] === newest) {
		return { ...pages, shown: hidden };
	}
	return { html: Object.assign([...pages.html], { [hidden]: newest }), shown: pages.shown, loading: hidden };
}

/** With scripts off, new HTML needs a full load, which flashes. It therefore loads in a second, hidden web view, and the two are then swapped. */
export function HtmlFrame({ html, onLoad, ...rest }: FrameProps): ReactNode {
	const [pages, setPages] = useState<Pages>({ html: [html], shown: null, loading: 0 });
	const next = advance(pages, html);
	if (next !== pages) {
		setPages(next);
	}

	function reveal(index: number): void {
		setPages(current => current.loading === index ? { ...current, shown: index, loading: null } : current);
		onLoad();
	}

	return pages.html.map((pageHtml, index) => (
		<View key={index} collapsable={false} aria-hidden={index !== pages.shown} style={[StyleSheet.absoluteFill, index !== pages.shown && styles.hidden]}>
			<PhonePage {...rest} html={pageHtml} onLoad={() => reveal(index)} />
		</View>
	));
}

const styles = StyleSheet.create({
	hidden: { opacity: 0, pointerEvents: "none" }
});
