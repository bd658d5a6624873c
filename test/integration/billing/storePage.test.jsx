import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { buyProduct } from '#src/actions/purchases.js'
import { createFakeBilling } from '#dev/fakeBilling.js'
import { seedClip, seedProject } from '#dev/seed.js'
import { AppError } from '#src/errors.js'
import { paths } from '#src/paths.js'
import { createProjectApp } from '#test/integration/player/support.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { renderApp } from '#test/support/renderApp.jsx'

const BUY_EFFECTS = { name: 'Buy Effects for $3.99' }

const getCard = (productId = 'effects') => within(screen.getByTestId(`product-${productId}`))
const pressRestore = () => fireEvent.press(getCard().getByRole('button', { name: 'Restore' }))

async function pressBuy () {
  fireEvent.press(await screen.findByRole('button', BUY_EFFECTS))
}

async function openStore ({ state, billing, productId } = {}) {
  const device = await createTestDevice({ state, createBilling: (services) => ({ ...createFakeBilling(services), ...billing }) })
  await renderApp({ device, path: paths.store({ productId }) })
  await screen.findByText('Inviting collaborators is free.')
  return device
}

test('shows a loading indicator until the prices arrive', async () => {
  await openStore({ billing: { list: () => new Promise(() => {}) } })

  expect(screen.getAllByRole('progressbar', { name: 'Loading the price' })).toHaveLength(3)
})

test('a purchase replaces the price and Restore with Owned', async () => {
  await openStore()

  await pressBuy()

  expect(await getCard().findByText('Owned')).toBeOnTheScreen()
  expect(getCard().queryByRole('button')).toBeNull()
  expect(screen.getAllByRole('button', { name: 'Restore' })).toHaveLength(2)
})

test('no other purchase can start during a purchase', async () => {
  await openStore({ billing: { buy: () => new Promise(() => {}) } })

  await pressBuy()

  expect(await getCard().findByText('Completing your purchase…')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Buy Unlimited layers for $2.99' })).toBeDisabled()
})

test('a pending purchase says that it stays locked, and becomes owned by itself', async () => {
  const device = await openStore({ state: { billingResult: 'pending' } })
  await pressBuy()
  expect(await getCard().findByText(/It stays locked until then/)).toBeOnTheScreen()

  await act(async () => device.state.set({ billingResult: 'owned' }))

  expect(await getCard().findByText('Owned')).toBeOnTheScreen()
})

test('a cancelled purchase says that nothing was charged', async () => {
  await openStore({ state: { billingResult: 'cancelled' } })

  await pressBuy()

  expect(await getCard().findByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen()
})

test('a failed purchase is explained and can be repeated', async () => {
  await openStore({ billing: { buy: () => Promise.reject(new AppError('store.failed', 'Declined')) } })

  await pressBuy()

  expect(await getCard().findByRole('alert')).toHaveTextContent(/didn’t go through/)
  expect(screen.getByRole('button', BUY_EFFECTS)).toBeEnabled()
})

test('Restore unlocks an earlier purchase', async () => {
  await openStore({ state: { restorableProductIds: ['effects'] } })

  pressRestore()

  expect(await getCard().findByText('Your purchase is restored.')).toBeOnTheScreen()
})

test('Restore says when there is nothing to restore', async () => {
  await openStore()

  pressRestore()

  expect(await getCard().findByText(/^Nothing to restore/)).toBeOnTheScreen()
})

test('says when the app store is unreachable, and loads the prices on reconnecting', async () => {
  const device = await openStore({ state: { isOnline: false } })
  expect(await screen.findByText(/^Can’t reach the app store/)).toBeOnTheScreen()

  await act(async () => device.state.set({ isOnline: true }))

  expect(await screen.findByRole('button', BUY_EFFECTS)).toBeEnabled()
})

test('an add-on that the app store does not offer cannot be bought', async () => {
  await openStore({ billing: { list: async () => [] } })

  expect(await getCard().findByText(/isn’t available from your app store/)).toBeOnTheScreen()
  expect(getCard().getByRole('button', { name: 'Buy' })).toBeDisabled()
})

test('opened from a lock, it highlights that add-on and returns after the purchase', async () => {
  const device = await createTestDevice()
  const services = await device.launch()
  const projectId = await seedProject(services, { name: 'Song' })
  const clip = await seedClip(services, { projectId, name: 'Verse', durationMs: 200 })
  await renderApp({ device, path: paths.effects({ projectId, clipId: clip.id }) })
  fireEvent.press(await screen.findByRole('button', { name: 'Store' }))
  await screen.findByRole('button', BUY_EFFECTS)
  expect(getCard().getByText('Unlocks what you tapped')).toBeOnTheScreen()

  await pressBuy()

  expect(await screen.findByText('Verse')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Store' })).toBeNull()
})

test('buying another add-on than the highlighted one stays in the Store', async () => {
  const device = await openStore({ productId: 'unlimited_layers' })

  await act(() => buyProduct(device.services, { productId: 'effects' }))

  expect(getCard().getByText('Owned')).toBeOnTheScreen()
})

describe('opened from a locked row of the Export sheet', () => {
  async function pressControl (role, name) {
    fireEvent.press(await screen.findByRole(role, { name }))
  }

  beforeEach(async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 200 }, { durationMs: 200 }], isChained: true })
    await renderApp({ device: app.device, path: paths.map(app) })
    await pressControl('button', 'Menu for A')
    await pressControl('button', 'Export')
    await pressControl('radio', /^Chain as one file.*locked/)
    await screen.findByText('Unlocks what you tapped')
  })

  test('a purchase returns to the sheet with that row selected', async () => {
    await pressControl('button', 'Buy Chain export & sharing for $4.99')

    expect(await screen.findByRole('radio', { name: /^Chain as one file/, checked: true })).toBeOnTheScreen()
  })

  test('Back returns to the map', async () => {
    await pressControl('button', 'Back')

    expect(await screen.findByRole('button', { name: 'Menu for A' })).toBeOnTheScreen()
  })
})
