import { foldForSearch } from "../../../domain/text";

/** The titles that are recognized for each target, separated by commas. */
const TITLES_BY_TARGET = {
  date: `date, day, when, date time, date and time, timestamp, start date, start at, started at,
    datum, tag, fecha, día, jour, data, дата, 日付, 日時, 日期`,
  time: `time, start time, time of day, start, started, begin, from, uhrzeit, zeit, beginn, hora,
    inicio, heure, début, horário, время, начало, 時刻, 開始, 时间, 开始`,
  end: `end, end time, ended, finish, until, to, ende, endzeit, fin, hora de fin, heure de fin, fim,
    hora de término, конец, время окончания, 終了, 終了時刻, 结束, 结束时间`,
  durationMin: `duration, duration min, duration minutes, duration in minutes, duration hours,
    duration seconds, minutes, mins, min, hours, seconds, length, how long, dauer, minuten, stunden,
    duración, minutos, durée, duração, длительность, минуты, 所要時間, 長さ, 时长, 分钟`,
  partner: `partner, partners, who, with, with whom, person, people, partnerin, wer, mit,
    pareja, parejas, partenaire, partenaires, parceiro, parceira, parceiros, companhia,
    companhias, партнёр, партнёры, 相手, パートナー, 伴侣`,
  place: `place, places, location, where, ort, orte, wo, lugar, lugares, lieu, lieux, local, место,
    места, 場所, 地点`,
  protection: `protection, contraception, birth control, schutz, verhütung, protección, proteção,
    защита, 避妊, 保护措施`,
  rating: `rating, stars, score, hearts, bewertung, sterne, valoración, évaluation, avaliação,
    оценка, 評価, 评分`,
  clothing: `clothing, clothes, outfit, kleidung, ropa, vêtements, tenue, tenues, roupa, roupas,
    одежда, 服装`,
  prop: `props, prop, toys, toy, accessories, zubehör, accesorios, accessoires, acessórios,
    аксессуары, 小道具, 道具`,
  pose: `poses, pose, positions, position, stellung, stellungen, posturas, posições, позы, 体位,
    姿势`,
  notes: `notes, note, comment, comments, description, remarks, memo, notiz, notizen, kommentar,
    notas, commentaire, observações, anotações, заметки, メモ, 备注`,
  calories: "calories, kcal, energy, kalorien, calorías, калории, カロリー, 卡路里",
  hrAvg: `hr avg, avg hr, average hr, heart rate, avg heart rate, average heart rate,
    heart rate avg, pulse, puls, mittlerer puls, fc media, fc moyenne, средний пульс, 平均心拍数,
    平均心率`,
  hrMax: `hr max, max hr, max heart rate, maximum heart rate, heart rate max, max puls, fc máxima,
    fc maximale, макс пульс, 最大心拍数, 最高心率`,
};

export type BuiltInTarget = keyof typeof TITLES_BY_TARGET;
const BUILT_IN_TARGETS = Object.keys(TITLES_BY_TARGET) as BuiltInTarget[];

function getTitleKey(title: string): string {
  return foldForSearch(title).replace(/[\s_\-./&:?*#()[\]]/g, "");
}

const TARGETS_BY_TITLE_KEY = new Map(
  BUILT_IN_TARGETS.flatMap((target) =>
    TITLES_BY_TARGET[target].split(",").map((title) => [getTitleKey(title), target] as const),
  ),
);

const MAX_TITLE_LENGTH = 80;

/** Recognizes a title in any letter case, with a unit in brackets or a number as in "Partner 2". */
export function recognizeTitle(title: string): BuiltInTarget | undefined {
  if (title.length > MAX_TITLE_LENGTH) return undefined;
  const target =
    TARGETS_BY_TITLE_KEY.get(getTitleKey(title)) ??
    TARGETS_BY_TITLE_KEY.get(getTitleKey(title.replace(/[([].*|\d$/s, "")));
  // A 4 on a scale of 10 is not a 4 on a scale of 5.
  if (target === "rating" && title.includes("10")) return undefined;
  return target === "time" && /\bmin/i.test(title) ? "durationMin" : target;
}
