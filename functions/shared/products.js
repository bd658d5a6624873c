// The add-ons' product ids, which are the same in the App Store and in Google Play.

export const PRODUCT_IDS = ['effects', 'chain_export', 'unlimited_layers']
