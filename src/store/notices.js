// design: replace this skeleton.
export const noticesReducer = (state = {}) => state
export const showNotice = (payload) => ({ type: 'notices/showNotice', payload })
