import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "时长",
  place: "地点",
  protection: "保护措施",
  calories: "卡路里",
  hrAvg: "平均心率",
  hrMax: "最高心率",
  kilocalories: "%{value} 千卡",
  beatsPerMinute: "%{value} 次/分",
  importedFromHealth: "已从“健康”导入",
  recordedInZone: "记录时为 %{time}（%{zone}）",
  delete: "删除记录",
  deleteTitle: "要删除这条记录吗？",
  deleteMessage: "它将从本机删除。此操作无法撤销。",
  missingTitle: "找不到这条记录",
  missingMessage: "它可能已被删除。",
};
