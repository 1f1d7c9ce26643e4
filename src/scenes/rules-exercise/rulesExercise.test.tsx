import {screen} from '@testing-library/react-native';
import {createTestDevice} from '../../../test/createTestDevice';
import {press, renderApp} from '../../../test/renderApp';

const CORRECT_ANSWERS = [
  ['Team A', '2'],
  ['Team B', '1'],
  ['Team B', '3'],
  ['Team A', '1'],
  ['Team B', '2'],
  ['Nobody'],
];

async function openExercise() {
  await renderApp(createTestDevice());
  await press('Read the rules');
  await press(/Who scores/);
}

async function submitAnswer(choices: string[]) {
  for (const choice of choices) {
    await press(choice, 'radio');
  }
  await press('Check');
}

test("the diagram's text alternative gives every distance", async () => {
  await openExercise();
  const name = /Team A lies at 4, 9, 28\scm.*Team B lies at 16, 22, 25\scm/;
  expect(await screen.findByRole('img', {name})).toBeOnTheScreen();
});

test('a team without points cannot be checked', async () => {
  await openExercise();
  await press('Team A', 'radio');
  expect(screen.getByRole('button', {name: 'Check'})).toBeDisabled();
});

test('the right team with the wrong points is corrected and explained', async () => {
  await openExercise();
  await submitAnswer(['Team A', '3']);
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText(/^Team A scores 2/)).toBeOnTheScreen();
});

test('the result counts the correct answers', async () => {
  await openExercise();
  for (const choices of CORRECT_ANSWERS) {
    await submitAnswer(choices);
    await press(/Next end|See your result/);
  }
  expect(screen.getByText('6 of 6 right')).toBeOnTheScreen();
});
