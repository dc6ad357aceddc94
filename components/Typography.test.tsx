import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Typography } from './Typography';

// NativeWind applies the class styles first and the inline styles over them.
function getLineHeight() {
  return StyleSheet.flatten([{ lineHeight: 22 }, screen.root.props.style]).lineHeight;
}

test.each([
  [false, 22],
  [true, undefined],
])('with adjustsFontSizeToFit %s the line height is %s', (adjustsFontSizeToFit, expected) => {
  render(<Typography adjustsFontSizeToFit={adjustsFontSizeToFit}>Logbook</Typography>);

  expect(getLineHeight()).toBe(expected);
});
