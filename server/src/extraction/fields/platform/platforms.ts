import type { MeetingPlatform } from '../../../../../contract';
import { splitTerms } from '../../text/patterns';

export interface MeetingService {
  platform: MeetingPlatform;
  /** How invitations name the service. */
  names: string[];
  /** A link belongs to the service when its host is one of these or a subdomain of one. */
  hosts: string[];
  /** Matches the path of a link that joins a meeting. The group `meetingId` is optional. */
  joinPath: RegExp;
}

/** Any path that is not a page of the vendor's own site. */
const ROOM_PATH =
  /^\/(?!download|support|help|test|sandbox|practice|device|pricing|privacy|terms|blog|dialin|resources)./i;

export const MEETING_SERVICES: MeetingService[] = [
  {
    platform: 'zoom',
    names: splitTerms('zoom, zoomgov'),
    hosts: splitTerms('zoom.us, zoom.com, zoomgov.com, zoom.com.cn'),
    joinPath: /^\/(?:(?:[jsw]|wc(?:\/join)?)\/(?<meetingId>\d{9,11})|my\/|j\/)/,
  },
  {
    platform: 'teams',
    names: splitTerms('microsoft teams, ms teams, ms-teams, msteams, teams'),
    hosts: splitTerms(`
      teams.microsoft.com, teams.live.com, teams.microsoft.us, teams.cloud.microsoft,
      teams.microsoftonline.cn
    `),
    joinPath: /\/l\/meetup-join\/|^\/(?:meet|dl\/launcher)\//,
  },
  {
    platform: 'google_meet',
    names: splitTerms(
      'google meet, google meets, googlemeet, gmeet, g-meet, g meet, hangouts, 谷歌会议',
    ),
    hosts: ['meet.google.com'],
    joinPath: /^\/(?:(?<meetingId>[a-z]{3,4}-?[a-z]{3,4}-?[a-z]{3,4})\b|lookup\/)/i,
  },
  {
    platform: 'tencent_meeting',
    names: splitTerms(
      'tencent meeting, tencentmeeting, voov, wemeet, 腾讯会议, 腾讯视频会议, 腾讯线上会议, 腾会',
    ),
    hosts: splitTerms('meeting.tencent.com, voovmeeting.com, meeting.qq.com'),
    joinPath: /^\/(?:dm|dw|[jlps])\//,
  },
  {
    platform: 'feishu',
    names: splitTerms('feishu, lark, 飞书'),
    hosts: splitTerms('feishu.cn, larksuite.com, larkoffice.com'),
    joinPath: /^\/(?:j\/(?<meetingId>\d{6,12})|hire\/|s\/)/,
  },
  {
    platform: 'dingtalk',
    names: splitTerms('dingtalk, ding talk, dingding, 钉钉'),
    hosts: splitTerms('meeting.dingtalk.com, meeting.dingtalk.io, shanhui.dingtalk.com'),
    joinPath: ROOM_PATH,
  },
  {
    platform: 'other',
    names: splitTerms(`
      webex, amazon chime, skype, whereby, jitsi, gotomeeting, goto meeting, bluejeans, ringcentral,
      facetime, discord, slack huddle, hirevue, spark hire, whatsapp video, wechat video, welink,
      showmebug, wecom, 企业微信会议, 企业微信视频, 企微会议, 企微视频, 微信视频, 微信语音, 华为云会议, 如流, 瞩目,
      小鱼易连, 全时会议, qq视频, line视讯, 面试间
    `),
    hosts: splitTerms(`
      webex.com, webex.com.cn, chime.aws, join.skype.com, whereby.com, meet.jit.si, 8x8.vc,
      gotomeeting.com, meet.goto.com, gotomeet.me, bluejeans.com, v.ringcentral.com,
      meetings.ringcentral.com, facetime.apple.com, discord.gg, daily.co, gather.town, around.co,
      meeting.zoho.com, meet.zoho.com, meet.zoho.in, meetings.dialpad.com, doxy.me,
      meeting.huaweicloud.com, zhumu.com, zhumu.me, xylink.com, quanshi.com, work.weixin.qq.com,
      infoflow.baidu.com
    `),
    joinPath: ROOM_PATH,
  },
];

export const SERVICE_NAMES = MEETING_SERVICES.flatMap(({ names }) => names);
export const SERVICE_HOSTS = MEETING_SERVICES.flatMap(({ hosts }) => hosts);

/** These host an interview only when the invitation has no link to a meeting service. */
export const INTERVIEW_TOOL_HOSTS = splitTerms(`
  coderpad.io, hackerrank.com, hr.gs, codesignal.com, codility.com, karat.io, hirevue.com,
  sparkhire.com, codeinterview.io, nowcoder.com, acmcoder.com, showmebug.com
`);
