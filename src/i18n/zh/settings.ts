export const settings = {
  title: '设置',
  displayTimeZone: '显示时区',
  calendar: '日历',
  noCalendar: '未选择',
  reminders: '提醒',
  defaultReminders: '新面试的默认提醒',
  data: '你的数据',
  exportBackup: '导出备份',
  importBackup: '导入备份',
  working: '正在处理',
  deleteAll: '删除全部面试',
  deleteAllDialog: {
    title: '删除全部面试？',
    message_one: '将删除 {{count}} 场面试及其提醒，且无法撤销。',
    message_other: '将删除 {{count}} 场面试及其提醒，且无法撤销。',
    confirm: '全部删除',
  },
  deletedAll: '已删除全部面试',
  deleteAllFailed: '删除失败，数据没有改动。',
  privacy: '隐私',
  privacyNote:
    '面试记录只保存在这台手机上，换手机前请先导出备份。用于识别的文字和截图不会关联你的身份，也不会被保存。',
};
