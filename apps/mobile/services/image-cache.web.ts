/** A page cannot empty the browser's cache: the server asks for that in its reply to a sign-out. */
export async function clearImageCache(): Promise<void> {}
