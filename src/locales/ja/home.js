export default {
  store: 'ストア',
  quickRecord: 'クイック録音',
  quickRecordHint: 'すぐに録音してインボックスへ',
  emptyTitle: 'プロジェクトは\nまだありません',
  emptyMessage: '思いついたら、歌って、弾いて、保存。マップでつなげば曲になります。',
  newProject: '新規プロジェクト',
  create: '作成',
  join: '参加',
  joinWithCode: 'コードで参加',
  projectCount_other: 'プロジェクト {{count}}',
  clipCount_other: 'クリップ {{count}}',
  shared: '共有中',
  memberCount_other: 'メンバー{{count}}人',
  loadFailed: '読み込めませんでした',
  renameProject: 'プロジェクト名を変更',
  duplicating: '複製中',
  exportZip: 'ZIPで書き出す',
  shareProject: 'プロジェクトを共有',
  moveToProject: 'プロジェクトに移動',
  deletion: {
    local: {
      title: '「{{name}}」を削除しますか？',
      message: '録音はすべてこの端末から削除されます。元には戻せません。',
      action: '削除'
    },
    owner: {
      title: '「{{name}}」を全員から削除しますか？',
      message: 'プロジェクトと録音が、メンバー全員の端末から削除されます。元には戻せません。',
      action: '削除'
    },
    editor: {
      title: '「{{name}}」から退出しますか？',
      message: 'この端末からは削除されますが、ほかのメンバーには残ります。未アップロードのクリップはインボックスに移動します。',
      action: '退出'
    }
  },
  search: 'プロジェクトやクリップを検索',
  searchShort: '検索',
  clearSearch: '検索をクリア',
  favoritesOnly: 'お気に入りのみ',
  playClip: '{{name}}を再生',
  pauseClip: '{{name}}を一時停止',
  quotedLyrics: '「{{text}}」',
  noResultsTitle: '見つかりません',
  noResultsMessage: 'プロジェクト名、クリップ名、歌詞から検索します。キーワードを減らしてみてください。',
  noFavoritesTitle: 'お気に入りはまだありません',
  noFavoritesMessage: 'マップでクリップのメニューを開き、星をタップします。'
}
