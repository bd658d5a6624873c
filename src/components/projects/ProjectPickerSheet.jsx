// Chooses the project that clips move to, or makes a new one for them.

import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useSelector } from 'react-redux'

import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { getProjectName } from '#src/project/names.js'
import { selectProjectSummaries } from '#src/store/projects.js'
import { NewProjectDialog } from './NewProjectDialog.jsx'
import { ProjectThumbnail } from './ProjectThumbnail.jsx'

export function ProjectPickerSheet ({ isVisible, excludedProjectId, onSelect, onDismiss }) {
  const { t } = useTranslation()
  const summaries = useSelector(selectProjectSummaries)
  const [isNaming, setIsNaming] = useState(false)

  function selectNewProject (projectId) {
    setIsNaming(false)
    onSelect(projectId)
  }

  const renderProject = ({ item: summary }) => (
    <ListRow
      leading={<ProjectThumbnail thumbnail={summary.thumbnail} />}
      label={getProjectName(summary, t)}
      description={t('common.clipCount', { count: summary.clipCount })}
      onPress={() => onSelect(summary.id)}
    />
  )

  return (
    <>
      <BottomSheet isVisible={isVisible && !isNaming} onDismiss={onDismiss} title={t('home.moveToProject')} isScrollable={false}>
        <FlatList
          data={summaries.filter((summary) => summary.id !== excludedProjectId)}
          renderItem={renderProject}
          ListHeaderComponent={<ListRow icon={Plus} label={t('home.newProject')} onPress={() => setIsNaming(true)} />}
        />
      </BottomSheet>
      <NewProjectDialog isVisible={isVisible && isNaming} onCreated={selectNewProject} onCancel={() => setIsNaming(false)} />
    </>
  )
}
