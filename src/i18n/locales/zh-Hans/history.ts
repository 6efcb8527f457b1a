import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "搜索备注和列表",
  filter: { partner: "伴侣", place: "地点", rating: "评分" },
  noPartner: "无伴侣",
  deletedItem: "已删除的列表项",
  protection: "保护措施：%{method}",
  rating: "评分 %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "移除筛选：%{name}",
  clearFilters: "清除筛选",
  clear: "清除",
  noItems: {
    partner: "你添加到记录中的伴侣会显示在这里。",
    place: "你添加到记录中的地点会显示在这里。",
  },
  findName: "查找名称",
  noItemMatches: "没有匹配的名称。",
  emptyTitle: "还没有记录",
  emptyMessage: "你的所有记录都会显示在这里，最新的在前。",
  noMatchesTitle: "没有匹配的记录",
  noMatchesMessage: "试试其他关键词，或减少筛选条件。",
  showAll: "显示全部记录",
};
