import type { TextInputProps } from 'react-native';

/** Labels the return key "Next", and leaves the keyboard open while the focus moves. */
export const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} satisfies TextInputProps;
