import { type ReactNode, useId } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/Icons";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
	title: string;

	/** One grey line, or several. */
	caption?: string | readonly string[];
	icon?: IconName;

	/** Draws the icon in the danger colour. */
	failed?: boolean;

	/** Dims the part that is tapped. The card's other controls still work. */
	disabled?: boolean;
	onPress?: () => void;
	onLongPress?: () => void;

	/** Separate controls before and after the card's tappable part. */
	leading?: ReactNode;
	trailing?: ReactNode;

	/** Shown below, across the card. */
	children?: ReactNode;
}

export function Card({ title, caption = [], icon, failed, disabled, onPress, onLongPress, leading, trailing, children }: Props): ReactNode {
	const styles = useStyles();
	const captionId = useId();
	const captions = [caption].flat().filter(Boolean);
	const mainStyle = [styles.main, Boolean(leading) && styles.afterLeading];
	const main = (
		<>
			{icon && <View style={[styles.badge, failed && styles.failedBadge]}><Icon name={icon} size={22} colour={failed ? "danger" : "accent"} /></View>}
			<View style={styles.texts}>
				<AppText variant="strong" numberOfLines={2}>{title}</AppText>
				<View id={captionId}>{captions.map((line, index) => <AppText key={index} variant="secondary" numberOfLines={2}>{line}</AppText>)}</View>
			</View>
		</>
	);
	return (
		<View style={styles.card}>
			<View style={styles.row}>
				{leading}
				{onPress
					? (
							<Touchable
								label={title}
								accessibilityHint={captions.join(". ")}
								aria-describedby={captionId}
								disabled={disabled}
								onPress={onPress}
								onLongPress={onLongPress}
								style={mainStyle}
							>
								{main}
							</Touchable>
						)
					: <View style={mainStyle}>{main}</View>}
				{trailing ? <View style={styles.trailing}>{trailing}</View> : null}
			</View>
			{children ? <View style={styles.below}>{children}</View> : null}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	card: { backgroundColor: colours.card, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
	row: { flexDirection: "row", alignItems: "center" },
	main: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.card, padding: SPACE.card, borderRadius: RADIUS.card },
	afterLeading: { paddingLeft: 0 },
	badge: { padding: 9, borderRadius: RADIUS.row, backgroundColor: colours.accentSoft },
	failedBadge: { backgroundColor: colours.dangerSoft },
	texts: { flex: 1 },
	trailing: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.small },
	below: { paddingHorizontal: SPACE.card, paddingBottom: SPACE.card, gap: SPACE.small }
}));
