import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { seedProject } from '#dev/seed.js'
import { adoptSharedProject } from '#src/actions/sharedProjects.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
import { paths } from '#src/paths.js'
import { setUser } from '#src/store/account.js'
import { createManualClock } from '#test/support/manualClock.js'
import { renderApp } from '#test/support/renderApp.jsx'

import { refuseWith, renderWithBackend, USER } from './stubBackend.js'

const PREVIEW = { name: 'Harbour Lights', ownerName: 'Ren', clipCount: 12, memberCount: 2, byteCount: 9_200_000, isMember: false }

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const pressLastButton = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

async function requestCode () {
  await typeText('Email', ' Mika@Example.com')
  await pressButton('Send code')
}

async function submitCode () {
  await requestCode()
  await typeText('6-digit code', '４８２ ９１５')
}

describe('Sign-in', () => {
  const renderSignIn = (options) => renderWithBackend({ path: paths.signIn(), ...options })

  test('says that sharing is unavailable in a build without a backend', async () => {
    await renderApp({ path: paths.signIn() })
    expect(await screen.findByText('Sharing is unavailable')).toBeOnTheScreen()
  })

  test('shows an error beside an invalid address', async () => {
    await renderSignIn()
    await typeText('Email', 'mika@')
    await pressButton('Send code')
    expect(await screen.findByText('Enter an email address, like you@example.com.')).toBeOnTheScreen()
  })

  test('says "Can\'t sign in now" while offline', async () => {
    await renderSignIn({ state: { isOnline: false } })
    await requestCode()
    expect(await screen.findByText(/^Can't sign in now/)).toBeOnTheScreen()
  })

  test('offers a retry when the server has not answered for 15 s', async () => {
    const clock = createManualClock({ startMs: 0 })
    const stalledRequest = jest.fn(() => new Promise(() => {}))
    await renderSignIn({ clock, answers: { requestCode: stalledRequest } })
    await requestCode()
    await waitFor(() => expect(stalledRequest).toHaveBeenCalled())
    await act(() => clock.advance(15_000))
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled()
  })

  test('says how many tries remain after an incorrect code', async () => {
    await renderSignIn({ answers: { verifyCode: refuseWith('account.codeIncorrect', { count: 4 }) } })
    await submitCode()
    expect(await screen.findByText('That code isn\'t right. 4 tries left.')).toBeOnTheScreen()
  })

  test('clears an expired code when a new one is sent', async () => {
    await renderSignIn({ answers: { verifyCode: refuseWith('account.codeExpired') } })
    await submitCode()
    await screen.findByText(/^That code has expired/)
    await pressButton('Send a new code')
    await screen.findByText(/^A new code is on its way/)
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })

  test('asks a new account for a display name', async () => {
    const { services } = await renderSignIn({ answers: { verifyCode: () => ({ customToken: 'token', user: { ...USER, displayName: null } }) } })
    await submitCode()
    await typeText('Display name', ' Bass player ')
    await pressButton('Save')
    await waitFor(() => expect(services.store.getState().account.user.displayName).toBe('Bass player'))
  })
})

describe('Join', () => {
  const renderInvite = (previewInvite, options) =>
    renderWithBackend({ path: paths.join({ code: 'K7QM4XTD' }), isSignedIn: true, answers: { previewInvite }, ...options })

  test('continues to the download size after a link on a cold start and a sign-in', async () => {
    await renderWithBackend({ state: { initialUrl: 'riffatlas://join/k7qm4xtd' }, answers: { previewInvite: () => PREVIEW } })
    await pressButton('Sign in')
    await submitCode()
    expect(await screen.findByText('9.2 MB')).toBeOnTheScreen()
  })

  test('looks up the code in a pasted invite message', async () => {
    const previewInvite = jest.fn(() => PREVIEW)
    await renderInvite(previewInvite, { path: paths.join(), state: { clipboardText: 'Join us:\nhttps://example.com/invite/K7QM4XTD' } })
    await pressButton('Paste')
    await screen.findByText('Harbour Lights')
    expect(previewInvite.mock.calls).toEqual([[{ code: 'K7QM4XTD' }]])
  })

  test('keeps an unknown code in the field for correction', async () => {
    await renderInvite(refuseWith('account.inviteNotFound'))
    await screen.findByText('No invite has this code. Check each character.')
    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7QM 4XTD')
  })

  test.each([
    ['an expired invite', refuseWith('account.inviteExpired'), 'Invite expired'],
    ['a revoked invite', refuseWith('account.inviteRevoked'), 'Invite revoked'],
    ['an invite that the user has already used', () => ({ ...PREVIEW, isMember: true }), 'You’re already a member of this project.'],
    ['a project larger than the free space', () => ({ ...PREVIEW, byteCount: 1e12 }), /^This device has only/]
  ])('explains %s', async (description, previewInvite, expectedText) => {
    await renderInvite(previewInvite)
    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })
})

describe('Share', () => {
  const OWNER = { userId: USER.uid, displayName: 'Mika', role: 'owner', joinedAt: 0 }
  const EDITOR_AND_OWNER = [{ ...OWNER, role: 'editor' }, { ...OWNER, userId: 'ren', displayName: 'Ren' }]

  const renderSharedProject = ({ members, answers }) => renderWithBackend({
    isSignedIn: true,
    answers: { pullOps: () => ({ name: 'Harbour Lights', members, entities: [], seq: 0, hasMore: false }), ...answers },
    prepare: async (services) => paths.share(await adoptSharedProject(services, { remoteId: services.generateId() }))
  })
  const openLocalProject = async (services) => paths.share({ projectId: await seedProject(services, { name: 'Harbour Lights' }) })

  test('asks a signed-out user to sign in', async () => {
    await renderWithBackend({ prepare: openLocalProject })
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  test('explains that the Inbox cannot be shared', async () => {
    await renderWithBackend({ isSignedIn: true, prepare: async (services) => paths.share({ projectId: await ensureInbox(services) }) })
    expect(await screen.findByText('The Inbox is just for you')).toBeOnTheScreen()
  })

  test('offers an invite once the Inbox has been made a project', async () => {
    await renderWithBackend({ isSignedIn: true, prepare: async (services) => paths.share({ projectId: await ensureInbox(services) }) })
    await pressButton('Make it a project')
    await typeText('Name', 'Harbour Lights')
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: 'Invite' })).toBeOnTheScreen()
  })

  test('offers a new invite after the owner confirms revoking one', async () => {
    const invite = { code: 'K7QM4XTD', url: 'https://example.com/invite/K7QM4XTD', expiresAt: 0 }
    await renderSharedProject({ members: [OWNER], answers: { getInvite: () => ({ invite }), revokeInvite: () => ({ invite: null }) } })
    await pressButton('Revoke invite')
    await pressButton('Revoke')
    expect(await screen.findByText(/^There’s no active invite/)).toBeOnTheScreen()
  })

  test('returns to an empty Home after an editor confirms leaving', async () => {
    await renderSharedProject({ members: EDITOR_AND_OWNER, answers: { leaveProject: () => ({}) } })
    await pressButton('Leave project')
    await pressButton('Leave')
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen()
  })

  test('makes a project local when syncing is stopped while signed out', async () => {
    const { services } = await renderSharedProject({ members: EDITOR_AND_OWNER })
    act(() => { services.store.dispatch(setUser(null)) })
    await pressButton('Stop syncing')
    await screen.findByText('Stop syncing on this device?')
    pressLastButton('Stop syncing')
    expect(await screen.findByText('Make it together')).toBeOnTheScreen()
  })

  test('says why no invite can be made while offline', async () => {
    const { device } = await renderWithBackend({ isSignedIn: true, prepare: openLocalProject })
    await act(async () => device.state.set({ isOnline: false }))
    await pressButton('Invite')
    expect(await screen.findByText('You’re offline. Reconnect to invite people.')).toBeOnTheScreen()
  })
})

describe('Settings', () => {
  test('offers to sign in after signing out is confirmed', async () => {
    await renderWithBackend({ path: paths.settings(), isSignedIn: true })
    await pressButton('Sign out')
    await screen.findByText('Sign out?')
    pressLastButton('Sign out')
    expect(await screen.findByText('You only need to sign in to share projects.')).toBeOnTheScreen()
  })

  test('stays signed in and says why when the account cannot be deleted', async () => {
    const { services } = await renderWithBackend({ path: paths.settings(), isSignedIn: true, answers: { deleteAccount: refuseWith('account.unreachable') } })
    await pressButton('Delete account')
    await screen.findByText('Delete your account?')
    pressLastButton('Delete account')
    await screen.findByText(/^Can’t reach the server/)
    expect(services.store.getState().account.status).toBe('signedIn')
  })
})
