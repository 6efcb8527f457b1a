import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "期間",
    kind: { week: "週", month: "月", year: "年", all: "全期間" },
    previous: { week: "前の週", month: "前の月", year: "前の年" },
    next: { week: "次の週", month: "次の月", year: "次の年" },
    range: "%{from}〜%{to}",
    since: "%{date}から",
  },
  empty: {
    title: "記録を追加すると統計が表示されます",
    diaryMessage: "最初の記録から傾向が見えてきます。",
    periodMessage: "この期間の記録はありません。",
  },
  prompt: {
    title: {
      week: "過去の週を振り返る",
      month: "1か月を振り返る",
      year: "1年を振り返る",
      all: "はじめからすべて振り返る",
    },
    message: "メンバーはすべての週、月、年を見られます。今週の統計はいつでも無料です。",
    seeMembership: "メンバーシップを見る",
    backToWeek: "今週に戻る",
  },
  summary: {
    recordCount: "記録数",
    averageRating: "平均評価",
    totalDuration: "長さの合計",
    averageDuration: "長さの平均",
    ratingScale: "/ 5",
    ratingOutOfFive: "5段階中%{rating}",
    notRated: "評価なし",
    hours: "%{hours}時間",
    hoursAndMinutes: "%{hours}時間%{minutes}分",
  },
  trend: {
    title: "推移",
    unit: { day: "日別の記録数", month: "月別の記録数", year: "年別の記録数" },
  },
  duration: {
    title: "長さ",
    unit: { day: "日別の平均（分）", month: "月別の平均（分）", year: "年別の平均（分）" },
  },
  yearGrid: {
    title: "1年の記録",
    description: "記録のある日",
    dayCount: { other: "%{count}日間" },
  },
  weekdays: {
    title: "曜日",
    finding: "いちばん多いのは%{weekday}です",
    description: "曜日別の記録数",
  },
  timeOfDay: {
    title: "時間帯",
    finding: {
      morning: "いちばん多いのは朝です",
      afternoon: "いちばん多いのは昼です",
      evening: "いちばん多いのは夜です",
      night: "いちばん多いのは深夜です",
    },
    description: "開始時刻別の記録数",
  },
  shares: {
    protection: "避妊",
    ofRecords: "記録に占める割合",
    shareOfRecords: "記録の%{share}",
    noPartner: "パートナーなし",
    partnerNote: "パートナーが2人の記録は、両方に数えられます。",
  },
  topItems: {
    place: "記録の多い場所",
    pose: "記録の多い体位",
    prop: "記録の多い小道具",
    clothing: "記録の多い服装",
  },
  averageRating: "平均評価%{rating}",
  showAll: "%{count}件すべて表示",
  showFewer: "表示を減らす",
  chart: {
    description: "%{title}。%{values}",
    value: "%{label}：%{value}",
    valueSeparator: "。",
  },
};
