// The header in selection mode. Its close button and the back action end the selection.

import { useTranslation } from 'react-i18next'
import { Button } from '#src/components/common/Button.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'

export function SelectionHeader ({ selectedCount, onSelectAll, onDone }) {
  const { t } = useTranslation()
  return (
    <PageHeader title={t('map.selection.title', { selectedCount })} subtitle={t('map.selection.hint')} backIcon='close' backLabel={t('map.selection.end')} onBack={onDone}>
      <Button variant='text' isCompact label={t('map.selection.all')} accessibilityLabel={t('map.selection.selectAll')} onPress={onSelectAll} />
    </PageHeader>
  )
}
