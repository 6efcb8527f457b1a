import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "Linenを開けませんでした",
  failedMessage:
    "何も削除されていません。デバイスのロックが解除されていることを確認して、もう一度お試しください。",
  diskFullMessage:
    "デバイスの空き容量がありません。何も削除されていません。空き容量を増やして、もう一度お試しください。",
  newerMessage:
    "データは新しいバージョンのLinenで保存されています。開くにはアプリをアップデートしてください。",
  unreadableTitle: "データを読み込めません",
  unreadableMessage:
    "ファイルが破損しているか、暗号鍵がこのデバイスにありません。デバイスを再起動して、もう一度お試しください。解決しない場合は、最初からやり直してバックアップを復元できます。",
  erase: "削除してやり直す",
  eraseTitle: "すべて削除しますか？",
  eraseMessage: "このデバイスにあるLinenのデータがすべて削除されます。この操作は取り消せません。",
  eraseConfirm: "すべて削除",
  crashTitle: "問題が発生しました",
  crashMessage: "保存した内容はすべて残っています。",
};
