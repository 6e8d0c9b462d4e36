export const backup = {
  sheetTitle: '合并还是替换？',
  contentsWithDate: '{{contents}}，导出于 {{date}}',
  modes: {
    merge: {
      title: '合并',
      description: '保留现有面试和设置，同一场面试以较新的为准。',
      done: '已合并备份',
    },
    replace: {
      title: '替换',
      description: '只保留备份中的面试和设置。',
      done: '已恢复备份',
    },
  },
  changes: { added: '新增 {{count}}', updated: '更新 {{count}}', removed: '删除 {{count}}' },
  replaceDialog: {
    title: '替换现有数据？',
    message: '现有的面试和设置将被备份替换，且无法撤销。',
    messageWithRemovals_one:
      '现有的面试和设置将被备份替换，备份中没有的 {{count}} 场面试会被删除，且无法撤销。',
    messageWithRemovals_other:
      '现有的面试和设置将被备份替换，备份中没有的 {{count}} 场面试会被删除，且无法撤销。',
  },
  invalid: { title: '不是有效的备份', message: '{{cause}}数据没有改动。' },
  errors: {
    unreadable: '无法按文本读取这个文件。',
    too_large: '文件太大，不可能是备份。',
    not_json: '文件不是 JSON 格式，或内容不完整。',
    wrong_format: '这个文件不是面试备份。',
    newer_version: '文件来自更新的版本，请先更新“下一面”再导入。',
    too_many_interviews: '文件中的面试超过 {{maxCount}} 场。',
    invalid_field: '“{{field}}”缺失或无效。',
    invalid_record: '第 {{recordNumber}} 场面试的“{{field}}”缺失或无效。',
    duplicate_id: '第 {{recordNumber}} 场面试的“id”与前面的重复。',
  },
  mergeLimit: {
    title: '面试数量过多',
    message: '“下一面”最多保存 {{maxCount}} 场面试，请删除一些后再合并。数据没有改动。',
  },
  partialExport: {
    title_one: '有 {{count}} 场面试无法读取',
    title_other: '有 {{count}} 场面试无法读取',
    message: '损坏的记录会留在这台手机上，但不会写入备份。',
    confirm: '导出其余面试',
  },
  exportFailed: '导出备份失败，请重试。',
  importFailed: '导入备份失败，数据没有改动。',
};
