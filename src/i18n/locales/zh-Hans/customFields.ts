import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "添加字段",
  newTitle: "新字段",
  editTitle: "编辑字段",
  emptyTitle: "记下你在意的一切",
  emptyMessage: "添加文本、数字或“是/否”字段，它就会出现在每条记录中。",
  membersOnly: "添加新字段和新值需要会员。你仍可编辑已有的值，以及重命名或删除字段。",
  seeMembership: "了解会员",
  suggestions: { bool: "约会之夜", text: "谁主动", number: "睡眠小时数" },
  typeLabel: "类型",
  types: { text: "文本", number: "数字", bool: "是/否" },
  typeHint: "类型之后无法更改。",
  changeSign: "切换正负：%{name}",
  delete: "删除字段",
  deleteTitle: "要删除“%{name}”吗？",
  deleteUnused: "没有记录填写过此字段。",
  deleteUsed: { other: "%{count} 条记录将失去此字段的值。此操作无法撤销。" },
};
