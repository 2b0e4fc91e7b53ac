import {stemmer} from '@orama/stemmers/swedish';
import {sv} from 'chrono-node';
import {swe} from 'stopword';
import {anyOf, listOf, NO_MATCH, splitWords} from './pattern';
import type {LanguageData} from './types';
import {conjugateVerbs, parseVerbTable} from './verbs';

const AR_VERBS = `
  koppla ihop, samla in, registrera, deklarera, redigera, utvärdera, kopiera, bifoga, vattna,
  skicka, mejla, maila, messa, sms:a, dela, kontakta, svara, besvara, meddela, informera, fråga,
  kolla, kontrollera, granska, bekräfta, uppdatera, ändra, justera, rätta, avsluta, lämna in,
  lämna tillbaka, leverera, signera, boka, avboka, reservera, planera, ordna, organisera, fixa,
  förnya, handla, betala, swisha, fakturera, presentera, introducera, tacka, låna, hämta, skanna,
  ladda upp, publicera, posta, installera, laga, reparera, testa, analysera, räkna, skapa,
  sammanfatta, vidarebefordra, leta upp, titta på, prata, flytta, lämna, börja, städa`;
const ER_VERBS = `
  ringa, skriva, köpa, beställa, förbereda, sammanställa, undersöka, översätta,
  förlänga, godkänna, anmäla, ansöka, bjuda in, fylla i, lägga till, lägga upp, sätta upp,
  sätta ihop, säga upp, ställa in, följa upp, stämma av, läsa, sända`;

const MODAL = anyOf`ska(?:ll)?(?: försöka)?, måste, får, behöver, borde, kan, tänker, kommer(?: att)?, lovar att`;
const NUMBERS = listOf`en|ett, två|ett par, tre, fyra, fem, sex, sju, åtta, nio, tio, elva, tolv`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;

export const swedish: LanguageData = {
  text: {
    stopwords: new Set([
      ...swe,
      ...splitWords(
        'okej hej tack ja jo nej ju väl nog bara liksom typ alltså faktiskt verkligen kul jättebra tror tycker vet se ses sak saker gång igår ska fick blir går',
      ),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`kl, t\.ex, bl\.a, ca, dr`,
    fillers: anyOf`e+h+m*, ö+h+m*, h?mm+, liksom, typ(?! av)`,
    openers: anyOf`och, men, så, ja, jo, okej, ok, alltså, bra(?=,), absolut, visst, förresten`,
    clauseStarts: anyOf`men, eftersom, så att, så(?= \p{L}+r (?:jag|vi)), och (?:sen|sedan|så|jag|du|vi), när`,
    danglingWords: anyOf`en, ett, och, eller, men, att, som`,
    newsWords: anyOf`bestäm\p{L}+, beslut\p{L}*, överens, godkän\p{L}+, skrivit på, budget(?:en)?, flytta[rt]?, nytt jobb, befordrad, sagt upp, pension, bröllop(?:et)?, gift(?:a|er)?, gravid, bebis, född(?:es)?, fyller, opere\p{L}+, sjukhus(?:et)?, dog, köpt, dotter, son, mamma, pappa, \p{L}*tusen, miljon(?:er)?, procent`,
    pleasantries: anyOf`tack, hej, god morgon, hur mår, se dig, vi ses, grattis`,
    nonNouns: anyOf`\p{L}{3,}(?:ade|ades|(?<!ng)ar|as|igt), (?!result|kandid)\p{L}{3,}at, bestäm\p{L}+, köpt, fyller, \p{L}*(?:hundra|tusen), miljon(?:er)?`,
    modifiers: anyOf`nya?, nytt, stora?, stort, lilla, liten, klara?, klart, hela, förra, \p{L}+iga?`,
    vagueNouns: anyOf`dag(?:en|ar)?, veck(?:a|an|or), månad(?:en|er)?, år(?:et)?, tid(?:en)?, slutet, kronor, personer, procent`,
  },
  actions: {
    verbs: [
      ...conjugateVerbs(AR_VERBS, verb => ({present: [`${verb}r`], imperative: [verb]})),
      ...conjugateVerbs(ER_VERBS, verb => ({
        present: [`${verb.slice(0, -1)}er`],
        imperative: [verb.slice(0, -1)],
      })),
      {infinitive: 'skicka', forms: {receipt: ['får']}},
      ...parseVerbTable(
        ['present', 'imperative'],
        `
        göra/gör/gör, ta/tar/ta, ge/ger/ge, ta med/tar med/ta med, ta fram/tar fram/ta fram,
        ta hand om/tar hand om/ta hand om, ta reda på/tar reda på/ta reda på, ta kontakt/tar kontakt/ta kontakt,
        gå igenom/går igenom/gå igenom, se över/ser över/se över, höra av/hör av/hör av,
        se till att/ser till att/se till att, slå en signal/slår en signal/slå en signal,
        föra över/för över/för över, återkomma/återkommer/återkom, jämföra/jämför/jämför`,
      ),
    ],
    anyVerb: anyOf`\p{L}+[aå]`,
    object: anyOf`.*?`,
    rules: [
      [
        'reminder',
        `${anyOf`påminn mig(?: om)?, jag får inte glömma, jag måste komma ihåg`} att {anyVerb}`,
      ],
      ['command', `${anyOf`glöm inte(?: bort)?, kom ihåg`}(?: att)? {anyVerb}`, 'idiom'],
      ['promise', `(?:jag ${MODAL}|${MODAL} jag(?: att)?|^måste|låt mig) {infinitive}`],
      ['promise', `(?:jag (?:måste|ska)|(?:måste|ska) jag) {anyVerb}`, 'weak'],
      ['promise', `jag {present}`],
      ['promise', `^(?:{object} )?{present} jag`],
      ['promise', `^(?:du )?{receipt}(?: du)?(?= \\p{L}{3,}(?:en|et|an|na)$)`, 'dated'],
      [
        'request',
        `${anyOf`(?:kan|kunde) (?:du|ni), skulle (?:du|ni) kunna, du (?:måste|behöver)`} {infinitive}`,
      ],
      ['request', `^{present} du`, 'dated'],
      ['plan', `(?:vi ${MODAL}|${MODAL} vi|låt oss) {infinitive}`],
      ['plan', `vi {present}`, 'weak'],
      ['assignment', `^{subject} (?:ska|måste|kommer att) {infinitive}`],
      ['assignment', `^{subject} {present}`, 'weak'],
      ['command', `^{imperative}(?! du| ni)`, 'note'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`och`,
    padding: anyOf`snälla, är du snäll, vara snäll och, tack, också, även, bara, nog, väl, ju, gärna, verkligen, absolut, om du (?:vill|kan)`,
    personWords: anyOf`han, hon`,
    conditions: anyOf`(?<!(?:koll|fråg|se|hör)\p{L}* )om (?:jag|du|vi|han|hon|det|de|ni|man) \S+, ifall`,
    leadingBlockers: anyOf`hur, varför, när, vad`,
    blockers: anyOf`inte, aldrig, inge[nt], inga, kanske, någon (?:gång|dag), en dag, alltid, ofta, ibland, brukar, varje, (?<!från )i ?går`,
    weakVerbs: anyOf`göra, ta, ge, läsa, prata, flytta, lämna, börja, titta på, laga`,
    smallTalk: anyOf`^(?:vara|åka|resa|sova|äta|dricka|erkänna|säga|stanna|jobba|träna|fira), ^gå(?! igenom), ^flytta till, ^(?:prata|börja)$, skärm(?:en)?, ^fråga en sak, ^(?:ta|beställa|hämta|skicka|ge)(?: \S+){0,2} (?:kaffe|te|latte|öl|vatten|vin|sallad|saltet|sockret|notan|menyn|bulle), ^skicka(?: \S+)? (?:kram|hälsning)(?:ar)?`,
    taskWords: anyOf`skicka, mejla, maila, ringa, boka, betala, köpa, återkomma, höra av, \p{L}*(?:rapport|offert|förslag|avtal|kontrakt|faktur|utkast|presentation|dokument|protokoll|underlag|list|biljett|budget)\p{L}*, filen, siffrorna, länken, bilderna, mötet?, present, nycklarna`,
    sendingVerbs: anyOf`skicka, sända, mejla, maila, vidarebefordra`,
    refusals: anyOf`(?:kan|hinner|går)(?: jag)?(?: tyvärr)? inte, tyvärr inte`,
    retractions: anyOf`glöm det, strunta i det, (?:det )?behövs inte`,
    objectRewrites: [
      [
        anyOf`^(?:dig|mig|er|oss)(?= (?!för|om|till)), (?:till|åt) (?:dig|mig|er|oss)$, (?:sen|sedan|senare|då)$`,
        '',
      ],
    ],
    priorities: {
      low: anyOf`ingen brådska, ingen stress, inte bråttom, när du hinner`,
      urgent: anyOf`brådskande, akut, genast, direkt, så (?:snart|fort) som möjligt, snarast, omedelbart`,
      high: anyOf`viktigt?, prioritet`,
    },
  },
  dates: {
    calendarParser: sv.casual,
    prefixes: anyOf`på, senast, innan, före, till, tills, i, nu, den, under, redan`,
    suffixes: anyOf`bitti, (?:på )?(?:morgon|förmiddag|eftermiddag|kväll)(?:en)?, senast`,
    excludingPrefixes: anyOf`förra, varje, sedan, från`,
    excludingSuffixes: NO_MATCH,
    weekdays: listOf`måndag, tisdag, onsdag, torsdag, fredag, lördag, söndag`,
    nextMarkers: anyOf`nästa`,
    relativeDays: {
      dayAfterTomorrow: anyOf`övermorgon`,
      tomorrow: anyOf`i ?morgon, imorn`,
      today: anyOf`i ?dag, i ?kväll, i eftermiddag, under dagen`,
      weekend: anyOf`helgen`,
      nextWeek: anyOf`nästa vecka`,
      thisWeek: anyOf`slutet (?:av|på) veckan, den här veckan, denna vecka, i veckan, veckans slut`,
      nextMonth: anyOf`nästa månad`,
      thisMonth: anyOf`slutet (?:av|på) månaden, månadens slut, månadsskiftet, den här månaden`,
      thisQuarter: anyOf`slutet (?:av|på) kvartalet`,
      thisYear: anyOf`slutet (?:av|på) året, årsskiftet`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:om|inom) (?<count>${NUMBER}) (?:(?<days>dag(?:ar)?)|(?<weeks>vecka|veckor)|(?<months>månad(?:er)?))`,
    dayOfMonth: anyOf`den (?<day>\d{1,2})(?::[ae]|$)`,
    monthEndPrefixes: anyOf`slutet (?:av|på), i`,
    clockTime: anyOf`(?:klockan|kl\.?) (?<hour>${NUMBER})(?:[:.](?<minute>\d\d))?`,
    morningMarkers: anyOf`bitti, morgonen`,
    eveningMarkers: anyOf`i?kväll(?:en)?, eftermiddag(?:en)?`,
  },
};
