/** Whether an address of the web app shows the sign-in form to someone who has never been. */
export const opensOnSignIn = (pathname) => ['/app/', '/app/sign-in'].includes(pathname);
