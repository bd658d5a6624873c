import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'
import { seedProject } from '#dev/seed.js'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { ConfirmDialog } from '#src/components/common/ConfirmDialog.jsx'
import { NameDialog } from '#src/components/common/NameDialog.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { Stepper } from '#src/components/common/Stepper.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { AppShell } from '#src/components/shell/AppShell.jsx'
import { AppError } from '#src/errors.js'
import { useLeaveConfirmation } from '#src/hooks/useLeaveConfirmation.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useShowNotice } from '#src/hooks/useShowNotice.js'
import { requireEntitlement } from '#src/project/entitlements.js'
import { selectProjectState } from '#src/store/projects.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

const EmptyPage = () => null

function ProjectPage () {
  const { projectId } = useParams()
  return <Text>{useSelector((state) => selectProjectState(state, projectId).project.name)}</Text>
}

function SheetPage () {
  const [isVisible, setIsVisible] = useState(true)
  return (
    <>
      <Button label='Open' onPress={() => setIsVisible(true)} />
      <BottomSheet isVisible={isVisible} onDismiss={() => setIsVisible(false)} title='Options' />
    </>
  )
}

function DraftPage () {
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(true)
  return <ConfirmDialog isVisible={isConfirming} title='Discard the draft?' confirmLabel='Discard' onConfirm={confirmLeave} onCancel={cancelLeave} />
}

function ActionButton ({ action }) {
  const runAction = useRunAction()
  return <Button label='Run' onPress={() => runAction(action)} />
}

/** Opens `Subject` at /subject, above Home unless `isColdStart`. */
async function renderShell (Subject = EmptyPage, { isColdStart = false } = {}) {
  const device = await createTestDevice()
  const services = await device.launch()
  const routes = [
    ...['/', '/store', '/join', '/record'].map((path) => ({ path, getPage: () => EmptyPage })),
    { path: '/projects/:projectId', getPage: () => ProjectPage },
    { path: '/subject', getPage: () => Subject }
  ]
  let router
  render(<AppShell services={services} routes={routes} initialPath={isColdStart ? '/subject' : '/'} onRouterReady={(value) => { router = value }} />)
  const navigate = (path, options) => act(() => router.navigate(path, options))
  if (!isColdStart) await navigate('/subject')
  return {
    services,
    navigate,
    getPath: () => router.state.location.pathname + router.state.location.search,
    emit: (type, payload) => act(async () => { device.state.emit(type, payload) })
  }
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })))

afterEach(() => jest.restoreAllMocks())

test('back closes an open sheet and stays on the page', async () => {
  const { emit, getPath } = await renderShell(SheetPage)

  await emit('backPress')

  expect([screen.queryByText('Options'), getPath()]).toEqual([null, '/subject'])
})

test('a screen reader cannot reach the page behind a sheet', async () => {
  await renderShell(SheetPage)

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull()
})

test('back opens Home when the app was started on another page', async () => {
  const { emit, getPath } = await renderShell(EmptyPage, { isColdStart: true })

  await emit('backPress')

  expect(getPath()).toBe('/')
})

test('back skips an earlier entry of the current page', async () => {
  const { emit, navigate, getPath } = await renderShell()
  await navigate('/record')
  await navigate('/subject?focus=1', { replace: true })

  await emit('backPress')

  expect(getPath()).toBe('/')
})

test('a swipe from the left edge goes back', async () => {
  const { getPath } = await renderShell()

  await act(async () => fireGestureHandler(getByGestureTestId('edgeSwipe'), [{ translationX: 0 }, { translationX: 120 }]))

  await waitFor(() => expect(getPath()).toBe('/'))
})

test.each([['Discard', '/'], ['Cancel', '/subject']])('answering %s to a leave confirmation ends on %s', async (answer, expectedPath) => {
  const { emit, getPath } = await renderShell(DraftPage)
  await emit('backPress')

  await pressButton(answer)

  expect(getPath()).toBe(expectedPath)
})

test('a link opens its page while the app is running', async () => {
  const { emit, getPath } = await renderShell()

  await emit('url', 'riffatlas://join/K7QM4XTD')

  expect(getPath()).toBe('/join?code=K7QM4XTD')
})

test('deleting the open project leaves for Home', async () => {
  const { services, navigate, getPath } = await renderShell()
  const projectId = await seedProject(services, { name: 'Harbour Lights' })
  await navigate(`/projects/${projectId}`)
  await screen.findByText('Harbour Lights')

  await act(() => services.library.deleteProject(projectId))

  await waitFor(() => expect(getPath()).toBe('/'))
})

test('a failed action is explained in the snackbar', async () => {
  await renderShell(() => <ActionButton action={() => { throw new AppError('common.storageFull', 'no space') }} />)

  await pressButton('Run')

  expect(screen.getByText(/^Storage full/)).toBeTruthy()
})

test('an action that needs an add-on opens the Store', async () => {
  const { getPath } = await renderShell(() => <ActionButton action={({ store }) => requireEntitlement(store.getState().purchases.byProductId, 'effects')} />)

  await pressButton('Run')

  expect(getPath()).toBe('/store?productId=effects')
})

test("a notice's button runs its callback", async () => {
  const onPress = jest.fn()
  await renderShell(function NoticePage () {
    const showNotice = useShowNotice()
    return <Button label='Run' onPress={() => showNotice({ messageKey: 'common.ok', action: { labelKey: 'common.undo', onPress } })} />
  })
  await pressButton('Run')

  await pressButton('Undo')

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a page that throws is replaced by a screen that retries it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  let isBroken = true
  await renderShell(() => {
    if (isBroken) throw new Error('render failed')
    return <Text>Recovered</Text>
  })
  isBroken = false

  await pressButton('Try again')

  expect(screen.getByText('Recovered')).toBeTruthy()
})

test.each([
  ['　Verse hum ', [['Verse hum']]],
  ['🎸'.repeat(60), [['🎸'.repeat(60)]]],
  ['a'.repeat(61), []],
  ['  ', []]
])('the name dialog given "%s" submits %j', async (text, expectedCalls) => {
  const onSubmit = jest.fn()
  await renderShell(() => <NameDialog isVisible title='Rename' onSubmit={onSubmit} onCancel={() => {}} />)
  fireEvent.changeText(screen.getByLabelText('Name'), text)

  await pressButton('Save')

  expect(onSubmit.mock.calls).toEqual(expectedCalls)
})

test.each([['９６', [[96]]], ['999', [[300]]], ['fast', []]])('a stepper given "%s" reports %j', async (text, expectedCalls) => {
  const onChange = jest.fn()
  await renderShell(() => <Stepper label='BPM' value={120} minimum={30} maximum={300} onChange={onChange} />)
  fireEvent.changeText(screen.getByLabelText('BPM'), text)

  fireEvent(screen.getByLabelText('BPM'), 'blur')

  expect(onChange.mock.calls).toEqual(expectedCalls)
})

test('a screen reader can adjust a slider', async () => {
  const onCommit = jest.fn()
  await renderShell(() => <Slider label='Gain' value={0} minimum={-12} maximum={12} step={0.5} onCommit={onCommit} />)

  await act(async () => fireEvent(screen.getByRole('adjustable', { name: 'Gain' }), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }))

  expect(onCommit.mock.calls).toEqual([[-0.5]])
})

test('opening a dialog dismisses the keyboard of the page behind it', async () => {
  const { emit } = await renderShell(DraftPage)
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await emit('backPress')

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('a number that is typed into a stepper is committed when its page closes', async () => {
  const onChange = jest.fn()
  const { emit } = await renderShell(() => <Stepper label='Tempo' value={120} minimum={40} maximum={240} onChange={onChange} />)
  fireEvent.changeText(screen.getByLabelText('Tempo'), '96')

  await emit('backPress')

  expect(onChange.mock.calls).toEqual([[96]])
})

test('a value that another control sets replaces the text typed into a stepper', async () => {
  await renderShell(function TempoPage () {
    const [bpm, setBpm] = useState(120)
    return (
      <>
        <Stepper label='Tempo' value={bpm} minimum={40} maximum={240} onChange={setBpm} />
        <Button label='Tap' onPress={() => setBpm(132)} />
      </>
    )
  })
  fireEvent.changeText(screen.getByLabelText('Tempo'), '96')

  await pressButton('Tap')

  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('132')
})
