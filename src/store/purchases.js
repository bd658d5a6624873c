// billing: replace this skeleton.
export const purchasesReducer = (state = { byProductId: {} }, action) =>
  action.type === 'purchases/purchasesChanged' ? { byProductId: action.payload } : state
export const purchasesChanged = (payload) => ({ type: 'purchases/purchasesChanged', payload })
