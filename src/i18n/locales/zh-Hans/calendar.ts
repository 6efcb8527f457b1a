import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "上个月",
  nextMonth: "下个月",
  chooseMonth: "选择月份",
  previousYear: "上一年",
  nextYear: "下一年",
  averageRating: "平均评分 %{rating}",
  emptyTitle: "还没有记录",
  emptyMessage: "你添加的一切都只留在本机。",
  restoreBackup: "恢复备份",
  emptyDay: "这一天没有记录。",
  timer: {
    start: "开始计时",
    since: "%{time} 开始",
    elapsed: "已计时 %{duration}，从 %{time} 开始",
    finish: "结束",
    discard: "放弃计时",
    discardTitle: "要放弃计时吗？",
    discardMessage: "计时将停止，且不会保存记录。",
  },
};
