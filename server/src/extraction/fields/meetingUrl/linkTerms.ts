import { splitTerms } from '../../text/patterns';

export const JOIN_TERMS = splitTerms(`
  join, joining, meeting link, interview link, video link, call link, conference link, room link,
  meeting url, interview url, video call, video room, interview room, meeting room, virtual room,
  waiting room, room is,
  面试链接, 会议链接, 入会, 参会链接, 视频链接, 面试地址, 会议地址, 面试间, 面试入口, 面试房间, 房间链接, 加入会议,
  进入面试, 加入面试, 进入会议, 面试连结, 会议连结, 视讯连结, 会议室连结, 面试网址, 候考链接
`);

/** What a link does when it does not join the interview. */
export const OTHER_PURPOSE_TERMS = splitTerms(`
  download, install, confirm, accept, decline, rsvp, reschedule, cancel, schedule, book, choose, pick,
  select, availability, map, maps, directions, unsubscribe, opt out, privacy, help, support, test,
  practice, sandbox, guide, tips, faq, learn more, more info, website, portal, profile, application,
  description, posting, form, survey, upload, assessment, local number, phone numbers, options,
  talent community, our team, calendar,
  下载, 安装, 客户端, 确认, 是否, 能否, 接受, 拒绝, 答复, 回复, 反馈, 预约, 选择, 自选, 改期, 地图, 导航, 定位, 退订,
  官网, 详情, 详见, 指南, 手册, 须知, 帮助, 测试, 调试, 自检, 检测, 测评, 问卷, 填写, 登记, 上传, 进度, 更多
`);

export const OBSOLETE_TERMS = splitTerms(`
  old, previous, original, earlier, backup, back-up, fallback, ignore, disregard, prep, webinar,
  info session, 原链接, 原会议, 原来, 旧, 之前, 备用, 作废, 宣讲
`);
