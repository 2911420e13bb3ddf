/** A flood draws thousands of these a second, and react-native-web's Text costs several times what a bare element does. */
export const TextRun = "span";
