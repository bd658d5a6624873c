export default {
  title: 'Settings',
  display: 'Display',
  language: 'Language',
  languages: { system: 'System', ja: '日本語', en: 'English' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  recording: 'Recording and playback',
  metronomeOutput: 'Metronome output',
  outputs: { speaker: 'Speaker', earphones: 'Earphones only' },
  countIn: 'Count-in',
  off: 'Off',
  barCount_one: '{{count}} bar',
  barCount_other: '{{count}} bars',
  defaultBpm: 'Default BPM',
  crossfade: 'Crossfade',
  recordOnLaunch: 'Record on launch',
  recordOnLaunchHint: 'Opening the app starts a take.',
  latency: 'Latency',
  latencyHint: 'Keeps recorded layers in time.',
  thisPhone: 'This phone',
  deleted: {
    title: 'Recently Deleted',
    retention: 'Deleted clips, and audio that you edited or recorded over, stay here for {{dayCount}} days.',
    emptyTitle: 'Nothing deleted',
    kinds: { clip: 'Deleted clip', replacedAudio: 'Earlier version' },
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    playNamed: 'Play {{name}}',
    stopNamed: 'Stop {{name}}',
    restore: 'Restore',
    restoreNamed: 'Restore {{name}}',
    restored: '“{{name}}” is back on its map.',
    show: 'Show',
    removeNamed: 'Remove {{name}} now',
    removeAll: 'Remove all now',
    removeTitle_one: 'Remove this recording?',
    removeTitle_other: 'Remove {{count}} recordings?',
    removeMessage: 'The audio is gone for good, and the project’s Undo history is cleared.'
  },
  storage: {
    title: 'Storage',
    used: 'Used by recordings',
    explanation: '{{freeSize}} free on this phone. Sizes include Recently Deleted.'
  },
  about: {
    title: 'About',
    version: 'Version {{version}} ({{buildNumber}})',
    licenses: 'Open-source licences',
    privacy: 'Privacy',
    topics: {
      recordings: {
        title: 'Your recordings stay here',
        text: 'They are kept on this phone and in its backups. The microphone is on only while you record or test latency.'
      },
      sharing: {
        title: 'Sharing is your choice',
        text: 'If you sign in, we store your email address and display name. If you share a project, we store its clips, lyrics and map for its members. You can delete your account in Settings.'
      },
      purchases: {
        title: 'Purchases',
        text: 'Your app store takes the payment. We receive only its receipt, to confirm the add-on.'
      },
      tracking: {
        title: 'No tracking',
        text: 'There are no ads and no analytics.'
      }
    }
  }
}
