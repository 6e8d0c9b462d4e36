export const reminders = {
  notification: {
    channelName: '面试提醒',
    title: '面试：{{name}}',
    time: '{{dateTime}}（{{city}}）',
  },
  banner: {
    notifications_denied: {
      title: '提醒已关闭',
      message: '允许通知后才能收到提醒。',
    },
    sync_failed: {
      title: '部分提醒未设置成功',
      message: '面试记录已保存。',
    },
    exact_alarms_denied: {
      title: '提醒可能会延迟',
      message: '允许设置闹钟，提醒才会准时。',
    },
  },
  fixes: { notifications: '开启', exact_alarms: '允许', battery: '更改', retry_sync: '重试' },
  statuses: { ready: '正常', needs_check: '需检查', off: '已关闭' },
  checkTitle: '检查提醒',
  checkSubtitle: '准时收到提醒需要以下设置。',
  checks: {
    notifications: {
      title: '通知',
      passed: '已允许',
      failed: '已关闭，收不到任何提醒。',
    },
    exact_alarms: {
      title: '闹钟和提醒',
      passed: '已允许',
      failed: '已关闭，提醒可能晚一小时。',
    },
    battery: {
      title: '电池',
      passed: '无限制',
      failed: '受省电限制，提醒可能延迟。',
    },
    retry_sync: {
      title: '已安排的提醒',
      passed: '已是最新',
      failed: '部分提醒未设置成功。',
    },
  },
  vendorPower: {
    title: '后台运行',
    subtitle: '请允许“下一面”自启动，否则这台手机可能拦截提醒。',
  },
  test: {
    send: '发送测试通知',
    title: '测试提醒',
    body: '面试提醒的样式和声音与这条通知相同。',
    sent: '已发送测试通知',
    failed: '无法发送测试通知',
  },
  syncFailed: '提醒设置失败',
  openSettingsFailed: '无法打开系统设置',
};
