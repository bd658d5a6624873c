// account: replace this skeleton.
export const SignInPage = () => null
