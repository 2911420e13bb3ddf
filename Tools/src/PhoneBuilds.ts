import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { ROOT, say, ToolError } from "../Workspace.js";
import { expo, exportApp } from "./Build";
import { firebaseFilesIn, manifestsIn, mergedPermissions } from "./NativeLibraries";

const FORBIDDEN_SOURCES = {
	"desktop code": /(^|\/)Desktop\/src\/|src\/platform\/desktop\/|Engine\/src\/launcher\/|Mobile\/src\/.*\.web\.tsx?$|node_modules\/(ws|worker-timers|react-native-web)\//,
	"Firebase": /node_modules\/(@?firebase|@react-native-firebase|expo-notifications)\//,
	"fengari's host libraries": /fengari\/src\/(liolib|loslib|loadlib|ldblib)\.js$|node_modules\/(readline-sync|tmp)\//
};

/** These must be found, or the checks above would pass on a bundle that they can't see into. */
const EXPECTED_SOURCES = ["fengari/src/lvm.js", "react-native-tcp-socket/src/Socket.js", "src/platform/phone/PhoneTransport.ts"];

const ANDROID_PERMISSIONS = ["ACCESS_NETWORK_STATE", "FOREGROUND_SERVICE", "FOREGROUND_SERVICE_SPECIAL_USE", "INTERNET", "POST_NOTIFICATIONS", "VIBRATE", "WAKE_LOCK"];

/** One library of each way of linking, which must be found for the same reason as the expected sources. */
const EXPECTED_LIBRARIES = ["background-time", "react-native-notify-kit"];

/** What the two commands of Expo's autolinking print. */
interface Linked {
	modules?: { projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
	dependencies?: Record<string, { platforms: Record<string, { sourceDir?: string; podspecPath?: string } | null> }>;
}

function check(holds: boolean, failure: string): void {
	if (!holds) {
		throw new ToolError(failure);
	}
}

function sourcesIn(folder: string): string[] {
	return readdirSync(folder, { recursive: true, encoding: "utf8" })
		.filter(file => file.endsWith(".map"))
		.flatMap(file => (JSON.parse(readFileSync(join(folder, file), "utf8")) as { sources: string[] }).sources);
}

function checkBundle(platform: string, folder: string): void {
	say(`Exporting the ${platform} bundle…`);

	// Hermes's compiler has no build for Linux on Arm.
	const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
	exportApp(platform, folder, ["--source-maps", ...bytecode]);

	const sources = sourcesIn(folder);
	for (const [what, pattern] of Object.entries(FORBIDDEN_SOURCES)) {
		const found = sources.filter(source => pattern.test(source));
		check(found.length === 0, `The ${platform} bundle holds ${what}:\n${found.join("\n")}`);
	}
	for (const expected of EXPECTED_SOURCES) {
		check(sources.some(source => source.endsWith(expected)), `The ${platform} bundle lacks ${expected}.`);
	}
}

/** The folders of native code that a build would link. */
function linkedFolders(platform: "android" | "ios"): string[] {
	const cwd = join(ROOT, "Mobile");
	const ask = (command: string, name: string): Linked =>
		JSON.parse(execFileSync(process.execPath, ["node_modules/expo/bin/autolinking", command, "--platform", name, "--json"], { cwd, encoding: "utf8" })) as Linked;
	const { modules = [] } = ask("resolve", platform === "ios" ? "apple" : platform);
	const libraries = Object.values(ask("react-native-config", platform).dependencies ?? {}).flatMap(library => library.platforms[platform] ?? []);
	const folders = [
		...modules.flatMap(({ projects = [], pods = [] }) => [...projects.map(project => project.sourceDir), ...pods.map(pod => pod.podspecDir)]),
		...libraries.flatMap(({ sourceDir, podspecPath }) => podspecPath ? dirname(podspecPath) : sourceDir ?? [])
	];
	for (const expected of EXPECTED_LIBRARIES) {
		check(folders.some(linked => linked.includes(expected)), `The ${platform} build would not link ${expected}.`);
	}
	return folders;
}

function checkNativeProjects(folder: string): void {
	say("Generating the native projects…");
	for (const path of ["app.json", "package.json", "assets", "plugins"]) {
		cpSync(join(ROOT, "Mobile", path), join(folder, path), { recursive: true });
	}
	symlinkSync(join(ROOT, "Mobile/node_modules"), join(folder, "node_modules"), "junction");
	expo(["prebuild", folder, "--no-install"]);

	const read = (path: string): string => readFileSync(join(folder, path), "utf8");
	const manifest = read("android/app/src/main/AndroidManifest.xml");
	const androidLibraries = linkedFolders("android");
	const permissions = mergedPermissions(manifest, androidLibraries.flatMap(manifestsIn));
	check(permissions.join() === ANDROID_PERMISSIONS.join(), `Android asks for other permissions than expected: ${permissions.join(", ")}`);
	check(manifest.includes("android:foregroundServiceType=\"specialUse\""), "Android would refuse to start the foreground service.");
	check(manifest.includes("android:allowBackup=\"false\""), "Android would back the player's data up.");
	check(read("ios/MudClient/AppDelegate.swift").includes("isExcludedFromBackup"), "iOS would back the player's data up.");

	const info = read("ios/MudClient/Info.plist");
	check(manifest.includes("android:scheme=\"telnet\"") && info.includes("<string>telnet</string>"), "telnet:// links would not open the app.");

	const firebase = [...["android", "android/app", "ios"].map(path => join(folder, path)), ...androidLibraries, ...linkedFolders("ios")].flatMap(firebaseFilesIn);
	check(firebase.length === 0, `These files bring in Firebase:\n${firebase.join("\n")}`);
	check(!/aps-environment|remote-notification/.test(read("ios/MudClient/MudClient.entitlements") + info), "iOS would ask for push notifications.");

	const prompts = info.match(/\w+UsageDescription/g) ?? [];
	check(prompts.join() === "NSLocalNetworkUsageDescription", `iOS asks for other permissions than expected: ${prompts.join(", ")}`);
}

/** As much of a phone build as can be made without Apple's and Google's tools. */
export function checkPhoneBuilds(): void {
	const scratch = mkdtempSync(join(tmpdir(), "mud-client-phones-"));
	try {
		checkNativeProjects(join(scratch, "project"));
		checkBundle("ios", join(scratch, "ios"));
		checkBundle("android", join(scratch, "android"));
	}
	finally {
		rmSync(scratch, { recursive: true, force: true });
	}
}
