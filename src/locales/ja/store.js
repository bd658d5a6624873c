export default {
  title: 'ストア',
  tagline: 'すべて買い切り。月額料金はありません。',
  collaborationIsFree: 'メンバーの招待は無料です。',
  products: {
    effects: {
      name: 'エフェクト',
      description: 'ハイパス、3バンドEQ、リバーブ、パン。元のテイクはそのまま。',
      unlocked: 'エフェクトが使えるようになりました。',
      revoked: '返金されたため、エフェクトをロックしました。設定済みの音はそのままです。'
    },
    chain_export: {
      name: 'チェーンの書き出しと共有',
      description: 'チェーンを1つのファイルに。ステム付きでプロジェクトごと送ることも。',
      unlocked: 'チェーンの書き出しと共有が使えるようになりました。',
      revoked: '返金されたため、チェーンの書き出しと共有をロックしました。プロジェクトはそのままです。'
    },
    unlimited_layers: {
      name: 'レイヤー上限解除',
      description: '同時に鳴らせるクリップが{{freeLimit}}個から{{limit}}個に。',
      unlocked: 'レイヤーの上限を解除しました。',
      revoked: '返金されたため、レイヤーの上限を元に戻しました。作成済みのグループはそのままです。'
    }
  },
  needed: '選んだ機能に必要です',
  buy: '購入',
  buyLabel: '{{name}}を{{price}}で購入',
  restore: '復元',
  loadingPrice: '価格を読み込み中',
  owned: '購入済み',
  pending: '保留中',
  notOffered: 'このアドオンは現在、お使いのアプリストアでは購入できません。',
  activity: {
    buying: '購入手続き中…',
    restoring: '購入履歴を確認中…'
  },
  pendingReasons: {
    payment: 'お支払いの完了を待っています。完了すると自動でロックが解除されます。',
    confirmation: 'お支払いは完了しました。確認がとれしだい自動で使えるようになります。再度請求されることはありません。'
  },
  outcomes: {
    purchaseCancelled: '購入をキャンセルしました。料金はかかっていません。',
    restoreCancelled: '復元をキャンセルしました。',
    restored: '購入を復元しました。',
    nothingToRestore: '復元できる購入がありません。購入時と同じアプリストアのアカウントかご確認ください。'
  },
  errors: {
    unreachable: 'アプリストアに接続できません。通信環境をご確認ください。購入済みのアドオンは引き続き使えます。',
    unavailable: '現在この端末では購入できません。購入済みのアドオンは引き続き使えます。',
    failed: '購入を完了できませんでした。もう一度お試しください。請求済みの場合は「復元」をタップしてください。',
    invalidPurchase: 'この購入をアプリストアで確認できませんでした。請求済みの場合は「復元」をタップするか、アプリストアに返金を申請してください。',
    busy: 'ほかの購入手続きが進行中です。'
  }
}
