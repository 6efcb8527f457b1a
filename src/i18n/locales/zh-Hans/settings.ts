import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "日记", appearance: "外观", data: "数据", about: "关于" },
  lists: "列表",
  customFields: "自定义字段",
  yourData: "你的数据",
  yourDataValue: "备份、导出",
  version: "Linen %{version}",
  theme: {
    title: "主题",
    colorSchemeLabel: "浅色或深色",
    colorScheme: { system: "跟随系统", light: "浅色", dark: "深色" },
    names: {
      rose: "玫瑰",
      graphite: "石墨",
      clay: "陶土",
      plum: "梅子",
      ocean: "海洋",
      sage: "鼠尾草",
    },
    lapsed: "重新开通会员后，将恢复“%{name}”主题。",
  },
  language: { title: "语言", system: "跟随系统" },
  feedback: {
    title: "发送反馈",
    subject: "Linen 反馈",
    noMailApp: "本机未设置邮件应用。你可以通过其他方式写信到这个地址：",
  },
};
