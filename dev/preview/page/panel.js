// The panel beside the phone frame. It reads and writes the device state of the app in the iframe.
const MAIL_POLL_INTERVAL_MS = 2000
const BACKEND_MESSAGES = {
  starting: 'The emulators are starting.',
  failed: 'The emulators failed to start. See the terminal.',
  off: 'Sharing is off. It needs the Firebase CLI and Java.'
}

const getElement = (id) => document.getElementById(id)

async function describeMail () {
  const { result: { backend } } = await (await fetch('/preview/settings')).json()
  if (backend?.status !== 'ready') return BACKEND_MESSAGES[backend?.status ?? 'off']
  const messages = await (await fetch(`${backend.mailUrl}/messages`)).json()
  return messages.slice(0, 3).map(({ code, to }) => `${code}  ${to}`).join('\n') || 'No mail yet. Sign in with any address.'
}

async function pollMail () {
  const text = await describeMail().catch(() => 'The development server is not running.')
  // Replacing equal text would clear a selection.
  if (getElement('mail').value !== text) getElement('mail').value = text
  setTimeout(pollMail, MAIL_POLL_INTERVAL_MS)
}

function readControl (control) {
  if (control.type === 'checkbox') return control.checked
  return control.dataset.type === 'number' ? Number(control.value) : control.value
}

export function startPanel ({ deviceName, query }) {
  const frame = document.querySelector('.phone')
  const form = getElement('controls')
  const getPreview = () => frame.contentWindow.preview

  function showValues (values) {
    for (const control of form.querySelectorAll('[name]')) control[control.type === 'checkbox' ? 'checked' : 'value'] = values[control.name]
  }

  function restartApp () {
    form.inert = true
    frame.contentWindow.location.reload()
  }

  addEventListener('previewready', () => {
    const { deviceState } = getPreview()
    showValues(deviceState.get())
    deviceState.subscribe(showValues)
    form.inert = false
  })
  form.onchange = ({ target }) => target.name && getPreview().deviceState.set({ [target.name]: readControl(target) })
  form.onsubmit = (event) => {
    event.preventDefault()
    getPreview().deviceState.emit('url', getElement('link').value.trim())
  }
  getElement('load-demo').onclick = async ({ target }) => {
    target.disabled = true
    await getPreview().openDemoProject().catch((error) => alert(error.message))
    target.disabled = false
  }
  getElement('press-back').onclick = () => getPreview().deviceState.emit('backPress')
  getElement('restart').onclick = restartApp
  getElement('erase').onclick = async () => {
    if (!confirm(`Delete every project on the simulated phone "${deviceName}"?`)) return
    await getPreview().eraseDevice()
    restartApp()
  }

  getElement('device-name').textContent = deviceName
  getElement('second-phone').href = `/preview?device=${encodeURIComponent(deviceName)}-2`
  frame.src = `/preview?${query}&screen`
  pollMail()
}
