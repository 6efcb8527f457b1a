import type { Messages } from "../../messages";

export const lists: Messages["lists"] = {
  editItem: {
    partner: "Editar companhia",
    place: "Editar lugar",
    clothing: "Editar roupa",
    prop: "Editar acessório",
    pose: "Editar posição",
  },
  emptyTitle: {
    partner: "Ainda não há companhias",
    place: "Ainda não há lugares",
    clothing: "Ainda não há roupas",
    prop: "Ainda não há acessórios",
    pose: "Ainda não há posições",
  },
  emptyMessage: "O que você adicionar aqui fica a um toque na hora de escrever um registro.",
  archivedSection: "Arquivados",
  addFirst: "Começar a lista",
  color: "Cor",
  colorNames: {
    rose: "Framboesa",
    orange: "Laranja",
    gold: "Dourado",
    green: "Verde",
    teal: "Turquesa",
    blue: "Azul",
    violet: "Violeta",
    pink: "Rosa",
  },
  emoji: "Emoji",
  otherEmoji: "Outro emoji",
  emojiField: "Qualquer emoji do seu teclado",
  invalidEmoji: "Digite um único emoji ou deixe em branco.",
  renameHint: {
    one: "O novo nome também aparece em %{count} registro que o usa.",
    other: "O novo nome também aparece nos %{count} registros que o usam.",
  },
  archive: "Arquivar",
  unarchiveNamed: "Desarquivar %{name}",
  rename: "Renomear",
  deleteTitle: "Excluir “%{name}”?",
  deleteMessage: "Este item não está em nenhum registro. Isso não pode ser desfeito.",
  inUseTitle: {
    one: "“%{name}” está em %{count} registro",
    other: "“%{name}” está em %{count} registros",
  },
  inUseMessage:
    "Este item não pode ser excluído enquanto estiver em algum registro. Arquive-o para mantê-lo nos antigos e ocultá-lo ao escrever novos.",
  inUseArchivedMessage:
    "Este item não pode ser excluído enquanto estiver em algum registro. Ele está arquivado, então não é oferecido em novos registros.",
  renameInstead: "Quer que o nome desapareça? Ao renomear, ele muda em todos os registros.",
};
