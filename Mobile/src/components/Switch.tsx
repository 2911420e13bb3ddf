import type { ReactNode } from "react";
import { Switch as NativeSwitch } from "react-native";
import { useTheme } from "@/theme/Theme";

export interface SwitchProps {
	/** The whole accessible name. */
	label: string;
	value: boolean;
	onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
	const { colours } = useTheme();
	return (
		<NativeSwitch
			aria-label={label}
			value={value}
			onValueChange={onChange}
			hitSlop={8}
			thumbColor={colours.thumb}
			trackColor={{ true: colours.accent, false: colours.outline }}
		/>
	);
}
