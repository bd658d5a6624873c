// Sets one edge of the selection to a typed time.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '#src/components/common/Dialog.jsx'
import { DialogActions } from '#src/components/common/DialogActions.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { findEdgeError } from '#src/editor/editSession.js'
import { formatTime, parseTime } from '#src/editor/timeText.js'

function EdgeTimeForm ({ session, edge, onSubmit, onCancel }) {
  const { t } = useTranslation()
  const [text, setText] = useState(formatTime(session.selection[edge], 3))
  const [error, setError] = useState(null)

  function submit () {
    const frame = parseTime(text)
    const edgeError = frame === null ? { name: 'invalidTime', limitFrame: 0 } : findEdgeError(session, { edge, frame })
    if (edgeError) setError(t(`editor.timeErrors.${edgeError.name}`, { time: formatTime(edgeError.limitFrame, 3) }))
    else onSubmit(frame)
  }

  return (
    <>
      <TextField
        label={t('editor.time')}
        hint={t('editor.timeHint')}
        error={error}
        value={text}
        onChangeText={(nextText) => { setText(nextText); setError(null) }}
        onSubmitEditing={submit}
        keyboardType='numbers-and-punctuation'
        returnKeyType='done'
        maxLength={20}
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <DialogActions actions={[{ label: t('editor.set'), variant: 'primary', onPress: submit }, { label: t('common.cancel'), onPress: onCancel }]} />
    </>
  )
}

export function EdgeTimeDialog (props) {
  const { t } = useTranslation()
  return (
    <Dialog isVisible onDismiss={props.onCancel} title={t(`editor.edges.${props.edge}.name`)}>
      <EdgeTimeForm {...props} />
    </Dialog>
  )
}
