import { FONT_SIZES } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { SettingsRow } from "@/components/SettingsRow";
import { Stepper } from "@/components/Stepper";
import { StyledLine } from "@/components/StyledLine";
import { SwitchRow } from "@/components/SwitchRow";
import { DataSection } from "@/features/transfer/DataSection";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { GAME_COLOURS } from "@/theme/Colours";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { TextSetting } from "./TextSetting";

const SAMPLE = StyledText.parse(t("settings:sample"));

type SwitchName = "fitText" | "localEcho" | "keepScreenAwake" | "stayConnected" | "plainHtmlWidgets";

function SwitchSetting({ name, hint = t(`settings:${name}.hint`) }: { name: SwitchName; hint?: string }): ReactNode {
	const { library } = useClient();
	const value = useLive(library.settings)[name];
	return <SwitchRow label={t(`settings:${name}.label`)} hint={hint} value={value} onChange={on => library.saveSettings({ [name]: on })} />;
}

export function SettingsScreen(): ReactNode {
	const { library } = useClient();
	const { fontSize } = useLive(library.settings);
	return (
		<Screen scroll title={t("app:tabs.Settings")} subtitle={t("settings:subtitle")}>
			<Section title={t("settings:sections.text")}>
				<SettingsRow label={t("settings:fontSize")}>
					<Stepper label={t("settings:fontSize")} value={fontSize} {...FONT_SIZES} onChange={size => library.saveSettings({ fontSize: size })} />
				</SettingsRow>
				<View aria-hidden style={styles.sample}>{SAMPLE.map((line, index) => <StyledLine key={index} content={line} fontSize={fontSize} />)}</View>
				<SwitchSetting name="fitText" />
				<TextSetting name="scrollbackLines" inputMode="numeric" />
			</Section>
			<Section title={t("settings:sections.commands")}>
				<SwitchSetting name="localEcho" />
				<TextSetting name="commandSeparator" code />
			</Section>
			<Section title={t("settings:sections.connection")}>
				<TextSetting name="defaultKeepaliveSec" inputMode="numeric" />
				<SwitchSetting name="keepScreenAwake" />
				{Platform.OS !== "web" && <SwitchSetting name="stayConnected" hint={Platform.OS === "ios" ? t("settings:stayConnected.iosHint") : undefined} />}
			</Section>
			<Section title={t("settings:sections.privacy")}>
				<SwitchSetting name="plainHtmlWidgets" />
				<AppText variant="caption">{t("settings:privacy")}</AppText>
			</Section>
			<DataSection />
		</Screen>
	);
}

const styles = StyleSheet.create({
	sample: { padding: SPACE.card, borderRadius: RADIUS.row, backgroundColor: GAME_COLOURS.background }
});
