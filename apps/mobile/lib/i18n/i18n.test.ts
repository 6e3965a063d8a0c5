import { LANGUAGES } from '@tolotra/shared';

import { textIn } from './translations';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholdersIn = (language) =>
  flatten(textIn(language))
    // A singular form may spell its number out.
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => `${key} ${(text.match(/{{\w+}}/g) ?? []).sort()}`)
    .sort();

test.each(LANGUAGES)('%s has the same keys and placeholders as English', (language) => {
  expect(placeholdersIn(language)).toEqual(placeholdersIn('en'));
});

test('plurals work without Intl.PluralRules, and zero is singular in French and Malagasy', () => {
  const builtIn = Intl.PluralRules;
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    jest.requireActual('./i18n');
    const i18next = jest.requireActual('i18next');
    const forms = (lng) => {
      i18next.addResources(lng, 'translation', { thing_one: 'one', thing_other: 'many' });
      return [0, 1, 2].map((count) => i18next.t('thing', { lng, count }));
    };
    expect(forms('en')).toEqual(['many', 'one', 'many']);
    expect(forms('fr')).toEqual(['one', 'one', 'many']);
    expect(forms('mg')).toEqual(['one', 'one', 'many']);
  });
  Intl.PluralRules = builtIn;
});
