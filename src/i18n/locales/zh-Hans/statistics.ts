import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "时间范围",
    kind: { week: "周", month: "月", year: "年", all: "全部" },
    previous: { week: "上一周", month: "上个月", year: "上一年" },
    next: { week: "下一周", month: "下个月", year: "下一年" },
    range: "%{from} – %{to}",
    since: "%{date}至今",
  },
  empty: {
    title: "添加记录后即可查看统计",
    diaryMessage: "从第一条记录起，规律会慢慢显现。",
    periodMessage: "这段时间没有记录。",
  },
  prompt: {
    title: {
      week: "回顾之前的每一周",
      month: "回顾整个月",
      year: "回顾一整年",
      all: "从头回顾全部",
    },
    message: "会员可以查看每一周、每个月和每一年。本周的统计始终免费。",
    seeMembership: "了解会员",
    backToWeek: "回到本周",
  },
  summary: {
    recordCount: "记录数",
    averageRating: "平均评分",
    totalDuration: "总时长",
    averageDuration: "平均时长",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating}，满分 5",
    notRated: "未评分",
    hours: "%{hours} 小时",
    hoursAndMinutes: "%{hours} 小时 %{minutes} 分",
  },
  trend: {
    title: "趋势",
    unit: { day: "每日记录数", month: "每月记录数", year: "每年记录数" },
  },
  duration: {
    title: "时长",
    unit: { day: "各日平均（分钟）", month: "各月平均（分钟）", year: "各年平均（分钟）" },
  },
  yearGrid: {
    title: "你的一年",
    description: "有记录的日子",
    dayCount: { other: "%{count} 天" },
  },
  weekdays: {
    title: "星期分布",
    finding: "%{weekday}的记录最多",
    description: "一周各天的记录数",
  },
  timeOfDay: {
    title: "时段分布",
    finding: {
      morning: "上午的记录最多",
      afternoon: "下午的记录最多",
      evening: "晚上的记录最多",
      night: "深夜的记录最多",
    },
    description: "按开始时间统计的记录数",
  },
  shares: {
    protection: "保护措施",
    ofRecords: "记录占比",
    shareOfRecords: "占记录的 %{share}",
    noPartner: "无伴侣",
    partnerNote: "有两位伴侣的记录会分别计入两人。",
  },
  topItems: {
    place: "常去地点",
    pose: "常用姿势",
    prop: "常用道具",
    clothing: "常穿服装",
  },
  averageRating: "平均评分 %{rating}",
  showAll: "显示全部 %{count} 项",
  showFewer: "收起",
  chart: {
    description: "%{title}。%{values}",
    value: "%{label}：%{value}",
    valueSeparator: "；",
  },
};
