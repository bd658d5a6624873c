export default {
  errors: {
    audioMissing: 'このクリップの音声がこの端末にありません。',
    audioDamaged: 'このクリップの音声ファイルが壊れているため、読み込めません。'
  }
}
