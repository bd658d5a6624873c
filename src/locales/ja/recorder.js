export default {
  takeName: 'テイク {{number}}',
  newTake: '新しいテイク',
  layerSubtitle: '「{{name}}」に重ね録り',
  replaceSubtitle: '再録音：{{name}}',
  cannotRecord: '録音できません',
  saveTake: 'テイクを保存',
  redoTake: '録り直す',
  trim: 'トリム',
  listen: '試聴',
  pauseListening: '試聴を一時停止',
  position: '再生位置',
  marker: 'マーカー',
  markerCount_other: 'マーカー {{count}}',
  addMarker: 'マーカーを追加',
  level: 'レベル',
  clipping: '音割れ',
  elapsedTime: '録音時間 {{time}}',
  barAndBeat: '{{barNumber}}小節 {{beatNumber}}拍',
  countInBeats_other: 'あと{{count}}拍',
  statuses: {
    ready: 'スタンバイ',
    starting: '準備中',
    countingIn: 'カウント中',
    recording: '録音中',
    paused: '一時停止中',
    playing: '再生中',
    saving: '保存中'
  },
  metronome: {
    title: 'メトロノーム',
    options: 'メトロノームの設定',
    bpm: 'BPM',
    tap: 'TAP',
    tapTempo: 'タップテンポ',
    beatsPerBar: '拍子',
    accentHint: '1拍目にアクセント',
    beatCount_other: '{{count}}拍子',
    withCountIn: '{{meter}}・カウントあり',
    countIn: 'カウントイン',
    off: 'なし',
    barCount_other: '{{count}}小節',
    output: 'クリックの出力先',
    outputs: { earphones: 'イヤホンのみ', speaker: 'スピーカー' }
  },
  warnings: {
    clickMuted: 'イヤホン未接続のため、クリックは消音中です。',
    layerWithoutEarphones: 'イヤホンを使わないと、再生音も一緒に録音されます。',
    uncalibrated: 'ずれを防ぐにはレイテンシーを測定します。',
    silence: '音が入っていません。マイクがミュートされていないか、ほかのアプリが使っていないか確認してください。',
    nearLimit: '1テイクは最長4時間です。残り5分を切りました。'
  },
  problems: {
    interrupted: '通話やほかのアプリの音声で一時停止しました。テイクは残っています。録音ボタンで続きを録れます。',
    interrupted_empty: '通話やほかのアプリの音声で停止しました。録音ボタンでもう一度始められます。',
    routeChanged: '音声の出力先が変わったため一時停止しました。テイクは残っています。録音ボタンで続きを録れます。',
    routeChanged_empty: '音声の出力先が変わったため停止しました。録音ボタンでもう一度始められます。',
    storageFull: '空き容量が足りません。ここまでのテイクは保存できます。録音には200 MB以上の空きが必要です。',
    storageFull_empty: '空き容量が足りません。200 MB以上空けてから録音してください。',
    lengthLimit: '上限の4時間に達しました。テイクは残っています。保存してから次を録音してください。',
    recorderError: 'マイクが停止しました。テイクは残っています。録音ボタンで続きを録れます。',
    recorderError_empty: 'マイクが停止しました。録音ボタンでもう一度お試しください。',
    writeFailed: 'ストレージに書き込めず、一時停止しました。テイクを保存するか、録音ボタンでもう一度お試しください。',
    startFailed: 'マイクを開始できませんでした。通話やほかの録音を終了してから録音してください。'
  },
  permission: {
    title: 'マイクがオフです',
    message: 'アイデアを録音するにはマイクへのアクセスが必要です。録音は、共有しないかぎりこの端末の中だけに保存されます。',
    allow: 'マイクを許可'
  },
  leave: {
    title: 'テイクを保存しますか？',
    message: 'まだ保存されていません。破棄したテイクは元に戻せません。',
    recordingMessage: '録音は続いています。破棄したテイクは元に戻せません。'
  },
  redo: {
    title: '最初から録り直しますか？',
    message: 'ここまでの録音は削除され、元に戻せません。',
    confirm: '削除して録り直す'
  },
  recovery: {
    title_other: '未保存のテイク {{count}}件',
    message: '{{date}} のテイク（{{duration}}）が保存されないまま残っています。「{{project}}」に保存しますか？',
    replaceMessage: '{{date}} の再録音（{{duration}}）が保存されないまま残っています。保存すると「{{project}}」の元のクリップの音声と置き換わります。',
    discardTitle: 'このテイクを削除しますか？',
    discardMessage: '{{date}} のテイク（{{duration}}）は元に戻せません。'
  },
  notification: {
    title: '録音中',
    message: 'Riff Atlas でテイクを録音しています。'
  },
  latency: {
    title: 'レイテンシー',
    introduction: '再生した音がマイクに戻るまでには少し遅れがあります。重ね録りしたレイヤーをその分だけ前にずらし、聴こえたとおりのタイミングに揃えます。',
    outputs: { speaker: 'スピーカー', wired: '有線イヤホン', bluetooth: 'Bluetooth' },
    speakerInstruction: '静かな場所で音量を上げてください。クリック音が6回鳴ります。',
    earphonesInstruction: 'イヤホンを耳から外してマイクに近づけ、音量を上げてください。クリック音が6回鳴ります。',
    open: '測定',
    start: '測定を開始',
    listening: '測定中',
    measured: '測定結果は {{latencyMs}} ms でした。この出力の設定として保存しました。',
    manual: '手動で設定',
    manualHint: 'レイヤーが遅れて聴こえるときは値を大きく、早く聴こえるときは小さくします。録音済みのレイヤーは動きません。',
    valueLabel: '{{name}}のレイテンシー',
    unit: 'ms',
    inUse: '使用中',
    notSet: '未設定'
  },
  errors: {
    emptyTake: 'まだ何も録音されていません。先に録音してください。',
    markerLimit: 'マーカーは1テイクに{{limit}}個までです。',
    backgroundUnavailable: 'アプリを離れると録音が止まることがあります。このテイクの間は開いたままにしてください。',
    recoveryFailed: '未保存のテイクを確認できませんでした。削除されたものはありません。次回の起動時にもう一度確認します。',
    microphoneOff: '測定にはマイクが必要です。設定でオンにしてください。',
    latencyNotHeard: 'クリック音をうまく拾えなかったため、設定は変更していません。音量を上げ、静かな場所でもう一度お試しください。',
    latencyInterrupted: '測定が中断されたため、設定は変更していません。もう一度お試しください。'
  }
}
