import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "長さ",
  place: "場所",
  protection: "避妊",
  calories: "カロリー",
  hrAvg: "平均心拍数",
  hrMax: "最大心拍数",
  kilocalories: "%{value} kcal",
  beatsPerMinute: "%{value}拍/分",
  importedFromHealth: "ヘルスケアから読み込み済み",
  recordedInZone: "記録時の日時：%{time}（%{zone}）",
  delete: "記録を削除",
  deleteTitle: "この記録を削除しますか？",
  deleteMessage: "このデバイスから削除されます。この操作は取り消せません。",
  missingTitle: "記録が見つかりません",
  missingMessage: "削除された可能性があります。",
};
