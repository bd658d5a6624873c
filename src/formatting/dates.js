// Dates in the interface's language. They use date-fns, because Hermes has only part of Intl.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DATE_PATTERNS = {
  en: { currentYear: 'MMM d', otherYear: 'MMM d, yyyy', timeSeparator: ', ' },
  ja: { currentYear: 'M月d日', otherYear: 'yyyy年M月d日', timeSeparator: ' ' }
}

export function formatDate ({ timeMs, nowMs, language }) {
  const patterns = DATE_PATTERNS[language]
  return format(timeMs, isSameYear(timeMs, nowMs) ? patterns.currentYear : patterns.otherYear)
}

export function formatDateTime ({ timeMs, nowMs, language }) {
  return `${formatDate({ timeMs, nowMs, language })}${DATE_PATTERNS[language].timeSeparator}${format(timeMs, 'H:mm')}`
}

export function formatRelativeDate ({ timeMs, nowMs, language, t }) {
  const elapsedMs = nowMs - timeMs
  if (elapsedMs < MINUTE_MS) return t('common.justNow')
  if (elapsedMs < HOUR_MS) return t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) })
  const dayCount = differenceInCalendarDays(nowMs, timeMs)
  if (dayCount === 0) return t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) })
  if (dayCount === 1) return t('common.yesterday')
  return formatDate({ timeMs, nowMs, language })
}
