/** An old national number and today's. A result with `+` has moved country. */
export type Rewrite = readonly [old: RegExp, current: string];

/** By calling code. These apply even where the library still takes the old form for valid. */
export const superseded: Record<string, readonly Rewrite[]> = {
  // Argentina: a mobile has a 9 in front from abroad, which people leave out or keep beside the 15.
  54: [
    [/^9?0?([1-3]\d{9})$/, "9$1"],
    [/^9?0?(?=\d{12}$)(11|[23]\d{2,3}?)15(\d{6,8})$/, "9$1$2"],
  ],
  // Brazil, 2012 to 2016: mobiles gained a ninth digit. A carrier's code may come first.
  55: [[/^(?:(?:0|90)(?:\d\d)?)?([1-9]{2})([6-9]\d{7})$/, "$019$2"]],
  // Kosovo borrowed Monaco's and Slovenia's codes until 2017.
  377: [[/^(4[45]\d{6})$/, "+383$1"]],
  386: [[/^(49\d{6})$/, "+383$1"]],
};

const TRUNK_ZERO_WENT: Rewrite = [/^0(\d+)$/, "$1"];

/** By calling code. These apply only to a number that is not valid as it stands. */
export const retired: Record<string, readonly Rewrite[]> = {
  // Egypt, 2011.
  20: [
    [/^1([069]\d{7})$/, "10$1"],
    [/^1([14]\d{7})$/, "11$1"],
    [/^1([278]\d{7})$/, "12$1"],
  ],
  // Italy's mobiles, Poland, Portugal, Estonia and Czechia once had a trunk zero.
  39: [[/^0(3\d+)$/, "$1"]],
  48: [TRUNK_ZERO_WENT],
  351: [TRUNK_ZERO_WENT],
  372: [TRUNK_ZERO_WENT],
  420: [TRUNK_ZERO_WENT],
  // Peru, 2010: mobiles lost Lima's area code.
  51: [[/^1(9\d{8})$/, "$1"]],
  // Mexico, 2019: no more 1 from abroad, nor 01, 044 or 045 at home.
  52: [[/^(?:1|4[45])(\d{10})$/, "$1"]],
  // Chile, 2016: the 9 became part of the number, and the trunk zero went.
  56: [[/^9?([5-9]\d{7})$/, "9$1"], TRUNK_ZERO_WENT],
  // Colombia, 2021: landlines gained 60, and the 03 before mobiles went.
  57: [
    [/^([124-8]\d{7})$/, "60$1"],
    [/^3?(3\d{9})$/, "$1"],
  ],
  // Thailand, 2006.
  66: [[/^([169]\d{7})$/, "8$1"]],
  // Vietnam, 2018: eleven digits became ten.
  84: [
    [/^16([2-9]\d{7})$/, "3$1"],
    [/^12([068]\d{7})$/, "7$1"],
    [/^12([345]\d{7})$/, "8$1"],
    [/^121(\d{7})$/, "79$1"],
    [/^122(\d{7})$/, "77$1"],
    [/^127(\d{7})$/, "81$1"],
    [/^129(\d{7})$/, "82$1"],
    [/^1(?:8(?=[68])|9(?=9))(\d{8})$/, "5$1"],
  ],
  // Morocco, 2009.
  212: [[/^([14-7]\d{7})$/, "6$1"]],
  // Algeria, 2008.
  213: [
    [/^([56])(\d{7})$/, "$1$1$2"],
    [/^([79]\d{7})$/, "7$1"],
  ],
  // Côte d'Ivoire, 2021: the second digit told the operator, whose code now comes first.
  225: [
    [/^([04-9][0-3]\d{6})$/, "01$1"],
    [/^([04-9][4-6]\d{6})$/, "05$1"],
    [/^([04-9][7-9]\d{6})$/, "07$1"],
  ],
  // Benin, 2024.
  229: [[/^([24-69]\d{7})$/, "01$1"]],
  // Mauritius, 2013.
  230: [[/^([247-9]\d{6})$/, "5$1"]],
  // Cameroon, 2014.
  237: [[/^([5-79]\d{7})$/, "6$1"]],
  // Republic of the Congo, 2010.
  242: [[/^([4-6])(\d{6})$/, "0$1$1$2"]],
  // Guinea-Bissau, 2015.
  245: [[/^([5-7])(\d{6})$/, "9$1$1$2"]],
  // Seychelles, 2011.
  248: [[/^([57]\d{5})$/, "2$1"]],
  // Djibouti, 2012.
  253: [[/^([68]\d{5})$/, "77$1"]],
  // Eswatini, 2010.
  268: [[/^(6\d{6})$/, "7$1"]],
  // Ukraine, 2009, and Uzbekistan: the trunk 8 went.
  380: [[/^80(\d{9})$/, "$1"]],
  998: [[/^8(\d{9})$/, "$1"]],
  // Nicaragua, 2009.
  505: [[/^([4689]\d{6})$/, "8$1"]],
  // Costa Rica, 2008.
  506: [[/^([38]\d{6})$/, "8$1"]],
  // Ecuador, 2012.
  593: [[/^([89]\d{7})$/, "9$1"]],
  // Sint Maarten joined North America's plan in 2011.
  599: [[/^(5\d{6})$/, "+1721$1"]],
  // Timor-Leste, 2012.
  670: [[/^(7\d{6})$/, "7$1"]],
  // Kuwait, 2008.
  965: [
    [/^(6\d{6})$/, "6$1"],
    [/^([79]\d{6})$/, "9$1"],
  ],
  // Qatar, 2010: the first digit was doubled.
  974: [[/^([3-7])(\d{6})$/, "$1$1$2"]],
  // Georgia, 2011.
  995: [[/^8?([579]\d{7})$/, "5$1"]],
};
