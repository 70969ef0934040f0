import { render, screen } from '@testing-library/react-native';

import { NativeLinearGradient } from '../../src/adapters/NativeLinearGradient';

jest.mock('react-native-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

it('runs top to bottom by default, where the library defaults to 45 degrees', () => {
  render(<NativeLinearGradient colors={['black', 'white']} />);

  expect(screen.root.props).toMatchObject({ useAngle: true, angle: 180 });
});

it('passes the colors, locations and angle', () => {
  render(<NativeLinearGradient colors={['red', 'blue']} locations={[0.2, 1]} angleDegrees={90} />);

  expect(screen.root.props).toMatchObject({
    colors: ['red', 'blue'],
    locations: [0.2, 1],
    angle: 90,
  });
});
