import type { DeviceLocale } from '../../src/services/DeviceLocale';

/** Follows the browser, unless the URL has `?locale=zh-CN` or `?timeZone=Asia/Shanghai`. */
export const browserDeviceLocale: DeviceLocale = {
  getPreferences() {
    const searchParams = new URLSearchParams(location.search);
    const locale = searchParams.get('locale') ?? navigator.language;
    const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
    }).resolvedOptions();

    return {
      language: locale.startsWith('zh') ? 'zh' : 'en',
      timeZone: searchParams.get('timeZone') ?? timeZone,
      uses24HourClock: !hour12,
      firstWeekday: locale === 'en-US' ? 0 : 1,
    };
  },
};
