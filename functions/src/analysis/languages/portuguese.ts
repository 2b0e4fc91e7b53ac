import {stemmer} from '@orama/stemmers/portuguese';
import {pt} from 'chrono-node';
import {por} from 'stopword';
import {anyOf, listOf, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';
import {conjugateVerbs, parseVerbTable} from './verbs';

const WEAK_VERBS =
  'olhar, falar, passar, levar, deixar, pegar, mudar, trocar, procurar, começar, fechar, tirar, colocar, entrar';
const VERBS = `
  repassar, informar, comunicar, registrar, baixar, editar, validar, avaliar, ajustar,
  reagendar, desmarcar, separar, anotar, indicar, quitar, regar, recolher, levantar,
  enviar, reenviar, mandar, encaminhar, ligar, telefonar, chamar, contatar, contactar, escrever,
  responder, retornar, avisar, compartilhar, partilhar, preparar, elaborar, montar, revisar,
  verificar, checar, confirmar, atualizar, terminar, finalizar, acabar, completar, entregar,
  apresentar, assinar, aprovar, reservar, marcar, remarcar, agendar, organizar, planejar, combinar,
  cancelar, renovar, comprar, encomendar, pagar, depositar, cobrar, convidar, perguntar, consultar,
  agradecer, devolver, emprestar, buscar, imprimir, publicar, instalar, consertar, arrumar,
  arranjar, testar, pesquisar, analisar, comparar, calcular, criar, resumir, traduzir, solicitar,
  preencher, adicionar, anexar, contratar, resolver, providenciar, cuidar, tratar, emitir, limpar`;

function conjugateVerb(verb: string): Verb['forms'] {
  const stem = verb.slice(0, -2);
  const hardStem = verb.endsWith('ar')
    ? stem.replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/ç$/, 'c')
    : stem;
  return {
    present: [`${stem}o`],
    future: [`${verb}ei`, `${verb}emos`],
    thirdPerson: [`${verb}á`],
    imperative: [`${stem}a`, `${hardStem}e`],
  };
}

const PRONOUN = '(?:me|te|lhes?|nos|vos)';
const BEFORE_VERB = `(?:${PRONOUN} )?`;
const ATTACHED = `(?:-${PRONOUN})?`;
const I_WILL = anyOf`vou(?: ter (?:que|de)| tentar| precisar)?, irei, tenho (?:que|de), preciso(?: de)?, devo, prometo, fi(?:quei|co) (?:de|responsável por), deixa(?:-me| eu)`;
const NUMBERS = listOf`uma?, dois|duas, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze, catorze, quinze`;
const NUMBER = `\\d{1,2}|${NUMBERS.join('|')}`;
const WEEKDAY_ENDING = '(?:[ -]feira|(?! (?:vez|via|parte|versão|fase|opção)))';

export const portuguese: LanguageData = {
  text: {
    stopwords: new Set([
      ...por,
      ...splitWords(`
      eu tu você vocês ele ela nós gente o a os as um uma no na nos nas do da dos das ao à pelo pela pra
      meu minha teu tua seu sua nosso nossa isso isto esse essa este esta sim não já ainda sempre nunca
      ontem agora depois antes então aí lá aqui muito pouco mais bem bom tá né é sou somos são era foi ser
      estou está estamos estão estava estar tenho tem temos têm tinha ter há vou vai vamos vão ir faz
      fazer posso pode podes quero quer preciso precisa precisamos acho sei sabe disse dizer ver obrigado
      obrigada olá oi favor coisa coisas vez tudo nada algo todo toda todos outro outra só até ótimo claro`),
    ]),
    stemWord: stemmer,
    abbreviations: anyOf`sra?, dra?, prof`,
    fillers: anyOf`ahn+, hã+, hum+, h?mm+, éé+, né, tipo(?=,)`,
    openers: anyOf`e, mas, então, bom(?! dia), bem, olha(?=,), sim, tá(?: bom)?, ok, pois, pronto, beleza, aí, depois, claro, ah, aliás, combinado, pode deixar(?: que)?, deixa que`,
    clauseStarts: anyOf`mas, porque, e (?:depois|aí|eu|você|te|vou|preciso|tenho), assim que, quando, para que`,
    danglingWords: anyOf`os?, as?, uma?, e, ou, de, d[oa], em, para, pra, com, que, mas`,
    newsWords: anyOf`decid\p{L}+, decisão, combinamos, aprov\p{L}+, assin[aá]mos, fechamos, orçamento, prazo, mud(?:ar|ei|amos|ança|ando), novo emprego, emprego novo, promovid[oa], aposent\p{L}+, casamento, casar, grávida, beb[êé], nasceu, aniversário, cirurgia, hospital, morreu, faleceu, filh[oa]s?, mãe, pai, mil, milhões, por cento`,
    pleasantries: anyOf`obrigad[oa], olá, oi, bom dia, boa tarde, tudo bem, te ver, tchau, até logo, parabéns`,
    nounMarkers: anyOf`[dn]?[oa]s?, uma?, de, aos?, às?, pel[oa], meus?, minhas?, [st]eus?, [st]uas?, noss[oa]s?, es[st][ea], sobre, com`,
    nounLinks: anyOf`de, do, da`,
    nonNouns: anyOf`\p{L}+(?:mente|[aáei]mos|[aei]ram|ava|[aei]ndo|ou|ei|rá|rão|-(?:me|te|se|lhe|nos)), vinte, (?:tri|quare|cinque|sesse|sete|oite|nove)nta, cem, mil, milhões`,
    modifiers: anyOf`nov[oa]s?, grande, primeir[oa], próxim[oa], passad[oa], boa, melhor, mesm[oa], custa, abre, fica`,
    vagueNouns: anyOf`dias?, semanas?, mês, meses, anos?, tempo, momento, manhã, tarde, noite, parte, fim, final, pessoas, reais, euros`,
  },
  actions: {
    verbs: [
      ...conjugateVerbs(`${VERBS}, ${WEAK_VERBS}`, conjugateVerb),
      ...parseVerbTable(
        ['present', 'future', 'thirdPerson', 'imperative'],
        `
        fazer/faço/farei|faremos/fará/faz|faça, trazer/trago/trarei/trará/traz|traga, dar/dou/darei/dará/dá|dê,
        pedir/peço/pedirei/pedirá/pede|peça, ler/leio/lerei/lerá/lê|leia, ver/vejo/verei/verá/vê|veja,
        rever/revejo/reverei/reverá/revê|reveja, conferir/confiro/conferirei/conferirá/confere|confira,
        transferir/transfiro/transferirei/transferirá/transfere|transfira,
        corrigir/corrijo/corrigirei/corrigirá/corrige|corrija`,
      ),
    ],
    anyVerb: anyOf`\p{L}*[aeiô]r`,
    object: anyOf`.*?`,
    rules: [
      [
        'reminder',
        `${anyOf`me lembr[ae], lembr[ae]-me, não posso (?:me )?esquecer`} de ${BEFORE_VERB}{anyVerb}${ATTACHED}`,
      ],
      [
        'command',
        `${anyOf`não (?:te |se )?esque(?:ças?|cer?), ^lembr(?:a|e|ar)(?:-[st]e)?`} de ${BEFORE_VERB}{anyVerb}${ATTACHED}`,
      ],
      ['promise', `${I_WILL} ${BEFORE_VERB}{infinitive}(?= uma olhada| em contac?to)`, 'idiom'],
      ['promise', `(?:${I_WILL}|posso)${ATTACHED} ${BEFORE_VERB}{infinitive}${ATTACHED}`],
      ['promise', `${I_WILL} ${BEFORE_VERB}{anyVerb}${ATTACHED}`, 'weak'],
      ['promise', `{future}`],
      ['promise', `(?:eu|te|lhes?) (?!me )${BEFORE_VERB}{present}${ATTACHED}`],
      ['promise', `{present}-(?:te|lhes?|vos)`],
      ['promise', `^{present}`, 'weak'],
      [
        'request',
        `${anyOf`dá (?:para|pra)(?: você)?, podes?, poderias?, podias?, consegues?, (?:você tem|tens) (?:que|de), ^favor`}${ATTACHED} ${BEFORE_VERB}{infinitive}${ATTACHED}`,
      ],
      ['request', `(?:^me|(?:preciso|quero) que(?: você| tu)?(?: me)?) {imperative}s?`],
      ['request', `^(?:você|tu) (?:me|nos) {imperative}s?`, 'weak'],
      ['request', `^{imperative}-(?:me|nos|lhe)`],
      [
        'plan',
        `(?:vamos|temos (?:que|de)|precisamos(?: de)?|a gente (?:vai|precisa|tem que)) ${BEFORE_VERB}{infinitive}${ATTACHED}`,
      ],
      ['assignment', `{subject} (?:vai|ficou de|tem que) ${BEFORE_VERB}{infinitive}${ATTACHED}`],
      ['assignment', `{subject} ${BEFORE_VERB}{thirdPerson}`],
      ['command', `^{imperative|infinitive}(?! de )`, 'note'],
    ],
    wordOrder: 'verbFirst',
    conjunctions: anyOf`e`,
    padding: anyOf`por favor, por gentileza, se faz favor, também, ainda, já, só, mesmo, sem falta, com certeza, será que, se (?:você )?(?:quiser(?:es)?|puder(?:es)?|possível)`,
    personWords: anyOf`ele, ela, equip[ea], advogad[oa], contadora?, colega, irmão?`,
    conditions: anyOf`^(?:e |mas )?se, (?<!(?:ver|verific|pergunt|confirm)\p{L}* )se (?:eu|você|ele|ela|der|tiver|for|houver), ^caso`,
    leadingBlockers: anyOf`não, nunca, jamais, nem, ninguém, como, por que, quando, duvido`,
    blockers: anyOf`talvez, quem sabe, se calhar, (?:um|algum) dia, sempre, normalmente, geralmente, às vezes, tod[oa] (?:dia|semana|mês|domingo), todos os (?:dias|meses|anos), (?<!de )ontem`,
    weakVerbs: anyOf`${WEAK_VERBS}, fazer, dar, ver`,
    smallTalk: anyOf`
      ^(?:ser|estar|ir|ter|querer|ficar|dormir|comer|beber|jantar|almoçar|sair|viajar|descansar|admitir|confessar|dizer|chegar|voltar|chover),
      ^(?:tomar|pedir|trazer|passar|pegar|dar|ver)(?: \S+){0,2} (?:café|cafezinho|chá|cerveja|água|vinho|suco|salada|sal|açúcar|conta|cardápio),
      ^perguntar uma coisa, ^falar a verdade, tela, ecrã, ^ver$, ^fazer \S+ anos,
      ^(?:mandar|enviar|dar)(?: \S+){0,2} (?:abraços?|beij(?:inh)?os?|lembranças|cumprimentos)`,
    taskWords: anyOf`enviar, mandar, ligar, telefonar, avisar, reservar, marcar, pagar, comprar, relatórios?, proposta, contratos?, faturas?, boleto, orçamento, apresentação, documentos?, arquivos?, ficheiros?, notas?, ata, resumo, dados, números?, link, lista, planilha, formulário, bilhetes?, passagens, consulta, reserva, pagamento, transferência, pix, fotos, e-?mail, contac?to, endereço, reunião, presente, chaves, retorno`,
    sendingVerbs: anyOf`(?:re)?enviar, mandar, passar, encaminhar`,
    refusals: anyOf`não (?:posso|consigo|vou conseguir|vai dar), ^impossível`,
    retractions: anyOf`deixa (?:pra|para) lá, esquece(?! ), não precisa(?! )`,
    objectRewrites: [[anyOf`^eu, (?:depois|mais tarde|logo|(?:para|pra) (?:você|mim|ti))$`, '']],
    priorities: {
      low: anyOf`sem pressa, não é urgente, quando (?:você )?puder(?:es)?`,
      urgent: anyOf`urgente(?:mente)?, com urgência, o quanto antes, o mais rápido possível, imediatamente`,
      high: anyOf`importante, sem falta, prioridade`,
    },
  },
  dates: {
    calendarParser: pt.casual,
    prefixes: anyOf`até, para, pra, antes d[eoa], n?[oa], ao, à, n?est[ea], ness[ea], dia, no máximo`,
    suffixes: anyOf`(?:de|da|à|pela) (?:manhã|tarde|noite), cedo, no máximo, da (?:semana que vem|próxima semana)`,
    excludingPrefixes: anyOf`d[eoa], desde, toda, cada, últim[oa]`,
    excludingSuffixes: anyOf`passad[oa]`,
    weekdays: listOf`segunda${WEEKDAY_ENDING}, terça${WEEKDAY_ENDING}, quarta${WEEKDAY_ENDING}, quinta${WEEKDAY_ENDING}, sexta${WEEKDAY_ENDING}, sábado, domingo`,
    nextMarkers: anyOf`próxim[oa], que vem`,
    relativeDays: {
      dayAfterTomorrow: anyOf`depois de amanhã`,
      tomorrow: anyOf`amanhã`,
      today: anyOf`hoje, es[st]a (?:tarde|noite), fi(?:m|nal) do dia, logo à (?:tarde|noite)`,
      weekend: anyOf`fi(?:m|nal) de semana`,
      nextWeek: anyOf`semana que vem, próxima semana, para a semana`,
      thisWeek: anyOf`n?es[st]a semana, fi(?:m|nal) d(?:est)?a semana`,
      nextMonth: anyOf`mês que vem, próximo mês`,
      thisMonth: anyOf`fi(?:m|nal) d(?:o|este) mês, n?es[st]e mês`,
      thisQuarter: anyOf`fi(?:m|nal) do trimestre`,
      thisYear: anyOf`fi(?:m|nal) do ano`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?:em|daqui a|daqui|dentro de) (?<count>${NUMBER}) (?:(?<days>dias?)|(?<weeks>semanas?)|(?<months>mês|meses))`,
    dayOfMonth: anyOf`dia (?<day>${NUMBER})(?! de)`,
    monthEndPrefixes: anyOf`fi(?:m|nal) de, em`,
    clockTime: anyOf`(?:às|até as) (?<hour>${NUMBER})(?:[:h](?<minute>\d\d)|h| horas|(?<half> e meia))?`,
    morningMarkers: anyOf`manhã`,
    eveningMarkers: anyOf`tarde, noite`,
  },
};
