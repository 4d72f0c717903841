export const effort = {
  speedTitle: 'Mode and speed',
  travelMode: 'Travel mode',
  speedLabel: (mode: string) => `${mode} speed (km/h)`,
  speed: (kmh: string) => `${kmh} km/h`,
  slower: 'Slower by 0.01 km/h',
  faster: 'Faster by 0.01 km/h',
  speedNote:
    'Every tab in this mode uses this speed. Calories are an estimate from your profile.',

  profileTitle: 'Profile',
  storedProfile: 'Your profile',
  profileNote:
    'Calories are an estimate from these. Changes are saved as you make them, and stay on this device.',
  sex: 'Sex',
  sexes: { male: 'Male', female: 'Female', unspecified: 'Unspecified' },
  age: 'Age (years)',
  weight: 'Weight (kg)',

  notChanged: {
    speed: 'Speed not changed',
    age: 'Age not changed',
    weight: 'Weight not changed',
  },
  notANumber: (example: string) => `Enter a number, like ${example}.`,
  outOfRange: {
    speed: 'Enter a speed from 1.00 to 60.00 km/h.',
    age: 'Enter an age from 10 to 100.',
    weight: 'Enter a weight from 20.0 to 200.0 kg.',
  },
  tooFine: {
    speed: 'Use at most two decimals.',
    age: 'Use whole years.',
    weight: 'Use at most one decimal.',
  },

  calorieUnit: 'Calorie unit',
  tinyAmount: '<0.1',
  kcalEach: (kcal: string) => `${kcal} kcal`,
  /** Each unit's name in the picker, and its wording after an amount. */
  units: {
    kcal: { name: 'Kilocalories', counted: 'kcal' },
    riceBall: { name: 'Rice ball', counted: 'rice balls' },
    beanJamBun: { name: 'Bean-jam bun', counted: 'bean-jam buns' },
    pancake: { name: 'Pancake', counted: 'pancakes' },
    cookie: { name: 'Cookie', counted: 'cookies' },
    softServe: { name: 'Soft-serve ice cream', counted: 'soft-serves' },
    beanDaifuku: { name: 'Bean daifuku', counted: 'bean daifuku' },
    cheesecake: { name: 'Cheesecake', counted: 'cheesecakes' },
    cola: { name: '350 ml cola', counted: 'colas' },
    draftBeer: { name: 'Medium draft beer', counted: 'draft beers' },
    ramen: { name: 'Ramen', counted: 'ramen' },
    beefCurry: { name: 'Beef curry', counted: 'beef curries' },
    hamburger: { name: 'Hamburger', counted: 'hamburgers' },
    chocolateBar: { name: 'Chocolate bar', counted: 'chocolate bars' },
    largeRamen: { name: 'Extra-large ramen', counted: 'extra-large ramen' },
  },
};
