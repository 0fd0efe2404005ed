import { render, screen } from '@testing-library/react-native';

import { FileLabel } from './FileLabel';

test('a file name is truncated in the middle of one line', () => {
  const name = 'Gehaltsabrechnung_Dezember_2024.pdf';

  render(<FileLabel name={name} mimeType="application/pdf" details="PDF" />);

  expect(screen.getByText(name).props).toMatchObject({ numberOfLines: 1, ellipsizeMode: 'middle' });
});
