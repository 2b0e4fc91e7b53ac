import {ja} from 'chrono-node';
import {jpn} from 'stopword';
import {anyOf, listOf, NO_MATCH, splitWords} from './pattern';
import type {LanguageData, Verb} from './types';

const VERBAL_NOUNS = `
  送付 送信 転送 返信 返事 回答 連絡 電話 メール 共有 報告 相談 確認 チェック レビュー 検討 調査 準備 用意 作成
  修正 更新 提出 申請 登録 記入 署名 サイン 承認 予約 手配 調整 設定 変更 キャンセル 解約 注文 発注 購入 入金
  送金 精算 請求 発送 郵送 納品 返却 紹介 招待 案内 依頼 印刷 コピー アップロード 整理 翻訳 修理 テスト 分析
  集計 対応 追加 発行 手続き フォロー`;
const GODAN_VERBS = `
  送る 出す 書く 作る 払う 支払う 振り込む 申し込む 買う 返す 渡す 直す 見直す 探す 頼む 取る 受け取る 読む
  聞く 貸す 話す 誘う 配る 折り返す 目を通す 済ます 寄る 行く 持って行く 持っていく やる`;
const ICHIDAN_VERBS = `
  調べる まとめる 伝える 届ける 知らせる 仕上げる 終わらせる 決める 確かめる 問い合わせる 押さえる 集める
  入れる かける 片付ける 教える 見る`;

/** The continuative, te, negative and volitional endings, by dictionary ending. */
const GODAN_ENDINGS: Record<string, string[]> = {
  う: ['い', 'って', 'わ', 'おう'],
  く: ['き', 'いて', 'か', 'こう'],
  す: ['し', 'して', 'さ', 'そう'],
  む: ['み', 'んで', 'ま', 'もう'],
  る: ['り', 'って', 'ら', 'ろう'],
};

function buildVerb(infinitive: string, root: string, endings: string[]): Verb {
  const [stem, te, negative, volitional] = endings.map(ending => [
    (root + ending).replace(/(行|てい)いて$/, '$1って'),
  ]);
  const noun = infinitive.endsWith('する') ? [root] : stem;
  // Casual speech contracts "送っておく" to "送っとく".
  const contracted = te.map(form => form.replace(/て$/, 'と').replace(/で$/, 'ど'));
  return {
    infinitive,
    forms: {infinitive: [infinitive], stem, te, contracted, negative, volitional, noun},
  };
}

const END = '(?:ね|よ|よね|わ|な|ので|から|が|けど)?$';
const PLEASE = anyOf`ください, 下さい, (?:もらえ|いただけ|頂け|くれ)(?:ますか|ませんか|(?:ます|ない)でしょうか|る|ない|ると助かります)(?:かな)?, もらって(?:も)?いい(?:ですか)?, ほしい(?:です|んです)?`;
const NUMBERS = listOf`一, 二, 三, 四, 五, 六, 七, 八, 九, 十, 十一, 十二`;
const NUMBER = '[0-9０-９]{1,2}|[一二三四五六七八九十]{1,2}';

export const japanese: LanguageData = {
  text: {
    stopwords: new Set([
      ...jpn,
      ...splitWords(
        '私 僕 俺 自分 今 何 方 事 時 人 中 前 後 的 本当 本当に 大丈夫 感じ 思い 思う 昨日 最近 実は 一緒 願い お願い 久しぶり 元気 予定 必要 今度 先月 先週 去年 来年 今年',
      ),
    ]),
    fillers: anyOf`えー+っ?と?, えっと, ええと, あのー+, あの(?=、), うーん, そのー+, なんか(?=、), まあ`,
    openers: anyOf`はい, ええ, うん, じゃあ, では, それでは, それで, それから, そして, でも, あと(?=、), あ(?=、), ちなみに, ところで, 実は, そうですね, (?:わかりました|分かりました|了解です|承知しました)`,
    clauseStarts: anyOf`(?<=ので|けど|けれど|ますが|ですが|ますから|ですから|たら|れば|なら(?!な))、?, (?<=ます|ました|です|ください)(?:、|\s)`,
    newsWords: anyOf`決[まめ定], ことに[しな], 合意, 承認, 契約, 予算, 締め?切, 引っ?越, 転職, 転勤, 昇進, 退職, 結婚, 婚約, 妊娠, 出産, 生まれ, 誕生日, 入学, 卒業, 合格, 手術, 入院, 退院, 亡くな, 娘, 息子, 母, 父, 万円, パーセント`,
    pleasantries: anyOf`ありがとう, こんにちは, おはよう, お疲れ, 久しぶり, よろしく, おめでとう, お世話に`,
    nonNouns: anyOf`.*\p{Script=Hiragana}.*, [一二三四五六七八九十百千月日年円万時分]+`,
  },
  actions: {
    verbs: [
      ...splitWords(VERBAL_NOUNS).map(noun =>
        buildVerb(`${noun}する`, noun, ['し', 'して', 'し', 'しよう']),
      ),
      ...splitWords(GODAN_VERBS).map(verb =>
        buildVerb(verb, verb.slice(0, -1), GODAN_ENDINGS[verb.slice(-1)]),
      ),
      ...splitWords(ICHIDAN_VERBS).map(verb =>
        buildVerb(verb, verb.slice(0, -1), ['', 'て', '', 'よう']),
      ),
      {
        infinitive: 'をする',
        forms: {infinitive: ['をする'], stem: ['をし'], te: ['をして'], negative: ['をし']},
      },
    ],
    anyVerb: anyOf`\p{Script=Han}{1,2}\p{Script=Hiragana}{0,3}[うくぐすつぬぶむる]`,
    object: anyOf`.*?`,
    rules: [
      ['reminder', `^{object}{anyVerb}(?:のを|ことを|の|ように?)(?:忘れないように|リマインド).*`],
      ['command', `^{object}{infinitive}(?:のを?|ことを)忘れ(?:ないで|ずに).*`, 'idiom'],
      [
        'assignment',
        `^.{1,8}(?:さん|くん|君|部長|課長)が{object}{stem|te}(?:ます|くれます|くれる(?:そうです)?)${END}`,
      ],
      [
        'promise',
        `^{object}[おご]?{noun}(?:いたします|致します|します|させていただきます|差し上げます)${END}`,
      ],
      ['promise', `^{object}{stem}ます${END}`],
      [
        'promise',
        `^{object}{te}(?:おきます|おく|みます|みる|きます|あげる|おかないと|おかなきゃ)${END}`,
      ],
      ['promise', `^{object}{contracted}(?:く|きます)${END}`],
      [
        'promise',
        `^{object}{negative}(?:なきゃ|なくちゃ|ないと|なければ|なくては)(?:いけない|いけません|ならない|なりません)?(?:んです|んだ)?${END}`,
      ],
      [
        'promise',
        `^{object}{infinitive}(?:ね|よ|から|(?:予定|つもり)(?:です|だ)?|ようにします|必要があ(?:る|ります))${END}`,
      ],
      ['request', `^{object}{te}(?:おいて)?${PLEASE}${END}`],
      [
        'request',
        `^{object}の?[おご]?{noun}(?:[を、]?(?:よろしく)?お願い(?:します|いたします|できますか|できる|しても?いい(?:ですか)?)?|${PLEASE})${END}`,
      ],
      ['request', `^{object}{te}(?:おいて)?ね?$`, 'weak'],
      ['plan', `^{object}{stem}ましょう${END}`, 'weak'],
      ['plan', `^{object}{volitional}(?:と思います|と思う)?${END}`, 'weak'],
      ['command', `^{object}{infinitive}(?:こと)?$`, 'note'],
    ],
    wordOrder: 'verbLast',
    conjunctions: NO_MATCH,
    padding: anyOf`ちょっと, 必ず, ぜひ, 忘れずに, とりあえず, 一度, 改めて, あとで, 後で, 後ほど, のちほど, (?:もし)?(?:よかったら|よければ|よろしければ), できれば, すみませんが, 恐れ入りますが, お手数ですが`,
    personWords: NO_MATCH,
    conditions: anyOf`もし(?!もし), (?:あっ|だっ|当たっ|なっ|でき)たら$, (?<!なけ)れば$, なら$`,
    leadingBlockers: anyOf`なぜ, どうして, どうやって`,
    blockers: anyOf`いつか, いつも, たぶん, 多分, 時々, たまに, よく, 普段, 毎[日朝晩週月年回], 自動`,
    weakVerbs: anyOf`取る, 読む, 聞く, 話す, 行く, やる, 見る, 入れる, かける, をする, 出す, 寄る, 教える`,
    smallTalk: anyOf`画面, 自己紹介, (?:コーヒー|お茶|紅茶|ビール|水|ラテ|ケーキ|塩|砂糖|メニュー)[をも]?(?:注文する|頼む|取る|入れる), (?<!取りに|買いに|返しに|出しに|迎えに|届けに|持って|銀行に|郵便局に|役所に)行く, (?:映画|テレビ)を見る, (?:ゴルフ|テニス|散歩|ゲーム)をする`,
    taskWords: anyOf`送る, 連絡, 電話, 予約, 払う, 買う, 提出, 資料, 書類, [案約告積求請画]書, 見積, 議事録, レポート, ファイル, データ, リスト, リンク, メール, チケット, 写真, 住所, 連絡先, 日程, 原稿, スライド, 準備, 確認, 手配, 手続き, 支払`,
    sendingVerbs: anyOf`送る, (?:送付|送信|転送|共有|メール)する`,
    refusals: anyOf`できません, 無理です, 難しいです`,
    retractions: anyOf`やっぱり(?:いい|大丈夫|やめ), その必要はありません`,
    objectRewrites: [
      [
        anyOf`(?:私|わたし|僕|俺|こちら)(?:の方|のほう)?(?:が|は|から|で)、?, ^[はにで]?、, ^は, の$`,
        '',
      ],
      [anyOf`(?<![にでとて])は、?$`, 'を'],
    ],
    priorities: {
      low: anyOf`急ぎ(?:では|じゃ)(?:ない|ありません)(?:ので|が|けど)?, 急ぎません, (?:お)?時間(?:の|が)ある(?:とき|時)に?`,
      urgent: anyOf`大?至急, 緊急で?, 今すぐ, すぐに, 早急に, なるべく早く, できるだけ早く, 急いで`,
      high: anyOf`重要, 大事, 必ず, 絶対, 優先`,
    },
  },
  dates: {
    calendarParser: ja.casual,
    prefixes: anyOf`[今来]週の, 今度の, 次の, 遅くとも`,
    suffixes: anyOf`の?(?:朝一番?|朝|午前中?|午後|夕方|夜|昼), までに?は?, 中に?は?, のうちに, 以内に, には?, は`,
    excludingPrefixes: anyOf`先週の?, 毎週`,
    excludingSuffixes: anyOf`の(?![0-9０-９]), から`,
    weekdays: listOf`月曜日?, 火曜日?, 水曜日?, 木曜日?, 金曜日?, 土曜日?, 日曜日?`,
    nextMarkers: anyOf`来週`,
    relativeDays: {
      dayAfterTomorrow: anyOf`明後日, あさって`,
      tomorrow: anyOf`明日, あした`,
      today: anyOf`今日, 本日, 今夜, 今晩`,
      weekend: anyOf`今?週末`,
      nextWeek: anyOf`来週`,
      thisWeek: anyOf`今週(?!末)`,
      nextMonth: anyOf`来月末?`,
      thisMonth: anyOf`今?月末, 今月`,
      thisQuarter: anyOf`四半期末`,
      thisYear: anyOf`年末, 年内`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?<count>${NUMBER})(?:(?<days>日)|(?<weeks>週間)|(?<months>[かヶカ]月))(?:後|以内)`,
    dayOfMonth: anyOf`(?<![月０-９])(?<day>[0-9０-９]{1,2})日(?=まで|に)`,
    monthEndPrefixes: NO_MATCH,
    clockTime: anyOf`の?(?:午前|午後)?(?<hour>${NUMBER})時(?!間)(?:(?<minute>\d{1,2})分|(?<half>半))?`,
    morningMarkers: anyOf`午前, 朝`,
    eveningMarkers: anyOf`午後, 夕方, 夜, 今晩`,
  },
};
