import type { Messages } from "../../messages";

export const lists: Messages["lists"] = {
  editItem: {
    partner: "パートナーを編集",
    place: "場所を編集",
    clothing: "服装を編集",
    prop: "小道具を編集",
    pose: "体位を編集",
  },
  emptyTitle: {
    partner: "パートナーは未登録です",
    place: "場所は未登録です",
    clothing: "服装は未登録です",
    prop: "小道具は未登録です",
    pose: "体位は未登録です",
  },
  emptyMessage: "ここに追加しておくと、記録するときにワンタップで選べます。",
  archivedSection: "アーカイブ済み",
  addFirst: "追加する",
  color: "色",
  colorNames: {
    rose: "ローズ",
    orange: "オレンジ",
    gold: "ゴールド",
    green: "グリーン",
    teal: "ティール",
    blue: "ブルー",
    violet: "バイオレット",
    pink: "ピンク",
  },
  emoji: "絵文字",
  otherEmoji: "ほかの絵文字",
  emojiField: "キーボードから好きな絵文字を入力",
  invalidEmoji: "絵文字を1つ入力するか、空欄にしてください。",
  renameHint: { other: "新しい名前は、使用中の%{count}件の記録にも反映されます。" },
  archive: "アーカイブ",
  unarchiveNamed: "「%{name}」をリストに戻す",
  rename: "名前を変更",
  deleteTitle: "「%{name}」を削除しますか？",
  deleteMessage: "どの記録にも使われていません。この操作は取り消せません。",
  inUseTitle: { other: "「%{name}」は%{count}件の記録にあります" },
  inUseMessage:
    "記録で使われている間は削除できません。アーカイブすると、これまでの記録には残したまま、新しい記録では非表示にできます。",
  inUseArchivedMessage:
    "記録で使われている間は削除できません。アーカイブ済みのため、新しい記録の選択肢には表示されません。",
  renameInstead: "名前を残したくない場合は、名前を変更するとすべての記録に反映されます。",
};
