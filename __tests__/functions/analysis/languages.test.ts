import {TASK_LANGUAGES, type TaskLanguage} from '../../../core/analysis/taskLanguages';
import {SPOKEN_LANGUAGES} from '../../../core/interactions/languages';
import {analyzeTurns, listActionItems} from './analysisFixture';

interface LanguageSamples {
  /** Due on Friday. */
  promise: [text: string, title: string];
  /** Due tomorrow. */
  request: [text: string, title: string];
  reminder: [text: string, title: string];
  refusal: string;
  /** The past, a negation, a hypothetical and small talk. */
  nonTasks: string[];
}

const SAMPLES: Record<TaskLanguage, LanguageSamples> = {
  en: {
    promise: ["I'll send you the invoice by Friday.", 'Send the invoice'],
    request: ['Could you book the room tomorrow?', 'Book the room'],
    reminder: ['um remind me to buy flowers', 'Buy flowers'],
    refusal: "Sorry, I can't.",
    nonTasks: [
      'I paid the invoice on Monday.',
      "I won't send the invoice.",
      "If it fails, I'll call the bank.",
      "I'll have a green tea.",
    ],
  },
  es: {
    promise: ['Te mando la factura el viernes.', 'Mandar la factura'],
    request: ['¿Puedes reservar la sala mañana?', 'Reservar la sala'],
    reminder: ['eh recuérdame comprar flores', 'Comprar flores'],
    refusal: 'Lo siento, no puedo.',
    nonTasks: [
      'Pagué la factura el lunes.',
      'No voy a mandar la factura.',
      'Si falla, llamaré al banco.',
      'Te mando un abrazo.',
    ],
  },
  fr: {
    promise: ["Je t'envoie la facture vendredi.", 'Envoyer la facture'],
    request: ['Tu peux réserver la table demain ?', 'Réserver la table'],
    reminder: ["euh rappelle-moi d'acheter des fleurs", 'Acheter des fleurs'],
    refusal: 'Désolé, je ne peux pas.',
    nonTasks: [
      "J'ai payé la facture lundi.",
      "Je n'enverrai pas la facture.",
      "Si ça rate, j'appellerai la banque.",
      'Je vais prendre un thé.',
    ],
  },
  de: {
    promise: ['Ich rufe am Freitag den Vermieter an.', 'Den Vermieter anrufen'],
    request: ['Kannst du morgen den Raum buchen?', 'Den Raum buchen'],
    reminder: ['ähm erinnere mich daran blumen zu kaufen', 'Blumen kaufen'],
    refusal: 'Das geht leider nicht.',
    nonTasks: [
      'Ich habe die Rechnung bezahlt.',
      'Ich schicke die Rechnung nicht.',
      'Falls es scheitert, rufe ich die Bank an.',
      'Ich nehme einen Tee.',
    ],
  },
  it: {
    promise: ['Pagherò la fattura venerdì.', 'Pagare la fattura'],
    request: ['Puoi prenotare la sala domani?', 'Prenotare la sala'],
    reminder: ['ehm ricordami di comprare i fiori', 'Comprare i fiori'],
    refusal: 'Mi dispiace, non posso.',
    nonTasks: [
      'Ho pagato la fattura lunedì.',
      'Non manderò la fattura.',
      'Se va male, chiamerò la banca.',
      'Prendo un tè.',
    ],
  },
  pt: {
    promise: ['Vou pagar a fatura na sexta.', 'Pagar a fatura'],
    request: ['Você pode reservar a sala amanhã?', 'Reservar a sala'],
    reminder: ['hum me lembra de comprar flores', 'Comprar flores'],
    refusal: 'Desculpa, não posso.',
    nonTasks: [
      'Paguei a fatura na segunda.',
      'Não vou mandar a fatura.',
      'Se der errado, vou ligar para o banco.',
      'Vou pedir um chá.',
    ],
  },
  nl: {
    promise: ['Ik stuur vrijdag de factuur door.', 'De factuur doorsturen'],
    request: ['Kun je morgen de zaal boeken?', 'De zaal boeken'],
    reminder: ['ehm herinner me eraan om bloemen te kopen', 'Bloemen kopen'],
    refusal: 'Dat lukt helaas niet.',
    nonTasks: [
      'Ik heb de factuur betaald.',
      'Ik stuur de factuur niet.',
      'Als het misgaat, bel ik de bank.',
      'Ik neem een thee.',
    ],
  },
  sv: {
    promise: ['Jag betalar fakturan på fredag.', 'Betala fakturan'],
    request: ['Kan du boka lokalen i morgon?', 'Boka lokalen'],
    reminder: ['öh påminn mig om att köpa blommor', 'Köpa blommor'],
    refusal: 'Det går tyvärr inte.',
    nonTasks: [
      'Jag betalade fakturan.',
      'Jag skickar inte fakturan.',
      'Om det går fel ringer jag banken.',
      'Jag tar en kaffe.',
    ],
  },
  ru: {
    promise: ['Я оплачу счёт в пятницу.', 'Оплатить счёт'],
    request: ['Можешь завтра забронировать зал?', 'Забронировать зал'],
    reminder: ['ну напомни мне купить цветы', 'Купить цветы'],
    refusal: 'Извини, не смогу.',
    nonTasks: [
      'Я оплатил счёт.',
      'Я не отправлю счёт.',
      'Если не выйдет, я позвоню в банк.',
      'Я возьму чай.',
    ],
  },
  uk: {
    promise: ["Я оплачу рахунок у п'ятницю.", 'Оплатити рахунок'],
    request: ['Можеш завтра забронювати залу?', 'Забронювати залу'],
    reminder: ['ну нагадай мені купити квіти', 'Купити квіти'],
    refusal: 'Вибач, не зможу.',
    nonTasks: [
      'Я оплатив рахунок.',
      'Я не надішлю рахунок.',
      'Якщо не вийде, я подзвоню в банк.',
      'Я візьму чай.',
    ],
  },
  ja: {
    promise: ['金曜日までに請求書を送っとくね。', '請求書を送る'],
    request: ['明日会議室を予約してもらえますか。', '会議室を予約する'],
    reminder: ['えっと花を買うのを忘れないようにしないと', '花を買う'],
    refusal: 'すみません、できません。',
    nonTasks: [
      '請求書を送りました。',
      '請求書は送りません。',
      'もし失敗したら、銀行に電話します。',
      'コーヒーを注文します。',
    ],
  },
  zh: {
    promise: ['我周五提交报告。', '提交报告'],
    request: ['你能明天订会议室吗？', '订会议室'],
    reminder: ['嗯提醒我买花', '买花'],
    refusal: '抱歉，不行。',
    nonTasks: [
      '我已经提交了报告。',
      '我不会提交报告。',
      '如果失败，我会联系银行。',
      '我要买一杯咖啡。',
    ],
  },
};

describe.each(TASK_LANGUAGES)('language %s', language => {
  const {promise, request, reminder, refusal, nonTasks} = SAMPLES[language];

  test("a promise is the speaker's task", async () => {
    const [text, title] = promise;

    expect(await listActionItems([text], {language})).toMatchObject([
      {title, assignee: 'owner', dueDate: '2027-01-15'},
    ]);
  });

  test("a request is the listener's task", async () => {
    const [text, title] = request;

    expect(await listActionItems([text], {language})).toMatchObject([
      {title, assignee: 'contact', dueDate: '2027-01-13'},
    ]);
  });

  test('an unpunctuated note to self is a task', async () => {
    const [text, title] = reminder;

    expect(await listActionItems([text], {language})).toMatchObject([{title, dueAt: null}]);
  });

  test('a refused request is no task', async () => {
    expect(await listActionItems([request[0], refusal], {language})).toEqual([]);
  });

  test.each(nonTasks)('"%s" is no task', async text => {
    expect(await listActionItems([text], {language})).toEqual([]);
  });
});

test('a language without task rules gets a summary and key phrases only', async () => {
  const text = 'Jutro wyślę umowę do Krakowa.';

  expect(await analyzeTurns([text], {language: 'pl'})).toMatchObject({
    summaryPoints: [{text}],
    keyPhrases: expect.arrayContaining(['Krakowa']),
    actionItems: [],
  });
});

test.each(SPOKEN_LANGUAGES.map(({code}) => code))(
  'an empty transcript in %s gives an empty analysis',
  async language => {
    expect(await analyzeTurns([], {language})).toEqual({
      title: null,
      summaryPoints: [],
      keyPhrases: [],
      actionItems: [],
    });
  },
);

test('the language auto is detected from the text', async () => {
  const text = 'Ich schicke dir morgen die Rechnung für die neue Küche.';

  expect(await listActionItems([text], {language: 'auto'})).toMatchObject([
    {dueDate: '2027-01-13'},
  ]);
});
