/** Navigation titles, buttons and input placeholders of mail, chat and calendar apps. */
export const CHROME_LABELS =
  `Inbox, All Inboxes, Mailboxes, Back, Edit, Done, More, Search, Reply, Reply all, Reply All,
  Forward, Archive, Delete, Move, Unsubscribe, to me, To me, Accept, Maybe, Decline, Event Details,
  Delete Event, Message, Messages, iMessage, Text Message, Send, Delivered, Read, Seen, online,
  Text message, Type a message, Write a message, Mail, Calendar, Apps,
  收件箱, 所有收件箱, 邮箱, 返回, 编辑, 完成, 更多, 搜索, 回复, 回复全部, 全部回复, 转发, 归档, 删除,
  发给我, 接受, 待定, 拒绝, 详情, 日程详情, 删除日程, 短信, 信息, iMessage信息, 发消息, 发送, 已送达,
  已读, 未读, 在线, 按住说话, 输入消息, 请输入消息, 移动, 邮件, 日历, 应用`.split(/,\s+/);
