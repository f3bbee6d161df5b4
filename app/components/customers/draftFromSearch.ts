/** What was searched for and not found is most likely the new customer's e-mail, phone or name. */
export function draftFromSearch(search: string): { email: string } | { phone: string } | { name: string } {
  if (search.includes('@')) return { email: search };
  return /\p{L}/u.test(search) ? { name: search } : { phone: search };
}
