import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_400Regular_Italic } from "@expo-google-fonts/jetbrains-mono/400Regular_Italic";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { FONTS } from "./Tokens";

/** Each weight is imported by its own path, because the package's index would bundle all sixteen. */
export const FONT_FILES = {
	[FONTS.mono]: JetBrainsMono_400Regular,
	[FONTS.monoBold]: JetBrainsMono_700Bold,
	[FONTS.monoItalic]: JetBrainsMono_400Regular_Italic
};
