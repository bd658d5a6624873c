// The address that rate limits count signed-out calls against.

const IPV6_PREFIX_GROUP_COUNT = 4

// Google's front end appends the peer's address to X-Forwarded-For; earlier entries are client input.
// One IPv6 subscriber controls a whole /64, so only that prefix counts.
export function getCallerAddress (request) {
  const address = request.headers['x-forwarded-for'].split(',').at(-1).trim()
  return address.split(':').slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
}
