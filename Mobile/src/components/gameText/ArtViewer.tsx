import type { Block } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import { type ReactNode, useMemo, useState } from "react";
import { PixelRatio, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useClient } from "@/hooks/UseClient";
import { GAME_COLOURS } from "@/theme/Colours";
import { ThemeProvider } from "@/theme/Theme";
import { SPACE } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";
import { Header } from "../Header";
import { IconButton } from "../IconButton";
import { Overlay } from "../overlay/Overlay";
import { ScreenFrame } from "../ScreenFrame";
import { ArtRows } from "./ArtRows";

const FONT_SIZES = { min: 5, max: 48 };
const ZOOM_STEP = 1.25;
const NO_ACTIONS = { inert: true };

const zoomed = (size: number, factor: number): number => Math.min(FONT_SIZES.max, Math.max(FONT_SIZES.min, size * factor));

/** A table, map or banner at full size, to pan and zoom. */
export function ArtViewer({ block, onClose }: { block: Block; onClose: () => void }): ReactNode {
	const { settings } = useClient().library;
	const [size, setSize] = useState(() => settings.get().fontSize * PixelRatio.getFontScale());
	const zoom = (factor: number): void => setSize(current => zoomed(current, factor));
	const pinch = useMemo(() => Gesture.Pinch().runOnJS(true).onChange(({ scaleChange }) => setSize(current => zoomed(current, scaleChange))), []);
	const zoomButtons = (
		<>
			<IconButton icon="remove" label={t("reading:art.zoomOut")} disabled={size <= FONT_SIZES.min} onPress={() => zoom(1 / ZOOM_STEP)} />
			<IconButton icon="add" label={t("reading:art.zoomIn")} disabled={size >= FONT_SIZES.max} onPress={() => zoom(ZOOM_STEP)} />
		</>
	);
	return (
		<Overlay label={t("reading:art.title")} onClose={onClose}>
			<ThemeProvider dark>
				<ScreenFrame>
					<Header fullWidth title={t("reading:art.title")} onBack={onClose} actions={zoomButtons} />
					<GestureDetector gesture={pinch} touchAction="pan-x" userSelect="text">
						<View collapsable={false} style={styles.page}>
							<ScrollView indicatorStyle="white" contentContainerStyle={styles.grow}>
								<ScrollView horizontal nestedScrollEnabled indicatorStyle="white" contentContainerStyle={styles.sheet}>
									<View><ArtRows block={block} fontSize={Math.round(size * 2) / 2} actions={NO_ACTIONS} /></View>
								</ScrollView>
							</ScrollView>
						</View>
					</GestureDetector>
				</ScreenFrame>
			</ThemeProvider>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1, backgroundColor: GAME_COLOURS.background, ...webStyle({ colorScheme: "dark" }) },
	grow: { flexGrow: 1 },
	sheet: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.card }
});
