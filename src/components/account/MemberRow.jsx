// One member of a shared project, with a menu button when the viewer may remove them.

import { isToday } from 'date-fns/isToday'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/IconButton.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useFormatters } from '#src/hooks/useFormatters.js'

const AVATAR_COLORS = ['teal', 'orange', 'purple', 'blue', 'pink', 'gray']

export function MemberRow ({ member: { role, joinedAt }, name, index, hasDivider, onMenuPress }) {
  const { t } = useTranslation()
  const { clipColors } = useAppTheme()
  const { formatDate } = useFormatters()
  const [initial] = name

  function describeRole () {
    if (role === 'owner') return t('account.members.owner')
    return isToday(joinedAt) ? t('account.members.editorJoinedToday') : t('account.members.editorJoinedOn', { date: formatDate(joinedAt) })
  }

  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: clipColors[AVATAR_COLORS[index % AVATAR_COLORS.length]] }]}>
      <Text variant='displaySmall' color='surface' maxFontSizeMultiplier={1}>{initial.toUpperCase()}</Text>
    </View>
  )

  return (
    <ListRow
      label={name}
      description={describeRole()}
      leading={avatar}
      trailing={onMenuPress && <IconButton icon={Ellipsis} label={t('common.menuFor', { name })} onPress={onMenuPress} style={styles.menuButton} />}
      hasDivider={hasDivider}
    />
  )
}

const styles = StyleSheet.create({
  avatar: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  menuButton: { marginRight: -10 }
})
