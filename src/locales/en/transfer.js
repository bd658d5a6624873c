// Strings of import and the Export sheet.

export default {
  import: {
    importing: 'Importing',
    importingNumber: 'Importing {{fileNumber}} of {{fileCount}}',
    cancelling: 'Cancelling',
    imported_one: 'Imported {{count}} file',
    imported_other: 'Imported {{count}} files',
    failed_one: 'Couldn’t import {{count}} file',
    failed_other: 'Couldn’t import {{count}} files',
    othersImported_one: '{{count}} other file is on the map.',
    othersImported_other: '{{count}} other files are on the map.',
    defaultClipName: 'Imported clip'
  },
  export: {
    scope: 'What to export',
    scopes: {
      clip: 'This clip',
      chain: 'Chain as one file',
      layers: 'Layer mix',
      project: 'Whole project',
      zip: 'Zip of all audio'
    },
    emptyScopes: {
      chain: 'Chain two clips on the map first',
      layers: 'Every layer is muted',
      project: 'No clips yet',
      zip: 'No clips yet'
    },
    audioUnavailable: 'The audio is not on this phone',
    projectContents: 'Mix, stems and map',
    projectContentsWithoutChain: 'Clips and map; no chain to mix',
    clipHint: 'For one clip, use its menu on the map.',
    format: 'Format',
    formatNotes: {
      project: 'Always WAV, so that the stems line up exactly.',
      zip: 'Clips as recorded, without volume or effects.'
    },
    skippedClips_one: '{{count}} clip will be left out, because its audio is missing or damaged.',
    skippedClips_other: '{{count}} clips will be left out, because their audio is missing or damaged.',
    submit: 'Export and share',
    exporting: 'Exporting'
  },
  fileNames: {
    untitled: 'Untitled',
    chain: 'Chain',
    layers: 'Layers',
    mix: 'Mix',
    audio: 'Audio'
  },
  errors: {
    unsupportedFormat: 'Unsupported format. Choose a WAV, AAC, M4A, MP4 or MOV file.',
    tooLong: 'Longer than {{minuteCount}} minutes. Split it into shorter files first.',
    tooManyChannels: 'More than {{maximum}} channels. Mix it down to stereo first.',
    fileTooLarge: 'Too large to read on this phone. Use a file under 2 GB.',
    noAudioTrack: 'This file has no audio track.',
    empty: 'This file is empty.',
    damaged: 'This file is damaged or incomplete. Download or export it again.',
    unreadable: 'This file couldn’t be opened. If it is in the cloud, download it first.',
    notEnoughSpace: 'Not enough space. Free up {{size}} on this phone, then try again.',
    exportTooLong: 'Too long for one file. Shorten the chain or lower its repeats.',
    nothingToExport: 'There is no audio to export.',
    audioUnreadable: 'The audio of “{{name}}” is missing or damaged. You can export the other clips without it.'
  }
}
