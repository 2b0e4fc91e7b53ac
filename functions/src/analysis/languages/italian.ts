import {stemmer} from '@orama/stemmers/italian';
import {it} from 'chrono-node';
import {ita} from 'stopword';
import {anyOf, listOf, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateVerbs, parseVerbTable} from './verbs';

const WEAK_VERBS =
  'guardare, parlare, passare, cambiare, cercare, trovare, lasciare, prendere, mettere, leggere, sentire, chiudere';
const VERBS = `
  segnalare, comunicare, informare, registrare, scaricare, recuperare, procurare, richiedere,
  valutare, esaminare, concordare, pianificare, rimandare, segnare, annaffiare, accompagnare,
  mandare, inviare, girare, inoltrare, chiamare, richiamare, telefonare, contattare, ricontattare,
  scrivere, rispondere, avvisare, condividere, preparare, redigere, controllare, ricontrollare,
  verificare, rivedere, rileggere, confermare, correggere, modificare, aggiornare, completare,
  terminare, consegnare, presentare, firmare, approvare, prenotare, fissare, programmare,
  organizzare, spostare, annullare, cancellare, rinnovare, comprare, acquistare, ordinare, pagare,
  saldare, versare, rimborsare, invitare, chiedere, portare, riportare, prestare,
  ritirare, stampare, caricare, pubblicare, installare, sistemare, riparare, testare, analizzare,
  confrontare, calcolare, creare, compilare, aggiungere, allegare, sollecitare, raccogliere`;

function conjugateVerb(verb: string): Verb['forms'] {
  const stem = verb.slice(0, -3);
  const isFirstClass = verb.endsWith('are');
  const hardStem = isFirstClass ? stem.replace(/[cg]$/, '$&h').replace(/(?<=[cg])i$/, '') : stem;
  const futureStem = (hardStem + (verb.endsWith('ire') ? 'ir' : 'er')).replace('veder', 'vedr');
  const secondPerson = `${hardStem.replace(/i$/, '')}i`;
  return {
    infinitive: [verb, verb.slice(0, -1)],
    present: [`${stem}o`],
    future: [`${futureStem}ò`, `${futureStem}emo`],
    thirdPerson: [`${futureStem}à`],
    imperative: [isFirstClass ? `${stem}a` : secondPerson],
    secondPerson: [secondPerson],
  };
}

const PRONOUN = '(?:[mtvc][ie]|gli(?:el[oaie])?|l[oaie]|ne|si)';
const PRONOUNS = `(?:${PRONOUN} ){0,2}`;
const ATTACHED = '(?:[mtvc]i|gli|(?:[mtvc]e|glie)?l[oaie])?';
const I_WILL = anyOf`(?:devo|dovrò|dovrei)(?: andare a)?, prometto di, mi impegno a, vado a, provvedo a, (?:ci )?penso io a, mi occupo(?: io)? di, fammi, lasciami`;
const NUMBERS = listOf`un[ao]?, due|un paio di, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;

export const italian: LanguageData = {
  text: {
    stopwords: new Set([
      ...ita,
      ...splitWords(`
      sì no già ancora sempre mai ieri ora adesso poi allora quindi però così molto tanto poco troppo
      bene ecco certo grazie ciao cosa cose volta qualcosa niente ogni altro altra essere avere fare
      fatto stato stata devo devi deve dobbiamo posso puoi può voglio vuoi vuole vado va andiamo so
      sai penso credo detto dire vedere vederti quando dopo prima entro senza proprio davvero solo perfetto fra tra`),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`sig, dott, prof, avv, ing`,
    fillers: anyOf`e+h+m*, uhm+, mm+, cioè, diciamo(?=,)`,
    openers: anyOf`e, ma, allora, quindi, dunque, poi, sì, ok, va bene, beh, ecco, senti(?=,), guarda(?=,), comunque, certo, perfetto, dai, ah, a proposito`,
    clauseStarts: anyOf`ma, però, perché, così, e (?:poi|dopo|io|tu|ti|devo), appena, quando`,
    danglingWords: anyOf`il, lo, la, gli, le, un[ao]?, e, o, di, del, a, per, con, che, ma`,
    newsWords: anyOf`decis[oa], decisione, concordato, approvato, firmato, scelto, budget, scadenza, trasfer\p{L}+, trasloc\p{L}+, nuovo lavoro, promoss[oa], pensione, matrimonio, spos\p{L}+, incinta, nat[oa], compleanno, compie, opera(?:zione|t[oa]), ospedale, mort[oa], figli[oa]?, madre, padre, \p{L}*mila, milion[ei], per cento`,
    pleasantries: anyOf`grazie, ciao, buongiorno, buonasera, come stai, vederti, a presto, complimenti`,
    nounMarkers: anyOf`il, lo, la, i, gli, le, l', un[ao']?, di, (?:de|a|da|ne|su)(?:l|ll[oae']|i|gli), (?:mi|tu|su|nostr|vostr)[oa], quest[oa]`,
    nounLinks: anyOf`di, del, della`,
    nonNouns: anyOf`\p{L}+(?:mente|iamo|[ae]ndo|rò|rà|ranno|[aei]va|[aei]r[mtsc]i), \p{L}*(?:cento|mila), mille, milion[ei]`,
    modifiers: anyOf`nuov[oaie], grande, prim[oa], prossim[oa], scors[oa], buon[oa]?, bell[oa], inizia, costa, apre, compie, parte`,
    vagueNouns: anyOf`giorn[oi], settiman[ae], mes[ei], ann[oi], tempo, momento, mattina, sera, fine, gente, persone, euro`,
  },
  actions: {
    verbs: [
      ...conjugateVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb),
      {infinitive: 'pensare', forms: {charge: ['penso']}},
      {infinitive: 'mandare', forms: {debt: ['devo'], receipt: ['avrai', 'riceverai']}},
      ...parseVerbTable(
        ['infinitive', 'present', 'future', 'thirdPerson', 'imperative'],
        `
        fare/fare|far/faccio/farò|faremo/farà/fai, dare/dare|dar/do/darò/darà, dire/dire|dir/dico/dirò/dirà,
        spedire/spedire|spedir/spedisco/spedirò/spedirà/spedisci, finire/finire|finir/finisco/finirò/finirà/finisci,
        restituire/restituire|restituir/restituisco/restituirò/restituirà/restituisci,
        disdire/disdire/disdico/disdirò/disdirà/disdici, tradurre/tradurre/traduco/tradurrò/tradurrà/traduci,
        occuparsi/occupar/occupo/occuperò/occupa|occuperà/occupati`,
      ),
    ],
    anyVerb: anyOf`\p{L}+(?:[aei]re|rre)`,
    object: anyOf`.*?`,
    rules: [
      [
        'reminder',
        `${anyOf`ricordami, devo ricordarmi, mi devo ricordare, non devo dimenticar(?:e|mi)`} di {anyVerb}`,
      ],
      [
        'command',
        `${anyOf`non (?:ti )?(?:dimenticar|scordar)(?:e|ti), ricorda(?:ti|mi|re)?`} di {infinitive}${ATTACHED}`,
        'idiom',
      ],
      ['promise', `^(?=(?:il|l[aeo]|i|gli) |l'){object} (?:[tv]e |glie)?l[oaie] {present|future}`],
      ['promise', `^(?=d){object} (?:mi|me ne) {present|future} io$`],
      ['promise', `^{object} ?ci {charge} io(?! a \\p{L}+r)`],
      ['promise', `(?:ti|le|vi) {debt}(?= (?:il|l[aeo]|i|gli|quel(?:la)?) )`],
      ['promise', `{present|future}(?= in contatto| sapere| avere| un'occhiata)`, 'idiom'],
      ['promise', `(?:${I_WILL}|posso) {infinitive}${ATTACHED}`],
      ['promise', `${I_WILL} {anyVerb}`, 'weak'],
      ['promise', `{future}`],
      ['promise', `^{receipt}(?= (?:il|l[aeo]|i|gli) )`, 'dated'],
      [
        'promise',
        `(?!(?:io )?mi (?:chiamo|chiedo|sento|presento))(?:io|${PRONOUN}) ${PRONOUNS}{present}`,
      ],
      ['promise', `^{present}(?= io)`],
      ['promise', `^(?!trovo ){present}`, 'note'],
      [
        'request',
        `${anyOf`puoi, potresti, potete, potrebbe, ^(?:mi )?può, ti dispiace, ti va di, devi, ti (?:chiedo|prego) di, riesci a`} {infinitive}${ATTACHED}`,
      ],
      ['request', `^{imperative}(?:mi|ci|gli|mel[oaie])`],
      ['request', `^(?:mi|ci) {secondPerson}`, 'weak'],
      ['plan', `(?:dobbiamo|dovremmo|bisogna) {infinitive}${ATTACHED}`],
      ['assignment', `{subject} deve {infinitive}${ATTACHED}`],
      ['assignment', `{subject} ${PRONOUNS}{thirdPerson}`],
      ['command', `^{imperative|infinitive}`, 'note'],
      ['assignment', `^{subject} ${PRONOUNS}{imperative}`, 'dated'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`ed?`,
    padding: anyOf`per (?:favore|piacere|cortesia), anche, ancora, pure, proprio, assolutamente, sicuramente, senz'altro, adesso, se (?:vuoi|puoi|ti va|possibile)`,
    personWords: anyOf`lui, lei, avvocato, commercialista, collega, fratello, sorella`,
    conditions: anyOf`(?<!(?:ved|controll|verific|chied)\p{L}* )se, nel caso, qualora`,
    leadingBlockers: anyOf`non, mai, nessuno, come, quando, dubito`,
    blockers: anyOf`forse, magari, un giorno, prima o poi, sempre, spesso, di solito, a volte, ogni, tutti i giorni, (?<!di )ieri`,
    weakVerbs: anyOf`${WEAK_VERBS}, fare, dare, dire`,
    smallTalk: anyOf`
      ^(?:essere|stare|andare|partire|restare|dormire|mangiare|bere|cenare|ammettere|scappare|uscire|tornare),
      ^(?:prendere|ordinare|portare|passare|fare)(?: \S+){0,2} (?:caffè|cappuccino|tè|birra|vino|pizza|sale|zucchero|conto|menù|l'acqua|cornetto),
      ^dire(?: che.*| la verità| una cosa)?$, ^chiedere (?:scusa|una cosa|se), schermo, ^sentire$,
      ^(?:mandare|inviare|dare)(?: \S+){0,2} (?:abbraccio|bacio(?:ne)?|baci|salut[oi])`,
    taskWords: anyOf`mandare, inviare, (?:ri)?chiamare, prenotare, pagare, comprare, sapere, relazione, rapporto, report, proposta, contratt[oi], fattur[ae], preventivo, bozza, presentazione, document[oi], file, appunti, verbale, dati, numer[oi], link, lista, modulo, bigliett[oi], appuntamento, prenotazione, bonifico, foto, e?-?mail, contatto, indirizzo, riunione, regalo, chiavi`,
    sendingVerbs: anyOf`mandare, inviare, girare, inoltrare, spedire`,
    refusals: anyOf`non (?:posso|riesco|ce la faccio), ^impossibile`,
    retractions: anyOf`lascia (?:stare|perdere), non serve(?! che)`,
    objectRewrites: [[anyOf`^io, (?:dopo|più tardi|poi|io)$`, '']],
    priorities: {
      low: anyOf`senza fretta, non c'è fretta, con calma, non è urgente, quando puoi`,
      urgent: anyOf`urgente(?:mente)?, subito, al più presto, il prima possibile, immediatamente`,
      high: anyOf`importante, assolutamente, priorità, fondamentale`,
    },
  },
  dates: {
    calendarParser: it.casual,
    prefixes: anyOf`entro, per, prima d(?:i|el|ella), il, la, a, alla, nel, quest[oa], al massimo`,
    suffixes: anyOf`(?:di |del |nel )?(?:mattina|pomeriggio|sera), in mattinata, al più tardi, stesso`,
    excludingPrefixes: anyOf`di, del, da, ogni, scors[oa]`,
    excludingSuffixes: anyOf`scors[oa]`,
    weekdays: listOf`luned[iì], marted[iì], mercoled[iì], gioved[iì], venerd[iì], sabato, domenica`,
    nextMarkers: anyOf`prossim[oa]`,
    relativeDays: {
      dayAfterTomorrow: anyOf`dopodomani`,
      tomorrow: anyOf`domani, domattina`,
      today: anyOf`oggi, stasera, stamattina, questo pomeriggio, questa sera, in giornata`,
      weekend: anyOf`fine settimana, weekend`,
      nextWeek: anyOf`settimana prossima, prossima settimana`,
      thisWeek: anyOf`questa settimana, in settimana, fine della settimana, entro la settimana(?! prossima)`,
      nextMonth: anyOf`mese prossimo, prossimo mese`,
      thisMonth: anyOf`fine (?:del )?mese, questo mese`,
      thisQuarter: anyOf`fine (?:del )?trimestre`,
      thisYear: anyOf`fine (?:dell')?anno`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:tra|fra|entro) (?<count>${NUMBER}) (?:(?<days>giorn[oi])|(?<weeks>settiman[ae])|(?<months>mes[ei]))`,
    dayOfMonth: anyOf`il (?<day>\d{1,2})(?=$| alle)`,
    monthEndPrefixes: anyOf`fine(?: di)?, entro, a`,
    clockTime: anyOf`(?:alle|entro le|per le) (?:ore )?(?<hour>${NUMBER})(?:[:.](?<minute>\d\d)|(?<half> e mezz[oa]))?`,
    morningMarkers: anyOf`\p{L}*mattina`,
    eveningMarkers: anyOf`\p{L}*sera, pomeriggio`,
  },
};
