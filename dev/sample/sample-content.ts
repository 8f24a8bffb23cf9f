export const MONTHLY_TRANSACTIONS = [
  {
    type: "receipt",
    day: 3,
    party: "Social Security",
    category: "Social Security",
    amountCents: 276_900,
    description: "Monthly benefit",
  },
  {
    type: "receipt",
    day: 1,
    party: "Teachers’ pension fund",
    category: "Pension",
    amountCents: 184_250,
    description: "Monthly pension",
  },
  {
    type: "disbursement",
    day: 2,
    party: "Maple Court",
    category: "Care facility",
    amountCents: 395_000,
    description: "Room and board",
  },
  {
    type: "disbursement",
    day: 15,
    party: "Valley Health Plan",
    category: "Insurance",
    amountCents: 14_820,
    description: "Supplement premium",
  },
] as const;

export const OCCASIONAL_DISBURSEMENTS = [
  { party: "Corner Pharmacy", category: "Medical", description: "Prescriptions", maxCents: 9_000 },
  { party: "Hair salon", category: "Personal care", description: "Haircut", maxCents: 4_500 },
  {
    party: "Medical supply store",
    category: "Medical",
    description: "Walker parts and supplies",
    maxCents: 19_000,
  },
  {
    party: "Department store",
    category: "Clothing",
    description: "Seasonal clothes",
    maxCents: 14_000,
  },
  {
    party: "Senior Ride",
    category: "Transportation",
    description: "Ride to an appointment",
    maxCents: 3_800,
  },
  {
    party: "Riverside Market",
    category: "Food and household",
    description: "Snacks and toiletries",
    maxCents: 6_000,
  },
  {
    party: "Community theater",
    category: "Recreation",
    description: "Matinee ticket",
    maxCents: 3_000,
  },
] as const;

export const VISITS = [
  {
    location: "Maple Court Assisted Living",
    notes: "Ate lunch together. The new walker fits well.\nStaff report steady sleep.",
  },
  { location: "Cardiology clinic", notes: "Blood pressure is down; the dose stays the same." },
  { location: "Maple Court Assisted Living", notes: "Brought seasonal clothes and labeled them." },
  { location: "Riverside Park", notes: "Short walk. Talked about her garden." },
  { location: "Maple Court Assisted Living", notes: "Care plan meeting with the head nurse." },
  { location: "Dental office", notes: "Denture adjusted. No pain when eating." },
] as const;

export const DECISIONS = [
  {
    category: "medical",
    summary: "Agreed to physical therapy twice a week",
    rationale: "She fell in the bathroom, and her doctor expects therapy to restore her balance.",
    consulted: "Primary care doctor",
  },
  {
    category: "residential",
    summary: "Moved to a ground-floor room",
    rationale: "It is closer to the nurses’ station and the garden, and she asked for it.",
    consulted: "The ward; facility director",
  },
  {
    category: "financial",
    summary: "Changed the supplemental health plan",
    rationale: "The new plan covers both heart medicines and costs less each month.",
    consulted: "State insurance counselor",
  },
  {
    category: "medical",
    summary: "Consented to the flu vaccine",
    rationale: "Her doctor recommends it every year, and she has had no reaction before.",
    consulted: null,
  },
  {
    category: "legal",
    summary: "Renewed the guardian’s bond",
    rationale: "The court’s order requires a bond for as long as the appointment lasts.",
    consulted: "Attorney",
  },
] as const;

export const CONDITION_ENTRIES = [
  { area: "physical", status: "stable", description: "No change at the annual exam." },
  { area: "cognitive", status: "stable", description: "Knows the staff by name." },
  {
    area: "emotional",
    status: "improved",
    description: "More cheerful since joining the garden club.",
  },
  {
    area: "physical",
    status: "newConcern",
    description: "Fell in the bathroom. No fracture; physical therapy twice a week.",
  },
  {
    area: "social",
    status: "improved",
    description: "Eats with the same table of friends every day.",
  },
  {
    area: "living",
    status: "stable",
    description: "The room is clean, and she says she feels at home.",
  },
  { area: "cognitive", status: "declined", description: "Needs a prompt for evening medicine." },
  {
    area: "physical",
    status: "improved",
    description: "Walks to the dining room with the new walker.",
  },
] as const;
