export const timeZone = {
  displayTitle: '显示时区',
  searchPlaceholder: '城市、国家或地区、缩写',
  sections: { suggested: '常用', all: '全部时区' },
  thisPhone: '本机时区',
  followPhone: '跟随手机',
  sameTimeAs: '与{{city}}时间相同',
  noMatchTitle: '没有找到时区',
  noMatchMessage: '试试附近的大城市、国家或地区，或输入 GMT+8 这样的时差。',
};
