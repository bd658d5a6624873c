// Date formatters bound to the current language and the app's clock.

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, formatDateTime, formatRelativeDate } from '#src/formatting/dates.js'
import { useServices } from './useServices.js'

export function useFormatters () {
  const { t, i18n: { language } } = useTranslation()
  const { clock } = useServices()

  return useMemo(() => {
    const bindFormatter = (formatter) => (timeMs) => formatter({ timeMs, nowMs: clock.now(), language, t })
    return {
      formatDate: bindFormatter(formatDate),
      formatDateTime: bindFormatter(formatDateTime),
      formatRelativeDate: bindFormatter(formatRelativeDate)
    }
  }, [clock, language, t])
}
