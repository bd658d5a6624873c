// An add-on's price or status, and its Restore button.

import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/Button.jsx'
import { Icon } from '#src/components/common/Icon.jsx'
import { Spinner } from '#src/components/common/Spinner.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'

const MIN_PRICE_WIDTH = 76

function StatusLabel ({ icon, color, label }) {
  return (
    <View style={styles.status}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant='buttonSmall' color={color}>{label}</Text>
    </View>
  )
}

function PriceButton ({ name, price, isPriceLoading, isDisabled, onBuy }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()

  if (isPriceLoading) {
    return (
      <View accessible role='progressbar' aria-label={t('store.loadingPrice')} style={[styles.price, styles.placeholder, { backgroundColor: colors.divider }]}>
        <Spinner color='onSurfaceVariant' />
      </View>
    )
  }
  return (
    <Button
      isCompact
      variant='primary'
      label={price ?? t('store.buy')}
      accessibilityLabel={price && t('store.buyLabel', { name, price })}
      isDisabled={isDisabled || !price}
      onPress={onBuy}
      style={styles.price}
    />
  )
}

export function ProductControls ({ status, isRow, isDisabled, onRestore, ...priceProps }) {
  const { t } = useTranslation()

  return (
    <View style={isRow ? styles.row : [styles.column, status !== 'owned' && styles.aboveRestore]}>
      {status === 'owned' && <StatusLabel icon={Check} color='success' label={t('store.owned')} />}
      {status === 'pending' && <StatusLabel icon={Clock} color='warning' label={t('store.pending')} />}
      {status === 'none' && <PriceButton isDisabled={isDisabled} {...priceProps} />}
      {status !== 'owned' && <Button variant='text' label={t('store.restore')} isDisabled={isDisabled} onPress={onRestore} />}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: MIN_PRICE_WIDTH },
  aboveRestore: { paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.md, paddingBottom: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
  price: { minWidth: MIN_PRICE_WIDTH },
  placeholder: { height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' }
})
