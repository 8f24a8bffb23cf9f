import { readBankFile } from "@test/bank-files";

const EXPECTED_ROWS = [
  ["2026-03-13", 184_250, "Pension fund"],
  ["2026-03-16", -4510, "Corner Pharmacy"],
  ["2026-03-17", -240_000, "Maple Court"],
];

// prettier-ignore
const LAYOUTS = {
  "a signed amount": ["Date,Description,Amount", "03/13/2026,Pension fund,1842.50", "03/16/2026,Corner Pharmacy,-45.10", '03/17/2026,Maple Court,"-2,400.00"'],
  "a type column first and a trailing delimiter": ["Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #", "CREDIT,03/13/2026,Pension fund,1842.50,ACH_CREDIT,2842.50,,", "DEBIT,03/16/2026,Corner Pharmacy,-45.10,DEBIT_CARD,2797.40,,", "CHECK,03/17/2026,Maple Court,-2400.00,CHECK_PAID,397.40,1187,"],
  "no header and the description last": ['"03/13/2026","1842.50","*","","Pension fund"', '"03/16/2026","-45.10","*","","Corner Pharmacy"', '"03/17/2026","-2400.00","*","1187","Maple Court"'],
  "unsigned amounts and a type column": ["Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance", "6789,Pension fund,03/13/26,Credit,1842.5,2842.5", "6789,Corner Pharmacy,03/16/26,Debit,45.1,2797.4", "6789,Maple Court,03/17/26,Debit,2400,397.4"],
  "unsigned amounts and descriptive types": ["Date,Type,Payee,Amount", "03/13/2026,Direct deposit,Pension fund,1842.50", "03/16/2026,POS,Corner Pharmacy,45.10", "03/17/2026,Check,Maple Court,2400.00"],
  "negative credits beside positive debits": ["Status,Date,Description,Debit,Credit", "Cleared,03/13/2026,Pension fund,,-1842.50", "Cleared,03/16/2026,Corner Pharmacy,45.10,", "Cleared,03/17/2026,Maple Court,2400.00,"],
  "negative debits and four decimals": ["Transaction Number,Date,Description,Memo,Amount Debit,Amount Credit,Fees", "901,03/13/2026,Pension fund,,,1842.5000,0.00", "902,03/16/2026,Corner Pharmacy,,-45.1000,,0.00", "903,03/17/2026,Maple Court,,-2400.0000,,0.00"],
  "a transaction date and a posting date": ["Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit", "2026-03-11,2026-03-13,1234,Pension fund,Income,,1842.50", "2026-03-14,2026-03-16,5678,Corner Pharmacy,Health,45.10,", "2026-03-15,2026-03-17,1234,Maple Court,Other,2400.00,"],
  "pounds, paid out and paid in": ['"Account Name:","Flex ****1234"', '"Account Balance:","£397.40"', "", "Date,Transaction type,Description,Paid out,Paid in,Balance", "13 Mar 2026,Bank credit,Pension fund,,£1842.50,£2842.50", "16 Mar 2026,Visa,Corner Pharmacy,£45.10,,£2797.40", "17 Mar 2026,Transfer,Maple Court,£2400.00,,£397.40"],
  "no header, day first and a running balance": ['13/03/2026,"+1842.50","Pension fund","+2842.50"', '16/03/2026,"-45.10","Corner Pharmacy","+2797.40"', '17/03/2026,"-2400.00","Maple Court","+397.40"'],
  "no header and the balance before the amount": ["2026-03-13,Pension fund,2842.50,1842.50", "2026-03-16,Corner Pharmacy,2797.40,-45.10", "2026-03-17,Maple Court,397.40,-2400.00"],
  "no header and unsigned credit and debit columns": ["03/13/2026,0,Pension fund,1842.50,0,2842.50", "03/16/2026,0,Corner Pharmacy,0,45.10,2797.40", "03/17/2026,1187,Maple Court,0,2400.00,397.40"],
  "no header, timestamps and parentheses": ['CREDIT,20260313120000[0:GMT],"Pension fund",$1842.50', 'CREDIT,20260316120000[0:GMT],"Corner Pharmacy",($45.10)', 'CHECK,20260317120000[0:GMT],"Maple Court",($2400.00)'],
  "German names and decimal commas": ["Buchungstag;Wertstellung;Verwendungszweck;Betrag (EUR)", "13.03.2026;14.03.2026;Pension fund;1.842,50", "16.03.2026;16.03.2026;Corner Pharmacy;-45,10", "17.03.2026;17.03.2026;Maple Court;-2.400"],
  "Dutch names and a direction column": ["Datum;Naam / Omschrijving;Af Bij;Bedrag (EUR)", "20260313;Pension fund;Bij;1842,50", "20260316;Corner Pharmacy;Af;45,10", "20260317;Maple Court;Af;2400,00"],
  "names in an unknown language": ["Päivä;Saaja;Määrä", "13.3.2026;Pension fund;1 842,50", "16.3.2026;Corner Pharmacy;-45,10", "17.3.2026;Maple Court;-2 400,00"],
  "CR and DR markers": ["Date,Narrative,Amount", "13-Mar-26,Pension fund,1842.50 CR", "16-Mar-26,Corner Pharmacy,45.10 DR", "17-Mar-26,Maple Court,2400.00DR"],
  "only credits marked": ["Date,Narrative,Amount", "13-Mar-26,Pension fund,1842.50 CR", "16-Mar-26,Corner Pharmacy,45.10", "17-Mar-26,Maple Court,2400.00"],
  "a signed column named Debit/Credit": ["Date,Description,Debit/Credit", "2026-03-13,Pension fund,USD 1842.50", "2026-03-16,Corner Pharmacy,USD -45.10", "2026-03-17,Maple Court,-2400.00 USD"],
  "currencies as column names": ["Account Type,Account Number,Transaction Date,Cheque Number,Description 1,Description 2,CAD$,USD$", "Chequing,00001-1234567,3/13/2026,,Pension fund,,1842.50,", "Chequing,00001-1234567,3/16/2026,,Corner Pharmacy,,-45.10,", "Chequing,00001-1234567,3/17/2026,1187,Maple Court,,-2400.00,"],
  "a summary block and an opening balance row": ["Description,,Summary Amt.", 'Beginning balance as of 03/01/2026,,"1,000.00"', "", "Date,Description,Amount,Running Bal.", '03/01/2026,Beginning balance as of 03/01/2026,"1,000.00","1,000.00"', "03/13/2026,Pension fund,1842.50,2842.50", "03/16/2026,Corner Pharmacy,-45.10,2797.40", "03/17/2026,Maple Court,-2400.00,397.40", "Total,,-602.60,"],
  "the direction in parentheses and a constant description": ["Run Date,Action,Description,Amount (in),Amount (out)", "03/13/2026,Pension fund,No Description,1842.50,", "03/16/2026,Corner Pharmacy,No Description,,45.10", "03/17/2026,Maple Court,No Description,,2400.00"],
  "unsigned amounts and only a running balance": ["Date,Description,Amount,Balance", "03/13/2026,Pension fund,1842.50,2842.50", "03/16/2026,Corner Pharmacy,45.10,2797.40", "03/17/2026,Maple Court,2400.00,397.40"],
  "no header and an account summary line": ["0001234567890,2026/03/01,2026/03/31,1000.00,397.40", "2026/03/13,1842.50,Pension fund,ACH,00020123,CREDIT", "2026/03/16,45.10,Corner Pharmacy,,POS12,DEBIT", "2026/03/17,2400.00,Maple Court,,0834,DEBIT"],
  "two minus signs for a credit": ["posted,03/13/2026,Pension fund,--1842.50", "posted,03/16/2026,Corner Pharmacy,-45.10", "posted,03/17/2026,Maple Court,-2400.00", "pending,03/18/2026,Shop,-5.00"],
  "a settlement date on some rows": ["Run Date,Action,Amount,Settlement Date", "03/13/2026,Pension fund,1842.50,", "03/16/2026,Corner Pharmacy,-45.10,03/18/2026", "03/17/2026,Maple Court,-2400.00,03/19/2026"],
  "a debit column named after checks": ["Date,Description,Checks/Debits,Deposits/Credits", "03/13/2026,Pension fund,,1842.50", "03/16/2026,Corner Pharmacy,45.10,", "03/17/2026,Maple Court,2400.00,"],
  "additions and subtractions": ["Date,Description,Additions,Subtractions", "03/13/2026,Pension fund,1842.50,", "03/16/2026,Corner Pharmacy,,45.10", "03/17/2026,Maple Court,,2400.00"],
  "a section of pending rows": ["Date,Description,Amount", "Pending Transactions", "03/18/2026,Shop,-5.00", "Posted Transactions", "03/13/2026,Pension fund,1842.50", "03/16/2026,Corner Pharmacy,-45.10", "03/17/2026,Maple Court,-2400.00"],
  "German pending and balance rows": ["Buchungstag;Verwendungszweck;Betrag;Info", "13.03.26;Pension fund;1842,50;Umsatz gebucht", "16.03.26;Corner Pharmacy;-45,10;Umsatz gebucht", "17.03.26;Maple Court;-2400,00;Umsatz gebucht", "18.03.26;Shop;-5,00;Umsatz vorgemerkt", "31.03.26;Endsaldo;397,40;"],
  "the other party's account number": ["Date,Payee,Account number,Amount", "2026-03-13,Pension fund,DE1111,1842.50", "2026-03-16,Corner Pharmacy,,-45.10", "2026-03-17,Maple Court,DE2222,-2400.00"],
  "each purchase's own currency": ["Date,Payee,Amount,Original Amount,Currency", "2026-03-13,Pension fund,1842.50,1842.50,USD", "2026-03-16,Corner Pharmacy,-45.10,-41.00,EUR", "2026-03-17,Maple Court,-2400.00,-2400.00,USD"],
  "a column that flags pending rows": ["Date,Pending?,Description,Amount", "03/13/2026,No,Pension fund,1842.50", "03/16/2026,,Corner Pharmacy,-45.10", "03/17/2026,false,Maple Court,-2400.00", "03/18/2026,Yes,Shop,-5.00"],
  "a posted status and a category named Pending": ["Date,Description,Category,Amount,Status", "03/13/2026,Pension fund,Pending,1842.50,Posted", "03/16/2026,Corner Pharmacy,Health,-45.10,Posted", "03/17/2026,Maple Court,Rent,-2400.00,Posted"],
  "a pending mark in the description": ["Date,Description,Amount", "03/13/2026,Pension fund,1842.50", "03/16/2026,Corner Pharmacy,-45.10", "03/17/2026,Maple Court,-2400.00", "03/18/2026,Shop (Pending),-5.00"],
  "a fee that is charged on top of the amount": ["Date,Description,Amount,Fee,Balance", "03/13/2026,Pension fund,1842.50,0.00,2842.50", "03/16/2026,Corner Pharmacy,-42.10,3.00,2797.40", "03/17/2026,Maple Court,-2400.00,0.00,397.40"],
  "a fee that is part of the amount": ["Date,Description,Amount,Fee,Balance", "03/13/2026,Pension fund,1842.50,0.00,2842.50", "03/16/2026,Corner Pharmacy,-45.10,3.00,2797.40", "03/17/2026,Maple Court,-2400.00,0.00,397.40"],
  "a row that has only a fee": ["Date,Description,Debit,Credit,Balance,Fees", "03/13/2026,Pension fund,,1842.50,2842.50,", "03/16/2026,Corner Pharmacy,,,2797.40,-45.10", "03/17/2026,Maple Court,-2400.00,,397.40,"],
  "a type that only the running balance explains": ["Date,Description,Type,Amount,Balance", "03/13/2026,Pension fund,Deposit,1842.50,2842.50", "03/16/2026,Corner Pharmacy,Purchase,45.10,2797.40", "03/17/2026,Maple Court,Transfer,2400.00,397.40"],
  "a fee rebate as a type": ["Date,Description,Type,Amount", "03/13/2026,Pension fund,Fee rebate,1842.50", "03/16/2026,Corner Pharmacy,Purchase,45.10", "03/17/2026,Maple Court,Check,2400.00"],
  "spaces after the delimiter": ["Date, Description, Amount", '03/13/2026, "Pension fund", "1,842.50"', '03/16/2026, "Corner Pharmacy", -45.10', '03/17/2026, "Maple Court", "-2,400.00"'],
  "reversed signs that the running balance reveals": ["Date,Description,Amount,Balance", "03/13/2026,Pension fund,-1842.50,2842.50", "03/16/2026,Corner Pharmacy,45.10,2797.40", "03/17/2026,Maple Court,2400.00,397.40"],
};

test.each(Object.entries(LAYOUTS))("reads a file with %s without a question", (_name, lines) => {
  const { rows, questions } = readBankFile(lines);

  expect({ rows, questions }).toEqual({ rows: EXPECTED_ROWS, questions: [] });
});

describe("the same rows saved another way", () => {
  const TEXT = [
    "Date|Description|Amount",
    "2026-03-13|Pension fund|1842.50",
    "2026-03-16|Corner Pharmacy|-45.10",
    "2026-03-17|Maple Court|-2400.00\n",
  ].join("\n");
  const COMMA_TEXT = TEXT.replaceAll("|", ",");

  test.each([
    ["semicolons and decimal commas", TEXT.replaceAll("|", ";").replaceAll(".", ",")],
    ["tabs", TEXT.replaceAll("|", "\t")],
    ["vertical bars", TEXT],
    ["a byte-order mark", `\ufeff${COMMA_TEXT}`],
    ["CRLF", COMMA_TEXT.replaceAll("\n", "\r\n")],
    ["CR", COMMA_TEXT.replaceAll("\n", "\r")],
    ["mixed line endings", COMMA_TEXT.replace("\n", "\r\n")],
    ["no final line break", COMMA_TEXT.trim()],
    ["title and empty rows", `sep=,\nMarch, 2026\n\n${COMMA_TEXT.replaceAll("\n", "\n,,\n \n")}`],
    ["an uppercase header", COMMA_TEXT.replace(/.*/, (header) => header.toUpperCase())],
    ["a repeated header", COMMA_TEXT.replace("2026-03-16", "Date,Description,Amount\n$&")],
  ])("gives the same rows with %s", (_name, text) => {
    expect(readBankFile(new TextEncoder().encode(text)).rows).toEqual(EXPECTED_ROWS);
  });

  test.each([
    "3/$1/2026",
    "$1/03/26",
    "$1.03.2026",
    "2026/3/$1",
    "202603$1",
    '"March $1, 2026"',
    '"Friday, Mar. $1th, 2026"',
    "$1 MAR 2026",
    "$1MAR2026",
    "2026-03-$1T23:59:00-08:00",
    "03/$1/2026 11:59 PM",
  ])("gives the same rows with dates spelled %s", (spelling) => {
    const text = COMMA_TEXT.replace(/2026-03-(\d\d)/g, spelling);

    expect(readBankFile([text]).rows).toEqual(EXPECTED_ROWS);
  });
});
