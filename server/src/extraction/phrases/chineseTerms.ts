import { splitTerms } from '../text/patterns';

/** Never part of a company name or a job title. */
export const BOUNDARY_TERMS = splitTerms(`
  您好, 你好, 哈喽, 哈啰, 你们, 我们, 咱们, 我哋, 我是, 我系, 这里是, 这边是, 这边, 那边, 这里,
  这个, 那个, 呢个, 您, 你, 我司, 我行, 我院, 我校, 我局, 我厂, 我店, 我所, 我园, 我中心, 我公司,
  我单位, 我集团, 本公司, 本集团, 贵司, 阁下, 台端, 尊敬的, 亲爱的, 各位, 同学, 先生, 女士, 小姐,
  考生, 候选人, 应聘者, 感谢, 谢谢, 多谢, 恭喜, 祝贺, 欢迎, 抱歉, 不好意思, 唔好意思, 麻烦, 面试官,
  面试, 面谈, 见工, 甄试, 甄选, 笔试, 试讲, 试课, 试镜, 邀请函, 确认函, 邀请, 邀约, 诚邀, 诚聘,
  诚挚, 特邀, 现邀, 通知书, 通知, 提醒, 公告, 安排, 参加, 出席, 进入, 入围, 通过, 确认, 预约, 预定,
  预订, 应聘, 应征, 投递, 申请, 报考, 报名, 内推, 岗位, 职位, 职务, 职缺, 一职, 简历, 履历,
  校园招聘, 社会招聘, 公开招聘, 春季招聘, 秋季招聘, 校招, 社招, 秋招, 春招, 在招, 想招, 正在, 急招,
  增聘, 招募中, 关于, 有关, 来自, 负责招聘, 委托, 收到, 看到, 看了, 看过, 觉得, 希望, 想约, 想请,
  想跟, 想和, 想邀, 聊聊, 沟通, 联系, 定于, 定在, 约在, 排在, 原定, 原订, 改期, 取消, 变更, 调整,
  改到, 改为, 时间, 地点, 地址, 日程, 视频面试, 视频会议, 电话面试, 线上面试, 线下面试, 现场面试,
  在线面试, 远程面试, 视讯面试, 线上面谈, 电话面谈, 视讯面谈, 电话沟通, 一名, 一位, 一个, 一场,
  一次, 一轮, 一家, 一下, 刚才, 之前, 目前, 已经, 接下来, 过来, 前来, 直接, 进行, 发来, 需要, 可以,
  方便, 关注, 感兴趣, 有兴趣, 机会, 流程, 环节, 结果, 旗下, 提供, 发布, 发出, 发起, 回复, 转发,
  本次, 谨启, 敬上, 头部, 知名, 某, 自选, 选择, 入职, 没能, 未能, 约定, 个位, 约下, 聊下, 确定,
  咨询下, 了解, 透过, 考虑, 匹配, 合适, 符合, 录用, 录取, 举行, 举办, 开展, 本轮, 下一轮, 新一轮,
  初步, 正式, 准时, 按时, 本所, 本校, 本院, 本行, 本处, 本中心, 携带, 参观, 当面, 谈谈, 聊一聊,
  谈一谈, 见面, 期间, 含有, 当天, 顺祝, 我会, 遗憾, 邮件, 短信, 乙职, 洽谈, 详谈, 详聊, 莅临, 前往, 抵达,
  暂停, 决定, 不要, 大家, 下辖, 下属, 顺颂, 上嚟, 过嚟, 成立于, 创立于, 简介, 现在, 另行
`);

/** Boundaries when they are words of their own, as opposed to the 和 in 仁和 or the 想 in 理想. */
export const BOUNDARY_CHARACTERS =
  '的了是我他她请想已将在就也都还给把被让跟与和及或向对为于到来去约邀帮找投招缺等因由受经拟问刚并从其只很挺该此那这系嘅喺咗吗呢吧啊哈呀啦哦嘛喔唷';

/** These also occur in invented brand names: 和润医药, 嘉禾为民, 悦来酒店. */
export const BRAND_CHARACTERS = '和为来向与于经招';

/** jieba's tags for pronouns, prepositions, conjunctions, adverbs, particles and interjections. */
export const FUNCTION_WORD_TAGS = splitTerms('r, p, c, d, u, y, e');

/** Verbs and adverbs of one character. They start a predicate far more often than a name. */
export const COMMON_VERB_CHARACTERS = '能会要再先没有说看做打发用点带叫问聊走过进写填下见个面谈';

/** jieba tags these as nouns, as in the title 国际交流专员. */
export const CONVERSATION_VERBS = splitTerms('交流, 会面, 对接, 约见');
