export default {
  states: {
    syncing: '同期中',
    synced: '同期済み',
    error: '同期エラー',
    offline: 'オフライン',
    signedOut: '一時停止中',
    otherAccount: '一時停止中'
  },
  waiting: {
    offline: '接続が戻ると同期を再開します。',
    signedOut: 'サインインすると同期を再開します。',
    otherAccount: 'このプロジェクトは別のアカウントのものです。そのアカウントでサインインすると同期を再開します。'
  },
  transferCount: '{{number}} / {{count}}',
  uploading: '{{name}} をアップロード中 · {{percent}}',
  downloading: '{{name}} をダウンロード中 · {{percent}}',
  pendingChanges_other: '未送信の変更 {{count}} 件',
  checking: '変更を確認しています',
  allChangesSent: '変更はすべて送信済みです。',
  progressLabel: '同期の進行状況',
  changeRefused: '共有できなかった変更を元に戻しました。',
  clipsRefused_other: '{{count}} 件のクリップを共有できませんでした。インボックスに保存しています。',
  clipsOverLimit_other: '共有プロジェクトのクリップは {{maxCount}} 件までです。超えた {{count}} 件はインボックスに保存しました。',
  removed: '「{{name}}」のメンバーではなくなりました。',
  deleted: '「{{name}}」はオーナーが削除しました。',
  detached: '「{{name}}」の共有は終了しました。この端末のコピーは残ります。',
  removedWithClips_other: '「{{name}}」はなくなりました。未アップロードのクリップ {{count}} 件はインボックスに保存しました。',
  errors: {
    failed: '現在同期できません。変更はこの端末に保存されており、自動で再試行します。',
    accountRequired: '共有に使ったアカウントでサインインするか、先に共有画面で「同期をやめる」を選んでください。',
    audioDownloading: 'このクリップの音声はダウンロード中です。',
    audioNotOnDevice: '「{{name}}」の音声は利用できません。このクリップを削除すると同期が完了します。',
    deviceFull: '空き容量が足りないため音声をダウンロードできません。容量を空けてから再試行してください。',
    inboxNotShareable: 'インボックスは共有できません。クリップをプロジェクトに移動して共有してください。',
    mediaConflict: '「{{name}}」をアップロードできませんでした。クリップを複製し、元のクリップを削除してください。',
    mediaDamaged: '「{{name}}」の音声は破損しているため再生できません。',
    mediaInUse: 'この音声はまだクリップで使われています。',
    mediaMissing: '「{{name}}」の音声が共有プロジェクトに見つかりません。',
    mediaTooLarge: '「{{name}}」は {{maxMegabyteCount}} MB を超えています。トリミングか分割をすると共有できます。',
    notMember: 'このプロジェクトのメンバーではありません。',
    ownerOnly: 'この操作はプロジェクトのオーナーだけが行えます。',
    projectDeleted: 'このプロジェクトは削除されました。',
    quotaExceeded: 'オーナーの共有ストレージ（{{maxGigabyteCount}} GB）がいっぱいです。クリップか共有プロジェクトを削除してから再試行してください。',
    tooManyMembers: 'このプロジェクトのメンバーは上限の {{maxCount}} 人に達しています。',
    tooManyProjects: '共有できるプロジェクトは {{maxCount}} 件までです。どれかを削除してから共有してください。'
  }
}
