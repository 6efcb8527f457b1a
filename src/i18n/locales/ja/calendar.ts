import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "前の月",
  nextMonth: "次の月",
  chooseMonth: "月を選択",
  previousYear: "前の年",
  nextYear: "次の年",
  averageRating: "平均評価%{rating}",
  emptyTitle: "まだ記録がありません",
  emptyMessage: "追加した内容は、このデバイスにのみ保存されます。",
  restoreBackup: "バックアップを復元",
  emptyDay: "この日の記録はありません。",
  timer: {
    start: "タイマー開始",
    since: "%{time}から",
    elapsed: "タイマー作動中、%{time}から%{duration}経過",
    finish: "終了",
    discard: "タイマーを破棄",
    discardTitle: "タイマーを破棄しますか？",
    discardMessage: "タイマーは停止し、記録は保存されません。",
  },
};
