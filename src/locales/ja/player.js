export default {
  playChain: 'チェーンを再生',
  playChainFromHere: 'ここからチェーンを再生',
  playLayerGroup: 'レイヤーグループを再生',
  position: '再生位置',
  positionValue: '{{duration}}中 {{position}}',
  noChain: 'チェーンはまだありません',
  noChainHint: 'ハンドルを別のクリップへドラッグ',
  noAudio: '再生できる音声がありません',
  noAudioHint: 'ファイルがないかダウンロード中',
  chainSummary_other: 'チェーン · {{count}}クリップ',
  chainPosition: 'チェーン {{number}}/{{total}}',
  repeatPosition: '({{number}}/{{total}}回目)',
  clip: 'クリップ',
  layers: 'レイヤー',
  skippedClips_other: '「{{name}}」をスキップしました（計{{count}}件）。音声が見つからないか、破損またはダウンロード中です。',
  errors: {
    noChain: '再生できるチェーンがありません。クリップのハンドルを別のクリップへドラッグしてつなぎましょう。',
    nothingToPlay: '再生できません。音声が見つからないか、破損またはダウンロード中です。',
    playbackFailed: 'オーディオを使用できないため再生を停止しました。クリップは無事です。もう一度お試しください。'
  }
}
