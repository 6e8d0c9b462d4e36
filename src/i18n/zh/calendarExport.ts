export const calendarExport = {
  eventTitle: '面试：{{name}}',
  eventFooter: '由“下一面”添加（{{id}}）',
  added: '已添加到“{{calendarTitle}}”',
  updated: '已更新日程',
  removed: '已从日历中移除',
  failed: '无法访问日历，请重试。',
  removeFailed: '有日程未能移除，请在日历应用中删除。',
  eventMissing: '原日程已不存在，请重新添加到日历。',
  alsoRemoveEvents: '同时从我的日历中移除',
  notNow: '暂不',
  dialogs: {
    denied: {
      title: '未开启日历权限',
      message: '请在系统设置中允许“下一面”完全访问日历，然后重试。',
      confirm: '前往设置',
    },
    alreadyAdded: {
      title: '已在你的日历中',
      message: '要用这场面试的最新信息更新日程吗？',
      confirm: '更新日程',
    },
    updateAfterEdit: {
      title: '更新日历中的日程？',
      message: '这场面试已在日历中，可以同步修改。',
      confirm: '更新日程',
    },
    remove: {
      title: '移除日历中的日程？',
      message: '这场面试已取消，但仍在你的日历中。',
      confirm: '移除日程',
    },
  },
  sheet: {
    title: '选择日历',
    subtitle: '工作日历或共享日历中的日程可能被他人看到。',
    emptyTitle: '没有可用的日历',
    emptyMessage: '请先在日历应用中添加账户或新建日历，然后重试。',
  },
};
