export type AddressProblem = 'malformed' | 'insecure';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The origin of a typed or pasted address. `allowHttp` is for development builds. */
export function readServerAddress(
  text: string,
  { allowHttp }: { allowHttp: boolean },
): { url: string } | { problem: AddressProblem } {
  const typed = text.trim();
  let url: URL;
  try {
    url = new URL(typed.includes('://') ? typed : `https://${typed}`);
  } catch {
    return { problem: 'malformed' };
  }
  // In "https://our.house@other.host" the server is not the one that the eye reads.
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || /\s/.test(typed)) {
    return { problem: 'malformed' };
  }
  if (url.protocol === 'http:' && !allowHttp && !LOOPBACK.test(url.hostname)) return { problem: 'insecure' };
  return { url: url.origin.toLowerCase() };
}

/** A code as typed, or the code and server of a whole link that was pasted in its place. */
export function readInvitation(text: string): { code: string; server?: string } {
  const [, server, code] = /(https?:\/\/\S+?)\/invitation\/?[#?]code=([\w-]+)/i.exec(text) ?? [];
  return code ? { code, server } : { code: text.trim() };
}

/** The link that hands an invitation from a phone's browser to the installed app. */
export function appInvitationLink(server: string, code: string): string {
  return `art-inventory://invitation?${new URLSearchParams({ server, code })}`;
}
