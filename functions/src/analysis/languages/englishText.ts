import {stemmer} from '@orama/stemmers/english';
import {eng} from 'stopword';
import {anyOf, splitWords} from './pattern';
import type {TextData} from './types';

const STOPWORDS = `
  i'm i'll i've i'd you're you'll you've you'd he's he'll he'd she's she'll she'd it's it'll it'd
  we're we'll we've we'd they're they'll they've they'd that's that'll that'd there's here's what's
  who's how's where's let's don't doesn't didn't won't wouldn't can't cannot couldn't shouldn't
  isn't aren't wasn't weren't haven't hasn't hadn't she its us mine yours ours theirs hers myself
  yourself himself herself itself ourselves themselves someone somebody something somewhere anyone
  anybody anything anywhere everyone everybody everything everywhere nobody nothing none one ones
  whatever whether why when whose will shall may does doing done having not no nor so just yes yeah
  yep yup nope okay ok kay oh ah hey hi hello bye please thanks thank sorry right alright sure fine
  good great nice cool lovely wonderful perfect awesome amazing bad better best worse else again
  already always almost anyway around away back down off once soon later ago yet ever even enough
  quite rather pretty maybe perhaps though although unless until till since without within along
  across against above below behind near onto upon towards per via either neither every few less
  least lot lots bit little several own whole together instead otherwise however therefore often
  sometimes far first last next thing things stuff kind kinda sort sorta way ways guy guys gonna
  wanna gotta cause go goes going gone went gets getting gotten comes coming makes making made
  takes taking took taken give gives giving gave given say says saying tell tells telling told
  think thinks thinking thought know knows knew known mean means meant sees seeing saw seen look
  looks looking looked want wants wanted need needs needed seem seems seemed feel feels felt guess
  suppose supposed let put puts putting keep keeps kept try tries trying tried use uses used using
  find finds found likes liked love loves loved hate hope wish wonder believe agree agreed
  understand remember forget forgot talk talks talking talked happen happens happened sounds able
  wow actually basically probably definitely exactly obviously etcetera today tomorrow yesterday
  tonight enjoy miss admit imagine bet assume expect regret survive dunno`;

const SUBJECT = anyOf`
  i, we, he, she, they, (?:it|that|there)(?:'s|'ll| is| was| will),
  you(?:'ll|'re|'ve| will| can| should| need)`;
/** Words after which a subject continues the same clause. */
const SUBORDINATOR = anyOf`
  if, unless, whether, that, what, how, why, when, where, which, who, can, could, shall, should,
  will, would, may, do, does, did, don't, am, are, is, was, have, sure, think, thought, doubt, wish,
  said, say, says, know, and, but, so, then, because, maybe, perhaps, someday, day, sometimes,
  usually, once, before, after, until, as, than, like, suppose, imagine, case, (?:promised|told)(?: \w+)?`;

export const englishText: Partial<TextData> = {
  stopwords: new Set([...eng, ...splitWords(STOPWORDS)]),
  stemWord: word => stemmer(word.replace(/'s$/, '')),
  hasNounsLikeVerbs: true,
  abbreviations: anyOf`mrs?, ms, dr, prof, st, vs, e\.g, i\.e, approx, jan, feb, aug, sept?, oct, nov, dec`,
  repeatableWords: anyOf`\w+ty, had`,
  vagueWords: anyOf`it, that, this, they, you, there, maybe, think, guess, probably, kind of, sort of, like, just, something, stuff, things?`,
  intentWords: anyOf`will, should, must, going to, gonna`,
  fillers: anyOf`
    mm-hmm, uh-huh, u+[hm]+, erm?, eh, h?mm+, hm, (?:you know|i mean)(?=,),
    (?<=,\s)(?:like(?=,)|you know(?=\.)|i mean)`,
  openers: anyOf`
    and, but, so, or, then, also, plus, well, oh, ah, okay, ok, '?kay, alright, all right,
    right(?=,| so), yeah, yes, yep, no(?=,), no worries, no problem, now, anyway, actually,
    basically, honestly, i mean, you know what, like(?=,| i| we), by the way, of course, hey,
    because, '?cause, (?:sure|great|good|perfect|cool|fine|thanks|look|listen|sorry)(?=,)`,
  clauseStarts: anyOf`
    also(?= (?:his|her|my|their|the) ), (?:and|so) remember,
    (?<=\w \w+ (?:(?:by|on) \w+day|tomorrow|tonight) )(?:and )?(?:the|his|her|my|so|okay|yeah|thanks),
    (?:and|so|or)(?: then| also)?(?= ${SUBJECT}\b), and then, and also, but, because, 'cause,
    so that, otherwise, anyway, oh and, by the way, (?:when|once|as soon as|after|before|while|since)(?= (?:${SUBJECT}|you)\b),
    (?<!\b${SUBORDINATOR} )(?:i|we|he|she|they|you)(?='ll|'m|'re|'ve| will| need| have to| gotta| must| should| can\b),
    (?<!\b${SUBORDINATOR} |\b(?:the|that|those|an?)(?: \w+){1,2} )${SUBJECT},
    (?<!\b(?:how|what|where|when|why) )(?:can|could) you, (?<!you |please )remind me, (?<!i |you )don't forget`,
  danglingWords: anyOf`the, an?, and, or, but, so, because, then, of, to, for, with, by, my, our, your, their, if, which, okay, oh, yeah, thanks`,
  newsWords: anyOf`
    decid(?:ed?|ing), decision, agreed, settled on, chose, (?:go|going|went) (?:with|for), approved,
    signed, confirmed, cancell?ed, postponed, deadline, budget, launch(?:ed|es|ing)?, raised, closed,
    plan(?:ning|s)? to, mov(?:ed|ing) (?:to|in|back|house), relocating, starting (?:at|a|as), new (?:job|role|house|flat|apartment|baby),
    promot(?:ed|ion), hired, hiring, quit, resigned, leaving, laid off, retir(?:ed|es|ing), joined,
    joining, got (?:into|the job|a place), accepted, offered, engaged, married, wedding, divorced?,
    broke up, pregnant, expecting, baby, twins, born, birthday, anniversary, turns \w+,
    graduat(?:ed|es|ing), surgery, operation, hospital, diagnosed, recovering, died, passed away,
    funeral, bought, sold, adopted, won, daughter, son, wife, husband, m[ou]m, dad, mother, father,
    (?:his|her|my|their) first, hundred, thousand, million, billion, percent`,
  pleasantries: anyOf`
    thanks?, hello, bye, good (?:morning|afternoon|evening), (?:see|meet|seeing) you, how are you,
    congratulations, sorry, hear me, on mute, my screen, weather, traffic, parking, i'll (?:have|take|get) (?:an?|the),
    latte, cappuccino, flat white, catch(?:ing)?[ -]up, let's order, take care, been ages`,
  nounMarkers: anyOf`
    the, an?, my, your, his, her, its, our, their, this, these, those, some, any, another, every, each, of,
    about, for, with, from, on, in, at, two, three, four, five, six, \d+`,
  nonNouns: anyOf`
    (?!family|supply|assembly|rally|reply)\w{3,}ly, \w{2,}[^e]ed, \w+teen, (?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-\w+)?,
    hundred, thousand, million, billion, percent, half, became, began, begins, bought, broke,
    brought, built, chose, fell, grew, heard, held, left, lost, met, paid, ran, sent, sold, spent,
    spoke, won, wrote, depends, includes, becomes?, lives, turns, stays, hardest, biggest, easiest`,
  modifiers: anyOf`
    new, old, big(?:ger)?, small(?:er)?, large, long(?:er)?, short, high(?:er)?, low(?:er)?, early,
    earlier, late, latest, easy, easier, hard, simple, cheap(?:er)?, happy, busy, ready, free, full,
    main, real, final, different, important, difficult, certain, second, third, senior, young(?:er)?,
    open, wrong, true, fair, huge, tiny, quick, due, interesting, exciting, actual, general, particular, similar,
    \w{3,}(?:ful|less|ous|[ai]ble|ical|sive)`,
  vagueNouns: anyOf`
    times?, days?, weeks?, weekend, months?, years?, minutes?, hours?, morning, afternoon, evening,
    night, moment, end, start, parts?, points?, ideas?, people, person, place, course, fact, example,
    case, side, top, rest, couple, number, type, reason, questions?, problems?, news, mess, work, note, self, mind, rush, date`,
  subjectVerbPairs: anyOf`
    \w+[^s']s \w+, \S+ (?!meeting|training|planning|building|wedding|opening|funding|pricing|testing)\w{2,}ing,
    \S+ (?:start|end|open|close|work|run|cost|matter|move|leave|arrive|expire|help|show|sign|pay|play|finishe|launche|retire|graduate|love|prefer|ask|teache|hate|visit|manage|own|lead)s`,
};
