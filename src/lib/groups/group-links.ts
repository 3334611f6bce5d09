export type GroupLinkPath = `/group/${string}` | `/invite/${string}`;

const GROUP_LINK_PATH = /^\/(?:group|invite)\/[0-9a-f-]+(?=\/?(?:[?#]|$))/;

/** The in-app path of a group or invite link on `appOrigin`, or null for any other address. */
export function parseGroupLink(url: string, appOrigin: string): GroupLinkPath | null {
  const normalizedUrl = url.toLowerCase();
  if (!normalizedUrl.startsWith(appOrigin)) return null;
  const match = GROUP_LINK_PATH.exec(normalizedUrl.slice(appOrigin.length));
  return match && (match[0] as GroupLinkPath);
}
