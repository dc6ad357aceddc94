import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from './FieldError';
import { Notice } from './Notice';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function listAnnouncements() {
  return announce.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  announce.mockClear();
});

test('a field error is announced once, when it appears', () => {
  render(<FieldError />);

  screen.rerender(<FieldError message="This is required." />);
  screen.rerender(<FieldError message="This is required." />);

  expect(listAnnouncements()).toEqual(['This is required.']);
});

test('an error notice is announced with its title', () => {
  render(<Notice variant="error" title="Couldn't sync" message="Try again." />);

  expect(listAnnouncements()).toEqual(["Couldn't sync. Try again."]);
});

test('a notice that needs no response is not announced', () => {
  render(<Notice title="Under review" />);

  expect(listAnnouncements()).toEqual([]);
});

test('Android gets no announcement on top of its live region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<FieldError message="This is required." />);

  expect(listAnnouncements()).toEqual([]);
});
