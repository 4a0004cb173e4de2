import { getCommonName } from './commonName';
import { createSpecies } from '../../test/factories';

const pine = createSpecies({ id: 1, commonNameDe: 'Wald-Kiefer', commonNameDeCh: 'Wald-Föhre' });

it('shows the Swiss name in Switzerland', () => {
  expect(getCommonName(pine, { nameLanguage: 'de', region: 'ch' })).toBe('Wald-Föhre');
});

it('shows the German name if there is no English one', () => {
  expect(getCommonName(pine, { nameLanguage: 'en', region: 'de' })).toBe('Wald-Kiefer');
});
