import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "ヘルスケア",
  import: "ヘルスケアから読み込む",
  openSettings: "設定を開く",
  settingsFailed: "設定を開けませんでした。デバイスの健康管理アプリから確認できます。",
  result: {
    imported: "心拍数とカロリーを読み込みました。",
    noHeartRate: "カロリーを読み込みました。この時間の心拍数はヘルスケアにありません。",
    noCalories: "心拍数を読み込みました。この時間のカロリーはヘルスケアにありません。",
    noData: "この時間の健康データはありません",
    denied: "システム設定でヘルスケアへのアクセスを許可してください",
    unavailable: "このデバイスではヘルスケアを利用できません。値は手動で入力できます。",
    failed: "ヘルスケアから読み込めませんでした。もう一度お試しください。",
    noDuration: "読み込む時間帯を決めるため、先に長さを入力してください。",
  },
  outOfRange: {
    calories:
      "ヘルスケアの値は%{value} kcalでした。記録できる範囲は%{min}〜%{max}のため、除外しました。",
    hrAvg:
      "ヘルスケアの平均値は%{value}拍/分でした。記録できる範囲は%{min}〜%{max}のため、除外しました。",
    hrMax:
      "ヘルスケアの最大値は%{value}拍/分でした。記録できる範囲は%{min}〜%{max}のため、除外しました。",
  },
  permission: {
    notRequested: {
      value: "未設定",
      title: "ウォッチのデータを記録に",
      message: "メンバーは心拍数とカロリーを読み込めます。手動での入力はいつでも無料です。",
    },
    granted: {
      value: "許可済み",
      title: "ヘルスケアへのアクセスは許可されています",
      message: "記録の「ヘルスケアから読み込む」で、心拍数とカロリーを入力できます。",
    },
    unknown: {
      value: "ヘルスケアで設定",
      title: "アクセスはヘルスケアアプリで設定します",
      message:
        "このデバイスでは、許可した内容がアプリに通知されません。確認するには、ヘルスケアを開いて自分の写真をタップし、「アプリ」から「Linen」を選びます。",
    },
    denied: {
      value: "許可なし",
      title: "ヘルスケアへのアクセスはオフです",
      message:
        "心拍数とカロリーを読み込むには、システム設定でヘルスケアへのアクセスを許可してください。",
    },
    unavailable: {
      value: "利用不可",
      title: "ヘルスケアを利用できません",
      message:
        "Linenが読み込める健康管理アプリがこのデバイスにないか、アップデートが必要です。値は手動で入力できます。",
    },
  },
  allow: "アクセスを許可",
  requestFailed: "ヘルスケアから応答がありません。もう一度お試しください。",
  androidStoreName: "ヘルスコネクト",
  androidStoreDescription: "この端末では、ここから健康データを読み取ります",
  factsTitle: "しくみ",
  facts: {
    scope: { title: "読み込むのは2種類", description: "心拍数とアクティブエネルギーのみ" },
    timing: { title: "操作したときだけ", description: "対象はその記録の時間帯のみ" },
    readOnly: { title: "書き込みなし", description: "Linenがヘルスケアに書き込むことはありません" },
  },
};
