import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "无法打开 Linen",
  failedMessage: "未删除任何内容。请确认手机已解锁，然后重试。",
  diskFullMessage: "本机存储空间已满。未删除任何内容。请释放一些空间后重试。",
  newerMessage: "你的数据由更新版本的 Linen 保存。请更新应用后再打开。",
  unreadableTitle: "无法读取你的数据",
  unreadableMessage:
    "文件已损坏，或其密钥已不在本机。请重启手机后重试。如果仍无法解决，你可以重新开始并恢复备份。",
  erase: "删除并重新开始",
  eraseTitle: "要全部删除吗？",
  eraseMessage: "Linen 在本机的所有数据都将被删除。此操作无法撤销。",
  eraseConfirm: "全部删除",
  crashTitle: "出了点问题",
  crashMessage: "你保存的内容都还在。",
};
