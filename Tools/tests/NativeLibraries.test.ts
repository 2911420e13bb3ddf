import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { firebaseFilesIn, mergedPermissions } from "../src/NativeLibraries";

it("counts a library's permission unless the app removes it", () => {
	const app = `<uses-permission android:name="android.permission.INTERNET"/><uses-permission android:name="android.permission.CAMERA" tools:node="remove"/>`;
	const library = `<uses-permission android:name="android.permission.CAMERA"/>
		<!-- <uses-permission android:name="android.permission.NFC"/> -->
		<uses-permission
			android:maxSdkVersion="32" android:name="com.google.android.c2dm.permission.RECEIVE" />`;
	expect(mergedPermissions(app, [library])).toEqual(["INTERNET", "com.google.android.c2dm.permission.RECEIVE"]);
});

it("finds Firebase in a Gradle file and in a podspec", () => {
	const folder = mkdtempSync(join(tmpdir(), "mud-client-library-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	writeFileSync(join(folder, "build.gradle"), "implementation 'com.google.firebase:firebase-messaging:25.0.1'");
	writeFileSync(join(folder, "Push.podspec"), "s.dependency 'Firebase/Messaging'");
	writeFileSync(join(folder, "Plain.podspec"), "s.dependency 'React-Core'");
	expect(firebaseFilesIn(folder).map(path => basename(path)).sort()).toEqual(["Push.podspec", "build.gradle"]);
});
