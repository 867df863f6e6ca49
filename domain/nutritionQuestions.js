import { buildOptions } from './questions.js';

const RISING_WEEKLY_OPTIONS = buildOptions([
  'Hardly ever',
  'About once a week',
  '2 or 3 days a week',
  '4 to 6 days a week',
  'Every day',
]);
const FALLING_WEEKLY_OPTIONS = buildOptions([
  'Every day',
  '4 to 6 days a week',
  '2 or 3 days a week',
  'About once a week',
  'Hardly ever',
]);

// Stored answers are keyed by id, so an id never changes. `recommendations` is indexed by answer
// value, and has a text for each value below 2.
export const NUTRITION_QUESTIONS = [
  {
    id: 'vegetables',
    text: 'How many portions of vegetables do you eat on a usual day? A portion is about a handful.',
    options: buildOptions(['Less than 1', '1 portion', '2 portions', '3 portions', '4 or more']),
    recommendations: [
      'Add a handful of vegetables to your main meal each day this week. Frozen and tinned count too.',
      'Have vegetables at lunch as well as dinner: try a side salad, carrot sticks or a vegetable soup.',
    ],
  },
  {
    id: 'fruit',
    text: 'How often do you eat fruit, not counting juice?',
    options: buildOptions([
      'Hardly ever',
      'Once or twice a week',
      'Most days',
      'Once a day',
      'Twice a day or more',
    ]),
    recommendations: [
      'Buy three pieces of a fruit you like this week, and keep them where you will see them.',
      'Add fruit to breakfast on five days this week, such as a sliced apple or a handful of berries.',
    ],
  },
  {
    id: 'whole_grains',
    text: 'When you have bread, rice, pasta or cereal, how often is it wholegrain?',
    options: buildOptions([
      'Hardly ever',
      'Now and then',
      'About half the time',
      'Most of the time',
      'Nearly always',
    ]),
    recommendations: [
      'Next time you shop, swap one white staple for wholegrain. Wholemeal bread is an easy start.',
      'Make breakfast wholegrain on weekdays, with porridge, wholemeal toast or a plain wholewheat cereal.',
    ],
  },
  {
    id: 'pulses_and_nuts',
    text: 'How often do you eat beans, lentils, chickpeas or unsalted nuts?',
    options: RISING_WEEKLY_OPTIONS,
    recommendations: [
      'Stir a tin of beans or lentils into one soup, curry or pasta sauce this week.',
      'Have beans or lentils on three days this week. Hummus, dal and beans on toast all count.',
    ],
  },
  {
    id: 'fish',
    text: 'How often do you eat fish that is not battered or deep-fried?',
    options: buildOptions([
      'Hardly ever',
      'About once a month',
      'Every other week',
      'Once a week',
      'Twice a week or more',
    ]),
    recommendations: [
      'Try one easy fish meal this week, such as sardines on toast. If you do not eat fish, add a spoonful of ground linseed to breakfast.',
      'Choose a regular day each week for fish, and keep frozen salmon or tinned mackerel ready for it.',
    ],
  },
  {
    id: 'red_and_processed_meat',
    text: 'How often do you eat red or processed meat, such as beef, ham, bacon or sausages?',
    options: FALLING_WEEKLY_OPTIONS,
    recommendations: [
      'Pick two days this week to have chicken, eggs or beans in place of red or processed meat.',
      'Keep bacon, ham and sausages to one day this week, and fill sandwiches with egg, tuna or hummus.',
    ],
  },
  {
    id: 'sugary_drinks',
    text: 'How often do you have sugary drinks, including juice and sweetened tea or coffee?',
    options: FALLING_WEEKLY_OPTIONS,
    recommendations: [
      'Swap one sugary drink each day for water, or for tea or coffee without sugar.',
      'Keep sugary drinks to two days this week. On the others, try sparkling water with a slice of lemon.',
    ],
  },
  {
    id: 'sweets_and_snacks',
    text: 'How often do you have sweets, biscuits, cake or crisps?',
    options: FALLING_WEEKLY_OPTIONS,
    recommendations: [
      'Notice when you snack most, and have fruit or plain yoghurt ready for that time each day.',
      'Choose three days this week for a treat. Put one portion on a plate and the packet away.',
    ],
  },
  {
    id: 'salt_and_takeaways',
    text: 'How often do you have a takeaway or ready meal, or add salt at the table?',
    options: FALLING_WEEKLY_OPTIONS,
    recommendations: [
      'Leave the salt off the table this week, and cook one meal flavoured with herbs, garlic or lemon.',
      'Cook double once this week and freeze half, so a less salty meal is ready for a busy evening.',
    ],
  },
  {
    id: 'alcohol',
    text: 'How many alcoholic drinks do you have in a usual week?',
    options: buildOptions(['15 or more', '8 to 14', '4 to 7', '1 to 3', 'None']),
    recommendations: [
      'Note each alcoholic drink for a week, then ask your doctor how to cut down safely. Stopping suddenly can be harmful if you drink heavily.',
      'Plan at least three alcohol-free days this week. If you are pregnant or have a liver condition, none is safest, so ask your doctor for help to stop.',
    ],
  },
];
