import {fireEvent, screen, within} from '@testing-library/react-native';
import {Icon} from 'components/Icon';
import {typography} from 'theme';
import {createDeviceAtCourt} from '../../../test/fixtures/locations';
import {renderApp} from '../../../test/renderApp';

const LABEL = 'Check in at Sarphatipark';

async function layOutLabel(...lineCounts: number[]) {
  await renderApp(createDeviceAtCourt());
  const button = within(await screen.findByRole('button', {name: LABEL}));
  for (const lineCount of lineCounts) {
    const layout = {height: lineCount * typography.bodyStrong.lineHeight};
    fireEvent(button.getByText(LABEL), 'layout', {nativeEvent: {layout}});
  }
  return button;
}

test('a label on one line has its icon', async () => {
  expect((await layOutLabel(1)).UNSAFE_queryByType(Icon)).not.toBeNull();
});

test('a wrapped label has no icon', async () => {
  expect((await layOutLabel(2)).UNSAFE_queryByType(Icon)).toBeNull();
});

test('a label that fits only without its icon stays without it', async () => {
  expect((await layOutLabel(2, 1)).UNSAFE_queryByType(Icon)).toBeNull();
});
