import { splitTerms } from './patterns';

export const COMPANY_LABELS = splitTerms(`
  company, company name, employer, employer name, client, client name, end client, client company,
  organization, organisation, organization name, organisation name, hiring company,
  hiring organization, hiring organisation, firm, institution, host company, hiring agency,
  facility, 公司, 公司名称, 公司全称, 应聘公司, 面试公司, 招聘公司, 应征公司, 目标公司, 客户公司,
  推荐公司, 企业, 企业名称, 招聘企业, 面试企业, 应聘企业, 用人企业, 用工企业, 单位, 单位名称,
  招聘单位, 用人单位, 应聘单位, 报考单位, 面试单位, 用工单位, 招录单位, 招录机关, 雇主, 招聘方,
  机构名称, 客户, 客户名称, 厂商名称
`);

export const POSITION_LABELS = splitTerms(`
  position, position title, position name, position applied, position applied for, role, role title,
  job, job title, job role, job name, job profile, job position, job posting, job requisition,
  job opening, post, post title, post applied for, name of post, vacancy, vacancy title,
  designation, opening, applied for, applying for, requisition, opportunity, classification,
  职位, 岗位, 职务, 职缺, 工种, 职位名称, 岗位名称, 职务名称, 职缺名称, 应聘职位, 应聘岗位, 应聘职务, 面试职位,
  面试岗位, 面试职务, 面试职缺, 申请职位, 申请岗位, 应征职位, 应征职务, 应征职缺, 招聘职位, 招聘岗位, 报考岗位,
  报考职位, 投递职位, 投递岗位, 推荐职位, 推荐岗位, 意向岗位, 意向职位, 实习岗位, 拟聘岗位, 沟通职位
`);

export const SUBJECT_LABELS = splitTerms(`
  subject, sub, subj, re, topic, meeting topic, meeting title, meeting name, title, event,
  event name, event type, summary, what, invitation, updated invitation, updated, accepted,
  canceled, cancelled, canceled event, cancelled event, new event, fw, fwd, betreff, objet,
  主题, 主旨, 标题, 会议主题, 会议名称, 会议标题, 邮件主题, 日程主题, 日程, 日程名称, 面试主题, 事件
`);

export const LOCATION_LABELS = splitTerms(`
  location, where, venue, address, place, interview location, interview venue, interview address,
  office address, store address, site address, venue address, meeting location, 地点, 地址, 位置,
  面试地点, 面试地址, 面谈地点, 复试地点, 初试地点, 终面地点, 会议地点, 详细地址, 报到地点, 考点,
  试讲地点
`);

export const FORMAT_LABELS = splitTerms(`
  format, mode, platform, method, type, medium, how, via, interview format, interview mode,
  interview type, interview method, mode of interview, meeting type,
  方式, 形式, 平台, 面试方式, 面试形式, 面试类型, 面试平台, 面谈方式, 会议平台, 会议方式, 面试工具, 会议软件
`);

export const ROUND_LABELS = splitTerms(`
  round, stage, step, interview round, interview stage, 轮次, 环节, 阶段, 面试轮次, 面试环节, 面试阶段
`);

export const SENDER_LABELS = splitTerms(`
  from, sender, von, de, 发件人, 寄件者, 寄件人, 发信人, 发送者
`);

export const RECIPIENT_LABELS = splitTerms(`
  to, cc, bcc, reply-to, an, 收件人, 收件者, 收信人, 抄送, 副本
`);

export const SENT_LABELS = splitTerms(`
  sent, received, sent on, gesendet, envoyé, 发送时间, 发送日期, 寄件日期, 寄件时间, 发件时间, 已发送, 传送时间
`);

export const PERSON_LABELS = splitTerms(`
  interviewer, interviewers, interviewer(s), panel, panelists, panel members, with, who, host,
  organizer, organiser, contact, contact person, participants, attendees, required attendees,
  invitee, invitees, guests, candidate, candidate name, applicant, name, recruiter, hiring manager,
  meeting with, ask for, reports to, reporting to,
  面试官, 联系人, 联络人, 组织者, 组织人, 发起人, 召集人, 主持人, 参与人, 参会人, 参与者, 候选人, 候选人姓名,
  姓名, 应聘者, 面试者, 面试人, 面谈主管, 面试主管, 对接人, 接待人
`);

export const OTHER_LABELS = splitTerms(`
  date, time, when, day, start, end, start time, end time, date & time, date/time, date and time,
  interview date, interview time, time zone, timezone, duration, length, link, meeting link, join,
  meeting id, passcode, password, phone, salary, pay, notes, department, session, slot, job id,
  日期, 时间, 面试时间, 面试日期, 会议时间, 开始时间, 结束时间, 时区, 时长, 面试时长, 链接,
  面试链接, 会议链接, 入会链接, 会议号, 会议id, 面试号, 密码, 会议密码, 入会密码, 电话, 联系电话,
  联系方式, 薪资, 备注, 部门, 工作地点
`);
