import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Users from 'lucide-react-native/icons/users'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Icon } from '#src/components/common/Icon.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useFormatters } from '#src/hooks/useFormatters.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { BORDER_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { ProjectThumbnail } from './ProjectThumbnail.jsx'

export const ProjectRow = memo(function ProjectRow ({ summary, onOpenMenu }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { formatRelativeDate } = useFormatters()
  const navigate = useNavigate()
  const memberCount = useSelector((state) => selectSyncStatus(state, summary.id)?.members.length ?? 0)
  const name = getProjectName(summary, t)
  const contents = `${t('common.clipCount', { count: summary.clipCount })} · ${formatDuration(summary.frameCount)}`
  const date = formatRelativeDate(summary.updatedAt)
  const sharing = summary.remoteId && (memberCount > 1 ? t('home.memberCount', { count: memberCount }) : t('home.shared'))

  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      <Touchable
        label={name}
        accessibilityHint={[contents, date, sharing].filter(Boolean).join(', ')}
        onPress={() => navigate(paths.map({ projectId: summary.id }))}
        onLongPress={() => onOpenMenu(summary.id)}
        style={styles.content}
      >
        <ProjectThumbnail thumbnail={summary.thumbnail} />
        <View style={styles.texts}>
          <Text variant='subtitle' numberOfLines={2} style={styles.name}>{name}</Text>
          <Text variant='meta'>{contents}</Text>
          <View style={styles.details}>
            <Text variant='meta'>{sharing ? `${date} ·` : date}</Text>
            {sharing ? <Icon icon={Users} size={13} color='onSurfaceVariant' /> : null}
            {sharing ? <Text variant='meta'>{sharing}</Text> : null}
          </View>
        </View>
      </Touchable>
      <IconButton icon={Ellipsis} color='onSurfaceVariant' label={t('common.menuFor', { name })} onPress={() => onOpenMenu(summary.id)} />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: PAGE_MARGIN, marginRight: 6, borderBottomWidth: BORDER_WIDTH },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  texts: { flex: 1 },
  name: { marginBottom: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 }
})
