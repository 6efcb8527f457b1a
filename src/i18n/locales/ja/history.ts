import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "メモとリストを検索",
  filter: { partner: "パートナー", place: "場所", rating: "評価" },
  noPartner: "パートナーなし",
  deletedItem: "削除されたアイテム",
  protection: "避妊：%{method}",
  rating: "評価%{rating}",
  period: "%{firstDay}〜%{lastDay}",
  removeFilter: "絞り込みを解除：%{name}",
  clearFilters: "絞り込みをクリア",
  clear: "クリア",
  noItems: {
    partner: "記録に追加したパートナーがここに表示されます。",
    place: "記録に追加した場所がここに表示されます。",
  },
  findName: "名前を検索",
  noItemMatches: "一致する名前はありません。",
  emptyTitle: "まだ記録がありません",
  emptyMessage: "すべての記録が、新しい順にここに並びます。",
  noMatchesTitle: "一致する記録がありません",
  noMatchesMessage: "別の言葉で検索するか、絞り込みを減らしてください。",
  showAll: "すべての記録を表示",
};
