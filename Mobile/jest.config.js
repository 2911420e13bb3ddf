/** Packages that ship source or ES modules, which Babel has to translate for Jest. */
const TRANSLATED = [
	"\\.pnpm", "react-native", "@react-native", "expo", "@expo", "@react-navigation", "@shopify", "react-error-boundary",
	"@exodus", "dejavu-fonts-ttf", "flatqueue", "htmlparser2", "entities", "dom"
];

const project = platform => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
	resolver: "react-native-worklets/jest/resolver.js",
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
	setupFilesAfterEnv: ["<rootDir>/tests/native/support/NativeModules.ts"],
	transformIgnorePatterns: [`/node_modules/(?!${TRANSLATED.join("|")})`, "/node_modules/react-native-reanimated/plugin/", "/node_modules/@react-native/babel-preset/"]
});

// A failed test can leave a session running, which would keep Jest from ever ending.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, forceExit: true };
