// Strings of import and the Export sheet.

export default {
  import: {
    importing: '読み込み中',
    importingNumber: '読み込み中（{{fileNumber}}/{{fileCount}}）',
    cancelling: 'キャンセル中',
    imported_other: '{{count}}件のファイルを読み込みました',
    failed_other: '{{count}}件を読み込めませんでした',
    othersImported_other: 'ほかの{{count}}件はマップに追加しました。',
    defaultClipName: '読み込んだクリップ'
  },
  export: {
    scope: '書き出す内容',
    scopes: {
      clip: 'このクリップ',
      chain: 'チェーンを1ファイルに',
      layers: 'レイヤーのミックス',
      project: 'プロジェクト全体',
      zip: 'すべての音声（ZIP）'
    },
    emptyScopes: {
      chain: '先にマップでクリップをつないでください',
      layers: 'すべてのレイヤーがミュート中です',
      project: 'クリップがありません',
      zip: 'クリップがありません'
    },
    audioUnavailable: '音声がこの端末にありません',
    projectContents: 'ミックス、ステム、マップ',
    projectContentsWithoutChain: 'クリップとマップ（チェーンなし）',
    clipHint: 'クリップ単体は各クリップのメニューから。',
    format: '形式',
    formatNotes: {
      project: 'ステムの頭をそろえるため、WAVで書き出します。',
      zip: '音量やエフェクトをかけず、録音のまま書き出します。'
    },
    skippedClips_other: '音声が見つからないか壊れているため、{{count}}件のクリップは含まれません。',
    submit: '書き出して共有',
    exporting: '書き出し中'
  },
  fileNames: {
    untitled: '名称未設定',
    chain: 'チェーン',
    layers: 'レイヤー',
    mix: 'ミックス',
    audio: '音声'
  },
  errors: {
    unsupportedFormat: '対応していない形式です。WAV、AAC、M4A、MP4、MOVのファイルを選んでください。',
    tooLong: '{{minuteCount}}分を超えています。短いファイルに分けてから読み込んでください。',
    tooManyChannels: '{{maximum}}チャンネルを超えています。ステレオにミックスしてから読み込んでください。',
    fileTooLarge: 'この端末で読み込むには大きすぎます。2 GB未満のファイルを選んでください。',
    noAudioTrack: 'このファイルには音声トラックがありません。',
    empty: 'このファイルは空です。',
    damaged: 'ファイルが壊れているか、途中で切れています。ダウンロードまたは書き出しをやり直してください。',
    unreadable: 'ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。',
    notEnoughSpace: '空き容量が足りません。あと{{size}}空けてから、もう一度お試しください。',
    exportTooLong: '1つのファイルにするには長すぎます。チェーンを短くするか、リピート回数を減らしてください。',
    nothingToExport: '書き出せる音声がありません。',
    audioUnreadable: '「{{name}}」の音声が見つからないか、壊れています。ほかのクリップは書き出せます。'
  }
}
