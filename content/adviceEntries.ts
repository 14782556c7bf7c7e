import { ARTICLES } from "./advice/articles";
import { SHORT_ANSWER_GROUPS } from "./advice/shortAnswers";

export const ADVICE_ENTRIES = [
  ...SHORT_ANSWER_GROUPS.flatMap(({ answers }) => answers),
  ...ARTICLES,
];
