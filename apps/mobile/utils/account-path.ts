/** The screen that a link names, if it is one that needs an account. The web app's links begin with /app. */
export function accountPathOf(link: string | null): string | null {
  const path = link?.match(/^(?:tetheredgallery:\/+|\/app\/)((?:event\/|(?:me|help|paywall)\b).*)/)?.[1];
  return path ? `/${path}` : null;
}
