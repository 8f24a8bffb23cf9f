export type Channel = "ach" | "card" | "check" | "atm" | "zelle" | "deposit" | "bank";

export interface Payee {
  /** The guardian's spellings; the first is the usual one. */
  names: string[];
  /** The text that the bank receives. Checks and deposits reach the statement without it. */
  descriptor: string;
  category: string;
  type: "receipt" | "disbursement";
  /** One is drawn for each year. */
  channels: Channel[];
  schedule: "weekly" | "monthly" | "occasional";
  /** Occasional payees only. */
  maxYearlyCount: number;
  /** "fixed" is drawn once a year, "round" is a multiple of 5.00 drawn for each payment. */
  pricing: "fixed" | "fixedRound" | "round" | "variable";
  dollarRange: [number, number];
}

type PayeeRow = [
  names: string,
  descriptor: string,
  category: string,
  channels: Channel[],
  pricing: Payee["pricing"],
  dollarRange: [number, number],
  maxYearlyCount?: number,
];

function createPayees(type: Payee["type"], schedule: Payee["schedule"], rows: PayeeRow[]): Payee[] {
  return rows.map(([names, descriptor, category, channels, pricing, dollarRange, count = 0]) => ({
    names: names.split("/"),
    descriptor,
    category,
    type,
    channels,
    schedule,
    maxYearlyCount: count,
    pricing,
    dollarRange,
  }));
}

// prettier-ignore
export const PAYEES: Payee[] = [
  ...createPayees("receipt", "monthly", [
    ["Social Security/SSA", "SSA TREAS 310 XXSOC SEC", "Social Security", ["ach"], "fixed", [900, 3200]],
    ["Teachers’ pension/Pension", "STATE TRS RET BENEFIT", "Pension", ["ach"], "fixed", [400, 2600]],
    ["Bank interest/Interest", "INTEREST PAYMENT", "Interest", ["bank"], "variable", [0, 9]],
    ["Tenant", "", "Rent received", ["deposit", "zelle"], "fixedRound", [600, 1400]],
  ]),
  ...createPayees("receipt", "occasional", [
    ["Valley Health Plan", "", "Refund", ["deposit"], "variable", [10, 300], 4],
    ["Target", "TARGET T-", "Refund", ["card"], "variable", [5, 80], 4],
  ]),
  ...createPayees("disbursement", "monthly", [
    ["Maple Court/Maple Court Assisted Living", "MAPLE CT SR LVG RENT", "Care facility", ["check", "ach"], "fixedRound", [2400, 6200]],
    ["Valley Health Plan", "VHP INS PREM", "Insurance", ["ach"], "fixed", [90, 320]],
    ["Electric company/Electric", "PGANDE WEB ONLINE", "Utilities and phone", ["ach"], "variable", [40, 190]],
    ["Water/City water", "CITY OF SPRINGFLD UTIL", "Utilities and phone", ["ach", "check"], "variable", [30, 70]],
    ["AT&T/Phone", "ATT*BILL PAYMENT", "Utilities and phone", ["card", "ach"], "fixed", [35, 95]],
    ["Bank fee", "MONTHLY SERVICE FEE", "Bank fees", ["bank"], "fixedRound", [5, 15]],
    ["Guardian", "", "Guardian fees", ["check"], "fixedRound", [100, 300]],
  ]),
  ...createPayees("disbursement", "weekly", [
    ["Home aide/Aide", "", "Caregivers", ["check", "zelle"], "fixedRound", [100, 300]],
    ["Spending money/Allowance", "", "Ward’s spending money", ["atm"], "fixedRound", [20, 60]],
    ["Hair salon/Hairdresser", "SQ *SHEAR DELIGHT", "Personal care", ["card", "check"], "fixedRound", [20, 40]],
    ["Meals on Wheels", "MEALSONWHEELS", "Food and household", ["card", "ach"], "fixedRound", [25, 60]],
  ]),
  ...createPayees("disbursement", "occasional", [
    ["CVS/Pharmacy/CVS Pharmacy", "CVS/PHARMACY #", "Medical", ["card"], "variable", [3, 90], 70],
    ["Walgreens", "WALGREENS #", "Medical", ["card"], "round", [5, 25], 40],
    ["Walmart/Wal-Mart", "WM SUPERCENTER #", "Food and household", ["card"], "variable", [8, 160], 70],
    ["Riverside Market/Groceries", "RIVERSIDE MKT ", "Food and household", ["card"], "variable", [6, 120], 120],
    ["Amazon", "AMZN MKTP US*", "Food and household", ["card"], "variable", [6, 110], 60],
    ["Target", "TARGET T-", "Clothing", ["card"], "variable", [10, 140], 30],
    ["Senior Ride/Taxi", "SENIOR RIDE SVC", "Transportation", ["card"], "round", [10, 30], 70],
    ["Corner Diner/Lunch", "TST* CORNER DINER", "Recreation", ["card"], "variable", [9, 48], 50],
    ["Cardiology clinic/Doctor copay", "SPRINGFLD MED GRP", "Medical", ["card", "check"], "round", [20, 50], 20],
    ["Dental office/Dentist", "BRIGHT SMILES DDS", "Medical", ["card", "check"], "variable", [60, 700], 5],
    ["Church", "", "Gifts", ["check"], "round", [20, 50], 14],
    ["Attorney", "", "Attorney fees", ["check"], "round", [250, 1500], 3],
  ]),
];
