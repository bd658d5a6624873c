// Shows the current notice in a snackbar above the page's footer, or at the top while an overlay is open.

import X from 'lucide-react-native/icons/x'
import { useEffect, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { undoChange } from '#src/actions/projects.js'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useShell } from '#src/hooks/useShell.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { dismissNotice } from '#src/store/notices.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'

const MIN_DURATION_MS = 4000
const ACTION_DURATION_MS = 8000
const READING_MS_PER_CHARACTER = 90

function Notice ({ notice: { id, messageKey, values, action } }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const dispatch = useDispatch()
  const runAction = useRunAction()
  const insets = useSafeAreaInsets()
  const { layout, navigation, noticeCallbacks } = useShell()
  const footerHeight = useSyncExternalStore(layout.subscribe, layout.getFooterHeight)
  const hasOverlay = useSyncExternalStore(layout.subscribe, layout.hasOverlay)
  const message = t([messageKey, 'common.errors.unexpected'], values)
  const durationMs = Math.max(action ? ACTION_DURATION_MS : MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER)
  const dismiss = useStableCallback(() => dispatch(dismissNotice({ id })))
  useAnnouncement(message)

  useEffect(() => {
    const timeout = setTimeout(dismiss, durationMs)
    return () => clearTimeout(timeout)
  }, [dismiss, durationMs])

  function performAction () {
    dismiss()
    if (action.path) navigation.router.navigate(action.path)
    else if (action.undoProjectId) runAction(undoChange, { projectId: action.undoProjectId })
    else noticeCallbacks.get(id)?.()
  }

  const position = hasOverlay ? { top: insets.top, bottom: 'auto' } : { bottom: Math.max(footerHeight, insets.bottom) }

  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismiss}
      testID='notice'
      wrapperStyle={[styles.wrapper, position]}
      contentStyle={styles.content}
      style={{ backgroundColor: colors.selected }}
    >
      <View style={styles.row}>
        <Text variant='bodySmall' color='onSelected' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.message}>{message}</Text>
        {action
          ? (
            <Touchable label={t(action.labelKey)} onPress={performAction} style={styles.action}>
              <Text variant='button' color='onSelected' align='center' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.actionLabel}>{t(action.labelKey)}</Text>
            </Touchable>
            )
          : <IconButton icon={X} iconSize={18} color='onSelected' label={t('common.dismissNotice')} onPress={dismiss} />}
      </View>
    </Snackbar>
  )
}

export function NoticeHost () {
  const notice = useSelector((state) => state.notices.current)
  return notice && <Notice key={notice.id} notice={notice} />
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, paddingBottom: 0, paddingHorizontal: spacing.sm },
  content: { marginHorizontal: 0, marginVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_MARGIN },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '45%', justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
  actionLabel: { textDecorationLine: 'underline' }
})
