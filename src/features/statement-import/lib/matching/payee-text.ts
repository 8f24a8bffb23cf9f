/** What a payee's name or a bank's text says about who was paid. */
export interface PayeeText {
  /** The starts of the words that can identify the payee. */
  tokens: string[];
  /** The first words, which stay the same when a bank cuts or numbers its text. */
  key: string;
  mentionsCash: boolean;
}

/** Banks cut and abbreviate words, so only their starts are compared. */
const TOKEN_LENGTH = 4;
const MAX_TOKEN_COUNT = 12;
const GENERIC_WORDS = new Set(
  (
    "ach and atm authorized auto bill card check checkcard cheque chk com company conf corp credit " +
    "debit deposit des direct draft eft electronic for from inc indn llc ltd mobile online paid " +
    "payment pmt pos ppd purchase recurring ref share the transfer visa web withdrawal www zelle"
  ).split(" "),
);
const CASH_WORDS = new Set(["allowance", "atm", "cash", "spending"]);

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’&\ufffd]/g, "")
    .replace(/(?:conf|ref)\w*[#: ]+\w+/g, " ")
    .split(/[^a-z\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter((word) => word.length > 1);
}

export function parsePayeeText(text: string): PayeeText {
  const words = listWords(text).slice(0, MAX_TOKEN_COUNT * 2);
  // A short word is also joined to the next, so that "WAL-MART" meets "Walmart".
  const tokens = words.flatMap((word, index) => {
    if (GENERIC_WORDS.has(word)) return [];
    if (word.length >= TOKEN_LENGTH) return [word.slice(0, TOKEN_LENGTH)];
    const joinedWord = (word + (words[index + 1] ?? "")).slice(0, TOKEN_LENGTH);
    return word.length > 2 ? [word, joinedWord] : [];
  });
  const namingWords = words.filter((word) => word.length > 2 && !GENERIC_WORDS.has(word));
  return {
    tokens: [...new Set(tokens)].slice(0, MAX_TOKEN_COUNT),
    key: (namingWords.length > 0 ? namingWords.slice(0, 2) : words)
      .map((word) => word.slice(0, TOKEN_LENGTH))
      .join(" "),
    mentionsCash: words.some((word) => CASH_WORDS.has(word)),
  };
}

/** The share of the words of `entryPayee` that `rowPayee` has. */
export function measurePayeeOverlap(entryPayee: PayeeText, rowPayee: PayeeText): number {
  let sharedCount = 0;
  for (const token of entryPayee.tokens) if (rowPayee.tokens.includes(token)) sharedCount += 1;
  return sharedCount === 0 ? 0 : sharedCount / entryPayee.tokens.length;
}
