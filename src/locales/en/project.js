export default {
  inbox: 'Inbox',
  recovered: 'Recovered',
  copyName: '{{name}} copy',
  earlierVersionName: '{{name}} (earlier)',
  audioRecovered_one: 'Found a recording that had no clip. It is on the map as “Recovered”.',
  audioRecovered_other: 'Found {{count}} recordings that had no clip. They are on the map as “Recovered”.',
  recordsDamaged_one: 'One item in this project is damaged and is hidden. Everything else opened.',
  recordsDamaged_other: '{{count}} items in this project are damaged and are hidden. Everything else opened.',
  recoveryPostponed: 'Couldn’t check this project for lost recordings. Nothing was removed; it is checked again next launch.',
  clipsNotCopied_one: 'One clip’s audio is missing or damaged, so the copy leaves it out.',
  clipsNotCopied_other: 'The audio of {{count}} clips is missing or damaged, so the copy leaves them out.',
  errors: {
    audioExpired: 'This recording is no longer in Recently Deleted.',
    notFound: 'This project is no longer on this phone.',
    entityNotFound: 'That is no longer on the map.',
    invalidValue: 'That value is out of range, so nothing was changed.',
    writeFailed: 'Couldn’t save that change. Your project is as it was. Free some space and try again.',
    newerFormat: 'Your projects were saved by a newer version of Riff Atlas. They are safe. Update the app to open them.',
    notEnoughSpace: 'There isn’t enough free space for the copy. Free some space and try again.',
    clipboardEmpty: 'Copy a clip first.',
    edgeToSelf: 'A clip can’t follow itself. Use Repeat or Loop to hear it again.',
    edgeClosesCycle: 'That would close a circle. Turn on Loop first.',
    layerLimit: 'A layer group holds up to {{limit}} clips.',
    entitlementRequired: 'This needs an add-on from the Store.'
  }
}
