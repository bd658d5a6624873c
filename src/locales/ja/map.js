export default {
  importFile: 'ファイルを読み込む',
  playLayerGroup: 'レイヤーグループを再生',
  startTag: '開始',
  effectsBadge: 'FX',
  copying: 'オーディオをコピー中',
  empty: {
    title: '録音か読み込みで始めましょう',
    message: 'アイデアはクリップとしてマップに並びます。ハンドルから別のクリップへドラッグすると、続けて再生できます。'
  },
  toolbar: { import: '読み込み', playLayers: 'レイヤー再生' },
  syncStates: { local: '共有中', syncing: '同期中', synced: '同期済み', error: '未同期' },
  audioStatus: { downloading: 'ダウンロード中', unavailable: '音声なし' },
  audioStatusDetails: {
    downloading: 'オーディオをダウンロードしています。配置は今すぐ変更でき、完了すると再生できます。',
    unavailable: 'オーディオが見つからないか壊れているため、再生時はスキップします。録り直すか、削除してください。'
  },
  description: {
    playing: '再生中',
    chainStart: 'チェーンの開始',
    chainedTo: '次は{{name}}',
    repeats: '{{repeatCount}}回再生',
    effects: 'エフェクトあり',
    favorite: 'お気に入り'
  },
  nudge: { moveLeft: '左へ移動', moveRight: '右へ移動', moveUp: '上へ移動', moveDown: '下へ移動' },
  frame: {
    label: 'レイヤー {{layerCount}}/{{layerLimit}}',
    open: '{{label}}：{{name}}のレイヤーを開く',
    playWithChain: 'チェーンと一緒に再生：{{name}}のレイヤー'
  },
  colors: { orange: 'オレンジ', yellow: 'イエロー', green: 'グリーン', teal: 'ティール', blue: 'ブルー', purple: 'パープル', pink: 'ピンク', gray: 'グレー' },
  menu: {
    tempo: '{{bpm}} BPM',
    renameTitle: 'クリップ名を変更',
    color: 'カラー',
    favorite: 'お気に入り',
    rerecord: '録り直す',
    select: '選択',
    move: '移動',
    moveToProject: 'プロジェクトへ移動',
    setChainStart: 'チェーンの開始に設定',
    currentStart: '設定中',
    chainTo: '次につなぐ…',
    unchain: 'チェーンから外す',
    addToLayerGroup: 'レイヤーグループに追加',
    openLayers: 'レイヤーを開く',
    recordLayer: '重ね録り',
    effects: 'エフェクト',
    effectsOn: 'オン'
  },
  repeat: {
    title: 'リピート',
    off: 'オフ',
    hint: 'チェーンで「{{name}}」を再生する回数',
    option_other: '{{count}}回再生'
  },
  duplicate: { clipOnly: 'このクリップのみ', withLayers: 'レイヤーごと複製' },
  list: {
    title: 'クリップ一覧',
    filter: '名前で検索',
    noMatch: '該当するクリップはありません。',
    chainHint: '「{{name}}」の次に再生するクリップ',
    layerHint: '「{{name}}」と同時に再生するクリップ',
    layerGroup: 'レイヤーグループ（{{layerCount}}クリップ）',
    noOtherClips: 'ほかにクリップがありません。録音、読み込み、複製で追加してください。',
    noLayerGroups: 'レイヤーグループはまだありません。クリップのメニューから「レイヤーグループに追加」か「重ね録り」を選ぶと、同時に再生できます。'
  },
  tools: {
    title: 'マップツール',
    zoomToFit: '全体を表示',
    zoomIn: '拡大',
    zoomOut: '縮小',
    selectClips: 'クリップを選択',
    tidy: '整列',
    tidyHint: 'チェーンを再生順に並べます'
  },
  share: {
    exportHint: 'ほかのアプリやデバイスにオーディオを送ります',
    shareProject: 'プロジェクトを共有',
    shareProjectHint: 'このマップをメンバーと一緒に編集します'
  },
  selection: {
    title: '{{selectedCount}}件を選択中',
    hint: '順番にタップ',
    end: '選択を終了',
    all: 'すべて',
    selectAll: 'すべて選択',
    chain: '順につなぐ',
    layer: '重ねる'
  },
  notices: {
    copied: '「{{name}}」をコピーしました。どのプロジェクトにもペーストできます。',
    clipDeleted: '「{{name}}」を削除しました。',
    clipsDeleted_other: '{{count}}件のクリップを削除しました。',
    edgeRemoved: '「{{fromName}}」から「{{toName}}」へのつながりを外しました。',
    unchained: '「{{name}}」をチェーンから外しました。',
    playsWithChainOn: 'このレイヤーをチェーンと一緒に再生します。',
    playsWithChainOff: 'このレイヤーはチェーンと一緒に再生しません。',
    tidied: 'マップを整列しました。',
    moved_other: '{{count}}件のクリップを移動しました。',
    openProject: '開く'
  },
  lyrics: {
    title: '歌詞',
    label: '歌詞とコード',
    placeholder: 'Am        F\nここに歌詞を入力\n\nこのクリップの再生中と重ね録り中に表示されます。',
    tooLong_other: '{{count}}文字超えているため保存できません。',
    clipDeleted: 'このクリップは削除されたため、歌詞を保存できません。残したいテキストはコピーしてください。',
    leaveTitle: '変更を保存しますか？',
    leaveMessage: '入力した内容はまだ保存されていません。',
    saveAndLeave: '保存して戻る',
    keepEditing: '編集を続ける'
  }
}
