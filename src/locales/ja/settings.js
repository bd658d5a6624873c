export default {
  title: '設定',
  display: '表示',
  language: '言語',
  languages: { system: 'システム', ja: '日本語', en: 'English' },
  theme: 'テーマ',
  themes: { system: 'システム', light: 'ライト', dark: 'ダーク' },
  recording: '録音と再生',
  metronomeOutput: 'メトロノームの出力',
  outputs: { speaker: 'スピーカー', earphones: 'イヤホンのみ' },
  countIn: 'カウントイン',
  off: 'オフ',
  barCount_other: '{{count}}小節',
  defaultBpm: '標準テンポ',
  crossfade: 'クロスフェード',
  recordOnLaunch: '起動時に録音',
  recordOnLaunchHint: 'アプリを開くとすぐ録音を始めます。',
  latency: 'レイテンシー',
  latencyHint: '重ね録りのズレを補正します。',
  thisPhone: 'この端末',
  deleted: {
    title: '最近削除した項目',
    retention: '削除したクリップと、編集や録り直しの前の音声は、{{dayCount}}日間ここに残ります。',
    emptyTitle: '項目はありません',
    kinds: { clip: '削除したクリップ', replacedAudio: '変更前の音声' },
    daysLeft_other: '残り{{count}}日',
    playNamed: '{{name}}を再生',
    stopNamed: '{{name}}を停止',
    restore: '復元',
    restoreNamed: '{{name}}を復元',
    restored: '「{{name}}」をマップに戻しました。',
    show: '表示',
    removeNamed: '{{name}}を今すぐ削除',
    removeAll: 'すべて今すぐ削除',
    removeTitle_other: '{{count}}件の録音を完全に削除しますか？',
    removeMessage: '音声は元に戻せません。プロジェクトの取り消し履歴も消去されます。'
  },
  storage: {
    title: 'ストレージ',
    used: '録音の使用量',
    explanation: '端末の空き容量は{{freeSize}}です。使用量には「最近削除した項目」も含まれます。'
  },
  about: {
    title: 'このアプリについて',
    version: 'バージョン {{version}}（{{buildNumber}}）',
    licenses: 'オープンソースライセンス',
    privacy: 'プライバシー',
    topics: {
      recordings: {
        title: '録音は端末の中に',
        text: '録音はこの端末とそのバックアップに保存されます。マイクを使うのは、録音中とレイテンシー測定中だけです。'
      },
      sharing: {
        title: '共有するときだけ送信',
        text: 'サインインすると、メールアドレスと表示名を保存します。プロジェクトを共有すると、メンバーのためにクリップ、歌詞、マップを保存します。アカウントは設定から削除できます。'
      },
      purchases: {
        title: '購入',
        text: 'お支払いはアプリストアが処理します。アドオンの確認のため、レシートのみを受け取ります。'
      },
      tracking: {
        title: 'トラッキングなし',
        text: '広告もアクセス解析もありません。'
      }
    }
  }
}
