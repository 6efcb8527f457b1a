import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Plano de membro Linen",
  banner: {
    none: "Todas as estatísticas, temas e mais",
    active: "Ativo. Agradecemos seu apoio",
    lapsed: "Encerrado. Seus registros continuam aqui",
  },
  extras: {
    statistics: {
      title: "Todas as estatísticas",
      description: "Semanas, meses e anos anteriores, e o total",
    },
    themes: { title: "Os seis temas", description: "Em claro e escuro" },
    health: {
      title: "Importar do Saúde",
      description: "Frequência cardíaca e calorias do seu relógio",
    },
    customFields: {
      title: "Campos personalizados",
      description: "Registre o que importa para você",
    },
  },
  plansLabel: "Planos",
  plans: {
    yearly: {
      name: "Anual",
      renewal: "Renova todo ano",
      buy: "Assinar · %{price}/ano",
      terms:
        "É renovado por %{price} ao ano até você cancelar na loja, pelo menos um dia antes da renovação. Se ele terminar, seus registros continuam seus.",
    },
    monthly: {
      name: "Mensal",
      renewal: "Renova todo mês",
      buy: "Assinar · %{price}/mês",
      terms:
        "É renovado por %{price} ao mês até você cancelar na loja, pelo menos um dia antes da renovação. Se ele terminar, seus registros continuam seus.",
    },
    lifetime: {
      name: "Compra única",
      renewal: "Pague uma vez, sem renovação",
      buy: "Comprar · %{price}",
      terms:
        "Você paga %{price} uma vez e nada é renovado. A compra fica na sua conta da loja, mesmo em um celular novo.",
    },
  },
  restore: "Restaurar compras",
  terms: "Termos",
  privacy: "Privacidade",
  offersUnavailable: {
    title: "Não foi possível carregar os preços",
    message: "Verifique sua conexão e tente de novo. Seu diário funciona sem ela.",
  },
  lapsed:
    "Seu plano terminou. Todos os registros continuam aqui, e você pode seguir adicionando outros.",
  status: {
    timedOut: "A loja está demorando demais para responder. Tente de novo.",
    cancelled: "Compra cancelada. Nada foi cobrado.",
    pending:
      "Sua compra aguarda aprovação ou pagamento. O plano começa assim que a loja confirmar.",
    unreachable: "Não foi possível acessar a loja. Verifique sua conexão e tente de novo.",
    failed: "A loja não conseguiu concluir a compra. Nada mudou.",
    nothingToRestore: "Esta conta da loja não tem um plano ativo para restaurar.",
    restoreFailed: "Não foi possível verificar suas compras. Nada mudou. Tente de novo.",
  },
  active: {
    title: "Você é membro",
    message: "Agradecemos por manter o Linen independente e sem anúncios.",
    billing: "Cobrado na sua conta da loja",
    included: "Inclui",
    manage: "Gerenciar assinatura",
    manageFailed: "Não foi possível abrir a loja. Suas assinaturas ficam no app dela.",
    changePlan: "Mudar de plano",
    subscriptionContinues:
      "A compra única não encerra uma assinatura. Se você tiver uma, cancele-a na loja.",
  },
};
