import {stemmer} from '@orama/stemmers/german';
import {de} from 'chrono-node';
import {deu} from 'stopword';
import {anyOf, listOf, NO_MATCH, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateSeparableVerbs} from './verbs';

const WEAK_VERBS =
  'machen, geben, nehmen, bringen, holen, lesen, suchen, sprechen, reden, sagen, stellen, schauen, ändern, zahlen';
const VERBS = `
  erkundigen, wechseln, aus|tauschen, ab|melden, ab|rechnen, an|fordern, weiter|geben, an|sprechen,
  empfehlen, vermitteln, übermitteln, nach|reichen, aus|arbeiten, ein|planen, an|legen, an|fragen,
  verfassen, bearbeiten, gegen|lesen, sammeln, sortieren, vorbei|schauen, auf|räumen, gießen,
  schicken, senden, mailen, zu|schicken, zu|senden, rüber|schicken, raus|schicken, ab|schicken,
  zurück|schicken, verschicken, weiter|leiten, teilen, an|rufen, zurück|rufen, kontaktieren, melden,
  schreiben, an|schreiben, auf|schreiben, antworten, beantworten, informieren, fragen, nach|fragen,
  nach|haken, vor|bereiten, erstellen, entwerfen, auf|setzen, prüfen, überprüfen, checken,
  kontrollieren, bestätigen, durch|lesen, durch|gehen, an|schauen, an|sehen, nach|schauen,
  korrigieren, überarbeiten, aktualisieren, an|passen, ergänzen, fertig|machen, fertig|stellen,
  ab|schließen, erledigen, ab|geben, ein|reichen, liefern, unterschreiben, frei|geben, buchen,
  reservieren, planen, organisieren, vereinbaren, aus|machen, verschieben, ab|sagen, zu|sagen,
  stornieren, kündigen, verlängern, erneuern, beantragen, kaufen, ein|kaufen, besorgen, bestellen,
  bezahlen, überweisen, ein|laden, vor|stellen, mit|bringen, vorbei|bringen, zurück|geben,
  zurück|bringen, leihen, ab|holen, drucken, aus|drucken, scannen, hoch|laden, veröffentlichen,
  installieren, ein|richten, reparieren, testen, recherchieren, klären, ab|klären, ab|stimmen,
  besprechen, analysieren, vergleichen, berechnen, zusammen|stellen, zusammen|fassen, übersetzen,
  an|melden, aus|füllen, ein|tragen, raus|suchen, heraus|suchen, kümmern, übernehmen, gratulieren`;
const CHANGED_STEMS: Record<string, string> = {
  geben: 'gib',
  nehmen: 'nimm',
  übernehmen: 'übernimm',
  lesen: 'lies',
  sehen: 'sieh',
  sprechen: 'sprich',
  besprechen: 'besprich',
  entwerfen: 'entwirf',
  empfehlen: 'empfiehl',
};

function conjugateVerb(verb: string): Verb['forms'] {
  const stem = verb.replace(/e?n$/, '');
  const changedStem = CHANGED_STEMS[verb] ?? stem;
  return {
    present: [`${stem}e`, stem],
    plural: [verb],
    thirdPerson: [changedStem + (/[dt]$|chn$/.test(changedStem) ? 'et' : 't')],
    secondPerson: [`${changedStem}st`],
    imperative: [changedStem, `${stem}e`],
  };
}

const MODAL = anyOf`werde?, muss, sollte, kann`;
const NUMBERS = listOf`eine[mr]?|eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf, dreizehn, vierzehn`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;
const DAY_PART = anyOf`früh, morgen, vormittag, mittag, nachmittag, abend`;

export const german: LanguageData = {
  text: {
    stopwords: new Set([
      ...deu,
      ...splitWords(
        'okay hallo danke bitte super prima klar genau halt mal echt eigentlich gestern hab gibt geht glaube finde sache sachen',
      ),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`dr, prof, bzw, ca, z, b, nr, (?:am|zum|den|der|dem|vom|bis|ab) \d{1,2}`,
    repeatableWords: anyOf`die, der, das, sie`,
    fillers: anyOf`ä+h+m*, öh+m*, ehm+, h?mm+, hm, halt, sozusagen`,
    openers: anyOf`und, aber, also, ja, na ja, naja, okay, ok, gut(?=,| ich| dann), genau, klar, ach(?: ja)?, alles klar, super(?=,), übrigens(?=,)`,
    clauseStarts: anyOf`(?<=,\s)aber, aber(?= ich| wir| das), weil, damit(?= \S+ \S+), sobald, und (?:dann|danach|ich|du|wir)`,
    danglingWords: anyOf`der, die, dem, den, eine[nmr]?, und, oder, aber, dass, weil`,
    newsWords: anyOf`entschieden, beschlossen, entscheidung, vereinbart, geeinigt, genehmigt, unterschrieben, budget, frist, ziehen?, umzug, umgezogen, neuen? (?:job|stelle|wohnung), befördert, gekündigt, rente, hochzeit, heirate[nt]?, verlobt, schwanger, baby, geboren, geburtstag, operiert, krankenhaus, gestorben, tochter, sohn, mutter, vater, \p{L}*tausend, million(?:en)?, prozent`,
    pleasantries: anyOf`danke, hallo, guten (?:morgen|tag|abend), tschüss, wie geht, zu sehen, bis bald, glückwunsch`,
    nounMarkers: anyOf`der, die, das, de[mns], ein(?:e[mnrs]?)?, [mds]ein(?:e[mnrs]?)?, unser(?:e[mnrs]?)?`,
    // Nouns are capitalized, and a capitalized word is never taken for a modifier.
    modifiers: anyOf`\p{L}+`,
    nonNouns: anyOf`\p{L}+(?:t|en|em|zig), \p{L}*tausend`,
    vagueNouns: anyOf`tage?n?, wochen?, monate?n?, jahre?n?, zeit, ende, anfang, abend, uhr, leuten?, euro, prozent, teil, frage`,
  },
  actions: {
    verbs: [
      {
        infinitive: 'schicken',
        forms: {receipt: ['bekommst', 'kriegst', 'bekommen', 'erhalten'], causative: ['zukommen']},
      },
      {infinitive: 'setzen', forms: {contact: ['setze', 'setz']}},
      ...conjugateSeparableVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb, (verb, particle) =>
        particle ? `${particle}zu${verb}` : `zu ${verb}`,
      ),
    ],
    anyVerb: anyOf`\p{L}+(?:en|ern|eln)`,
    object: anyOf`(?:.* )?`,
    rules: [
      [
        'reminder',
        `${anyOf`erinnere? mich, ich darf nicht vergessen`}(?: da?ran)?,? {object}{marked}`,
      ],
      [
        'reminder',
        `${anyOf`erinnere? mich, ich darf nicht vergessen`}(?: da?ran)?,? {object}zu {anyVerb}`,
      ],
      [
        'command',
        `${anyOf`vergiss nicht, vergessen sie nicht, nicht vergessen, denke? da?ran`}[,:]? {object}{marked}`,
        'idiom',
      ],
      ['command', `^nicht vergessen[,:]? {object}{infinitive}`, 'idiom'],
      ['promise', `ich (?:verspreche|versuche|habe versprochen)(?: dir)?,? {object}{marked}`],
      ['promise', `(?:ich ${MODAL}|^muss|lass mich) {object}{infinitive}`],
      ['promise', `${MODAL} ich {object}{infinitive}`],
      ['promise', `(?:ich (?:muss|werde)|(?:muss|werde) ich) {object}{anyVerb}$`, 'weak'],
      ['promise', `(?:ich |^){contact}(?=.* in verbindung)`],
      ['promise', `ich (?!empfehle|frage? mich){present}`],
      ['promise', `^{object}{present} ich`],
      ['promise', `(?:ich lasse?|lasse? ich) {object}{causative}`],
      ['promise', `^(?:du|sie) {receipt}(?= d(?:en|ie|as) )`, 'dated'],
      ['promise', `^(?=.*\\bd(?:en|ie|as) ){object}{receipt} (?:du|sie)`, 'dated'],
      ['request', `(?:wärst du|wären sie|sei) so (?:lieb|nett|gut),? {object}{marked}`],
      [
        'request',
        `${anyOf`(?:kannst|könntest|würdest|magst) du, (?:können|könnten|würden) sie, (?:könnt|könntet) ihr, du (?:musst|solltest)`} {object}{infinitive}`,
      ],
      ['request', `^{plural} sie`],
      ['request', `^{secondPerson} du(?= mir| uns)`],
      ['request', `^{imperative}(?= mir| uns| mich)`],
      [
        'plan',
        `${anyOf`wir (?:müssen|sollten|werden), (?:müssen|sollten|werden) wir, lasst? uns`} {object}{infinitive}`,
      ],
      ['plan', `wir {plural}`, 'weak'],
      ['assignment', `^{subject} (?:wird|muss|soll) {object}{infinitive}`],
      ['assignment', `^{subject} {thirdPerson}`, 'note'],
      ['command', `^{imperative}(?! ich)`, 'note'],
      [
        'command',
        `^(?!.*\\b(?:ich|wir|du|er|sie|es|man|zu|wird|würde|kann|ist)\\b){object}{infinitive}$`,
        'note',
      ],
    ],
    wordOrder: 'verbLast',
    conjunctions: anyOf`und`,
    complementCues: anyOf`so (?:lieb|nett|gut), da?ran, vergiss nicht, vergessen(?: sie nicht)?, erinnere? mich(?: \S+){0,2}, verspreche(?: dir)?, versprochen, versuche`,
    padding: anyOf`bitte, noch(?: mal| einmal)?, nochmal, mal, auch, doch, kurz, schnell, gleich, eben, einfach, unbedingt, auf jeden fall, (?<!und )dann, wenn du (?:willst|magst|möchtest), wenn möglich`,
    personWords: anyOf`er`,
    conditions: anyOf`wenn, falls, angenommen`,
    leadingBlockers: anyOf`wie, warum, wann, was, ob`,
    blockers: anyOf`nicht, nichts, nie, niemals, kein\p{L}*, vielleicht, eventuell, irgendwann, eines tages, immer, oft, meistens, normalerweise, manchmal, jede[ns]? (?:tag|woche|monat|jahr|morgen|\p{L}+tag), \p{L}+tags, gerade, lieber, (?<!von )gestern`,
    weakVerbs: anyOf`${WEAK_VERBS}`,
    smallTalk: anyOf`
      (?:sein|gehen|fahren|fliegen|bleiben|schlafen|essen|trinken|zugeben|gestehen|arbeiten|aufstehen|feiern)$,
      (?:kaffee|tee|cappuccino|bier|wasser|wein|salat|suppe|salz|zucker|speisekarte) (?:nehmen|bestellen|bringen|holen|geben|machen),
      bildschirm, ^(?:das |es )?(?:gut )?vorstellen, ^(?:etwas |was )?(?:sagen|fragen|sprechen|reden)$,
      (?:grüße|gruß|kuss|umarmung) .*(?:schicken|senden)`,
    taskWords: anyOf`\p{L}*schicken, \p{L}*senden, \p{L}+rufen, melden, buchen, reservieren, bezahlen, kaufen, kümmern, bescheid, \p{L}*(?:bericht|angebot|vertrag|rechnung|entwurf|präsentation|unterlagen|protokoll|liste|termin|antrag), dokumente?, dateie?n?, folien, zahlen, link, formular, tickets?, überweisung, fotos, e-mail, mail, kontakt, nummer, adresse, geschenk, schlüssel`,
    sendingVerbs: anyOf`\p{L}*schicken, \p{L}*senden, mailen, weiterleiten`,
    refusals: anyOf`(?:geht|kann ich|schaffe ich) (?:leider )?nicht, leider nicht`,
    retractions: anyOf`vergiss es, hat sich erledigt, nicht nötig`,
    objectRewrites: [
      [
        anyOf`^(?:(?:ich|dir|mir|uns|euch|ihnen|dich|mich|sich|also|aber|danach|außerdem)(?: |$))+, später, jetzt, gerne?, dir, von mir`,
        '',
      ],
    ],
    priorities: {
      low: anyOf`keine eile, eilt nicht, nicht dringend, bei gelegenheit`,
      urgent: anyOf`dringend, sofort, so schnell wie möglich, schnellstmöglich, umgehend, asap`,
      high: anyOf`wichtig, unbedingt, priorität`,
    },
  },
  dates: {
    calendarParser: de.casual,
    prefixes: anyOf`bis, zum, zur, am, vor(?= (?:dem )?$)(?<!\S \S+ vor), spätestens, diese[nmr]?, kommenden?, anfang, ende, im laufe`,
    suffixes: anyOf`${DAY_PART}, spätestens`,
    excludingPrefixes: anyOf`letzten?, vergangenen?, jeden, seit, vom, von`,
    excludingSuffixes: NO_MATCH,
    retainingPrefixes: anyOf`für, auf`,
    weekdays: listOf`montag${DAY_PART}?, dienstag${DAY_PART}?, mittwoch${DAY_PART}?, donnerstag${DAY_PART}?, freitag${DAY_PART}?, samstag${DAY_PART}?, sonntag${DAY_PART}?`,
    nextMarkers: anyOf`nächste[nr]?, kommender? woche`,
    relativeDays: {
      dayAfterTomorrow: anyOf`übermorgen`,
      tomorrow: anyOf`(?<!guten |heute |\bam )morgen`,
      today: anyOf`heute, nachher`,
      weekend: anyOf`wochenende`,
      nextWeek: anyOf`(?:nächste|kommende)[nr]? woche`,
      thisWeek: anyOf`dieser? woche, ende der woche`,
      nextMonth: anyOf`nächsten monats?`,
      thisMonth: anyOf`ende (?:des|dieses) monats, monatsende, diesen monat`,
      thisQuarter: anyOf`ende des quartals, quartalsende`,
      thisYear: anyOf`ende des jahres, jahresende`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:in|innerhalb(?: von)?) (?<count>${NUMBER}) (?:(?<days>tag(?:en)?)|(?<weeks>wochen?)|(?<months>monat(?:en)?))`,
    dayOfMonth: anyOf`(?:am|zum) (?<day>\d{1,2})(?:\.(?!\d)|$)`,
    monthEndPrefixes: anyOf`ende, im`,
    clockTime: anyOf`(?:um|bis|gegen) (?<hour>${NUMBER})(?:[:.](?<minute>\d\d))?(?: uhr|(?<=:\d\d)|(?= an$)|$)`,
    morningMarkers: anyOf`früh, morgens`,
    eveningMarkers: anyOf`\p{L}*abends?, \p{L}*nachmittags?`,
  },
};
