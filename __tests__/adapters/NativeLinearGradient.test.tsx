import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LinearGradient } from 'react-native-linear-gradient';

import { NativeLinearGradient } from '../../src/adapters/NativeLinearGradient';

jest.mock('react-native-linear-gradient', () => ({ LinearGradient: jest.fn(() => null) }));

function getLibraryProps() {
  return jest.mocked(LinearGradient).mock.lastCall?.[0];
}

it('runs top to bottom by default, where the library defaults to 45 degrees', () => {
  render(<NativeLinearGradient colors={['black', 'white']} />);

  expect(getLibraryProps()).toMatchObject({ useAngle: true, angle: 180 });
});

it('passes the colors, locations and angle', () => {
  render(<NativeLinearGradient colors={['red', 'blue']} locations={[0.2, 1]} angleDegrees={90} />);

  expect(getLibraryProps()).toMatchObject({
    colors: ['red', 'blue'],
    locations: [0.2, 1],
    angle: 90,
  });
});

it("renders its children outside the library's view", () => {
  render(
    <NativeLinearGradient colors={['black', 'white']}>
      <Text>Caption</Text>
    </NativeLinearGradient>,
  );

  expect(screen.getByText('Caption')).toBeOnTheScreen();
});
