// The frame of the Sign-in and Join forms: one narrow column that scrolls above the keyboard.

import { StyleSheet, useWindowDimensions } from 'react-native'

import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { spacing } from '#src/styles/metrics.js'

// In a lower window, the keyboard would cover the field unless the spacing shrinks.
const MIN_SPACIOUS_HEIGHT = 700

export function FormPage ({ title, onBack, children }) {
  const { height } = useWindowDimensions()

  return (
    <Page isScrollable header={<PageHeader title={title} onBack={onBack} />} contentStyle={[styles.content, height >= MIN_SPACIOUS_HEIGHT && styles.spacious]}>
      {children}
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { maxWidth: 440 },
  spacious: { paddingHorizontal: spacing.xl, paddingTop: 44, gap: spacing.xl }
})
