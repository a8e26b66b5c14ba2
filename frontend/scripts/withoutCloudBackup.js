// Expo config plugin. iOS copies the documents folder to iCloud unless told not to, and it holds
// clients' records and photos.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_ENDS = '    return super.application(application, didFinishLaunchingWithOptions';
const EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_ENDS))
      throw new Error('AppDelegate has changed: update withoutCloudBackup.js.');
    if (!contents.includes(EXCLUSION))
      mod.modResults.contents = contents.replace(LAUNCH_ENDS, EXCLUSION + LAUNCH_ENDS);
    return mod;
  });
