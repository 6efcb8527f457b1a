import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "Aviso legal",
    adultsTitle: "Para adultos",
    adultsText: "Você precisa ter 18 anos ou mais para usar o Linen.",
    personalTitle: "Para registros pessoais",
    personalText:
      "O Linen guarda suas próprias anotações. Os números dele apenas descrevem o que você registrou.",
    medicalTitle: "Sem orientação médica",
    medicalText:
      "Nada no Linen é orientação, diagnóstico ou forma de prevenção. Leve suas dúvidas de saúde a um profissional qualificado.",
    careTitle: "Use com cuidado",
    careText:
      "Coloque a saúde, a segurança e o consentimento mútuo em primeiro lugar e respeite a privacidade das pessoas sobre quem você escreve.",
  },
  privacy: {
    title: "Privacidade",
    localTitle: "Tudo fica neste celular",
    localText:
      "O Linen não tem conta, servidor, publicidade nem análise de uso. O que você registra é criptografado neste celular e fica fora dos backups na nuvem. Nós nunca recebemos esses dados.",
    healthTitle: "Dados de saúde",
    healthText:
      "Se você permitir, o Linen lê a frequência cardíaca e a energia ativa do horário que você escolher, e só quando você pede. Ele guarda o resumo com o seu registro. Nunca grava no seu app de saúde nem compartilha o que lê.",
    purchasesTitle: "Compras",
    purchasesText:
      "A Apple ou o Google cuida do pagamento. O Linen guarda apenas qual é o seu plano e quando ele foi verificado pela última vez.",
    sharingTitle: "O que você decide enviar",
    sharingText:
      "Exportações e backups vão para onde você os enviar. O e-mail de feedback contém o que você escrever, além da versão do app e do sistema.",
    deletionTitle: "Exclusão",
    deletionText:
      "“Excluir todos os dados” remove tudo o que o Linen guarda neste celular, junto com a chave de criptografia. Os arquivos que você já exportou não são afetados.",
  },
  terms: {
    title: "Termos",
    useTitle: "Uso do Linen",
    useText:
      "O Linen é licenciado para uso pessoal por adultos e fornecido no estado em que se encontra. Seus direitos previstos nas leis de defesa do consumidor não são afetados.",
    dataTitle: "Seus registros são seus",
    dataText:
      "Eles existem só neste celular. Se você perder o celular, o código ou a senha de um backup, não podemos recuperá-los. Por isso, mantenha um backup.",
    renewalTitle: "Renovação",
    renewalText:
      "Os planos mensal e anual são cobrados na sua conta da loja e renovados pelo preço indicado, a menos que você cancele pelo menos 24 horas antes do fim do período. A compra única nunca é renovada.",
    cancellationTitle: "Cancelamento e reembolsos",
    cancellationText:
      "Cancele quando quiser na sua conta da loja. A Apple ou o Google cuida dos reembolsos. Quando um plano termina, você mantém todos os registros e ainda pode adicionar, editar e exportar.",
  },
};
