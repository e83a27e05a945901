import { createExactMatcher, normalizeWords, splitTerms } from './termMatcher';

/** Full names, inflected as in a date, and the abbreviations that are not a prefix of one. */
const MONTH_NAMES = [
  `january, januari, jänner, janvier, janeiro, enero, gennaio, gener, ianuarie, tammikuuta, stycznia
   styczeń, ledna, leden, ocak, января, январь, січня, януари, ιανουαρίου, يناير`,
  `february, februari, februarie, février, fevereiro, febrero, febbraio, helmikuuta, lutego, luty, února
   şubat, февраля, февраль, лютого, февруари, φεβρουαρίου, فبراير`,
  `march, märz, maerz, mrz, mars, marts, marzo, março, maart, mrt, martie, március, maret, mac, marca
   marzec, maaliskuuta, března, марта, березня, μαρτίου, مارس`,
  `aprile, aprilie, április, avril, abril, huhtikuuta, kwietnia, kwiecień, dubna, nisan, апреля, апрель
   квітня, април, απριλίου, أبريل`,
  `mayo, maio, maig, maggio, mei, maja, május, mayıs, toukokuuta, května, мая, май, травня, μαΐου, مايو`,
  `june, junio, junho, juny, június, juin, giugno, iunie, kesäkuuta, czerwca, czerwiec, června, haziran
   июня, июнь, червня, юни, ιουνίου, يونيو`,
  `july, julio, juliol, julho, július, julai, juillet, luglio, iulie, heinäkuuta, lipca, lipiec, července
   temmuz, июля, июль, липня, юли, ιουλίου, يوليو`,
  `augusti, augustus, augusztus, août, agosto, agustus, agt, ogos, elokuuta, sierpnia, sierpień, srpna
   ağustos, августа, серпня, αυγούστου, أغسطس`,
  `september, septembre, septembrie, septiembre, setembro, setembre, settembre, szeptember, syyskuuta
   września, wrzesień, září, eylül, сентября, сентябрь, вересня, септември, σεπτεμβρίου, سبتمبر`,
  `october, octobre, octubre, octombrie, oktober, outubro, ottobre, lokakuuta, października, října, ekim
   октября, октябрь, жовтня, октомври, οκτωβρίου, أكتوبر`,
  `november, novembre, novembro, noviembre, noiembrie, marraskuuta, listopada, listopadu, kasım, ноября
   ноябрь, листопада, ноември, νοεμβρίου, نوفمبر`,
  `december, décembre, decembrie, dezember, dezembro, desember, desembre, diciembre, dicembre, disember
   joulukuuta, grudnia, grudzień, prosince, aralık, декабря, декабрь, грудня, декември, δεκεμβρίου
   ديسمبر`,
];

const MIN_ABBREVIATION_LENGTH = 3;

let monthsByWord: Map<string, number> | undefined;

/** Returns the month, from 1, that a normalized name or abbreviation stands for. */
export function findMonth(word: string): number | undefined {
  monthsByWord ??= indexMonthWords();
  return monthsByWord.get(word);
}

/** An abbreviation of two months' names means the earlier month: "mar" is March. */
function indexMonthWords(): Map<string, number> {
  const months = new Map<string, number>();
  MONTH_NAMES.forEach((names, monthIndex) => {
    for (const name of splitTerms(names).map(normalizeWords)) {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
        const abbreviation = name.slice(0, length);
        if (!months.has(abbreviation)) months.set(abbreviation, monthIndex + 1);
      }
    }
  });
  return months;
}

/** Matches weekdays, ordinal suffixes, unit marks and connectives, none of which change a date. */
export const isDateFillerWord = createExactMatcher(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur, thurs
  fri, sat, sun, montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag, mo, di, mi, do, fr
  sa, so, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, lun, mar, mer, jeu, ven, sam, dim
  lunes, martes, miércoles, jueves, viernes, sábado, domingo, mié, jue, vie, sáb, dom, gio
  st, nd, rd, th, er, o, of, at, de, del, den, um, à, às, kl, klo, uhr, r, г, р, года
  年, 月, 日, 火, 水, 木, 金, 土, 년, 월, 일`);
