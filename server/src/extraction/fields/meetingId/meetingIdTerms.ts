import { splitTerms } from '../../text/patterns';

export const MEETING_ID_LABELS = splitTerms(`
  meeting id, meeting-id, meetingid, mtg id, meeting number, meeting no, meeting code, meeting #,
  webinar id, room id, room code, meet code, personal meeting id, pmi, besprechungs-id,
  id de réunion, 会议号, 会议号码, 会议id, 会议 id, 会议编号, 会议码, 会议代码, 会议识别码,
  会议室号, 会议室id, 入会口令, 会议口令, 入会码, 入会号, 面试号, 房间号
`);

export const TEST_ROOM_TERMS = splitTerms(`
  test room, test meeting, practice room, tech check, 测试间, 测试会议, 调试, 演练
`);
