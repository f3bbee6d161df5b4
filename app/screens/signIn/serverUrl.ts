/** A server's address from what was typed or pasted: "Shop.example.com/app/" is https://shop.example.com. */
export function readServerUrl(typed: string): string | undefined {
  const [, scheme = 'https', host] = /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?)(?:[/?#].*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  return host && `${scheme}://${host}`;
}
