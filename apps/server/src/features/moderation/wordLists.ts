/** obscenity's patterns: `|` is a word boundary. Drinks such as Sex on the Beach keep milder words off the list. */
export const ENGLISH = [
  ...[
    "fuck",
    "|fck",
    "|fuk|",
    "|phuck",
    "|shit|",
    "|shits|",
    "|shitt",
    "|shity|",
    "|shithead",
    "|shithole",
    "bullshit",
  ],
  ...["|bitch", "|cunt", "|asshole", "|arsehole", "|dickhead", "|cocksuck", "|wanker", "|twat|", "|bastard"],
  ...[
    "|whore",
    "|slut|",
    "|sluts|",
    "|slutt",
    "|sluty|",
    "|blowjob",
    "|nigger",
    "|nigga|",
    "|niggas|",
    "|faggot",
    "|retard|",
    "|retarded|",
  ],
];

/** No entry has only one character: nearly each of those is part of an everyday word. */
export const CHINESE = [
  ...[
    "傻逼",
    "傻屄",
    "傻b",
    "煞笔",
    "操你",
    "肏你",
    "草你妈",
    "草泥马",
    "日你妈",
    "干你娘",
    "他妈的",
    "去你妈",
    "你妈逼",
  ],
  ...["妈了个逼", "婊子", "贱人", "贱货", "骚货", "狗日的", "王八蛋", "鸡巴", "约炮", "卖淫", "嫖娼"],
];

/** Ordinary words that a listed one runs across. */
export const CHINESE_ALLOWED = [
  "体操",
  "早操",
  "曹操",
  "实操",
  "生日",
  "节日",
  "周日",
  "今日",
  "他妈的生",
  "巴西",
  "巴黎",
  "巴斯克",
  "巴士",
  "炮台",
];

export const SIMPLIFIED: Record<string, string> = {
  媽: "妈",
  幹: "干",
  賤: "贱",
  貨: "货",
  騷: "骚",
  雞: "鸡",
  馬: "马",
  筆: "笔",
  約: "约",
  賣: "卖",
  個: "个",
};
