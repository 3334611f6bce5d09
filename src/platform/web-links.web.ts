/** Makes react-native-web render an anchor, which the keyboard and a middle click can open. */
export function getAnchorProps(url: string): object {
  return { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' }, dir: 'ltr' };
}

export async function openInBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
