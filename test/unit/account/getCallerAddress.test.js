import { getCallerAddress } from '@riffatlas/functions/src/getCallerAddress.js'

const createRequest = (forwardedFor) => ({ headers: { 'x-forwarded-for': forwardedFor } })

test('ignores forwarded addresses that the client supplied', () => {
  expect(getCallerAddress(createRequest('192.0.2.1, 203.0.113.7'))).toBe('203.0.113.7')
})

test('counts an IPv6 caller by its /64 prefix', () => {
  expect(getCallerAddress(createRequest('2001:db8:1:2:3:4:5:6'))).toBe('2001:db8:1:2')
})
