import type { IconName } from "@/constants/Icons";

/** Something the player can do, offered by a menu, a banner or a toast. */
export interface Action {
	readonly label: string;
	readonly onPress: () => void;
	readonly icon?: IconName;
	readonly destructive?: boolean;
}
