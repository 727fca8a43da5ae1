const { withAppDelegate } = require("expo/config-plugins");

const START = "    let delegate = ReactNativeDelegate()\n";
const EXCLUDE = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? (documents as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)

`;

/** Keeps the saved chats, which expo-sqlite puts in Documents, out of an iPhone's backups. */
module.exports = (config) =>
  withAppDelegate(config, (next) => {
    const { contents } = next.modResults;
    if (!contents.includes(START)) throw new Error("AppDelegate.swift has changed its shape");
    next.modResults.contents = contents.replace(EXCLUDE, "").replace(START, EXCLUDE + START);
    return next;
  });
