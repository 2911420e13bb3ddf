import type { GaugeReading } from "@mud-client/engine/client";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { GAME_COLOURS } from "@/theme/Colours";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { gaugeWords } from "./GaugeWords";

const BAR_HEIGHT = { usual: 20, thin: 13 };
const MAX_FONT_SCALE = 1.3;

const LEVEL_MARKS = {
	normal: null,
	warn: { name: "warning", colour: "warning" },
	critical: { name: "error", colour: "danger" }
} as const;

interface Props extends ViewProps {
	reading: GaugeReading;
	hideLabel?: boolean;

	/** Draws the thin version for the row above the command field, which leaves more height for the game. */
	thin?: boolean;
}

/** A labelled bar, for a dark background. A low level has a mark as well as a colour. */
export function Gauge({ reading, hideLabel, thin, ...rest }: Props): ReactNode {
	const styles = useStyles();
	const { bar, level, percent } = reading;
	const words = gaugeWords(reading);
	const mark = LEVEL_MARKS[level];
	const text = { variant: "caption", numberOfLines: 1, maxFontSizeMultiplier: thin ? 1.1 : MAX_FONT_SCALE } as const;
	const small = thin && styles.small;
	return (
		<View
			{...rest}
			accessible
			role="progressbar"
			aria-label={bar.label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent === null ? undefined : Math.round(percent)}
			aria-valuetext={words.spoken}
		>
			<View style={styles.caption}>
				<AppText {...text} style={[styles.label, small]}>{hideLabel ? " " : bar.label}</AppText>
				{mark && <Icon {...mark} size={thin ? 12 : 14} />}
				<AppText {...text} colour={mark?.colour} style={small}>{words.percent}</AppText>
			</View>
			<View style={[styles.track, thin && styles.thinTrack]}>
				<View testID="gauge-fill" style={[styles.fill, { width: `${percent ?? 0}%`, backgroundColor: bar.colours[level] }]} />
				<AppText {...text} colour="thumb" style={[styles.amount, small]}>{words.amount}</AppText>
			</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	caption: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, paddingHorizontal: SPACE.tight, userSelect: "none" },
	label: { flex: 1 },
	small: { fontSize: 11, lineHeight: BAR_HEIGHT.thin },
	track: { height: BAR_HEIGHT.usual, justifyContent: "center", overflow: "hidden", borderRadius: RADIUS.card, backgroundColor: colours.line, userSelect: "none" },
	thinTrack: { height: BAR_HEIGHT.thin },
	fill: { position: "absolute", top: 0, bottom: 0, left: 0 },

	// The shadow keeps the figures readable on any colour that the player picks.
	amount: { textAlign: "center", fontWeight: "600", textShadowColor: GAME_COLOURS.background, textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 2 }
}));
