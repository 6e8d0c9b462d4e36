import { splitTerms } from '../../text/patterns';

/** The words that end a job title, across industries. */
export const CHINESE_TITLE_HEADS = splitTerms(`
  hrbp, bp, 师, 员, 岗, 工, 经理, 主管, 总监, 助理, 顾问, 专家, 主任, 代表, 负责人, 合伙人, 经纪人,
  制作人, 主持人, 制片人, 工人, 实习生, 管培生, 培训生, 见习生, 工读生, 储备干部, 干事, 学徒, 总裁,
  副总, 襄理, 副理, 协理, 店长, 厂长, 组长, 班长, 科长, 课长, 部长, 处长, 站长, 园长, 校长, 院长,
  队长, 线长, 厨师长, 护士长, 领班, 督导, 教授, 助教, 教练, 博士后, 科学家, 医生, 兽医, 护士, 护理,
  会计, 出纳, 审计, 法务, 财务, 风控, 秘书, 前台, 接待, 客服, 销售, 导购, 采购, 跟单, 内勤, 行政,
  运营, 营运, 策划, 企划, 文案, 编辑, 记者, 主编, 小编, 编导, 编剧, 导演, 主播, 剪辑, 翻译, 导游,
  计调, 司机, 骑手, 保安, 保洁, 管家, 月嫂, 保姆, 收银, 仓管, 库管, 质检, 品管, 监理, 买手, 主厨,
  帮厨, 切配, 开发, 研发, 测试, 运维, 算法, 前端, 后端, 设计, 技术支持, 数据分析, 推广, 营销, 行销,
  实习, 官, 美术, 原画, 审核, 标注, 拓展, 品控, 投手, 场控, 中控, 助播, 美工, 师傅, 阿姨, 柜台,
  外场, 内场, 飞手, 写手, 操盘手, 机手
`);

/** Words that start a job title and never a brand: `‹高级›数据分析师`. */
export const CHINESE_TITLE_PREFIXES = splitTerms(`
  java, python, ios, android, web, ui, ux, ai, it, ic, 高级, 资深, 初级, 中级, 首席, 助理, 储备,
  见习, 实习, 兼职, 全职, 专职, 特聘, 副, 海外, 区域, 大区, 国际, 跨境, 外贸, 渠道, 门店, 品牌,
  市场, 销售, 产品, 项目, 客户, 大客户, 用户, 内容, 社区, 社群, 直播, 短视频, 新媒体, 电商, 商业,
  商务, 前端, 后端, 全栈, 移动, 嵌入式, 大数据, 大模型, 云计算, 人工智能, 机器学习, 自动驾驶, 算法,
  数据, 软件, 硬件, 系统, 网络, 信息, 测试, 研发, 技术, 售前, 售后, 机械, 电气, 电子, 结构, 工艺,
  工业, 设备, 质量, 生产, 供应链, 采购, 仓储, 物流, 财务, 成本, 税务, 行政, 法务, 临床, 医学, 医疗,
  药物, 平面, 视觉, 交互, 室内, 景观, 建筑, 土木, 暖通, 给排水, 游戏, 三维, 模拟, 数字, 数位, 芯片,
  电池, 新能源, 自动化, 量化, 股权, 小学, 初中, 高中, 少儿, 英语, 课程, 活动, 安全, 解决方案, 约雇,
  约聘, 约用, 对公, 对外, 招商, 招生, 投放, 投研, 投行, 跟单, 帮厨, 相机, 自动, 独立站
`);

/** Latin words that start a Chinese job title before a space: `‹Java› 开发工程师`. */
export const SKILL_WORDS = splitTerms(`
  java, python, go, golang, c++, c#, c, php, rust, ios, android, web, node.js, react, vue, unity, ue,
  ue4, ue5, flutter, linux, ui, ux, ui/ux, ai, aigc, nlp, llm, cv, it, ic, fpga, pcb, plc, cnc, sap, erp,
  bi, qa, qc, sre, devops, seo, sem, bim, 3d, 2d, b2b, saas
`);

/** Phrases that end like a job title and name none. */
export const GENERIC_TITLES = splitTerms(`
  实习, 暑期实习, 日常实习, 实习生, 工作人员, 全体成员, 测试, 设备测试, 在线测试, 性格测试, 在线客服
`);
