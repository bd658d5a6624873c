// One add-on in the Store. It keeps the result of its own last purchase or restore.

import { MAX_LAYER_COUNT } from '@riffatlas/functions/shared/entities.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { buyProduct, restoreProduct } from '#src/actions/purchases.js'
import { Card } from '#src/components/common/Card.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { FREE_LAYER_COUNT } from '#src/project/entitlements.js'
import { selectPurchaseStatus } from '#src/store/purchases.js'
import { spacing } from '#src/styles/metrics.js'

import { ProductControls } from './ProductControls.jsx'
import { ProductIllustration } from './ProductIllustration.jsx'
import { ProductMessage } from './ProductMessage.jsx'

// Below this window width, in units of the font scale, the controls go under the description.
const MIN_SIDE_BY_SIDE_WIDTH = 300

const BUY_OUTCOMES = { cancelled: 'purchaseCancelled' }
const RESTORE_OUTCOMES = { owned: 'restored', none: 'nothingToRestore', cancelled: 'restoreCancelled' }

function getMessage ({ t, activityType, result, status, pendingReason, isOffered }) {
  if (activityType) return { tone: 'progress', text: t(`store.activity.${activityType}`) }
  if (result?.error && status !== 'owned') return { tone: 'error', text: getErrorMessage(t, result.error) }
  if (status === 'pending') return { tone: 'warning', text: t(`store.pendingReasons.${pendingReason}`) }
  // The status can change later by itself, which outdates the result.
  const isCurrent = (result?.outcome === 'restored') === (status === 'owned')
  if (result?.outcome && isCurrent) return { tone: 'info', text: t(`store.outcomes.${result.outcome}`) }
  return status === 'none' && !isOffered ? { tone: 'info', text: t('store.notOffered') } : null
}

/** `prices` is undefined until the app store has answered. */
export function ProductCard ({ productId, prices, isPriceLoading, isHighlighted }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { width, fontScale } = useWindowDimensions()
  const runAction = useRunAction()
  const status = useSelector((state) => selectPurchaseStatus(state, productId))
  const pendingReason = useSelector((state) => state.purchases.byProductId[productId]?.pendingReason ?? 'payment')
  const activity = useSelector((state) => state.purchases.activity)
  const [result, setResult] = useState(null)

  async function runProductAction (action, outcomes) {
    const { value, error } = await runAction(action, { productId }, { isErrorShown: false })
    setResult({ outcome: outcomes[value], error })
  }

  const name = t(`store.products.${productId}.name`)
  const price = prices?.[productId]
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
  const activityType = activity?.productId === productId ? activity.type : null
  const message = getMessage({ t, activityType, result, status, pendingReason, isOffered: !prices || Boolean(price) })

  return (
    <Card testID={`product-${productId}`} contentStyle={styles.content} style={isHighlighted && { borderColor: colors.primary }}>
      {isHighlighted && (
        <View style={[styles.highlight, { backgroundColor: colors.primary }]}>
          <Text variant='buttonSmall' color='onPrimary'>{t('store.needed')}</Text>
        </View>
      )}
      <ProductIllustration productId={productId} />
      <View style={[styles.body, !isStacked && styles.sideBySide]}>
        <View style={[styles.description, !isStacked && styles.fill]}>
          <Text variant='subtitle' role='heading'>{name}</Text>
          <Text variant='meta'>{t(`store.products.${productId}.description`, { limit: MAX_LAYER_COUNT, freeLimit: FREE_LAYER_COUNT })}</Text>
        </View>
        <ProductControls
          name={name}
          status={status}
          price={price}
          isPriceLoading={isPriceLoading}
          isRow={isStacked}
          isDisabled={activity !== null}
          onBuy={() => runProductAction(buyProduct, BUY_OUTCOMES)}
          onRestore={() => runProductAction(restoreProduct, RESTORE_OUTCOMES)}
        />
      </View>
      {message && <ProductMessage {...message} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  highlight: { paddingHorizontal: 14, paddingVertical: spacing.xs },
  body: { paddingHorizontal: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { gap: spacing.xs, paddingVertical: spacing.md },
  fill: { flex: 1 }
})
