export default {
  inbox: 'インボックス',
  recovered: '復元された録音',
  copyName: '{{name}} のコピー',
  earlierVersionName: '{{name}}（変更前）',
  audioRecovered_other: 'クリップのない録音が{{count}}件見つかりました。「復元された録音」としてマップに追加しました。',
  recordsDamaged_other: '破損している{{count}}件の項目を非表示にしています。ほかの項目はそのまま使えます。',
  recoveryPostponed: '録音の確認ができませんでした。削除されたものはありません。次回の起動時にもう一度確認します。',
  clipsNotCopied_other: '音声が見つからないか破損している{{count}}件のクリップは、複製に含めていません。',
  errors: {
    audioExpired: 'この録音は「最近削除した項目」にもう残っていません。',
    notFound: 'このプロジェクトは端末にありません。',
    entityNotFound: 'この項目はすでにマップにありません。',
    invalidValue: '値が範囲外のため、変更していません。',
    writeFailed: '変更を保存できませんでした。プロジェクトは元のままです。空き容量を確保してもう一度お試しください。',
    newerFormat: 'プロジェクトは新しいバージョンの Riff Atlas で保存されています。データは無事です。アプリを更新してください。',
    notEnoughSpace: 'コピーに必要な空き容量がありません。空き容量を確保してもう一度お試しください。',
    clipboardEmpty: '先にクリップをコピーしてください。',
    edgeToSelf: '同じクリップにはつなげません。繰り返すにはリピートかループを使います。',
    edgeClosesCycle: '輪になるつなぎ方です。先にループをオンにしてください。',
    layerLimit: 'レイヤーグループに入れられるのは{{limit}}クリップまでです。',
    entitlementRequired: 'この機能にはストアのアドオンが必要です。'
  }
}
