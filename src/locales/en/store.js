export default {
  title: 'Store',
  tagline: 'Pay once, keep it. No subscription.',
  collaborationIsFree: 'Inviting collaborators is free.',
  products: {
    effects: {
      name: 'Effects',
      description: 'High-pass, 3-band EQ, reverb and pan. Never changes the take.',
      unlocked: 'Effects are unlocked.',
      revoked: 'Effects was refunded and is locked again. Your clips keep their sound.'
    },
    chain_export: {
      name: 'Chain export & sharing',
      description: 'Send a chain as one file, or a whole project with stems.',
      unlocked: 'Chain export & sharing is unlocked.',
      revoked: 'Chain export & sharing was refunded and is locked again. Your projects are unchanged.'
    },
    unlimited_layers: {
      name: 'Unlimited layers',
      description: 'Play up to {{limit}} clips together instead of {{freeLimit}}.',
      unlocked: 'Unlimited layers is unlocked.',
      revoked: 'Unlimited layers was refunded and is locked again. Your groups keep every layer.'
    }
  },
  needed: 'Unlocks what you tapped',
  buy: 'Buy',
  buyLabel: 'Buy {{name}} for {{price}}',
  restore: 'Restore',
  loadingPrice: 'Loading the price',
  owned: 'Owned',
  pending: 'Pending',
  notOffered: 'This add-on isn’t available from your app store right now.',
  activity: {
    buying: 'Completing your purchase…',
    restoring: 'Looking for your purchase…'
  },
  pendingReasons: {
    payment: 'Waiting for the payment to be approved. It stays locked until then, and unlocks by itself.',
    confirmation: 'Paid, and waiting to be confirmed. It unlocks by itself, and you won’t be charged again.'
  },
  outcomes: {
    purchaseCancelled: 'Purchase cancelled. You weren’t charged.',
    restoreCancelled: 'Restore cancelled.',
    restored: 'Your purchase is restored.',
    nothingToRestore: 'Nothing to restore. Check that this phone uses the app store account that bought it.'
  },
  errors: {
    unreachable: 'Can’t reach the app store. Check your connection. Add-ons you own keep working.',
    unavailable: 'Purchases aren’t available on this phone right now. Add-ons you own keep working.',
    failed: 'The purchase didn’t go through. Try again, or tap Restore if you were charged.',
    invalidPurchase: 'The app store didn’t confirm this purchase. If you were charged, tap Restore or ask the app store for a refund.',
    busy: 'Another purchase is still in progress.'
  }
}
