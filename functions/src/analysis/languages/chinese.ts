import {zh} from 'chrono-node';
import {zho} from 'stopword';
import {anyOf, listOf, NO_MATCH, splitWords} from './pattern';
import type {LanguageData} from './types';

/** Whisper writes Mandarin in simplified or traditional characters, so both are listed. */
const VERBS = `
  发送 發送 转发 轉發 发 發 寄 传 傳 回复 回覆 答复 回 联系 聯繫 联络 聯絡 通知 告诉 告訴 分享 打电话 打電話
  打个电话 打给 打給 准备 準備 起草 写 寫 整理 检查 檢查 审核 審核 审阅 核对 核對 确认 確認 查 修改 改 更新
  完成 提交 交 签 簽 审批 预订 預訂 预定 预约 預約 订 訂 约 約 安排 组织 取消 续 續 申请 申請 报名 报销 购买
  买 買 支付 付 缴 繳 转账 轉帳 汇 邀请 邀請 介绍 介紹 推荐 问 問 咨询 跟进 跟進 催 带 帶 还 還 归还 取 送
  打印 列印 上传 上傳 发布 安装 修 测试 測試 调查 研究 分析 统计 总结 翻译 填 处理 處理 办 辦 搞定 汇报
  沟通 商量 讨论 討論 协调 協調 反馈 提供 做 看 找 拿 接 弄 开 開`;

const MODAL = anyOf`会, 會, 要, 得, 来, 來, 去, 需要, 必须, 必須, 应该, 應該, 打算, 负责, 負責, 可以, 争取`;
const WEEK = '(?:周|週|星期|礼拜|禮拜)';
const NUMBERS = listOf`一, 二|两|兩, 三, 四, 五, 六, 七, 八, 九, 十, 十一, 十二`;
const NUMBER = '\\d{1,2}|[一二两兩三四五六七八九十]{1,2}';

export const chinese: LanguageData = {
  text: {
    stopwords: new Set([
      ...zho,
      ...splitWords(`
      我们 我們 你们 他们 她们 咱们 我的 你的 他的 她的 我要 我会 我在 我是 我也 我想 这个 這個 那个 那個 这样 那样 这些 那些
      这里 那里 那边 一个 一個 一下 一些 一点 一起 什么 什麼 怎么 怎么样 为什么 可以 可能 应该 需要 觉得 知道 就是 还是 但是
      不过 因为 所以 然后 如果 已经 现在 最近 今年 明年 去年 一家 昨天 时候 真的 非常 特别 比较 其实 没有 不是 不错 好的 谢谢 你好 好久 不见
      之前 之后 以后 东西 事情 问题 决定 打算 开始 终于 大概 还有 给你 下个 上个 个月 吗 呢 吧 啊 太 很 要 会 个 能 请`),
    ]),
    fillers: anyOf`嗯+, 呃+, 那个(?=，|那个), 就是说, 怎么说呢`,
    openers: anyOf`好的, [好行对對哦啊](?=，), 那么, 那(?=我|你), 然后, 然後, 还有, 另外, 对了, 對了, 所以, 但是, 不过, 没问题, 其实`,
    clauseStarts: anyOf`然后, 然後, 但是, 不过, 因为, 因為, 所以, 另外, (?<=\p{Script=Han})[ ,](?=\p{Script=Han})`,
    newsWords: anyOf`[决決]定, 确定, 同意, 批准, 签了, [预預]算, 截止, 搬, 新工作, 升职, 辞职, 跳槽, 退休, [结結订]婚, 婚礼, 怀孕, 出生, 生日, 毕业, 考上, 手术, 住院, 去世, 女儿, 儿子, 妈, 爸, [十百千][万萬], 百分之`,
    pleasantries: anyOf`谢谢, 謝謝, 你好, 好久不见, 再见, 再見, 恭喜, 辛苦了`,
    nonNouns: anyOf`., [我你他她这那很不太].+, .+[了的在是到个], 月份`,
  },
  actions: {
    verbs: splitWords(VERBS).map(infinitive => ({infinitive, forms: {infinitive: [infinitive]}})),
    anyVerb: anyOf`\p{Script=Han}`,
    object: anyOf`(?:[把将將给給帮幫跟和向替去用].{0,24}?)??`,
    rules: [
      ['reminder', `提醒我{object}{infinitive}`],
      ['reminder', `提醒我{anyVerb}`],
      [
        'command',
        `${anyOf`(?:别|別|不要)忘(?:了|记|記), ^你?[记記]得`}要?{object}{infinitive}`,
        'idiom',
      ],
      [
        'request',
        `${anyOf`[你您](?:能不能|可不可以|能否|能|可以), ^(?:能不能|可不可以|能否|能|可以), 麻[烦煩][你您]?, [请請](?![问問])[你您]?, ^[你您]?(?=[帮幫]我)`}{object}{infinitive}`,
      ],
      ['promise', `^(?<object>[^我你您他她给給帮幫让讓]{2,10})我${MODAL}*{infinitive}`, 'weak'],
      ['plan', `(?:我们|我們|咱们)${MODAL}+{object}{infinitive}`],
      ['promise', `(?:[我]${MODAL}+|[让讓]我来?|^(?:得|要|需要|必须)){object}{infinitive}`],
      ['promise', `(?:我们?|^)(?=[把给給帮幫]){object}{infinitive}`],
      ['promise', `^我们?{object}{infinitive}`, 'weak'],
      ['delegation', `^[你您]${MODAL}*{object}{infinitive}`, 'weak'],
      [
        'assignment',
        `^(?:[小老]\\p{L}|\\p{L}(?:经理|总|老师)|[他她])${MODAL}*{object}{infinitive}`,
        'weak',
      ],
      ['assignment', `^[^我你不没]{2,6}?(?:负责|負責|会|會){object}{infinitive}`, 'weak'],
      ['command', `^{object}{infinitive}`, 'weak'],
    ],
    wordOrder: 'asSpoken',
    conjunctions: NO_MATCH,
    padding: anyOf`一下, 一定, 务必, 顺便, 回头, 稍后, 待会儿?, 等会儿?, 到时候, (?<=[我你天会前])(?:就|再|先|也), [还還](?=[要得需]), (?:如果)?(?:方便|可以)的话`,
    personWords: NO_MATCH,
    conditions: anyOf`如果, 要是, 假如, 万一, 的[话話]$`,
    leadingBlockers: anyOf`不, [没沒], [别別], 怎么, 为什么`,
    blockers: anyOf`已[经經], [刚剛](?!才的), (?:昨天|前天|上周|上个月|去年|上次)(?!.{0,4}的), 可能, 也许, 或许, 说不定, 有一天, 改天, 每[天周次年个], 经常, 通常, 总是, 一般, 正在, (?<!好)[了过過的]$, \s[了过過](?![去来來]), \s[不得], 了吗`,
    weakVerbs: anyOf`做, 看, 找, 拿, 接, 弄, 开, 開, 回, 还, 還, 带, 帶, 问, 問, 告诉, 告訴`,
    smallTalk: anyOf`^[发發][现現烧誓生展], ^回[家去来国], ^[还還][是有在没好不行], ^[开開][始心车玩], ^看(?:看$|电影|电视|起来|你|情况), ^[买買][单單], ^交通, 屏幕, 自我介绍, 自己$, [杯瓶碗], ^去.*玩`,
    taskWords: anyOf`[发發给給]\{\w+\}, [电電][话話], [联聯][系繫络絡], [报報][告价價表], 方案, 合同, 合[约約], [发發]票, [预預]算, 文[件档], [资資材]料, [纪记][要录], [数數][据據], [链連][接结結], [清名账][单單], 表格, [机门车]票, [邮郵]件, 照片, 地址, [会會][议議], [礼禮]物, 简历, 计划, ppt`,
    sendingVerbs: anyOf`[发發]送?, 转发, 轉發, 寄, 传, 傳`,
    refusals: anyOf`不行, [没沒][办辦]法, 做不到`,
    retractions: anyOf`算了, 不用了`,
    objectRewrites: [
      [anyOf`^[帮幫][我你您], (?:好|可以|行)?[吗嗎吧啊呀哦哈呢]$`, ''],
      [anyOf`(?<=[发發给給诉])[你您](?![们們的])`, '{listener}'],
      [anyOf`(?<=[发發给給诉])我(?![们們的])`, '{speaker}'],
    ],
    partyNames: {owner: '我', contact: '对方'},
    priorities: {
      low: anyOf`不着急, 不急, 有空的?(?:时候|话)`,
      urgent: anyOf`[紧緊]急, [尽盡儘]快, [马馬]上, 立刻, 立即, 赶紧`,
      high: anyOf`重要, [务務]必, 一定, [优優]先`,
    },
  },
  dates: {
    calendarParser: zh.casual,
    prefixes: anyOf`(?<!现)在, 于, 最晚, 最迟, 赶在, [这這][个個]?, 本`,
    suffixes: anyOf`早上, 一早, 上午, 中午, 下午, 晚上, 下班, [之以]?前, [之以]?[内內]`,
    excludingPrefixes: anyOf`(?<![马晚早])上[个個]?, 每[个個]?`,
    excludingSuffixes: anyOf`的`,
    weekdays: listOf`${WEEK}一(?![定起下]), ${WEEK}二, ${WEEK}三, ${WEEK}四, ${WEEK}五, ${WEEK}六, ${WEEK}[日天]`,
    nextMarkers: anyOf`下[个個]?(?=${WEEK}|$)`,
    relativeDays: {
      dayAfterTomorrow: anyOf`[后後]天`,
      tomorrow: anyOf`明[天早晚日]`,
      today: anyOf`今[天晚日], 下午, 晚上`,
      weekend: anyOf`[周週]末`,
      nextWeek: anyOf`下[个個]?${WEEK}(?![一二三四五六日天])`,
      thisWeek: anyOf`(?:[这這][个個]?|本)${WEEK}(?![一二三四五六日天末])`,
      nextMonth: anyOf`下[个個]?月底?`,
      thisMonth: anyOf`月[底末], [这這][个個]月底?, 本月底?`,
      thisQuarter: anyOf`季度末`,
      thisYear: anyOf`年底`,
    },
    numbers: NUMBERS,
    offset: anyOf`(?<count>${NUMBER})[个個]?(?:(?<days>天)|(?<weeks>${WEEK})|(?<months>月))[之以]?[后後内內]`,
    dayOfMonth: anyOf`(?<![月十二三])(?<day>${NUMBER})[号號日](?![线楼])`,
    monthEndPrefixes: NO_MATCH,
    clockTime: anyOf`(?<![早快晚多好])(?<hour>${NUMBER})[点點](?<!一[点點])(?:(?<minute>\d{1,2})分?|(?<half>半)|[钟鐘])?`,
    morningMarkers: anyOf`早上, 上午, 明早`,
    eveningMarkers: anyOf`下午, 晚上, [今明]晚`,
  },
};
