/** PostScript names of the files in assets/fonts. Each weight is its own family. */
export const fontFamilies = {
  serif: 'Fraunces-SemiBold',
  'serif-bold': 'Fraunces-Bold',
  sans: 'PlusJakartaSans-Regular',
  'sans-medium': 'PlusJakartaSans-Medium',
  'sans-semibold': 'PlusJakartaSans-SemiBold',
  'sans-bold': 'PlusJakartaSans-Bold',
};

/** Font size and line height. */
export const fontSizes = {
  timer: ['56px', '64px'],
  display: ['32px', '38px'],
  figure: ['24px', '30px'],
  title: ['22px', '28px'],
  heading: ['17px', '22px'],
  button: ['16px', '22px'],
  body: ['15px', '22px'],
  caption: ['13px', '18px'],
  label: ['12px', '16px'],
  overline: ['11px', '16px'],
  // No line height: it shifts the text of a single-line TextInput on iOS.
  input: '16px',
  'figure-input': '24px',
};
