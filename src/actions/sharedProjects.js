// sync: replace this skeleton.
export const deleteSharedProject = async () => {}
