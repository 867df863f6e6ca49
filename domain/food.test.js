import { calculatePortionAmount, getDefaultMeal } from './food.js';

test.each([
  [400, 1.5, 600],
  [141.1, 1.5, 212],
  [101, 0.5, 51],
  [1.9, 0.25, 0],
  [0, 2, 0],
])('%d per serving at %d servings is %d', (amountPerServing, servings, expectedAmount) => {
  expect(calculatePortionAmount(amountPerServing, servings)).toBe(expectedAmount);
});

test.each([
  [0, 'snack'],
  [3, 'snack'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [14, 'lunch'],
  [15, 'snack'],
  [16, 'snack'],
  [17, 'dinner'],
  [21, 'dinner'],
  [22, 'snack'],
])('the default meal at hour %d is %s', (hour, expectedMeal) => {
  expect(getDefaultMeal(hour)).toBe(expectedMeal);
});
