// The three add-ons. Opened from a lock, it puts that add-on first and goes back once it is owned.

import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'

import { loadPrices } from '#src/actions/purchases.js'
import { Banner } from '#src/components/common/Banner.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { ProductCard } from '#src/components/store/ProductCard.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useServices } from '#src/hooks/useServices.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { PRODUCT_IDS, hasEntitlement } from '#src/project/entitlements.js'

/** Prices are not cached between visits, because the app store account and its currency can change. */
function usePrices () {
  const services = useServices()
  const query = useQuery({ queryKey: ['prices'], queryFn: () => loadPrices(services), retry: false, gcTime: 0 })
  const { isError, refetch } = query

  useEffect(() => {
    if (!isError) return
    let wasOnline = true
    return services.platform.network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) refetch()
      wasOnline = isOnline
    })
  }, [services, isError, refetch])
  return query
}

export function StorePage () {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const requestedId = useSearchParams()[0].get('productId')
  const isRequestOwned = useSelector((state) => hasEntitlement(state.purchases.byProductId, requestedId))
  const wasRequestOwned = useRef(isRequestOwned)
  const { data: prices, error, isPending, refetch } = usePrices()

  useEffect(() => {
    if (isRequestOwned && !wasRequestOwned.current) goBack()
    wasRequestOwned.current = isRequestOwned
  }, [isRequestOwned, goBack])

  const productIds = [...PRODUCT_IDS.filter((id) => id === requestedId), ...PRODUCT_IDS.filter((id) => id !== requestedId)]
  const header = (
    <>
      <PageHeader title={t('store.title')} onBack={goBack} />
      {error && <Banner message={getErrorMessage(t, error)} actionLabel={t('common.retry')} onAction={() => refetch()} />}
    </>
  )

  return (
    <Page isScrollable header={header}>
      <Text color='onSurfaceVariant'>{t('store.tagline')}</Text>
      {productIds.map((productId) => (
        <ProductCard
          key={productId}
          productId={productId}
          prices={prices}
          isPriceLoading={isPending}
          isHighlighted={productId === requestedId && !isRequestOwned}
        />
      ))}
      <Text variant='meta' style={styles.footnote}>{t('store.collaborationIsFree')}</Text>
    </Page>
  )
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto' }
})
