import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "健康",
  import: "从“健康”导入",
  openSettings: "打开设置",
  settingsFailed: "无法打开设置。你可以在手机的健康应用中找到。",
  result: {
    imported: "已导入心率和卡路里。",
    noHeartRate: "已导入卡路里。“健康”中没有这段时间的心率。",
    noCalories: "已导入心率。“健康”中没有这段时间的卡路里。",
    noData: "这段时间没有健康数据",
    denied: "请在系统设置中允许访问“健康”",
    unavailable: "本机无法使用“健康”。你仍可手动输入数值。",
    failed: "无法读取“健康”，请重试。",
    noDuration: "请先输入时长，以便 Linen 确定要读取的时间段。",
  },
  outOfRange: {
    calories: "“健康”中的数值为 %{value} 千卡。记录的范围是 %{min} 到 %{max}，因此未导入此值。",
    hrAvg: "“健康”中的平均值为 %{value} 次/分。记录的范围是 %{min} 到 %{max}，因此未导入此值。",
    hrMax: "“健康”中的最高值为 %{value} 次/分。记录的范围是 %{min} 到 %{max}，因此未导入此值。",
  },
  permission: {
    notRequested: {
      value: "未设置",
      title: "用手表数据补全记录",
      message: "会员可以导入心率和卡路里。手动输入始终免费。",
    },
    granted: {
      value: "已允许",
      title: "已允许访问“健康”",
      message: "在记录中轻点“从‘健康’导入”，即可填入心率和卡路里。",
    },
    unknown: {
      value: "在“健康”中设置",
      title: "访问权限在“健康”App 中设置",
      message:
        "本机不会告知应用你允许了哪些内容。如需查看，请打开“健康”，轻点你的头像，再依次轻点“App”和“Linen”。",
    },
    denied: {
      value: "未允许",
      title: "“健康”访问权限已关闭",
      message: "如需导入心率和卡路里，请在系统设置中允许访问“健康”。",
    },
    unavailable: {
      value: "不可用",
      title: "“健康”不可用",
      message: "本机没有 Linen 可读取的健康应用，或该应用需要更新。你仍可手动输入数值。",
    },
  },
  allow: "允许访问“健康”",
  requestFailed: "“健康”没有响应，请重试。",
  androidStoreName: "Health Connect",
  androidStoreDescription: "在这部手机上，Linen 从这里读取健康数据",
  factsTitle: "工作方式",
  facts: {
    scope: { title: "两项数据", description: "仅限心率和活动能量" },
    timing: { title: "只在你需要时读取", description: "且仅限该记录的时间段" },
    readOnly: { title: "只读不写", description: "Linen 从不向“健康”写入数据" },
  },
};
