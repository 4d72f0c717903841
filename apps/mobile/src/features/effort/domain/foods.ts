/** The energy of one portion, in kcal. Sources are in docs/measuring.md. */
export const FOOD_KCAL = {
  riceBall: 180,
  beanJamBun: 253,
  pancake: 202,
  cookie: 51,
  softServe: 175,
  beanDaifuku: 223,
  cheesecake: 299,
  cola: 161,
  draftBeer: 156,
  ramen: 450,
  beefCurry: 706,
  hamburger: 256,
  chocolateBar: 276,
  largeRamen: 1400,
} as const;

type Food = keyof typeof FOOD_KCAL;
export type CalorieUnit = 'kcal' | Food;

export const CALORIE_UNITS: readonly CalorieUnit[] = [
  'kcal',
  ...(Object.keys(FOOD_KCAL) as Food[]),
];
