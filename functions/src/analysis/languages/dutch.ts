import {stemmer} from '@orama/stemmers/dutch';
import {nl} from 'chrono-node';
import {nld} from 'stopword';
import {anyOf, listOf, NO_MATCH, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateSeparableVerbs} from './verbs';

const WEAK_VERBS =
  'maken, doen, geven, nemen, brengen, halen, lezen, zoeken, kijken, praten, zetten, laten';
const VERBS = `
  zorgen, verzorgen, benaderen, contacteren, af|spreken, af|stemmen, op|leveren, verzamelen,
  verwerken, na|lezen, aan|vullen, op|vragen, op|zetten, klaar|zetten, weg|brengen, op|ruimen,
  sturen, versturen, verzenden, op|sturen, door|sturen, toe|sturen, terug|sturen, mailen, appen,
  delen, bellen, op|bellen, terug|bellen, schrijven, op|schrijven, antwoorden, beantwoorden,
  informeren, vragen, na|vragen, aan|vragen, voor|bereiden, op|stellen, controleren, checken,
  na|kijken, bekijken, door|nemen, door|lezen, bevestigen, aan|passen, bij|werken, uit|werken,
  af|maken, af|ronden, in|leveren, in|dienen, aan|leveren, tekenen, ondertekenen, goed|keuren,
  boeken, reserveren, plannen, in|plannen, organiseren, regelen, verzetten, af|zeggen, op|zeggen,
  annuleren, verlengen, vernieuwen, kopen, bestellen, betalen, over|maken, uit|nodigen,
  voor|stellen, introduceren, mee|nemen, mee|brengen, terug|brengen, terug|geven, door|geven,
  op|halen, printen, scannen, uploaden, installeren, repareren, testen, uit|zoeken, op|zoeken,
  onderzoeken, bespreken, vergelijken, berekenen, vertalen, aan|melden, in|vullen, toe|voegen,
  op|pakken, op|nemen, terug|komen, op|volgen, af|melden, af|geven, vervangen, bedanken,
  lenen, overleggen, bezorgen, melden, in|schrijven, langs|brengen, samen|vatten`;
const IRREGULAR_STEMS: Record<string, string> = {
  doen: 'doe',
  komen: 'kom',
  benaderen: 'benader',
  tekenen: 'teken',
  ondertekenen: 'onderteken',
  berekenen: 'bereken',
  regelen: 'regel',
  leveren: 'lever',
  nodigen: 'nodig',
};

function conjugateVerb(verb: string): Verb['forms'] {
  const regularStem = verb
    .slice(0, -2)
    .replace(/(?<![aeiou])([aeou])([^aeiouw])$/, '$1$1$2')
    .replace(/([^aeiou])\1$/, '$1')
    .replace(/v$/, 'f')
    .replace(/z$/, 's');
  const stem = IRREGULAR_STEMS[verb] ?? regularStem;
  return {present: [stem], plural: [verb], thirdPerson: [stem.replace(/t?$/, 't')]};
}

const MODAL = anyOf`zal, ga, moet, kan`;
const NUMBERS = listOf`een|één, twee, drie, vier, vijf, zes, zeven, acht, negen, tien, elf, twaalf`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;
const DAY_PART = '(?:ochtend|morgen|middag|avond|vroeg)?';

export const dutch: LanguageData = {
  text: {
    stopwords: new Set([
      ...nld,
      ...splitWords(`
      jij jou jouw jullie we wij onze ga gaat gaan zal zullen moeten kun kunt willen wilt heb hebt weet denk
      vind zien zie komt komen wordt ja nee nou oké goed leuk fijn mooi prima heel erg echt even gewoon
      eigenlijk misschien gisteren hoi hallo bedankt dank graag ding dingen keer beetje net weer waar wel alle`),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`dhr, mevr, dr, bijv`,
    repeatableWords: anyOf`je, dat`,
    fillers: anyOf`e+h+m*, u+h+m*, h?mm+, zeg maar`,
    openers: anyOf`en, maar, dus, nou, ja, ok[eé]?, goed(?=,| ik), prima, trouwens, oh?, top(?=,)`,
    clauseStarts: anyOf`maar(?= ik| we| dat| het), want, omdat, zodat, zodra, en (?:dan|daarna|ik|jij|we)`,
    danglingWords: anyOf`de, een, en, of, maar, omdat`,
    newsWords: anyOf`besloten, besluit, afgesproken, goedgekeurd, getekend, gekozen, budget, deadline, verhui\p{L}+, nieuwe baan, promotie, ontslag, pensioen, bruiloft, trouwen, getrouwd, zwanger, baby, geboren, verjaardag, jarig, geopereerd, ziekenhuis, overleden, gekocht, dochter, zoon, moeder, vader, \p{L}*duizend, miljoen, procent`,
    pleasantries: anyOf`bedankt, dank je, hallo, hoi, goedemorgen, hoe gaat, te zien, tot ziens, doei, gefeliciteerd`,
    nounMarkers: anyOf`de, het, een, mijn, jouw, zijn, haar, onze, ons, hun, deze, die`,
    nonNouns: anyOf`(?:aan|af|op|goed|uit)?ge\p{L}{3,}[dt], besloten, begint, kost, blijft, staat, loopt, opent, \p{L}*(?:honderd|duizend), miljoen`,
    modifiers: anyOf`nieuwe?, grote?, kleine?, eerste, volgende, vorige, goede, hele, klaar`,
    vagueNouns: anyOf`dag(?:en)?, week, weken, maand(?:en)?, jaar, tijd, einde?, moment, mensen, euro`,
  },
  actions: {
    verbs: [
      {infinitive: 'sturen', forms: {receipt: ['krijg', 'krijgt', 'ontvangt']}},
      ...conjugateSeparableVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb, (verb, particle) =>
        particle ? `${particle} te ${verb}` : `te ${verb}`,
      ),
    ],
    anyVerb: anyOf`\p{L}+en`,
    object: anyOf`(?:.*? )??`,
    rules: [
      [
        'reminder',
        `${anyOf`herinner me(?: er ?aan)?, help me (?:herinneren|onthouden), ik (?:moet|mag) niet vergeten`},?(?: om)? {object}{marked}`,
      ],
      [
        'command',
        `${anyOf`vergeet niet, niet vergeten, denk er ?(?:aan|om)`},?(?: om)? {object}{marked}`,
        'idiom',
      ],
      [
        'command',
        `${anyOf`vergeet niet, herinner me(?: er ?aan)?`},?(?: om)? {object}te {anyVerb}`,
      ],
      ['promise', `ik (?:beloof|probeer) {object}{marked}`],
      [
        'promise',
        `(?:ik ${MODAL}|${MODAL} ik|laat mij|laat me) {object}{infinitive}(?=$| (?:aan|naar|met|voor|over|bij|om|of) )`,
      ],
      ['promise', `(?:ik (?:moet|zal)|(?:moet|zal) ik) {object}{anyVerb}$`, 'weak'],
      ['promise', `ik (?!vraag me ){present}`],
      ['promise', `^{object}{present} ik`],
      ['promise', `^(?:je |u )?{receipt}(?: je| u)?(?= (?:de|het) )`, 'dated'],
      [
        'request',
        `${anyOf`(?:kun|kan|wil|zou) (?:je|jij), (?:kunt|wilt|zou) u, (?:kunnen|willen) jullie, (?:je|jij) moet`} {object}{infinitive}(?=$| (?:aan|naar|met|voor|over|bij|om|of) )`,
      ],
      ['request', `^{present}(?: (?:je|jij))?(?= (?:me|mij|ons)\\b)`],
      [
        'plan',
        `${anyOf`(?:we|wij) (?:moeten|gaan|zullen), (?:moeten|laten) we`} {object}{infinitive}`,
      ],
      ['plan', `(?:we|wij) {plural}`, 'weak'],
      ['assignment', `^{subject} (?:gaat|zal|moet) {object}{infinitive}`],
      ['assignment', `^{subject} {thirdPerson}`, 'note'],
      ['command', `^{present}(?! (?:ik|je|jij)\\b)`, 'note'],
      [
        'command',
        `^(?!.*\\b(?:ik|we|wij|je|jij|hij|ze|zij|te|zou|kan|gaat|is)\\b){object}{infinitive}$`,
        'note',
      ],
    ],
    wordOrder: 'verbLast',
    conjunctions: anyOf`en`,
    complementCues: anyOf`er ?aan, vergeet niet, vergeten`,
    padding: anyOf`alsjeblieft, alstublieft, aub, even, nog, ook, wel, eens, zeker, echt, gewoon, (?<!en )dan, als je (?:wilt?|kunt), (?<=(?:kun|kan|wil|zou) je (?:me )?)misschien`,
    personWords: anyOf`hij, zij`,
    conditions: anyOf`als (?:ik|je|jij|we|wij|hij|ze|het|dat|er|u), indien, mocht, stel dat, tenzij`,
    leadingBlockers: anyOf`hoe, waarom, wanneer`,
    blockers: anyOf`niet, niets, nooit, geen, misschien, ooit, altijd, vaak, meestal, soms, elke, iedere, graag, (?<!van )gisteren`,
    weakVerbs: anyOf`${WEAK_VERBS}`,
    smallTalk: anyOf`
      (?:zijn|gaan|blijven|slapen|eten|drinken|toegeven|zeggen|werken|opstaan)$, scherm, uit naar .*kijken, ^(?!.*\b(?:er|daar|hier)?op\b).*terugkomen, ^(?:dat |het )?voorstellen, ^(?:iets |wat |af .*)?vragen$,
      (?:koffie|thee|cappuccino|bier|biertje|water|wijn|salade|soep|zout|suiker|kaart) (?:nemen|bestellen|brengen|halen|\p{L}*geven|doen),
      (?:groeten|groetjes|knuffel|kus) .*(?:sturen|doen)`,
    taskWords: anyOf`\p{L}*sturen, \p{L}*bellen, mailen, appen, boeken, reserveren, betalen, kopen, regelen, weten, \p{L}*(?:rapport|verslag|offerte|voorstel|contract|factuur|presentatie|lijst|afspraak), document(?:en)?, bestand(?:en)?, notulen, cijfers, link, formulier, tickets?, kaartjes, planning, begroting, foto's, e?-?mail, contact, nummer, adres, cadeau, sleutels`,
    sendingVerbs: anyOf`\p{L}*sturen, verzenden, mailen, appen`,
    refusals: anyOf`(?:kan|lukt|gaat)(?: ik| me)?(?: helaas)? niet, helaas niet`,
    retractions: anyOf`laat maar(?! weten), (?:dat )?hoeft niet`,
    objectRewrites: [
      [
        anyOf`^(?:je|jou|u|jullie|me|mij|ons)(?=$| (?:de|het|een|die|dat|mijn|onze|wat|aan|in|over|weten)\b), (?:naar|voor|aan|van) (?:je|jou|me|mij)$, kunnen, willen, later, daarna`,
        '',
      ],
    ],
    priorities: {
      low: anyOf`geen haast, niet dringend, als je tijd hebt`,
      urgent: anyOf`dringend, met spoed, meteen, direct, zo snel mogelijk, zsm`,
      high: anyOf`belangrijk, prioriteit, absoluut`,
    },
  },
  dates: {
    calendarParser: nl.casual,
    prefixes: anyOf`v[oó][oó]r, op, uiterlijk, tegen, tot, aan, het, dit, deze, aanstaande, komende, begin, eind, in`,
    suffixes: anyOf`ochtend, middag, avond, vroeg, aanstaande`,
    excludingPrefixes: anyOf`vorige(?: week)?, afgelopen, elke, sinds, van`,
    excludingSuffixes: NO_MATCH,
    weekdays: listOf`maandag${DAY_PART}, dinsdag${DAY_PART}, woensdag${DAY_PART}, donderdag${DAY_PART}, vrijdag${DAY_PART}, zaterdag${DAY_PART}, zondag${DAY_PART}`,
    nextMarkers: anyOf`volgende`,
    relativeDays: {
      dayAfterTomorrow: anyOf`overmorgen`,
      tomorrow: anyOf`morgen${DAY_PART}`,
      today: anyOf`vandaag, vanavond, vanmiddag, straks, einde? van de dag`,
      weekend: anyOf`weekend`,
      nextWeek: anyOf`(?:volgende|komende) week`,
      thisWeek: anyOf`einde? van de(?:ze)? week, deze week`,
      nextMonth: anyOf`volgende maand`,
      thisMonth: anyOf`einde? van de(?:ze)? maand, deze maand`,
      thisQuarter: anyOf`einde? van het kwartaal`,
      thisYear: anyOf`einde? van het jaar`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:over|binnen) (?<count>${NUMBER}) (?:(?<days>dag(?:en)?)|(?<weeks>week|weken)|(?<months>maand(?:en)?))`,
    dayOfMonth: anyOf`de (?<day>\d{1,2})(?:ste|de|e)`,
    monthEndPrefixes: anyOf`eind, in`,
    clockTime: anyOf`(?:om|voor|tegen) (?<hour>${NUMBER})(?:[:.](?<minute>\d\d))?(?: uur|(?<=[:.]\d\d))`,
    morningMarkers: anyOf`\p{L}*ochtends?, \p{L}*vroeg`,
    eveningMarkers: anyOf`\p{L}*avonds?, \p{L}*middags?`,
  },
};
