import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Linen 会员",
  banner: {
    none: "全部统计、主题等更多功能",
    active: "已开通，感谢你的支持",
    lapsed: "已到期，你的记录都还在",
  },
  extras: {
    statistics: { title: "全部统计", description: "过往每周、每月、每年及全部时间" },
    themes: { title: "全部六款主题", description: "均有浅色和深色" },
    health: { title: "从“健康”导入", description: "来自手表的心率和卡路里" },
    customFields: { title: "自定义字段", description: "记下你在意的一切" },
  },
  plansLabel: "方案",
  plans: {
    yearly: {
      name: "年度",
      renewal: "每年自动续订",
      buy: "按年购买 · %{price}",
      terms:
        "按每年 %{price} 自动续订，直到你在商店中取消（须至少在续订前一天）。到期后，记录仍归你所有。",
    },
    monthly: {
      name: "月度",
      renewal: "每月自动续订",
      buy: "按月购买 · %{price}",
      terms:
        "按每月 %{price} 自动续订，直到你在商店中取消（须至少在续订前一天）。到期后，记录仍归你所有。",
    },
    lifetime: {
      name: "一次性",
      renewal: "一次付费，无需续订",
      buy: "一次性购买 · %{price}",
      terms: "只需支付一次 %{price}，不会续订。购买与你的商店账户关联，换手机后依然有效。",
    },
  },
  restore: "恢复购买",
  terms: "条款",
  privacy: "隐私",
  offersUnavailable: {
    title: "无法加载价格",
    message: "请检查网络连接后重试。没有网络也能使用日记。",
  },
  lapsed: "你的会员已到期。所有记录都还在，你也可以继续添加。",
  status: {
    timedOut: "商店响应时间过长，请重试。",
    cancelled: "购买已取消，未产生费用。",
    pending: "你的购买正在等待批准或付款。商店确认后，会员即刻生效。",
    unreachable: "无法连接商店。请检查网络连接后重试。",
    failed: "商店未能完成购买，未作任何更改。",
    nothingToRestore: "此商店账户没有可恢复的有效会员。",
    restoreFailed: "无法查询你的购买，未作任何更改。请重试。",
  },
  active: {
    title: "你已是会员",
    message: "感谢你让 Linen 保持独立、没有广告。",
    billing: "通过你的商店账户扣费",
    included: "包含的功能",
    manage: "管理订阅",
    manageFailed: "无法打开商店。你可以在商店应用中找到订阅。",
    changePlan: "更改方案",
    subscriptionContinues: "一次性购买不会终止订阅。如果你已有订阅，请在商店中取消。",
  },
};
