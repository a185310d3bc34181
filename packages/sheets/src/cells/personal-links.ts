/** Whoever holds one can answer for a guest, so an import never stores it where staff or the client would see it. */
export function isPersonalLink(text = ''): boolean {
  return /^https?:\/\/[^/\s]+\/i\/[\w-]+#[\w-]{22}$/.test(text);
}
