import {stemmer} from '@orama/stemmers/spanish';
import {es} from 'chrono-node';
import {spa} from 'stopword';
import {anyOf, listOf, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateVerbs, parseVerbTable} from './verbs';

const WEAK_VERBS =
  'mirar, hablar, llevar, dejar, sacar, cambiar, tomar, pasar, subir, echar, empezar, cerrar, mover';
const VERBS = `
  llenar, grabar, guardar, ordenar, encargar, reclamar, cobrar, ingresar, comentar, informar,
  inscribir, montar, ajustar, modificar, reagendar, aplazar, negociar, evaluar, confeccionar,
  recomendar, conectar, concertar, facilitar, cotizar, depositar, abonar, registrar, anotar,
  descargar, editar, elaborar, finalizar, validar, reprogramar, felicitar, regar, recopilar,
  enviar, reenviar, mandar, llamar, escribir, contestar, responder, contactar, avisar, compartir,
  preparar, redactar, revisar, repasar, comprobar, verificar, checar, confirmar, leer, actualizar,
  terminar, acabar, completar, entregar, presentar, firmar, aprobar, reservar, agendar, programar,
  organizar, planificar, convocar, cancelar, anular, renovar, comprar, pedir, pagar,
  transferir, facturar, invitar, preguntar, consultar, devolver, prestar, recoger, imprimir,
  escanear, publicar, instalar, arreglar, reparar, probar, investigar, averiguar, analizar, comparar,
  calcular, crear, diseñar, resumir, traducir, solicitar, tramitar, gestionar, coordinar, buscar,
  rellenar, añadir, agregar, adjuntar, apuntar, contratar, corregir, conseguir, resolver, limpiar`;
const PRESENT_STEMS: Record<string, string> = {
  enviar: 'enví',
  reenviar: 'reenví',
  comprobar: 'comprueb',
  aprobar: 'aprueb',
  probar: 'prueb',
  renovar: 'renuev',
  pedir: 'pid',
  devolver: 'devuelv',
  resolver: 'resuelv',
  corregir: 'corrig',
  conseguir: 'consigu',
  empezar: 'empiez',
  cerrar: 'cierr',
  mover: 'muev',
  recomendar: 'recomiend',
  concertar: 'conciert',
  regar: 'rieg',
};

function conjugateVerb(verb: string): Verb['forms'] {
  const stem = PRESENT_STEMS[verb] ?? verb.slice(0, -2);
  const isFirstClass = verb.endsWith('ar');
  const firstPersonStem = isFirstClass
    ? stem
    : stem.replace(/g$/, 'j').replace(/gu$/, 'g').replace(/uc$/, 'uzc');
  const imperative = stem + (isFirstClass ? 'a' : 'e');
  const subjunctive = isFirstClass
    ? `${stem.replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/z$/, 'c')}e`
    : `${firstPersonStem}a`;
  // An attached pronoun adds a written accent: "manda", "mándame".
  const accentedForms = [imperative, subjunctive].map(form =>
    form.replace(/([aeiou])(?=[^aeiouí]*[iu]?[ae]$)/, '$1\u0301').normalize('NFC'),
  );
  return {
    present: [`${firstPersonStem}o`],
    future: [`${verb}é`, `${verb}emos`],
    thirdPerson: [`${verb}á`],
    imperative: [imperative],
    accented: accentedForms,
    subjunctive: [subjunctive, `${subjunctive}s`],
  };
}

const PRONOUNS = '(?:(?:me|te|se|les?|nos|os|l[oa]s?) ){0,2}';
const ATTACHED = '(?:me|te|se|les?|nos|os)?(?:l[oa]s?)?';
const I_WILL = anyOf`voy a, (?:tengo|tendré|tendría) que, debo, debería, necesito, he de, tengo pendiente, prometo, me comprometo a, qued[éo] (?:en|de), me toca, déjame, me (?:encargo|ocupo|encargaré) de`;
const COULD_YOU = anyOf`puedes, podés, podrías?, podéis, puede usted, ^(?:me |nos )?puede, te importa(?:ría)?, tienes que`;
const NUMBERS = listOf`una?, dos|un par de, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece, catorce, quince`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;

export const spanish: LanguageData = {
  text: {
    stopwords: new Set([
      ...spa,
      ...splitWords(`
      yo tú él ella nosotros ellos ellas usted me te se nos os le les lo mi mis tu tus su sus nuestro
      nuestra este esta esto estos estas ese esa eso esos esas un una unos unas algo alguien nada nadie
      todo toda todos todas otro otra cada mucho mucha muchos muchas poco más menos muy tan ya aún
      todavía también sí no ni o pero porque pues bueno bien vale claro entonces así aquí allí ahí ahora
      luego después antes siempre nunca ayer qué que quién cómo cuándo cuando dónde donde cuánto sin sobre
      entre hasta desde es soy eres somos son era fue ser será sido estoy estás está estamos están estaba
      estar he has ha hemos han había hay tengo tienes tiene tenemos tienen tener voy vas va vamos van ir
      hace hacer hecho puedo puedes puede podemos quiero quieres quiere queremos creo sé sabes dijo decir
      ver verte parece necesito necesita necesitamos gracias hola favor cosa cosas vez verdad tal genial perfecto solo`),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`sra?, dra?, ud, ej`,
    fillers: anyOf`e+h+m*, em+, mm+, o sea, este(?=,)`,
    openers: anyOf`y, pero, pues, bueno, vale, entonces, luego, después, además, oye, mira(?=,), sí, claro, ah, ok, venga, perfecto, por cierto, de acuerdo, así que`,
    clauseStarts: anyOf`pero, porque, así que, y (?:luego|después|además|yo|tú|ya|te|le), y(?= ${I_WILL}), cuando, en cuanto, para que`,
    danglingWords: anyOf`el, la, los, las, una?, y, o, de, del, al?, en, con, para, por, que, pero`,
    newsWords: anyOf`decid\p{L}+, acorda\p{L}+, aprob\p{L}+, firmamos, presupuesto, plazo, mud\p{L}+, nuevo trabajo, ascen\p{L}+, jubil\p{L}+, boda, cas(?:amos|ó|an), embarazada, bebé, nació, cumple\p{L}*, opera(?:ción|ron|n), hospital, murió, falleció, hij[oa]s?, madre, padre, mil, millones, por ciento`,
    pleasantries: anyOf`gracias, hola, adiós, buenos días, buenas tardes, qué tal, verte, hasta luego, enhorabuena`,
    nounMarkers: anyOf`el, la, los, las, una?, unos, unas, del?, al, mis?, tus?, sus?, nuestr[oa]s?, est[ea], es[ea], sobre, con`,
    nounLinks: anyOf`de, del`,
    nonNouns: anyOf`\p{L}+(?:mente|[aei]mos|aron|ieron|aba|ando|iendo|ó|ré|rá|rán|[aei]r(?:me|te|se|l[oae])), veinte, (?:trei|cuare|cincue|sese|sete|oche|nove)nta, \p{L}*cient[oa]s, cien, mil, millones`,
    modifiers: anyOf`nuev[oa]s?, buen[oa]?, gran, primer[oa]?, próxim[oa], pasad[oa], mejor, mism[oa], empieza, cuesta, sigue, cumple, abre`,
    vagueNouns: anyOf`días?, semanas?, mes(?:es)?, años?, tiempo, momento, tarde, noche, parte, fin, final, gente, personas, euros`,
  },
  actions: {
    verbs: [
      ...conjugateVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb),
      {infinitive: 'enviar', forms: {debt: ['debo'], receipt: ['tendrás', 'recibirás']}},
      ...parseVerbTable(
        ['present', 'future', 'thirdPerson', 'imperative', 'accented', 'subjunctive'],
        `
        hacer/hago/haré|haremos/hará/haz/haz/hagas, poner/pongo/pondré/pondrá/pon/pon/pongas,
        traer/traigo/traeré/traerá/trae/tráe/traigas, dar/doy/daré/dará/da/da/des,
        decir/digo/diré/dirá/di/di/digas, encargarse/encargo|ocupo/encargaré|ocuparé/encarga|encargará|ocupa/encárgate`,
      ),
    ],
    anyVerb: anyOf`\p{L}*[aeií]r`,
    object: anyOf`.*?`,
    rules: [
      [
        'reminder',
        `${anyOf`recuérdame, recordarme, que no se me olvide`}(?: que tengo que)? {anyVerb}${ATTACHED}`,
      ],
      ['reminder', `recuérdame que ${PRONOUNS}{subjunctive}`],
      [
        'command',
        `${anyOf`no (?:te |se te )?olvid(?:es?|ar)(?: de)?, acuérdate de, ^recuerda, ^recordar`} {anyVerb}${ATTACHED}`,
      ],
      ['promise', `^(?=(?:el|la|los|las) ){object} (?:te |se |os )?l[oa]s? {present|future}`],
      ['promise', `(?:te|le|os) {debt}(?= (?:el|la|los|las|es[ea]) )`],
      [
        'promise',
        `${PRONOUNS}(?:${I_WILL} )?{infinitive|present|future}${ATTACHED}(?= en contacto| un vistazo| llegar| saber)`,
        'idiom',
      ],
      ['promise', `(?:${I_WILL}|puedo) {infinitive}${ATTACHED}`],
      ['promise', `${I_WILL} {anyVerb}${ATTACHED}`, 'weak'],
      ['promise', `{future}`],
      ['promise', `^{receipt}(?= (?:el|la|los|las) )(?!.* libres?)`, 'dated'],
      [
        'promise',
        `(?:yo|me(?= encargo| ocupo| pongo)|te|les?|os|l[oa]s?(?<!^la)) (?!me llamo)${PRONOUNS}{present}`,
      ],
      ['promise', `^${PRONOUNS}{present}`, 'weak'],
      ['request', `${COULD_YOU} {infinitive}${ATTACHED}`],
      ['request', `(?:necesito|quiero|te pido) que ${PRONOUNS}{subjunctive}`],
      ['request', `^{accented}(?:me|nos|les?)(?:l[oa]s?)?`],
      ['request', `^(?:me|nos) {imperative}s`, 'weak'],
      [
        'plan',
        `(?:vamos a|tenemos que|hay que|debemos|deberíamos|necesitamos) {infinitive}${ATTACHED}`,
      ],
      ['assignment', `{subject} ${PRONOUNS}(?:va a|tiene que) {infinitive}${ATTACHED}`],
      ['assignment', `{subject} ${PRONOUNS}{thirdPerson}`],
      ['command', `^{imperative|infinitive|subjunctive}(?! de )`, 'note'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`y`,
    padding: anyOf`por favor, porfa, también, todavía, aún, ya, sin falta, mismo, ahora(?! mismo), si (?:quieres|te parece(?: bien)?|puedes|es posible|no te importa)`,
    personWords: anyOf`él, ella, equipo, abogad[oa], jef[ea], herman[oa], soci[oa]`,
    conditions: anyOf`(?<!(?:ver|pregunt|comprob|comprueb|mir|confirm|revis)\p{L}* )si, en caso de, ojalá`,
    leadingBlockers: anyOf`no, nunca, jamás, tampoco, ni, nadie, cómo, por qué, cuando, dudo, iba a`,
    blockers: anyOf`quizás?, tal vez, a lo mejor, algún día, siempre, normalmente, a veces, cada (?:día|semana|mes|año|mañana), tod[oa]s l[oa]s (?:días|semanas|meses|años|mañanas), los (?:lunes|martes|miércoles|jueves|viernes|sábados|domingos), (?<!de )ayer`,
    weakVerbs: anyOf`${WEAK_VERBS}, hacer, poner, dar, decir`,
    smallTalk: anyOf`
      ^(?:recomendar|felicitar por|preguntar si), ^presentar$,
      ^(?:ser|estar|ir|tener|llover|dormir|comer|cenar|beber|salir|viajar|descansar|quedar|cumplir|llegar|admitir|reconocer|confesar|pensar|volver),
      ^(?:tomar|pedir|traer|poner|pasar|probar|dar)(?: \S+){0,2} (?:café|té|cerveza|caña|agua|vino|cortado|ensalada|sopa|sal|azúcar|cuenta|carta|menú|postre),
      ^decir(?: que.*| la verdad| una cosa)?$, ^preguntar (?:algo|una cosa), pantalla, ^pasar (?:un )?buen,
      ^(?:mandar|enviar|dar)(?: \S+){0,2} (?:abrazos?|besos?|saludos?|recuerdos)`,
    taskWords: anyOf`enviar, mandar, llamar, escribir, avisar, reservar, pagar, comprar, renovar, informes?, propuesta, contratos?, facturas?, presupuesto, borrador, presentación, documentos?, archivos?, notas, acta, resumen, cifras, datos, números?, enlace, lista, formulario, billetes?, entradas, cita, reserva, pago, transferencia, fotos, correo, contacto, dirección, reunión, regalo, llaves, llamada`,
    sendingVerbs: anyOf`(?:re)?enviar, mandar, pasar, compartir`,
    refusals: anyOf`no (?:puedo|podré|voy a poder), ^imposible`,
    retractions: anyOf`olvídalo, déjalo, no hace falta(?! que)`,
    objectRewrites: [[anyOf`^yo, (?:luego|después|más tarde|yo)$`, '']],
    priorities: {
      low: anyOf`sin prisa, no (?:hay|corre) prisa, no es urgente, cuando puedas`,
      urgent: anyOf`urgente(?:mente)?, cuanto antes, lo antes posible, ahora mismo, de inmediato`,
      high: anyOf`importante, sin falta, prioridad, imprescindible`,
    },
  },
  dates: {
    calendarParser: es.casual,
    prefixes: anyOf`para, antes del?, hasta, el, la, este, esta, al?, de aquí al?, a más tardar, como muy tarde, durante`,
    suffixes: anyOf`(?:por|de|en|a) la (?:mañana|tarde|noche), a primera hora, a más tardar, como muy tarde, temprano, de la (?:semana que viene|próxima semana)`,
    excludingPrefixes: anyOf`del?, desde, cada, los, pasado`,
    excludingSuffixes: anyOf`pasado`,
    weekdays: listOf`lunes, martes, mi[eé]rcoles, jueves, viernes, s[aá]bado, domingo`,
    nextMarkers: anyOf`próxim[oa], que viene`,
    relativeDays: {
      dayAfterTomorrow: anyOf`pasado mañana`,
      tomorrow: anyOf`(?<!\bla |\besta )mañana`,
      today: anyOf`hoy, esta (?:mañana|tarde|noche), final del día`,
      weekend: anyOf`fin de semana, finde`,
      nextWeek: anyOf`semana (?:que viene|próxima), próxima semana`,
      thisWeek: anyOf`esta semana, final(?:es)? de (?:la |esta )?semana`,
      nextMonth: anyOf`mes (?:que viene|próximo), próximo mes`,
      thisMonth: anyOf`fin(?:al|ales|es)? del? (?:este )?mes, este mes`,
      thisQuarter: anyOf`fin(?:al|ales)? del? trimestre`,
      thisYear: anyOf`fin(?:al|ales)? del? año`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:en|dentro de) (?<count>${NUMBER}) (?:(?<days>días?)|(?<weeks>semanas?)|(?<months>mes(?:es)?))`,
    dayOfMonth: anyOf`(?:el|antes del) (?:día )?(?<day>\d{1,2})(?=$| a las)`,
    monthEndPrefixes: anyOf`fin(?:al|ales)? de, en`,
    clockTime: anyOf`(?:a|antes de|para) las? (?<hour>${NUMBER})(?::(?<minute>\d\d)|(?<half> y media))?`,
    morningMarkers: anyOf`la mañana`,
    eveningMarkers: anyOf`(?:la|esta) (?:tarde|noche)`,
  },
};
