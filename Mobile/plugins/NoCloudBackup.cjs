const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()";

const EXCLUDE_DATABASE = `    // The player's data stays on the device, so its folder is left out of iCloud backups.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("SQLite")
    var backupChoice = URLResourceValues()
    backupChoice.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupChoice)

`;

/** The iOS twin of Android's `allowBackup: false`, which app.json has no key for. */
module.exports = config => withAppDelegate(config, mod => {
	const { contents } = mod.modResults;
	if (!contents.includes(ANCHOR)) {
		throw new Error("AppDelegate.swift has changed: NoCloudBackup.cjs needs a new place for its code.");
	}
	if (!contents.includes(EXCLUDE_DATABASE)) {
		mod.modResults.contents = contents.replace(ANCHOR, EXCLUDE_DATABASE + ANCHOR);
	}
	return mod;
});
