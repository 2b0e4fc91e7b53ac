import {stemmer} from '@orama/stemmers/french';
import {fr} from 'chrono-node';
import {fra} from 'stopword';
import {anyOf, listOf, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateVerbs, parseVerbTable} from './verbs';

const WEAK_VERBS =
  'regarder, parler, passer, donner, changer, chercher, trouver, laisser, demander, commencer, jeter, travailler';
const VERBS = `
  recommander, signaler, remercier, féliciter, retirer, déplacer, bloquer, évaluer, réclamer,
  adresser, expédier, retourner, préciser, déclarer, enregistrer, télécharger,
  actualiser, consulter, convoquer, négocier, emmener, amener, arroser, ranger, lister,
  envoyer, renvoyer, appeler, rappeler, téléphoner, contacter, recontacter, relancer, transférer,
  partager, préparer, rédiger, vérifier, contrôler, confirmer, valider, corriger, modifier, réviser,
  terminer, finaliser, boucler, compléter, déposer, livrer, présenter, signer, réserver, planifier,
  programmer, organiser, caler, fixer, décaler, reporter, annuler, résilier, renouveler, acheter,
  commander, payer, régler, rembourser, virer, facturer, inviter, informer, apporter,
  rapporter, ramener, prêter, récupérer, imprimer, scanner, publier, poster, installer, réparer,
  tester, étudier, examiner, analyser, comparer, calculer, chiffrer, créer, résumer, ajouter, noter,
  gérer, communiquer, nettoyer`;
const STRESSED_STEMS: Record<string, string> = {
  appeler: 'appell',
  rappeler: 'rappell',
  renouveler: 'renouvell',
  jeter: 'jett',
  acheter: 'achèt',
  ramener: 'ramèn',
  amener: 'amèn',
  emmener: 'emmèn',
  transférer: 'transfèr',
  récupérer: 'récupèr',
  compléter: 'complèt',
  régler: 'règl',
  gérer: 'gèr',
};

function conjugateVerb(verb: string): Verb['forms'] {
  const stem = verb.slice(0, -2);
  const present = `${STRESSED_STEMS[verb] ?? stem.replace(/y$/, 'i')}e`;
  const futureStems = [verb, `${present}r`.replace('envoier', 'enverr')];
  return {
    present: [present],
    future: futureStems.flatMap(futureStem => [`${futureStem}ai`, `${futureStem}ons`]),
    thirdPerson: futureStems.map(futureStem => `${futureStem}a`),
    imperative: [present, `${stem}ez`],
    subjunctive: [present, `${present}s`, `${stem}iez`],
  };
}

const PRONOUNS = "(?:(?:me|te|se|vous|nous|lui|leur|les?|la|en|y) |[mtls]'){0,2}";
const JE = "(?:je |j')";
const I_WILL = anyOf`je (?:vais|dois|devrais|compte)(?: devoir| aller| essayer de)?, je (?:te |vous )?promets d[e'], je m'engage à, je (?:m'occupe|me charge) d[e'], laissez?-moi`;
const COULD_YOU = anyOf`(?:peux|pourrais|pourras)[ -]tu, (?:pouvez|pourriez)[ -]vous, tu (?:peux|pourrais|pourras|dois), vous (?:pouvez|pourriez), merci d[e'], veuillez, ça (?:te|vous) dérange(?:rait)? d[e']`;
const NUMBERS = listOf`une?, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize, quatorze, quinze`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;

export const french: LanguageData = {
  text: {
    stopwords: new Set([
      ...fra,
      ...splitWords(`
      je tu on me te moi toi lui ça cela cet cette ces mes tes ses nos vos un une des du au aux à a ai as
      avons avez ont avait suis es est sommes êtes était été sera vais vas va allons allez vont aller fait
      faire faut peux peut pouvez veux veut voulons dois doit sais pense crois dit dire voir oui non bon
      ben bien très trop plus aussi alors donc voilà enfin déjà encore toujours jamais hier merci bonjour
      salut chose choses truc fois peu beaucoup tout tous toute rien quoi avant après super accord parfait`),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`m, mme, dr, ex`,
    repeatableWords: anyOf`nous, vous`,
    fillers: anyOf`euh+, heu+, hum+, mm+, ben, bah, hein, tu vois(?=,)`,
    openers: anyOf`et, mais, alors, donc, bon, puis, ensuite, oui, ouais, ok, d'accord, voilà, du coup, en fait, au fait, écoute, ah, parfait, super(?=,), promis`,
    clauseStarts: anyOf`mais, parce qu[e'], car, puis, et (?:ensuite|après|je|j'|on|tu|il), dès qu[e'], quand, pour qu[e'], comme ça, (?<!(?:que|si|et|quand|où|comment|mais) )je`,
    danglingWords: anyOf`le, la, les, une?, des, du, de, et, ou, à, au, pour, avec, que, mais`,
    newsWords: anyOf`décid\p{L}+, décision, convenu, validé, signé, choisi, budget, déménag\p{L}+, nouveau (?:poste|travail|boulot), promue?, démissionn\p{L}+, retraite, mari(?:age|ée?s?|e|ons), enceinte, bébé, née?, anniversaire, opér(?:ation|ée?|er), hôpital, décédée?, fille, fils, mère, père, mille, millions?, pour cent`,
    pleasantries: anyOf`merci, bonjour, salut, au revoir, ça va, te voir, à bientôt, félicitations`,
    nounMarkers: anyOf`le, la, les, l', une?, des, du, de, d', aux?, [mts]on, [mts]a, [mts]es, [nv]otre, [nv]os, leurs?, ce, cet, cette, ces`,
    nounLinks: anyOf`de, d', du`,
    nonNouns: anyOf`\p{L}+(?:[ae]mment|ai[mt]ent|aient|rai|ront|ez), vraiment, finalement, \p{L}+-(?:moi|tu|vous|nous), vingt, trente, quarante, cinquante, soixante, cents?, mille, millions?`,
    modifiers: anyOf`nouve(?:au|l|lle)x?, grande?, petite?, premi(?:er|ère), prochaine?, derni(?:er|ère), bonne, coûte, ouvre, reste, entre`,
    vagueNouns: anyOf`jours?, semaines?, mois, ans?, années?, temps, moment, matin, soir, fin, gens, personnes, euros`,
  },
  actions: {
    verbs: [
      ...conjugateVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb),
      ...parseVerbTable(
        ['present', 'future', 'thirdPerson', 'imperative', 'subjunctive'],
        `
        faire/fais/ferai/fera/fais|faites/fasse, prendre/prends/prendrai/prendra/prends|prenez/prenne,
        mettre/mets/mettrai/mettra/mets|mettez/mette, écrire/écris/écrirai/écrira/écris|écrivez/écrive,
        transmettre/transmets/transmettrai/transmettra/transmets|transmettez/transmette,
        remettre/remets/remettrai/remettra/remets|remettez/remette, lire/lis/lirai/lira/lis|lisez/lise,
        relire/relis/relirai/relira/relis|relisez/relise, finir/finis/finirai/finira/finis|finissez/finisse,
        remplir/remplis/remplirai/remplira/remplis|remplissez/remplisse, dire/dis/dirai/dira/dis|dites/dise,
        répondre/réponds/répondrai/répondra/réponds|répondez/réponde, rendre/rends/rendrai/rendra/rends|rendez/rende,
        prévenir/préviens/préviendrai/préviendra/préviens|prévenez/prévienne, revoir/revois/reverrai/reverra/revois|revoyez/revoie,
        traduire/traduis/traduirai/traduira/traduis|traduisez/traduise, fournir/fournis/fournirai/fournira,
        revenir vers/reviens vers/reviendrai vers/reviendra vers, tenir au courant/tiens au courant/tiendrai au courant/tiendra au courant, soumettre/soumets/soumettrai/soumettra,
        inscrire/inscris/inscrirai/inscrira`,
      ),
      {infinitive: 'envoyer', forms: {receipt: ['auras', 'aurez', 'recevras', 'recevrez']}},
      {
        infinitive: 'se renseigner',
        forms: {infinitive: ['renseigner'], present: ['renseigne'], future: ['renseignerai']},
      },
      {
        infinitive: "s'occuper",
        forms: {
          infinitive: ['occuper', 'charger'],
          present: ['occupe', 'charge'],
          future: ['occuperai', 'chargerai'],
          thirdPerson: ['occupe', 'occupera', 'charge'],
        },
      },
    ],
    anyVerb: anyOf`\p{L}+(?:er|ir|re)`,
    object: anyOf`.*?`,
    rules: [
      [
        'reminder',
        `${anyOf`rappel(?:le|ez)[ -]moi d[e'], fais[ -]moi penser à, que je pense à, je (?:ne )?dois pas oublier d[e']`} ?${PRONOUNS}{anyVerb}`,
      ],
      [
        'command',
        `${anyOf`(?:n')?oubliez? pas d[e'], ne pas oublier d[e'], ^pense[rz]? à, fau(?:t|dra) penser à`} ?${PRONOUNS}{anyVerb}`,
      ],
      [
        'promise',
        `(?:${I_WILL} |${JE})${PRONOUNS}{infinitive|present|future}(?= parvenir| suivre| signe| savoir| en (?:contact|relation)| à jour| un (?:œil|coup d'œil))`,
        'idiom',
      ],
      ['promise', `(?:${I_WILL}|je peux) ?${PRONOUNS}{infinitive}`],
      ['promise', `${I_WILL} ?${PRONOUNS}{anyVerb}`, 'weak'],
      ['promise', `fau(?:t|dra|drait) que ${JE}${PRONOUNS}{subjunctive}`],
      ['promise', `(?:${JE}|nous )${PRONOUNS}{future}`],
      [
        'promise',
        `${JE}(?!m'appelle|trouve |(?:te |vous )(?:remercie|félicite|recommande|signale)|me (?:rappelle|demande|présente|rends))${PRONOUNS}{present}`,
      ],
      ['promise', `^(?:tu|vous) {receipt}(?= (?:le|la|les|mon|ma|mes) )`, 'dated'],
      ['request', `^(?:tu|vous) (?:me |m'|nous ){imperative}s?`, 'weak'],
      ['promise', `que j'aille {infinitive}`],
      ['request', `${COULD_YOU} ?${PRONOUNS}{infinitive}`],
      ['request', `(?:fau(?:t|dra|drait)|j'aimerais) que (?:tu|vous) ${PRONOUNS}{subjunctive}`],
      ['request', `^{imperative}[ -](?:l(?:e|a|es)-)?(?:moi|nous|lui|leur)`],
      ['plan', `(?:on (?:va|doit)|nous (?:allons|devons)|fau(?:t|dra)) ${PRONOUNS}{infinitive}`],
      ['plan', `on ${PRONOUNS}{present|thirdPerson}`, 'dated'],
      ['assignment', `{subject} (?:qui )?(?:va|doit) ${PRONOUNS}{infinitive}`],
      ['assignment', `{subject} ${PRONOUNS}{thirdPerson}`],
      ['command', `^{imperative|infinitive}`, 'note'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`et`,
    padding: anyOf`s'il (?:te|vous) pla[iî]t, stp, svp, est-ce que, aussi, encore, juste, bien sûr, vite, vraiment, absolument, sans faute, si (?:tu veux|vous voulez|possible|ça te va)`,
    personWords: anyOf`elle, équipe, avocate?, comptable, collègue, frère, sœur`,
    conditions: anyOf`(?<!(?:voir|vérifi|demand|regard)\p{L}* )(?:si|s'ils?), au cas où, à moins`,
    leadingBlockers: anyOf`ne, n', pas, comment, pourquoi, quand, doute`,
    blockers: anyOf`pas, jamais, rien, peut-être, un jour, toujours, souvent, parfois, d'habitude, en général, chaque, tou(?:te)?s les (?:jours|matins|soirs|semaines|mois|ans|\p{L}+dis|dimanches)`,
    weakVerbs: anyOf`${WEAK_VERBS}, faire, prendre, mettre, dire, lire, rendre`,
    smallTalk: anyOf`
      ^(?:être|avoir|aller|partir|rester|dormir|manger|boire|dîner|déjeuner|avouer|admettre|reposer|rentrer|sortir|voyager),
      ^(?:prendre|commander|apporter|passer|donner)(?: \S+){0,2} (?:café|thé|bière|verre|salade|soupe|sel|sucre|l'addition|carte|dessert|l'eau|croissant),
      ^(?:dire|rappeler) qu.*, ^dire$, écran, ^passer une? bon(?:ne)?, ^présenter mes, ^faire (?:beau|chaud|froid|du sport),
      ^(?:envoyer|faire|passer|transmettre)(?: \S+){0,2} (?:bis(?:ou|e)s?|bonjour|amitiés)`,
    taskWords: anyOf`envoyer, r?appeler, écrire, réserver, payer, acheter, relancer, revenir vers, rapport, proposition, contrats?, factures?, devis, budget, présentation, documents?, dossier, fichiers?, notes, compte[ -]rendu, résumé, chiffres, lien, liste, formulaire, billets?, rendez-vous, réservation, virement, photos, e?-?mail, coordonnées, numéro, adresse, réunion, cadeau, clés, retour`,
    sendingVerbs: anyOf`r?envoyer, transmettre, transférer, partager`,
    refusals: anyOf`je (?:ne )?(?:peux|pourrai) pas, ^impossible`,
    retractions: anyOf`laissez? tomber, (?:ce n'est |c'est )?pas la peine(?! d)`,
    objectRewrites: [[anyOf`(?:plus tard|ensuite|après|pour (?:toi|vous|moi))$`, '']],
    priorities: {
      low: anyOf`(?:ce n'est |c'est )?pas (?:urgent|pressé), rien ne presse, quand tu (?:peux|pourras), à l'occasion`,
      urgent: anyOf`urgent, (?:en |d')urgence, au plus vite, dès que possible, tout de suite, immédiatement`,
      high: anyOf`importante?, sans faute, absolument, priorit(?:é|aire)`,
    },
  },
  dates: {
    calendarParser: fr.casual,
    prefixes: anyOf`d'ici, avant, pour, dès, jusqu'à, à, le, la, ce, cette, en, dans, au plus tard`,
    suffixes: anyOf`matin, après-midi, soir, midi, au plus tard, dans la (?:matinée|journée), à la première heure`,
    excludingPrefixes: anyOf`de, du, d', depuis, chaque`,
    excludingSuffixes: anyOf`derni(?:er|ère)`,
    weekdays: listOf`lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche`,
    nextMarkers: anyOf`prochaine?`,
    relativeDays: {
      dayAfterTomorrow: anyOf`après[ -]demain`,
      tomorrow: anyOf`demain`,
      today: anyOf`aujourd'hui, ce (?:soir|matin|midi), cet après-midi, dans la journée, fin de (?:la )?journée, tout à l'heure`,
      weekend: anyOf`ce week-?end`,
      nextWeek: anyOf`semaine prochaine`,
      thisWeek: anyOf`cette semaine, fin de (?:la )?semaine, dans la semaine`,
      nextMonth: anyOf`mois prochain`,
      thisMonth: anyOf`fin d[ue] mois, ce mois-ci`,
      thisQuarter: anyOf`fin du trimestre`,
      thisYear: anyOf`fin (?:de l'|d')année`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:dans|d'ici|sous) (?<count>${NUMBER}) (?:(?<days>jours?)|(?<weeks>semaines?)|(?<months>mois))`,
    dayOfMonth: anyOf`le (?<day>\d{1,2})(?:er)?(?=$| à)`,
    monthEndPrefixes: anyOf`fin, en`,
    clockTime: anyOf`(?:à|avant|pour|vers) (?<hour>${NUMBER}) ?(?:heures?|h)(?: ?(?<minute>\d\d)|(?<half> et demie))?`,
    morningMarkers: anyOf`matin`,
    eveningMarkers: anyOf`soir, après-midi`,
  },
};
