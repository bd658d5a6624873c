// Renders a project's pages only while the project is loaded, and leaves for Home when it is deleted.

import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'
import { openProject } from '#src/actions/projects.js'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useProjectSync } from '#src/hooks/useProjectSync.js'
import { useServices } from '#src/hooks/useServices.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { selectProjectState } from '#src/store/projects.js'

function LoadedProject ({ projectId, children }) {
  useProjectSync(projectId)
  return children
}

export function ProjectRoute ({ children }) {
  const { t } = useTranslation()
  const { projectId } = useParams()
  const services = useServices()
  const navigate = useNavigate()
  const goBack = useGoBack()
  const isLoaded = useSelector((state) => Boolean(selectProjectState(state, projectId)))
  const summary = useSelector((state) => isLoaded ? undefined : state.projects.summaries[projectId])
  const { isSuccess, isFetching, error, refetch } = useQuery({
    queryKey: ['openProject', projectId],
    queryFn: async () => {
      await openProject(services, { projectId })
      return projectId
    },
    retry: false,
    gcTime: 0,
    staleTime: Infinity
  })
  const isDeleted = !isLoaded && (isSuccess || error?.code === 'project.notFound')

  useEffect(() => {
    if (isDeleted) navigate(paths.home(), { replace: true })
  }, [isDeleted, navigate])

  if (isLoaded) return <LoadedProject projectId={projectId}>{children}</LoadedProject>

  return (
    <Page header={<PageHeader title={summary ? getProjectName(summary, t) : ''} onBack={goBack} />}>
      {error && !isFetching && !isDeleted
        ? <ErrorState title={t('common.projectErrorTitle')} message={getErrorMessage(t, error)} onRetry={refetch} />
        : <LoadingState label={t('common.openingProject')} />}
    </Page>
  )
}
