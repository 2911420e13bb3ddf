import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, TOUCH_TARGET } from "@/theme/Tokens";
import type { SwitchProps } from "./Switch";

const INPUT_STYLE = { position: "absolute", inset: 0, width: "100%", height: "100%", margin: 0, appearance: "none", borderRadius: RADIUS.row, cursor: "pointer" } as const;

/** react-native-web's own switch is too small for a thumb. */
export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
	const styles = useStyles();

	// A saved value reaches the screen a frame later, so the requested value is shown meanwhile to stop the switch flicking back.
	const [asked, setAsked] = useState<boolean | null>(null);
	useEffect(() => {
		if (asked === null) {
			return undefined;
		}
		const timer = setTimeout(() => setAsked(null), SETTLE_MS);
		return () => clearTimeout(timer);
	}, [asked]);
	const on = asked ?? value;

	return (
		<View style={styles.target}>
			<View style={[styles.track, on && styles.trackOn]}><View style={styles.thumb} /></View>
			<input
				type="checkbox"
				role="switch"
				aria-label={label}
				aria-checked={on}
				checked={on}
				style={INPUT_STYLE}
				onChange={event => {
					setAsked(event.target.checked);
					onChange(event.target.checked);
				}}
			/>
		</View>
	);
}

const SETTLE_MS = 250;

const useStyles = themedStyles(colours => ({
	target: { height: TOUCH_TARGET, justifyContent: "center" },
	track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colours.outline },
	trackOn: { alignItems: "flex-end", backgroundColor: colours.accent },
	thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colours.thumb }
}));
