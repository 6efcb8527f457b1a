import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "大切な時間を、自分だけに。",
  introduction:
    "Linenは、親密な時間を記録する日記です。18歳以上の方が対象で、医学的な助言は行いません。",
  localTitle: "このデバイスにのみ保存",
  localDescription:
    "アカウントもクラウドも使いません。機種変更の前にバックアップを作成してください。",
  careTitle: "思いやりを第一に",
  careDescription: "健康、安全、お互いの同意",
  ageConfirmation: "私は18歳以上です",
  readDisclaimer: "免責事項を読む",
};
