const { withAppDelegate } = require('expo/config-plugins')

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`

/** iOS copies the documents folder, where drafts live, to iCloud, and expo-file-system has no way to stop it. */
module.exports = (config) => withAppDelegate(config, (mod) => {
  const { contents } = mod.modResults
  if (!LAUNCH.test(contents)) throw new Error('The AppDelegate has no launch method to keep drafts out of backups in')
  if (!contents.includes(EXCLUDE_DOCUMENTS)) mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`)
  return mod
})
