import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "免責事項",
    adultsTitle: "年齢について",
    adultsText: "Linenは18歳以上の方のみご利用いただけます。",
    personalTitle: "個人の記録のために",
    personalText:
      "Linenはご自身のメモを保管します。表示される数値は、入力した内容をまとめたものにすぎません。",
    medicalTitle: "医学的な助言ではありません",
    medicalText:
      "Linenの内容は、助言や診断、何かを予防する手段ではありません。健康に関する疑問は、資格のある専門家にご相談ください。",
    careTitle: "思いやりをもって",
    careText:
      "健康、安全、お互いの同意を第一に考え、記録に登場する人のプライバシーを尊重してください。",
  },
  privacy: {
    title: "プライバシー",
    localTitle: "すべてこのデバイスの中に",
    localText:
      "Linenにはアカウント、サーバー、広告、利用状況の分析がありません。入力した内容はこのデバイス上で暗号化され、クラウドバックアップには含まれません。私たちが受け取ることもありません。",
    healthTitle: "健康データ",
    healthText:
      "許可した場合、Linenは操作したときに限り、指定した時間帯の心拍数とアクティブエネルギーを読み込みます。その集計値は記録と一緒に保存されます。健康管理アプリへの書き込みや、読み込んだ内容の共有は行いません。",
    purchasesTitle: "購入",
    purchasesText:
      "支払いはAppleまたはGoogleが処理します。Linenが保存するのは、メンバーシップの種類と最後に確認した日時だけです。",
    sharingTitle: "ご自身で送るもの",
    sharingText:
      "書き出したファイルやバックアップは、指定した宛先に送られます。フィードバックのメールには、入力した内容と、アプリおよびシステムのバージョンが含まれます。",
    deletionTitle: "削除",
    deletionText:
      "「すべてのデータを削除」は、Linenがこのデバイスに保存しているすべてのデータを暗号鍵ごと削除します。以前に書き出したファイルには影響しません。",
  },
  terms: {
    title: "利用規約",
    useTitle: "Linenの利用",
    useText:
      "Linenは成人による個人利用に限って許諾され、現状有姿で提供されます。消費者保護法令に基づく権利には影響しません。",
    dataTitle: "記録はあなたのものです",
    dataText:
      "記録はこのデバイスにのみ存在します。デバイス、パスコード、バックアップのパスワードをなくしても私たちは復元できないため、バックアップを保管してください。",
    renewalTitle: "更新",
    renewalText:
      "月額および年額のメンバーシップはストアのアカウントに請求され、期間終了の24時間前までに解約しない限り、表示された価格で更新されます。買い切りは更新されません。",
    cancellationTitle: "解約と返金",
    cancellationText:
      "ストアのアカウントからいつでも解約できます。返金はAppleまたはGoogleが処理します。メンバーシップが終了してもすべての記録は残り、追加、編集、書き出しも引き続きできます。",
  },
};
