import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

it('announces a change of an aria-live text, but not its first value', () => {
  const { rerender } = render(<Text aria-live="polite">{1} selected</Text>);

  rerender(<Text aria-live="polite">{2} selected</Text>);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['2 selected'],
  ]);
});
