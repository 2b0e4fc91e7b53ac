import {en} from 'chrono-node';
import {englishText} from './englishText';
import {anyOf, listOf} from './pattern';
import type {LanguageData} from './types';
import {conjugateVerbs} from './verbs';

const WEAK_VERBS = `
  do, get, give, go, have, take, make, put, run, set, try, start, keep, leave, move, show, tell,
  talk, speak, meet, grab, pass, drop, look, open, close, turn, cover, discuss, explain, help,
  join, visit, watch, think about, come back, change, add, use, present, answer, hold, push`;

const VERBS = `
  rsvp, whatsapp, slack, dm, venmo, google, fax, rebook, rework, chat with, sync with, shoot over,
  fire off, nail down, lock in, track down, take the lead on, take over, take on, make a start on,
  send, resend, email, e-mail, mail, text, message, ping, call, phone, ring, contact, forward,
  share, post, ship, deliver, reply, respond, write, rewrite, draft, prepare, prep, review, check,
  double-check, verify, confirm, read, proofread, edit, revise, update, finish, finalize, finalise,
  complete, submit, file, sign, countersign, approve, book, reserve, schedule, reschedule, arrange,
  organize, organise, plan, cancel, renew, extend, order, buy, purchase, pay, repay, transfer, wire,
  refund, reimburse, invoice, intro, introduce, connect, invite, ask, remind, notify, inform, brief, thank,
  congratulate, chase, nudge, bring, return, lend, collect, fetch, print, scan, copy, upload,
  download, export, publish, deploy, release, merge, install, fix, repair, replace, test, research,
  investigate, explore, analyze, analyse, compare, evaluate, assess, estimate, calculate, measure,
  compile, gather, create, build, design, develop, produce, outline, sketch, summarize, summarise,
  document, translate, register, apply, enroll, hire, interview, recommend, refer, handle,
  coordinate, negotiate, escalate, circulate, distribute, provide, request, find, pack, clean,
  water, feed, remove, delete, attach, consult, sort, follow up, reach out, circle back, touch base,
  loop in, set up, pick up, pick out, drop off, drop by, look into, look up, look for, look at,
  look over, look through, go over, go through, dig up, dig out, dig into, pull together,
  put together, put in, fill in, fill out, figure out, work out, work on, work together, focus on,
  come up with, deal with, take care of, take a look, have a look, get back to, get in touch,
  talk to, talk with, speak to, speak with, hand in, hand over, back up, draw up, type up,
  line up, pass on, pass along, make sure, make an intro, make a reservation, make a list`;

const ACTOR = anyOf`i, we`;
const YOU = 'you(?: two| guys| both)?';
const WILL = anyOf`'ll, \swill, \sshall, (?:'m|'re|'s| am| are| is)? (?:going to|gonna)`;
const MUST = anyOf`
  \s(?:need|needs|have|has|ought) to, (?:'ve|'s| have| has)? (?:got to|gotta), \s(?:must|should)(?! have),
  (?:'d| had)? better, (?:'m|'re|'s| am| are| is) supposed to`;
const ATTEMPT = `(?: ${anyOf`try (?:to|and), make sure (?:to|i), be sure to, go ahead and, go and, have to, need to, be able to`})?`;
const I_WILL = `i${anyOf`${WILL}, ${MUST}, (?:\skeep|'ve been) meaning to,
  \s(?:promised?|plan|intend|agreed) to, 'm planning to, (?:'ve)?\s(?:promised|told|said)(?: \w+){0,2}(?: that)? i(?:'d| would)`}${ATTEMPT}`;
const COULD_YOU = anyOf`
  (?:can|could|would|will) you(?: be (?:able|willing|happy) to)?, i(?: need|'ll need| want|'d like| would like) you to,
  (?:can|could|may) i (?:ask|get) you to,
  (?:any chance|do you think|maybe) you (?:can|could), make sure you, are you able to,
  (?:great|good|helpful|nice|appreciate it|wondering|wonder) if you (?:can|could), ^if you c(?:ould|an), do me a favou?r and`;
const IN_CHARGE = anyOf`in charge of, on the hook for`;
const DETERMINER = anyOf`the, an?, my, your, our, his, her, their, that, those, these, this, some`;
const PERSON = anyOf`you, me, us`;
const RELATIONS = anyOf`
  team, lawyer, accountant, assistant, colleague, partner, boss, manager, friend, wife, husband,
  brother, sister, cousin, mother, father, m[ou]m, dad`;
const MY = anyOf`\{speakerPossessive\}`;
const IDIOM = anyOf`
  let (?!me|us)\w+(?: \w+)? know, put \w+(?: \w+)? in touch, give \w+(?: \w+)? a (?:call|ring|shout|lift|ride),
  (?:drop|shoot) \w+ an? (?:line|note|message|email|text), keep \w+ (?:posted|updated), loop \w+ in,
  run \w+(?: \w+)? (?:by|past), (?:pick|set|hook|look) \w+(?: \w+)? up, drop \w+(?: \w+)? off, pass \w+(?: \w+)? (?:on|along)`;
const REMIND_ME = anyOf`
  remind me to, remind me(?: that)? i${MUST}, don't let me forget to, (?:i${MUST}|^got to|^gotta|^must|^need to) remember to,
  (?:i |^)(?:mustn't|must not|can't|shouldn't) forget to,
  ^(?:note to self|reminder|to-?do|action item|next step)[:,]?(?: to)?(?! ${DETERMINER} | i\b| to )`;
/** Looks ahead to a general verb whose object makes it a piece of work. */
const CHORE = '(?=(?:do|doing|make|making|think(?:ing)? about) (?:the|some|our|an?) )';
/** Looks ahead to a general verb that means "send", as in "get the draft over to you". */
const DISPATCH = `(?=(?:get|shoot) ${PERSON} ${DETERMINER} |(?:get|have|shoot) (?!back).+ to ${PERSON}$)`;
const NUMBERS = listOf`one|an?, two|a couple(?: of)?, three|a few, four, five, six, seven, eight, nine, ten, eleven, twelve|noon|midday`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;

/** Lists every spelling that the "-ing" form could have; the wrong ones never occur. */
function listGerunds(verb: string): string[] {
  return [
    `${verb.replace(/e$/, '')}ing`,
    ...(/[^aeiou][aeiou][bglnprt]$/.test(verb) ? [`${verb}${verb.at(-1)}ing`] : []),
  ];
}

const IRREGULAR_PARTICIPLES: Record<string, string> = {
  send: 'sent',
  pay: 'paid',
  write: 'written',
  buy: 'bought',
};

function listParticiples(verb: string): string[] {
  return listGerunds(verb).map(
    gerund => IRREGULAR_PARTICIPLES[verb] ?? gerund.replace(/ing$/, 'ed'),
  );
}

export const english: LanguageData = {
  text: englishText,
  actions: {
    verbs: [
      ...conjugateVerbs(VERBS, verb => ({
        gerund: listGerunds(verb),
        participle: listParticiples(verb),
      })),
      ...conjugateVerbs(WEAK_VERBS, verb => ({weakGerund: listGerunds(verb)})),
      {infinitive: 'send', forms: {debt: ['owe', 'promised'], dispatch: ['get', 'have', 'shoot']}},
      {infinitive: 'remember', forms: {negated: ['forget']}},
    ],
    anyVerb: anyOf`[a-z-]{2,}`,
    object: anyOf`.*?`,
    rules: [
      ['reminder', `${REMIND_ME} {infinitive}`],
      ['reminder', `${REMIND_ME} {anyVerb}(?! (?:is|are|was|has)\\b|')`],
      [
        'command',
        `${anyOf`(?:don't|do not) forget to, ^remember to, ^(?:make|be) sure to`} {anyVerb}`,
        'idiom',
      ],
      ['command', `^(?:don't|do not) {negated}(?= (?:the|your|about) )`, 'weak'],
      ['promise', `(?:${I_WILL}|let me|i can) ${DISPATCH}{dispatch}`, 'weak'],
      ['request', `(?:${COULD_YOU} |^)${DISPATCH}{dispatch}`, 'weak'],
      ['promise', `(?:${I_WILL}|let me|i can) (?=${IDIOM}){anyVerb}`, 'idiom'],
      ['request', `(?:${COULD_YOU} |^)(?=${IDIOM}){anyVerb}`, 'idiom'],
      [
        'promise',
        `${anyOf`${I_WILL}, let me, lemme, (?:i'm |i'd be |^)happy to, my (?:job|task|action item|next step) is to`} {infinitive}`,
      ],
      ['promise', `^(?:need to|have to|got to|gotta|must|will) {infinitive}`],
      ['promise', `(?:why don't|how about|shall) i {infinitive}`, 'idiom'],
      ['promise', `i can {infinitive}(?= (?:${DETERMINER}|you|it|them|him)\\b)`],
      ['promise', `i can {infinitive}`, 'note'],
      ['promise', `${I_WILL} ${CHORE}{infinitive}`, 'idiom'],
      ['promise', `i${WILL} be {gerund}`],
      ['promise', `i(?:'m| am|'ll be) ${IN_CHARGE} {gerund}`],
      ['promise', `i(?:'m| am) {gerund}`, 'dated'],
      ['promise', `i(?: want|'d like| aim) to {infinitive}`, 'dated'],
      [
        'promise',
        `${I_WILL} {anyVerb}(?= (?:(?:up|out|off|down|over|through|back|you|him|them) )?${DETERMINER} )`,
      ],
      ['promise', `${I_WILL}(?<!going to) {anyVerb}(?= )`, 'weak'],
      ['promise', `i {debt}(?= \\w+ ${DETERMINER} )`],
      ['request', `${COULD_YOU} {infinitive}`],
      ['request', `(?:(?:would|do) you |^)mind {gerund|weakGerund}`],
      ['request', `(?:appreciate it|great|helpful) if you {participle}`],
      ['request', `${COULD_YOU} {anyVerb}(?= (?:\\w+ )?${DETERMINER} )`, 'weak'],
      ['request', `(?:${COULD_YOU} |^)(?=let (?:me|us) know){anyVerb}`, 'dated'],
      ['delegation', `${YOU}${WILL}${ATTEMPT}(?: be)? {infinitive|gerund}`],
      ['delegation', `${YOU}${WILL}(?: be)? ${CHORE}{infinitive|weakGerund}`, 'idiom'],
      [
        'delegation',
        `${YOU}(?! should (?:talk|speak|meet|try|read|watch|visit|check out))${MUST} {infinitive}(?= (?:${DETERMINER}|me|us|on)\\b)`,
      ],
      ['plan', `(?:we(?:${WILL}|${MUST}| agreed to)${ATTEMPT}|let's|next step is to) {infinitive}`],
      ['plan', `^(?=${DETERMINER} ){object}${MUST} be {participle}`, 'weak'],
      [
        'assignment',
        `(?!${ACTOR}\\b){subject}(?:${WILL}| (?:needs|has|promised|agreed|offered) to) {infinitive}`,
      ],
      ['assignment', `{subject}${WILL} be {gerund}`],
      ['assignment', `{subject}(?:'s| is) ${IN_CHARGE} {gerund}`],
      ['assignment', `{subject}${WILL}(?: be)? ${CHORE}{infinitive|weakGerund}`, 'idiom'],
      [
        'assignment',
        `{subject} (?:should|can|(?:said|says|promised) s?he(?:'d|'ll| would| will)) {infinitive}`,
        'weak',
      ],
      ['assignment', `{subject}(?:'s| is) {gerund}`, 'dated'],
      [
        'assignment',
        `i(?:'d like| would like| want| need|(?:'ve)? asked)(?: the \\w+)? {subject} to {infinitive}`,
      ],
      ['command', `^{infinitive}(?= (?:${DETERMINER}|me|him|them|us|it|with|over) )`],
      [
        'command',
        `^{infinitive}(?! of | ?$|.* (?:is|are|was|were|went|has|had|will|would|looks|sounds)\\b)`,
        'note',
      ],
      ['assignment', `^{subject} to {infinitive}`, 'note'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`and`,
    complementCues: anyOf`note to self, reminder, to-?do, action item`,
    padding: anyOf`
      please, kindly, just, also(?! ${DETERMINER} ), still, really, definitely, certainly, actually, probably, quickly,
      personally, possibly, (?<=(?:gotta|gonna|need to|have to|'ll) )like, basically, absolutely, totally, gladly, happily, finally, (?<='ll |will )(?:then|now|first),
      as well, too$, for sure, real quick, or something, i think(?= i), i guess, i promise(?! to),
      if (?:you (?:want|like|don't mind)|you'd like|that helps|it helps|that's (?:ok|okay|alright)|possible)(?! to)`,
    personWords: anyOf`he, she, ${RELATIONS}`,
    conditions: anyOf`(?<!(?:check|see|ask|know|out|confirm|wonder|wondering|great|good|helpful|nice|appreciate)(?: \w+){0,2} )if(?! you c(?:ould|an) ), unless, suppose, imagine, in case,
      (?:he|she|they) (?:said|told \w+|(?:was|were) like)$`,
    leadingBlockers: anyOf`not, never, \w+n't, nobody, doubt, wish, hope, hopefully, maybe, perhaps, thought, whether, how, why, what, where, when, which, sometimes, usually, normally`,
    blockers: anyOf`some ?day, one day, one of these days, eventually, maybe, always, never, nothing, every (?:\w*day|morning|night|week|month|year|time), automatically, any ?time, forever, all day, in theory`,
    weakVerbs: anyOf`${WEAK_VERBS}`,
    smallTalk: anyOf`
      ^(?:talk|speak|chat|see|catch)(?: to| with)?(?: \{listener\})?$, ^call \{speaker\} (?!back|on|at|about|after|before|when)\S+$,
      ^find(?: us)? a (?:table|seat), ^make (?:a|the) (?:difference|point|most|move|great|good|mess), ^do (?:the same|a lot),
      ^(?:have|take|get|grab|order|try|do|go|bring|pass|make|fetch|buy|pay)(?: \S+){0,3} (?:coffee|tea|latte|espresso|cappuccino|water|beer|wine|juice|salad|soup|sandwich|burger|croissant|cake|pizza|drink|bottle|dessert|menu|salt|sugar|napkin|same|usual|round|seat|break|nap|shower|bite)s?(?! (?:for|beans|machine|with|to)),
      ^(?:get|grab|take|have|bring|pick up)(?: \S+)? (?:the (?:bill|check|tab)|this(?: one)?)$, ^(?:order|pay|check|look|start|finish|go|try|help|read|write)(?: now| here| first)?$,
      ^have an? (?:good|great|nice|lovely|safe|wonderful), ^have (?:fun|time|to), ^take (?:care$|it easy|the time|the word|that as),
      ^go(?! (?:over|through|to the (?:bank|post|pharmacy))), ^(?:leave|run|move|head|fly|travel|stay|spend|land|arrive|relax|sleep|celebrate|eat|drink|skip|repeat|survive|lose|hear|wait|stop|say|be|bet)(?: to \w+| on| now| early)?$,
      ^(?:stop \w+ing|spend|stay|fly|eat|drink|skip|repeat|hear|lose|celebrate|blame|turn \w+ty), (?:${MY}|the) (?:screen|camera|mic|microphone|window|door|next slide)$,
      ^tell \S+(?: (?:what|something|about|how|why|more|a story|a secret|the truth|this).*)?$, ^ask \{listener\}, myself, yourself, ourselves,
      ^give \S+ a (?:sec|second|minute|moment|break|hand|hint), an example, ^call it, ^put it (?:this|that) way, ^keep (?:that|it|this) (?:in mind|short|brief),
      ^(?:get|start) (?:going|started|with|by|back to work), ^(?:make|find) it, ^(?:speak|hold|hang) (?:up|on|louder), ^check (?:this|it) out,
      ^send (?:an apology|an? (?:coffee|drink|beer|lot|favou?r)|${MY} (?:love|regards|best)), ^finish ${MY} (?:coffee|tea|thought|sentence|drink), ^bring \S+ up to speed, ^look at (?:that|this|\{listener\})$`,
    taskWords: anyOf`
      buy, pick up, drop off, cancel, confirm, reply, template, article, recipe, checklist, cv, resume, plan,
      send, e-?mails?, call, ring, text, forward, book, schedule, introduce, intro, invite, pay,
      renew, submit, sign, follow up, get back to, in touch, know$, work on, work together, reports?, proposals?,
      contracts?, invoices?, drafts?, deck, slides, presentation, documents?, docs?, files?, notes,
      (?<=the )minutes, agenda, summary, numbers, figures, budget, quote, estimate, feedback, details, link, list,
      forms?, paperwork, application, tickets?, appointment, reservation, booking, payment, deposit,
      rent, tax(?:es)?, copy, photos, address, spreadsheet, research, analysis, review, gift, keys, prescription`,
    sendingVerbs: anyOf`send, resend, e-?mail, mail, forward, share, text`,
    refusals: anyOf`^(?:i|we) (?:can't|cannot|won't be able)(?! wait| believe| see why), ^i'm afraid (?:not|i can't), ^i'd rather not`,
    retractions: anyOf`never ?mind(?! the), scratch that, forget (?:it|that), no need(?! to), don't bother`,
    objectRewrites: [
      [
        anyOf`^(?:over |${PERSON} (?:over )?)(?=${DETERMINER} (?!call|ring|shout|lift|ride|line))`,
        '',
      ],
      [anyOf`(?:over )?(?:to|for|with) ${PERSON}$`, ''],
      [
        anyOf`(?:later|soon|now|too|though|again|first|sometime|at some point|in a bit|shortly)$`,
        '',
      ],
      [anyOf`your(?= ${RELATIONS})`, '{listenerPossessive}'],
      [anyOf`your`, 'the'],
      [anyOf`my`, '{speakerPossessive}'],
      [
        anyOf`you(?: two| guys| both)?(?=$| (?:to|in|up|with|back|know|about|on|an?|posted|updated|at|from)\b)`,
        '{listener}',
      ],
      [anyOf`^you(?!')`, '{listener}'],
      [anyOf`me`, '{speaker}'],
    ],
    objectPronouns: {
      pattern: anyOf`(?<=^\S+ (?:\S+ )?)(?:it|that|those)(?: over)?(?=$| to | with | for )`,
      article: 'the',
    },
    partyNames: {owner: 'me', contact: 'them'},
    possessives: {owner: 'my', contact: 'their'},
    priorities: {
      low: anyOf`no (?:rush|hurry|pressure), not urgent, low priority, when(?:ever)? (?:you|i) (?:get|have) (?:a chance|a moment|a minute|time)`,
      urgent: anyOf`urgent(?:ly)?, asap, as soon as (?:possible|(?:i|you) can), right away, straight away, immediately`,
      high: anyOf`important, critical, crucial, (?:top|high) priority, first thing, without fail, must`,
    },
  },
  dates: {
    calendarParser: en.casual,
    prefixes: anyOf`by, on, before, until, till, due, this, coming, the, early, later?, sometime, over, at, during, no later than, first thing, (?:the )?end of(?: day)?, eod`,
    suffixes: anyOf`(?:in the )?(?:morning|afternoon|evening), night, at the latest, first thing, or so, of next week`,
    excludingPrefixes: anyOf`last, every, since, from, about, of, that`,
    excludingSuffixes: anyOf`'s, ago`,
    retainingPrefixes: anyOf`for, to`,
    weekdays: listOf`monday|(?<=by |on )mon, tuesday|tues?, wednesday|(?<=by |on )wed, thursday|thu(?:rs)?, friday|fri, saturday, sunday`,
    nextMarkers: anyOf`next`,
    relativeDays: {
      dayAfterTomorrow: anyOf`day after tomorrow`,
      tomorrow: anyOf`tomorrow, tmrw, in the morning`,
      today: anyOf`today, tonight, this (?:morning|afternoon|evening), end of (?:the )?day(?! \w+day| tomorrow), eod(?! \w+day| tomorrow), close of business, after lunch`,
      weekend: anyOf`(?:this|the) weekend`,
      nextWeek: anyOf`next week`,
      thisWeek: anyOf`this week, end of (?:the )?week, eow, within the week`,
      nextMonth: anyOf`next month`,
      thisMonth: anyOf`this month, end of (?:the )?month, month[ -]end`,
      thisQuarter: anyOf`this quarter, end of (?:the )?quarter`,
      thisYear: anyOf`end of (?:the |this )?year, year[ -]end`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:(?:in|within) (?:the next )?|(?=\S+ \S+ from (?:now|today)))(?<count>${NUMBER}) (?:(?<days>days?)|(?<weeks>weeks?)|(?<months>months?))(?: from (?:now|today)|'? time)?`,
    dayOfMonth: anyOf`the (?<day>\d{1,2})(?:st|nd|rd|th)(?=$| at| of the month| i\b)`,
    monthEndPrefixes: anyOf`end of, in, by`,
    clockTime: anyOf`(?:at|by|before|around) (?!an? )(?<hour>${NUMBER})(?:[:.](?<minute>\d\d)|(?<half> thirty))?(?: ?[ap]\.?m\.?| o'clock|$|(?<=:\d\d|noon))`,
    morningMarkers: anyOf`\d* ?a\.?m, morning`,
    eveningMarkers: anyOf`\d* ?p\.?m, afternoon, evening, tonight, night`,
  },
};
