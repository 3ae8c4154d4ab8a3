import { expect, it } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { nativeFaults } from './native-faults';

it('finds what only a browser accepts, and nothing else', () => {
  const tree = render(
    <View
      style={[
        { flex: 1, width: '50%' },
        { height: '100vh', whiteSpace: 'pre', top: NaN },
      ]}
    >
      <Text onKeyDown={() => undefined}>Chana</Text>
      {0}
      <input />
    </View>,
  );
  expect(nativeFaults(tree.toJSON())).toEqual([
    'the style height: 100vh on View',
    'the style whiteSpace: pre on View',
    'NaN in top on View',
    'the prop onKeyDown on Text',
    'bare text "0" in View',
    'the HTML element input',
  ]);
});
