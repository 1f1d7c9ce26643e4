import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';
import {TextField} from 'components/TextField';
import {FormScrollView} from '.';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function resizeViewport(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', {nativeEvent: {layout: {height}}});
}

/** The field lies from 500 to 580 points in a viewport of 700. */
function focusField() {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, 500, 358, 80));
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  scrollTo.mockClear();
  render(
    <FormScrollView testID="form">
      <TextField label="City" />
    </FormScrollView>,
  );
  resizeViewport(700);
  fireEvent(screen.getByLabelText('City'), 'focus');
}

test('focusing a field that is in view does not scroll', () => {
  focusField();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('the focused field is scrolled above the keyboard', () => {
  focusField();
  resizeViewport(400);
  expect(scrollTo).toHaveBeenCalledWith({y: 192});
});

test('a field that lost focus is not scrolled to', () => {
  focusField();
  fireEvent(screen.getByLabelText('City'), 'blur');
  resizeViewport(400);
  expect(scrollTo).not.toHaveBeenCalled();
});
