import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "項目を追加",
  newTitle: "新しい項目",
  editTitle: "項目を編集",
  emptyTitle: "大切なことを自由に記録",
  emptyMessage: "テキスト、数値、はい／いいえの項目を追加すると、すべての記録に表示されます。",
  membersOnly:
    "項目や値の追加はメンバー限定です。入力済みの値の編集や、項目の名前変更・削除は引き続きできます。",
  seeMembership: "メンバーシップを見る",
  suggestions: { bool: "デートの日", text: "誘った人", number: "睡眠時間" },
  typeLabel: "種類",
  types: { text: "テキスト", number: "数値", bool: "はい／いいえ" },
  typeHint: "種類はあとから変更できません。",
  changeSign: "プラスとマイナスの切り替え：%{name}",
  delete: "項目を削除",
  deleteTitle: "「%{name}」を削除しますか？",
  deleteUnused: "この項目に値がある記録はありません。",
  deleteUsed: { other: "%{count}件の記録からこの項目の値が失われます。この操作は取り消せません。" },
};
