import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Linenメンバーシップ",
  banner: {
    none: "すべての統計やテーマなど",
    active: "有効です。ご支援ありがとうございます",
    lapsed: "終了しました。記録はすべて残っています",
  },
  extras: {
    statistics: { title: "すべての統計", description: "過去の週、月、年、全期間" },
    themes: { title: "全6種類のテーマ", description: "ライトとダークに対応" },
    health: { title: "ヘルスケアから読み込み", description: "ウォッチの心拍数とカロリー" },
    customFields: { title: "カスタム項目", description: "大切なことを自由に記録" },
  },
  plansLabel: "プラン",
  plans: {
    yearly: {
      name: "年額",
      renewal: "1年ごとに更新",
      buy: "年額で購入 · %{price}",
      terms:
        "更新の1日前までにストアで解約しない限り、年額%{price}で更新されます。終了後も記録はそのまま残ります。",
    },
    monthly: {
      name: "月額",
      renewal: "1か月ごとに更新",
      buy: "月額で購入 · %{price}",
      terms:
        "更新の1日前までにストアで解約しない限り、月額%{price}で更新されます。終了後も記録はそのまま残ります。",
    },
    lifetime: {
      name: "買い切り",
      renewal: "支払いは1回、更新なし",
      buy: "買い切りで購入 · %{price}",
      terms:
        "お支払いは%{price}の1回のみで、更新はありません。ストアのアカウントに紐づくため、機種変更後も使えます。",
    },
  },
  restore: "購入を復元",
  terms: "利用規約",
  privacy: "プライバシー",
  offersUnavailable: {
    title: "価格を読み込めませんでした",
    message: "接続を確認して、もう一度お試しください。日記はオフラインでも使えます。",
  },
  lapsed: "メンバーシップは終了しました。記録はすべて残っており、引き続き追加できます。",
  status: {
    timedOut: "ストアの応答に時間がかかっています。もう一度お試しください。",
    cancelled: "購入をキャンセルしました。料金は発生していません。",
    pending:
      "購入は承認または支払いを待っています。ストアで確認され次第、メンバーシップが始まります。",
    unreachable: "ストアに接続できません。接続を確認して、もう一度お試しください。",
    failed: "ストアで購入を完了できませんでした。何も変更されていません。",
    nothingToRestore: "このストアのアカウントには、復元できる有効なメンバーシップがありません。",
    restoreFailed:
      "購入内容を確認できませんでした。何も変更されていません。もう一度お試しください。",
  },
  active: {
    title: "メンバーシップをご利用中です",
    message: "おかげさまで、Linenは独立した広告のないアプリでいられます。ありがとうございます。",
    billing: "ストアのアカウントに請求されます",
    included: "含まれる機能",
    manage: "サブスクリプションを管理",
    manageFailed: "ストアを開けませんでした。サブスクリプションはストアのアプリで確認できます。",
    changePlan: "プランを変更",
    subscriptionContinues:
      "買い切りを購入しても、サブスクリプションは終了しません。登録中の場合は、ストアで解約してください。",
  },
};
