/** Returns url when its scheme is http, https or mailto, and otherwise null. */
export function getSafeLink(url: string | null | undefined): string | null {
  const absoluteUrl = url?.trim().replace(/^\/\//, 'https://') ?? '';
  return /^(?:https?:\/\/|mailto:)[^\s/]/i.test(absoluteUrl) ? absoluteUrl : null;
}

/** Returns the host of an http or https url, without the user name that can disguise it. */
export function getHost(url: string): string {
  return /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\:]*)/i.exec(url)?.[1]?.replace(/^www\./, '') ?? '';
}
