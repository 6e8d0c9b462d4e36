import { MEETING_SERVICES, type MeetingService } from './platforms';

interface MeetingLink {
  service: MeetingService;
  /** False for the download, help and dial-in pages of the service. */
  isJoinLink: boolean;
  meetingId?: string;
}

/** `help.webex.com`, `www.webex.com` */
const VENDOR_SITE_HOST = /^(?:help|support|dialin|docs|www(?=\.webex))\./;

export function isHostedBy(url: string, hosts: string[]): boolean {
  const hostname = URL.parse(url)?.hostname;
  return hosts.some(host => `.${hostname}`.endsWith(`.${host}`));
}

/** Returns `undefined` for a link that belongs to no known meeting service. */
export function parseMeetingLink(url: string): MeetingLink | undefined {
  const service = MEETING_SERVICES.find(({ hosts }) => isHostedBy(url, hosts));
  if (!service) {
    return undefined;
  }
  const { hostname, pathname, search, hash } = new URL(url);
  const joinMatch = VENDOR_SITE_HOST.test(hostname)
    ? null
    : service.joinPath.exec(pathname + search + hash);
  return { service, isJoinLink: joinMatch !== null, meetingId: joinMatch?.groups?.meetingId };
}
