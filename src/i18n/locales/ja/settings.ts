import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "日記", appearance: "外観", data: "データ", about: "このアプリについて" },
  lists: "リスト",
  customFields: "カスタム項目",
  yourData: "データ管理",
  yourDataValue: "バックアップなど",
  version: "Linen %{version}",
  theme: {
    title: "テーマ",
    colorSchemeLabel: "外観モード",
    colorScheme: { system: "システム", light: "ライト", dark: "ダーク" },
    names: {
      rose: "ローズ",
      graphite: "グラファイト",
      clay: "クレイ",
      plum: "プラム",
      ocean: "オーシャン",
      sage: "セージ",
    },
    lapsed: "メンバーシップを再開すると「%{name}」に戻ります。",
  },
  language: { title: "言語", system: "デバイスと同じ" },
  feedback: {
    title: "フィードバックを送信",
    subject: "Linenへのフィードバック",
    noMailApp:
      "このデバイスにはメールアプリが設定されていません。ほかの方法で次のアドレスにお送りください：",
  },
};
