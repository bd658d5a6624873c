// The Export sheet of a loaded project. A locked row opens the Store, and closing the sheet cancels its export.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { RadioRow } from '#src/components/common/RadioRow.jsx'
import { EXPORT_PRODUCT_ID } from '#src/export/exportPlans.js'
import { useExportOptions } from '#src/hooks/useExportOptions.js'
import { useExportTask } from '#src/hooks/useExportTask.js'
import { paths } from '#src/paths.js'
import { exportFormatChanged } from '#src/store/transfer.js'
import { describeExportOption } from './describeExportOption.js'
import { ExportFooter } from './ExportFooter.jsx'
import { ExportFormatControl } from './ExportFormatControl.jsx'

function findSelectedOption (options, scope) {
  const availableOptions = options.filter(({ isLocked, isEmpty }) => !isLocked && !isEmpty)
  return availableOptions.find((option) => option.scope === scope) ?? availableOptions[0]
}

export function ExportSheet ({ isVisible, projectId, clipId, layerGroupId, initialScope, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const format = useSelector((state) => state.transfer.exportFormat)
  const { options, projectState } = useExportOptions({ isEnabled: isVisible, projectId, clipId, layerGroupId })
  const task = useExportTask({ isEnabled: isVisible, onShared: onDismiss })
  const [chosenScope, setChosenScope] = useState(null)
  if (!isVisible && chosenScope !== null) setChosenScope(null)

  const selectedOption = findSelectedOption(options, chosenScope ?? initialScope)
  const isBusy = task.isExporting || task.isSharing

  function selectOption ({ scope, isLocked }) {
    if (isLocked) return navigate(paths.store({ productId: EXPORT_PRODUCT_ID }), { state: { exportRequest: { projectId, clipId, layerGroupId, initialScope: scope } } })
    task.clearError()
    setChosenScope(scope)
  }

  function selectFormat (nextFormat) {
    task.clearError()
    dispatch(exportFormatChanged(nextFormat))
  }

  const startExport = () => task.startExport({ ...selectedOption.parameters, format })

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('common.export')}
      subtitle={clipId ? undefined : t('transfer.export.clipHint')}
      footer={<ExportFooter option={selectedOption} task={task} onExport={startExport} />}
      onDismiss={onDismiss}
    >
      <View role='radiogroup' aria-label={t('transfer.export.scope')}>
        {options.map((option) => (
          <RadioRow
            key={option.scope}
            label={t(`transfer.export.scopes.${option.scope}`)}
            description={describeExportOption({ option, projectState, format, t })}
            isSelected={option === selectedOption}
            isLocked={option.isLocked}
            isDisabled={isBusy || (option.isEmpty && !option.isLocked)}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {selectedOption && <ExportFormatControl option={selectedOption} format={format} isDisabled={isBusy} onChange={selectFormat} />}
    </BottomSheet>
  )
}
